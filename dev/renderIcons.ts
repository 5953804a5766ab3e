// `npm run icons`: renders the PNG files in assets/ from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { chromium } from 'playwright-core';

import { findChromium } from './findChromium';

const ICON_SIZE = 1024;

const BASE_STYLE = 'body { margin: 0 } svg { display: block } #mark { transform-origin: center }';
/** Android masks an adaptive or splash icon to a circle with 61% of the image's width. */
const MASKABLE_STYLE = '#background { display: none } #mark { scale: 0.68 }';

const STYLES_BY_FILE_NAME = {
  // The stores round the corners themselves.
  'icon.png': '#background { rx: 0 }',
  'icon-foreground.png': MASKABLE_STYLE,
};

async function main(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(`<style>${BASE_STYLE} ${style}</style>${svg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void main();
