import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { createStyles, type Theme } from '@/contexts/ThemeContext';

export const CARD_RADIUS = 20;

export function getSurfaceStyle({ colors, borderWidth }: Theme, borderRadius: number = Radius.lg): ViewStyle {
  return { backgroundColor: colors.surface, borderWidth, borderColor: colors.border, borderRadius };
}

export function getBrandCardStyle({ colors }: Theme): ViewStyle {
  return { backgroundColor: colors.brand, borderRadius: Radius.xl, padding: 18 };
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles((theme) => ({
  card: { ...getSurfaceStyle(theme, CARD_RADIUS), padding: Spacing.md, gap: Spacing.ms },
}));
