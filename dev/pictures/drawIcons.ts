import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { chromiumPath } from '../../test/browser/support/chromiumPath.ts';

const TEAL = '#006a60';
const assetPath = (name: string): string =>
  fileURLToPath(new URL(`../../app/assets/${name}`, import.meta.url));

interface Icon {
  pixels: number;
  /** The mark's width, as a share of the picture's. */
  mark: string;
  ground?: string;
  corners?: string;
}

const ICONS: Record<string, Icon> = {
  'icon.png': { pixels: 1024, mark: '76%', ground: TEAL },
  // Android's launchers show only the middle 61% for certain.
  'adaptive-icon.png': { pixels: 1024, mark: '52%' },
  'monochrome-icon.png': { pixels: 1024, mark: '52%' },
  'notification-icon.png': { pixels: 96, mark: '116%' },
  'splash.png': { pixels: 512, mark: '76%', ground: TEAL, corners: '30%' },
  'favicon.png': { pixels: 96, mark: '92%', ground: TEAL, corners: '24%' },
};

const markSvg = readFileSync(assetPath('mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage();

for (const [name, { pixels, mark, ground = 'none', corners = '0' }] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; color: white; background: ${ground}; border-radius: ${corners} }
      svg { position: absolute; top: 50%; left: 50%; translate: -50% -50%; width: ${mark} }
    </style>
    <div>${markSvg}</div>`);
  await page.screenshot({ path: assetPath(name), omitBackground: true });
}
await browser.close();
