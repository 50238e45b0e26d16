import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { SheetContext } from '@/contexts/OverlayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <OverlayHost isFocused={isFocused}>
      {children}
      {isFocused && <ToastHost />}
    </OverlayHost>
  );
}

/** Presents a route as a sheet: closing lets the sheet slide out, then pops the route. */
export function SheetLayout({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(true);
  const control = useMemo(() => ({ isOpen, isFocused, close: () => setIsOpen(false) }), [isOpen, isFocused]);

  useEffect(() => {
    if (isOpen) return undefined;
    Keyboard.dismiss();
    const timer = setTimeout(() => navigation.goBack(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, navigation]);

  return (
    <OverlayHost isFocused={isFocused}>
      <SheetContext value={control}>{children}</SheetContext>
    </OverlayHost>
  );
}
