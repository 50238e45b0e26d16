import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName, TextPreset } from '@/constants/theme';
import { getTextStyle, useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
}

export function AppText({ preset = 'body', color = 'text', style, ...props }: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[getTextStyle(preset, theme), { color: theme.colors[color] }, style]}
      {...props}
    />
  );
}
