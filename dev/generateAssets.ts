/** Draws the icons, the splash image and the gradient's grain into `assets/`. */
import { colors } from '../src/theme/colors';
import { createLogoSvg } from '../src/theme/logo';

import { launchChromium } from './launchChromium';

function createLogoHtml(logoSvg: string, logoWidthPercent: number, background = 'none'): string {
  return `<div style="height: 100vh; display: grid; place-items: center; background: ${background}">
    <div style="width: ${logoWidthPercent}%; line-height: 0">${logoSvg}</div>
  </div>`;
}

const ICON_BACKGROUND = `radial-gradient(circle at 115% 115%, ${colors.gradientGold} 8%,
  ${colors.gradientOrange} 26%, ${colors.gradientBurgundy} 44%, ${colors.background} 74%)`;

// Noise in the background colour: it shows on the gradient and leaves no edge on the background.
const GRAIN_HTML = `<svg width="128" height="128" style="display: block">
  <filter id="grain" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.9" stitchTiles="stitch"/>
    <feColorMatrix values="0 0 0 0 0.11  0 0 0 0 0.11  0 0 0 0 0.106  0.3 0 0 0 -0.11"/>
  </filter>
  <rect width="128" height="128" filter="url(#grain)"/>
</svg>`;

const IMAGES = [
  { name: 'icon', size: 1024, html: createLogoHtml(createLogoSvg(), 66, ICON_BACKGROUND) },
  // Android's launcher masks crop an adaptive icon to its central 61%.
  { name: 'adaptive-icon', size: 1024, html: createLogoHtml(createLogoSvg(), 48) },
  { name: 'splash-icon', size: 512, html: createLogoHtml(createLogoSvg(), 100) },
  {
    name: 'notification-icon',
    size: 96,
    html: createLogoHtml(createLogoSvg(colors.textPrimary), 100),
  },
  { name: 'grain', size: 128, html: GRAIN_HTML },
];

async function main(): Promise<void> {
  const browser = await launchChromium();
  for (const { name, size, html } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">${html}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
