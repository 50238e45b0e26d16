import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({
  icon,
  tone = 'accent',
  size = 32,
  isRound = false,
}: IconBadgeProps): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? Radius.full : size * 0.3 };
  const outline = isHighContrast && { borderWidth: 1, borderColor: colors[tone] };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[`${tone}Tint`] }, outline]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
