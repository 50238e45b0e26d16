import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
