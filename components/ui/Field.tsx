import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { getSurfaceStyle } from './Card';
import { Eyebrow } from './Eyebrow';
import { FieldScrollContext } from './FieldScrollView';
import { IconLabel } from './IconLabel';

export interface FieldState {
  /** The border and background of the control, reflecting focus and error. */
  frameStyle: StyleProp<ViewStyle>;
  focusHandlers: { onFocus: () => void; onBlur: () => void };
}

interface FieldProps {
  label?: string;
  error?: string;
  children: (state: FieldState) => ReactNode;
}

/** Lays out a control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  const styles = useStyles();
  const keepVisible = useContext(FieldScrollContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  const frameStyle = [styles.frame, isFocused && styles.focused, !!error && styles.invalid];
  const focusHandlers = {
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };

  useEffect(() => {
    if (!fieldRef.current || !(isFocused || error)) return undefined;
    return keepVisible?.({ view: fieldRef.current, isFocused, hasError: !!error });
  }, [isFocused, error, keepVisible]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {label && <Eyebrow text={label} />}
      {children({ frameStyle, focusHandlers })}
      {error && <ErrorMessage text={error} />}
    </View>
  );
}

export function ErrorMessage({ text }: { text: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite">
      <IconLabel icon="error" text={text} tone="critical" />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  field: { gap: Spacing.sm - 2 },
  frame: { ...getSurfaceStyle(theme, Radius.md + 2), minHeight: 46 },
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.critical },
}));
