import type { FastifyInstance } from 'fastify';

import { parseConfig } from './config';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrateDatabase';
import { describeError } from './describeError';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl).catch((error: unknown) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${describeError(error)}`);
  });

  const server = await createServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stopServer(server));
  }
  await server.listen({ host: config.host, port: config.port });
}

/** Refuses new connections and lets requests in progress finish; the process then exits. */
async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('Shutting down');
  // Otherwise a connection stays open after its last response, until the timer below ends it.
  server.server.keepAliveTimeout = 1;
  const timer = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await server.close();
  clearTimeout(timer);
}

main().catch((error: unknown) => {
  console.error(`The server did not start. ${describeError(error)}`);
  process.exit(1);
});
