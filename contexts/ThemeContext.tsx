import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

import { PALETTES, TEXT_SIZE_SCALES, Typography, type Palette, type TextPreset } from '@/constants/theme';
import type { Settings } from '@/domain/records';

import { createRequiredContext } from './createRequiredContext';

/** Below this width, measured in unscaled text points, side-by-side content stacks. */
const COMPACT_WIDTH = 330;

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isHighContrast: boolean;
  borderWidth: number;
  /** The text-size setting multiplied by the system font scale. */
  textScale: number;
  isCompact: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

interface ThemeProviderProps {
  settings: Pick<Settings, 'theme' | 'highContrast' | 'textSize'>;
  fontScale: number;
  children: ReactNode;
}

function getPalette(isDark: boolean, isHighContrast: boolean): Palette {
  if (isHighContrast) return isDark ? PALETTES.darkHighContrast : PALETTES.lightHighContrast;
  return isDark ? PALETTES.dark : PALETTES.light;
}

export function ThemeProvider({ settings, fontScale, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const isHighContrast = settings.highContrast;
  const textScale = TEXT_SIZE_SCALES[settings.textSize] * fontScale;
  const isCompact = useWindowDimensions().width / textScale < COMPACT_WIDTH;

  const theme = useMemo(() => {
    const colors = getPalette(isDark, isHighContrast);
    return { colors, isDark, isHighContrast, borderWidth: isHighContrast ? 2 : 1, textScale, isCompact };
  }, [isDark, isHighContrast, textScale, isCompact]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** The only place where text is scaled. Text components set allowFontScaling to false to avoid scaling twice. */
export function getTextStyle(preset: TextPreset, { textScale }: Theme): TextStyle {
  const { size, lineHeight, family, maxScale } = Typography[preset];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily: family, fontSize: size * scale, lineHeight: Math.round(lineHeight * scale) };
}

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme)!;
  };
}
