import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, Radius, Spacing, type ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'text' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  success: { background: 'doneTint', foreground: 'done' },
  destructive: { background: 'criticalTint', foreground: 'critical' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'large', icon, accessibilityLabel } = props;
  const styles = useStyles();
  const { colors, isHighContrast } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const outlineColor = isHighContrast && variant !== 'primary' ? foreground : background;
  const borderColor = colors[variant === 'secondary' ? 'border' : outlineColor];

  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      <View style={[styles.button, styles[size], { backgroundColor: colors[background], borderColor }]}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 17} color={foreground} />}
        <AppText preset={size === 'pill' ? 'overline' : 'button'} color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ borderWidth }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: Spacing.xs,
    borderWidth,
  },
  large: { minHeight: 52, paddingHorizontal: 20, borderRadius: Radius.lg },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: Spacing.sm, borderRadius: Radius.md },
  pill: { minHeight: 32, paddingHorizontal: Spacing.ms, borderRadius: Radius.lg },
  label: { flexShrink: 1, textAlign: 'center' },
}));
