// Writes screenshots/<variant>/<scene>.png. To render fewer: npm run screenshots -- --grep "dark-ko-l-320 home"

import { test } from './preview';
import { RECOVERY_ERROR, SCENES, showScene } from './scenes';

const PALETTES = {
  light: { theme: 'light', highContrast: false },
  dark: { theme: 'dark', highContrast: false },
  lightContrast: { theme: 'light', highContrast: true },
  darkContrast: { theme: 'dark', highContrast: true },
} as const;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

const LAYOUTS = [
  { name: 'm-390', textSize: 'm', viewport: PHONE, fontScale: 1 } as const,
  ...(['s', 'l'] as const).flatMap((textSize) =>
    [SMALL_PHONE, PHONE, TABLET].map((viewport) => ({
      name: `${textSize}-${viewport.width}`,
      textSize,
      viewport,
      fontScale: 1,
    })),
  ),
  { name: 'l200-320', textSize: 'l', viewport: SMALL_PHONE, fontScale: 2 } as const,
];

for (const [paletteName, palette] of Object.entries(PALETTES)) {
  for (const language of ['en', 'ko'] as const) {
    for (const { name, textSize, viewport, fontScale } of LAYOUTS) {
      const variant = `${paletteName}-${language}-${name}`;
      test.describe(variant, () => {
        test.use({
          viewport,
          deviceScaleFactor: 2,
          colorScheme: palette.theme,
          locale: language === 'ko' ? 'ko-KR' : 'en-US',
        });
        for (const [sceneName, scene] of Object.entries(SCENES)) {
          test(sceneName, async ({ page, expectedErrors }) => {
            expectedErrors.push(RECOVERY_ERROR);
            await showScene(page, scene, { ...palette, language, textSize }, fontScale);
            await page.screenshot({ path: `screenshots/${variant}/${sceneName}.png` });
          });
        }
      });
    }
  }
}
