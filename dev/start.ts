// `npm run dev`: starts the API with the viewer, then Expo. Arguments after `--` go to Expo.
import { spawn } from 'node:child_process';
import { setTimeout as waitFor } from 'node:timers/promises';

import { parseConfig, type ServerConfig } from '@/server/config';
import { createServer } from '@/server/createServer';
import { describeError } from '@/server/describeError';
import { buildViewer } from '@/viewer/build/buildViewer';
import type { FastifyInstance } from 'fastify';

import { prepareDatabase } from './database';
import { readDevEnvironment } from './environment';

const DATABASE_RETRY_INTERVAL_MS = 3000;

async function main(): Promise<void> {
  // The API listens on every interface, so that a phone on the same network reaches it.
  const config = parseConfig({ HOST: '0.0.0.0', LOG_LEVEL: 'error', ...readDevEnvironment() });
  await buildViewer();
  await prepareDatabase(config.databaseUrl).catch((error: unknown) => {
    console.warn(
      `Sharing and backup are off until PostgreSQL answers at DATABASE_URL (${describeError(error)}).`,
    );
    void retryDatabasePreparation(config.databaseUrl);
  });
  await startApi(config);
  startExpo(config.port);
}

async function retryDatabasePreparation(databaseUrl: string): Promise<void> {
  await waitFor(DATABASE_RETRY_INTERVAL_MS);
  await prepareDatabase(databaseUrl).then(
    () => console.log('PostgreSQL is ready: sharing and backup are on.'),
    () => retryDatabasePreparation(databaseUrl),
  );
}

async function startApi(config: ServerConfig): Promise<void> {
  const server = await createServer(config);
  allowCrossOriginRequests(server);
  await server.listen({ host: config.host, port: config.port }).catch((error: unknown) => {
    throw new Error(`The API cannot listen on PORT ${config.port}: ${describeError(error)}`);
  });
  console.log(`API and viewer: http://localhost:${config.port}`);
}

/** The browser preview is served from Metro's port. A phone needs no CORS headers. */
function allowCrossOriginRequests(server: FastifyInstance): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET, POST, PUT, DELETE',
      'access-control-allow-headers': 'Authorization, Content-Type, If-Match, If-None-Match',
      'access-control-expose-headers': 'ETag, Last-Modified, Retry-After',
    });
    done();
  });
  server.options('*', (_request, reply) => reply.code(204).send());
}

/** Expo inherits the terminal, which its QR code and keys need. This process ends when Expo does. */
function startExpo(apiPort: number): void {
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, expoArguments, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
