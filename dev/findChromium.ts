import { existsSync } from 'node:fs';
import path from 'node:path';

import { readDevEnvironment } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` if it is set, else the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = readDevEnvironment();
  if (configuredPath) return configuredPath;

  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the executable.`,
    );
  }
  return executablePath;
}
