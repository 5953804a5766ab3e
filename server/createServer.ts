import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { Database } from './database/database';
import type { LinkContent } from './database/linkTable';
import { handleError, handleMalformedUrl, handleUnknownRoute } from './http/errorHandlers';
import { createLogOptions, type LogStream } from './http/logging';
import { addSecurityHeaders } from './http/securityHeaders';
import { DailyByteLimit } from './limits/dailyByteLimit';
import { createRateLimitOptions } from './limits/rateLimits';
import {
  createHttpOptions,
  createTimeoutHook,
  DEFAULT_TIMEOUTS,
  type Timeouts,
} from './limits/timeouts';
import { LinkStore } from './links/linkStore';
import { registerBackupRoutes } from './routes/backupRoutes';
import { registerLinkRoutes } from './routes/linkRoutes';
import { registerViewerRoutes } from './routes/viewerRoutes';
import type { LinkUpload } from './uploads/encodeLink';
import { deferBodyReading } from './uploads/requestBody';
import { WorkerPool } from './uploads/workerPool';

/** Creates the server without listening. It logs to standard output unless given `logStream`. */
export async function createServer(
  config: ServerConfig,
  { logStream, timeouts = DEFAULT_TIMEOUTS }: { logStream?: LogStream; timeouts?: Timeouts } = {},
): Promise<FastifyInstance> {
  const server = fastify({
    ...createLogOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    http: createHttpOptions(timeouts),
    connectionTimeout: timeouts.requestMs,
    requestTimeout: timeouts.headersMs + timeouts.backupMs,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: handleMalformedUrl,
  });

  server.addHook('onRequest', addSecurityHeaders);
  server.addHook('onRequest', createTimeoutHook(timeouts));
  await server.register(rateLimit, createRateLimitOptions(config));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, handleUnknownRoute);
  deferBodyReading(server);

  await registerRoutes(server, config);
  return server;
}

async function registerRoutes(server: FastifyInstance, config: ServerConfig): Promise<void> {
  const database = new Database(config.databaseUrl, server.log);
  const encoder = new WorkerPool<LinkUpload, LinkContent>('encodeLink.ts');
  server.addHook('onClose', () => Promise.all([database.close(), encoder.close()]));

  const dailyByteLimit = new DailyByteLimit(config.dailyByteLimit);
  const stores = [
    new LinkStore('play', { database, encoder, dailyByteLimit }),
    new LinkStore('collection', { database, encoder, dailyByteLimit }),
  ];

  server.get('/health', async () => {
    await database.query('SELECT 1', []);
    return { status: 'ok' };
  });
  for (const store of stores) await server.register(registerLinkRoutes, { store });
  await server.register(registerBackupRoutes, { database, dailyByteLimit });
  await server.register(registerViewerRoutes, { stores });
}
