import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** Without a colour, the dot is neutral. */
export function ColorDot({ color, size = 8 }: { color?: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width: size, height: size, borderRadius: size, backgroundColor: color ?? colors.marker }}
    />
  );
}
