import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { createStyles, type Theme } from '@/contexts/ThemeContext';

export const CARD_RADIUS = 20;

export function getSurfaceStyle({ colors, borderWidth }: Theme, borderRadius: number = Radius.lg): ViewStyle {
  return { backgroundColor: colors.surface, borderWidth, borderColor: colors.border, borderRadius };
}

/** The dark card: two parts side by side, which stack when they do not fit. */
export function getBrandCardStyle({ colors }: Theme): ViewStyle {
  return {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: Radius.xl,
    backgroundColor: colors.brand,
  };
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles((theme) => ({
  card: { ...getSurfaceStyle(theme, CARD_RADIUS), padding: Spacing.md, gap: Spacing.ms },
}));
