import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { TextPreset } from '@/constants/theme';
import { getTextStyle, useTheme } from '@/contexts/ThemeContext';

export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  /** The accessible name. */
  label: string;
  preset?: TextPreset;
}

/** A TextInput without a frame. It has no maxLength, which can block the last Hangul syllable on iOS. */
export function Input({ label, preset = 'body', style, ...props }: InputProps): ReactElement {
  const theme = useTheme();
  const { fontFamily, fontSize } = getTextStyle(preset, theme);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={theme.colors.subtext}
      style={[styles.input, { fontFamily, fontSize, color: theme.colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing frame shows the focus.
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
