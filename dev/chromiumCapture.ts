import { readFileSync } from 'node:fs';

import { fontFamilies } from '@/constants/theme';
import { getItem } from '@/domain/arrays';
import type { CapturePng } from '@/domain/gif/sprites';
import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';

function renderFontFace(family: string): string {
  const directory = `node_modules/@expo-google-fonts/barlow/${family.replace('Barlow_', '')}`;
  const font = readFileSync(`${directory}/${family}.ttf`, 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${font}); }`;
}

/** Loads the preview's canvas capture into `page`, for tests and benchmarks that run in Node. */
export async function createChromiumCapture(page: Page): Promise<CapturePng> {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/browser/canvasCapture.ts'],
    bundle: true,
    write: false,
    globalName: 'bundle',
  });
  await page.addStyleTag({ content: Object.values(fontFamilies).map(renderFontFace).join('') });
  await page.addScriptTag({ content: getItem(outputFiles, 0).text });
  return (picture) =>
    page.evaluate<string>(`bundle.canvasCapture.capturePng(${JSON.stringify(picture)})`);
}
