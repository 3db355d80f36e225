import path from 'node:path';
import { chromium } from '@playwright/test';
import { runCommand } from '@/server/cli/runCommand';
import { ACCENT_COLORS } from '@/theme/colors';
import { getChromiumLaunchOptions } from '../chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');
const ORANGE = ACCENT_COLORS.orange.base;

/** `logoScale` is the logo's share of the width. Android masks all but an adaptive icon's middle 61%. */
const IMAGES = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.72, color: 'white', background: ORANGE },
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    logoScale: 0.48,
    color: 'white',
    background: 'none',
  },
  {
    fileName: 'notification-icon.png',
    size: 96,
    logoScale: 0.92,
    color: 'white',
    background: 'none',
  },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.64, color: ORANGE, background: 'none' },
];

/** The logo is a shekel sign inside a stopwatch. */
function createLogoSvg({ logoScale, color, background }: (typeof IMAGES)[number]): string {
  const width = 100 / logoScale;
  return `
    <svg viewBox="${-width / 2} ${-width / 2} ${width} ${width}"
         style="position: fixed; inset: 0; background: ${background}"
         fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <circle cy="7" r="39" stroke-width="8" />
      <path d="M-11 -46H11 M0 -46v12 M29 -22l7 -7" stroke-width="8" />
      <path d="M-18 24V-10H-6a12 12 0 0 1 12 12V11 M18 -10V12a12 12 0 0 1 -12 12H-6V3"
            stroke-width="7" />
    </svg>`;
}

runCommand(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(createLogoSvg(image));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: image.background === 'none',
    });
  }
  await browser.close();
});
