import { PALETTES, type ColorName } from './theme';

const TONES = ['subtext', 'accent', 'critical', 'high', 'watch', 'done'] as const;

/** Foreground and background of every text in the app. */
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(['text', ...TONES] as const).flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
    [color, 'accentTint'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['subtext', `${tone}Tint`],
  ]),
  ['text', 'selectedSegment'],
  ['onBrand', 'brand'],
  ['onBrandSubtext', 'brand'],
  ['onBrandCritical', 'brand'],
  ['onAccent', 'accent'],
  ['onAccent', 'critical'],
  ['inverseAccent', 'text'],
];

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['lightHighContrast', 7],
  ['darkHighContrast', 7],
] as const)('all text in the %s palette has a contrast of at least %d', (name, minRatio) => {
  const palette = PALETTES[name];
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) => !(getContrastRatio(palette[text], palette[background]) >= minRatio),
    ),
  ).toEqual([]);
});
