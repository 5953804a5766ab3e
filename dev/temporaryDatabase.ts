import { randomBytes } from 'node:crypto';

import { parseConfig } from '@/server/config';
import { describeError } from '@/server/describeError';

import { runMaintenanceStatement } from './database';
import { readDevEnvironment } from './environment';

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const url = new URL(parseConfig(readDevEnvironment()).databaseUrl);
  url.pathname = `/pindown_test_${randomBytes(6).toString('hex')}`;
  try {
    await runMaintenanceStatement(url.href, (name) => `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(`Cannot create a database at DATABASE_URL: ${describeError(error)}`);
  }
  return url.href;
}

export function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, (name) => `DROP DATABASE ${name}`);
}
