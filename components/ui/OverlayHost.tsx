import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { OverlayContext, SheetContext, type ShowOverlay } from '@/contexts/OverlayContext';

interface Overlay {
  key: number;
  content: ReactNode;
  isOpen: boolean;
  close: () => void;
}

/** Renders sheets inside the screen. A native Modal cannot reliably appear above an iOS modal screen. */
export function OverlayHost({
  isFocused,
  children,
}: {
  isFocused: boolean;
  children: ReactNode;
}): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextKey = useRef(0);

  const showOverlay = useCallback<ShowOverlay>(
    (render) =>
      new Promise((resolve) => {
        const key = nextKey.current++;
        const close: Parameters<typeof render>[0] = (result) => {
          resolve(result);
          setOverlays((current) =>
            current.map((item) => (item.key === key ? { ...item, isOpen: false } : item)),
          );
          const removeOverlay = (): void =>
            setOverlays((current) => current.filter((item) => item.key !== key));
          setTimeout(removeOverlay, ANIMATION_DURATION_MS);
        };
        const overlay = { key, content: render(close), isOpen: true, close: () => close() };
        Keyboard.dismiss();
        setOverlays((current) => [...current, overlay]);
      }),
    [],
  );

  const topOverlay = overlays.filter((overlay) => overlay.isOpen).at(-1);
  return (
    <OverlayContext value={showOverlay}>
      <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.content}>
        {children}
      </View>
      {overlays.map(({ key, content, isOpen, close }) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={key !== topOverlay?.key}
          style={StyleSheet.absoluteFill}
        >
          <SheetContext value={{ isOpen, isFocused, close }}>{content}</SheetContext>
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
