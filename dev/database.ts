import { migrateDatabase, runWithClient } from '@/server/database/migrateDatabase';
import { DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

/** Creates the database that `databaseUrl` names if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);
    await migrateDatabase(databaseUrl);
  }
}

/** Runs a statement about the database that `databaseUrl` names, from the `postgres` database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (escapedName: string) => string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const escapedName = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await runWithClient(url.href, (client) => client.query(buildStatement(escapedName)));
}
