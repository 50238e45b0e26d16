import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  percent: number;
  color?: string;
  height?: number;
}

export function ProgressBar({ percent, color, height = 4 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View style={[shape, { backgroundColor: colors.subtextTint }]}>
      <View style={[shape, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
}
