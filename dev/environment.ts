import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** Returns the process environment, with defaults from `.env` and then from `.env.example`. */
export function readDevEnvironment(): Record<string, string | undefined> {
  return { ...readEnvFile('.env.example'), ...readEnvFile('.env'), ...process.env };
}

function readEnvFile(fileName: string): object {
  const filePath = path.resolve(__dirname, '..', fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}
