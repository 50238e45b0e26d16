// Draws the app icon, the adaptive icon and the splash images into assets/images.

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';
import { PALETTES } from '../constants/theme';

const CANVAS_SIZE = 1024;

interface MarkColors {
  work: string;
  due: string;
}

/** The schedule bar folded into a square: start, a work day, a buffer day and the due day. 600 units wide. */
function drawMark({ work, due }: MarkColors, scale: number): string {
  const drawCell = (x: number, y: number, color: string, cutout = ''): string =>
    `<path transform="translate(${x} ${y})" fill="${color}" fill-rule="evenodd"
       d="M76 0h128a76 76 0 0 1 76 76v128a76 76 0 0 1-76 76H76a76 76 0 0 1-76-76V76A76 76 0 0 1 76 0z${cutout}"/>`;
  return `<g transform="translate(512 512) scale(${scale}) translate(-300 -300)">
    ${drawCell(0, 0, work, 'M104 80l100 60-100 60z')}
    ${drawCell(320, 0, work)}
    <rect x="10" y="330" width="260" height="260" rx="66" fill="none" stroke="${work}" stroke-width="20"
      stroke-linecap="round" pathLength="120" stroke-dasharray="4.6 5.4" stroke-dashoffset="0.5"/>
    ${drawCell(320, 320, due, 'M82 70h74l4 18h46v84h-60l-4-18h-40v58H82z')}
  </g>`;
}

const { light, dark } = PALETTES;
const ON_BRAND = { work: dark.accent, due: light.onBrand };
const MONOCHROME = { work: light.onBrand, due: light.onBrand };

const IMAGES = {
  icon: `<rect width="100%" height="100%" fill="${light.brand}"/>${drawMark(ON_BRAND, 1.05)}`,
  // Android masks an adaptive icon and a splash image to a circle, which the mark must fit inside.
  'adaptive-icon': drawMark(ON_BRAND, 0.74),
  'monochrome-icon': drawMark(MONOCHROME, 0.74),
  'notification-icon': drawMark(MONOCHROME, 1.5),
  splash: drawMark({ work: light.accent, due: light.text }, 1),
  'splash-dark': drawMark({ work: dark.accent, due: dark.text }, 1),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" display="block">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
