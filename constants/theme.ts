export const Spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const Radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const ANIMATION_DURATION_MS = 220;

export const TEXT_SIZE_SCALES = { s: 0.9, m: 1, l: 1.15 } as const;

/** One family per weight: Android replaces a loaded font with the system font when fontWeight is >= 700. */
export const FontFamily = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' } as const;

/** maxScale caps the product of the text-size setting and the system font scale. */
export const Typography = {
  screenTitle: { size: 28, lineHeight: 34, family: FontFamily.bold, maxScale: 1.4 },
  sheetTitle: { size: 20, lineHeight: 26, family: FontFamily.bold, maxScale: 1.65 },
  heading: { size: 17, lineHeight: 23, family: FontFamily.bold, maxScale: 1.85 },
  title: { size: 15, lineHeight: 20, family: FontFamily.bold, maxScale: 2 },
  body: { size: 15, lineHeight: 22, family: FontFamily.regular, maxScale: 2 },
  caption: { size: 13, lineHeight: 18, family: FontFamily.regular, maxScale: 2 },
  captionBold: { size: 13, lineHeight: 18, family: FontFamily.bold, maxScale: 2 },
  label: { size: 12, lineHeight: 16, family: FontFamily.bold, maxScale: 2 },
  /** Text in bars that do not scroll, which must leave room for the content. */
  button: { size: 15, lineHeight: 20, family: FontFamily.bold, maxScale: 1.5 },
  subtitle: { size: 13, lineHeight: 18, family: FontFamily.regular, maxScale: 1.5 },
  overline: { size: 13, lineHeight: 18, family: FontFamily.bold, maxScale: 1.5 },
  /** Text in cells of fixed width: tab labels, chart axes, badges. */
  cell: { size: 12, lineHeight: 16, family: FontFamily.bold, maxScale: 1.2 },
} as const;

export type TextPreset = keyof typeof Typography;

export const PROJECT_COLORS = {
  blue: '#3B82F6',
  purple: '#9333EA',
  green: '#1D9E75',
  orange: '#DB6B2C',
  pink: '#DB2777',
  teal: '#0E93B0',
  yellow: '#B58500',
  red: '#E24B4A',
} as const;

const light = {
  background: '#F7F7FB',
  surface: '#FFFFFF',
  border: '#E4E3EF',
  text: '#0F0E2A',
  subtext: '#636279',
  subtextTint: '#EDEDF5',
  selectedSegment: '#FFFFFF',
  marker: '#8B8AA3',
  brand: '#19235E',
  onBrand: '#FFFFFF',
  onBrandSubtext: '#C9CEEA',
  onBrandAccent: '#8FB4FF',
  onBrandCritical: '#FFC2C0',
  onBrandTrack: 'rgba(255, 255, 255, 0.12)',
  onBrandMuted: 'rgba(255, 255, 255, 0.5)',
  accent: '#235FE0',
  accentTint: '#E8EEFC',
  onAccent: '#FFFFFF',
  /** Accent for use on a background of the text colour, as in the toast. */
  inverseAccent: '#8FB4FF',
  critical: '#C2302F',
  criticalTint: '#FDECEC',
  high: '#AC4A12',
  highTint: '#FBEAE0',
  watch: '#7F6000',
  watchTint: '#FBF2D0',
  done: '#0F7554',
  doneTint: '#E3F5EE',
  backdrop: 'rgba(20, 18, 40, 0.45)',
  shadow: 'rgba(15, 14, 42, 0.14)',
  glow: 'rgba(35, 95, 224, 0.35)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

/** A colour that has a matching `<tone>Tint` background in every palette. */
export type Tone = 'subtext' | 'accent' | 'critical' | 'high' | 'watch' | 'done';

const dark: Palette = {
  ...light,
  background: '#0C0D1A',
  surface: '#17192B',
  border: '#2A2D45',
  text: '#F2F2F9',
  subtext: '#A3A4BC',
  subtextTint: '#24263B',
  selectedSegment: '#3B3F5E',
  brand: '#222E78',
  accent: '#7DA9FF',
  accentTint: '#1B2850',
  onAccent: '#0A1233',
  inverseAccent: '#1C4FC2',
  critical: '#FF8F8C',
  criticalTint: '#3B1C26',
  high: '#FFAB73',
  highTint: '#3A251E',
  watch: '#EBCB62',
  watchTint: '#332D1A',
  done: '#5DD3A8',
  doneTint: '#13322E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  glow: 'rgba(125, 169, 255, 0.3)',
};

const lightHighContrast: Palette = {
  ...light,
  background: '#FFFFFF',
  border: '#0F0E2A',
  text: '#000000',
  subtext: '#2E2D45',
  marker: '#55546E',
  brand: '#000A4D',
  accent: '#0B3AAE',
  accentTint: '#EEF3FF',
  critical: '#960F0F',
  criticalTint: '#FFF1F1',
  high: '#7D3000',
  highTint: '#FFF3EA',
  watch: '#574100',
  watchTint: '#FFF8DC',
  done: '#02523A',
  doneTint: '#E9F9F2',
};

const darkHighContrast: Palette = {
  ...dark,
  background: '#000000',
  surface: '#000000',
  border: '#E8E8F5',
  text: '#FFFFFF',
  subtext: '#DCDCEB',
  subtextTint: '#1F1F2B',
  selectedSegment: '#000000',
  marker: '#B4B4C8',
  brand: '#0B1454',
  accent: '#A9C6FF',
  accentTint: '#0C1838',
  onAccent: '#000000',
  inverseAccent: '#0B3AAE',
  critical: '#FFB0AE',
  criticalTint: '#2E0A0E',
  high: '#FFC499',
  highTint: '#2B1406',
  watch: '#FFE285',
  watchTint: '#241D03',
  done: '#86F0C9',
  doneTint: '#03241A',
};

export const PALETTES = { light, dark, lightHighContrast, darkHighContrast } as const;
