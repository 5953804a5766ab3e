import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Applies the pending migrations. Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: path.resolve(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      // A failure is thrown, so the progress messages add nothing.
      log: () => undefined,
    }),
  );
}

/** Runs `operation` on a connection of its own, and then closes that connection. */
export async function runWithClient<T>(
  databaseUrl: string,
  operation: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
