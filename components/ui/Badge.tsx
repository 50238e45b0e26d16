import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const outline = isHighContrast && { borderWidth: 1, borderColor: colors[tone] };
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, outline]}>
      <AppText preset="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: Radius.xl },
});
