/**
 * Usage: npm run screenshots -- [flow…] [--viewport phone]… [--port 8081] [--scale 2] [--output screenshots]
 *
 * Saves each screen of the dev entry as `<output>/<viewport>/<name>.png`.
 */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from 'playwright-core';

import { findChromium } from '@/dev/findChromium';

import { AppDriver } from './appDriver';
import { captureBoard } from './flows/board';
import { captureFiles } from './flows/files';
import { captureGames } from './flows/games';
import { captureHuddle } from './flows/huddle';
import { capturePlaybook } from './flows/playbook';
import { capturePro } from './flows/pro';
import { captureSettings } from './flows/settings';
import { captureSharing } from './flows/sharing';
import { captureSquads } from './flows/squads';
import { ensureMetro } from './metro';

interface Viewport {
  size: { width: number; height: number };
  /** The safe-area insets: status bar, notch and home bar. */
  insets: { top?: number; right?: number; bottom?: number; left?: number };
}

const VIEWPORTS: Record<string, Viewport> = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20 } },
  large: { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  landscape: { size: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { size: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const ACTION_TIMEOUT_MS = 15_000;

const FLOWS: Record<string, (driver: AppDriver) => Promise<void>> = {
  playbook: capturePlaybook,
  board: captureBoard,
  huddle: captureHuddle,
  squads: captureSquads,
  games: captureGames,
  pro: capturePro,
  sharing: captureSharing,
  files: captureFiles,
  settings: captureSettings,
};

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    viewport: { type: 'string', multiple: true, default: ['phone'] },
    port: { type: 'string', default: '8081' },
    scale: { type: 'string', default: '2' },
    output: { type: 'string', default: 'screenshots' },
  },
});

function getByName<T>(entries: Record<string, T>, name: string): T {
  const entry = entries[name];
  if (!entry) {
    throw new Error(`Expected one of ${Object.keys(entries).join(', ')}; received "${name}"`);
  }
  return entry;
}

async function runFlow(browser: Browser, flowName: string, viewportName: string): Promise<void> {
  const captureFlow = getByName(FLOWS, flowName);
  const { size, insets } = getByName(VIEWPORTS, viewportName);
  const page = await browser.newPage({
    baseURL: `http://localhost:${options.port}`,
    viewport: size,
    deviceScaleFactor: Number(options.scale),
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.on('pageerror', (error) => {
    console.error(`Uncaught error in flow "${flowName}":`, error);
    process.exitCode = 1;
  });
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`Console error: ${message.text()}`);
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const driver = new AppDriver(page, session, path.join(options.output, viewportName));
  try {
    await captureFlow(driver);
  } catch (error) {
    console.error(`Flow "${flowName}" failed:`, error);
    process.exitCode = 1;
    await driver.saveScreenshot(`${flowName}-failure`);
  }
  await page.close();
}

async function main(): Promise<void> {
  const flowNames = positionals.length > 0 ? positionals : Object.keys(FLOWS);
  await ensureMetro(options.port);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const viewportName of options.viewport) {
      for (const flowName of flowNames) await runFlow(browser, flowName, viewportName);
    }
  } finally {
    await browser.close();
  }
}

void main();
