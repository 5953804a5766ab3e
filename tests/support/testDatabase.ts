import { runMaintenanceStatement } from '@/dev/database';
import { runWithClient } from '@/server/database/migrateDatabase';

/** Ends every connection to the database and refuses new ones, as a stopped server would. */
export async function startDatabaseOutage(databaseUrl: string) {
  await runWithClient(databaseUrl, async (client) => {
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`,
    );
    await client.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
  });
}

export function endDatabaseOutage(databaseUrl: string) {
  return runMaintenanceStatement(
    databaseUrl,
    (name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`,
  );
}

export async function selectRows(databaseUrl: string, statement: string, values: unknown[] = []) {
  const { rows } = await runWithClient(databaseUrl, (client) => client.query(statement, values));
  return rows;
}
