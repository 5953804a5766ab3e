// `npm run build:app`: compiles the release entry for both platforms, and checks what it contains.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist/app';
const PLATFORMS = ['ios', 'android'];
const ENTRY_MODULE_PATH = '/index.ts';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests|bench|node_modules\/react-native-web)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') exportArguments.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    stdio: 'inherit',
    // The configuration requires an address, but only a native build embeds it.
    env: { API_BASE_URL: 'https://plays.example.com', ...process.env },
  });
}

function readModulePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

function checkBundle(platform: string): void {
  const modulePaths = readModulePaths(platform);
  // Proves that the paths are relative to the repository, as the pattern assumes.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE_PATH}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none for development only`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
