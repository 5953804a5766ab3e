import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';

import { MAX_PLAY_BYTES } from '@/domain/limits';

import type { ServerConfig } from './config';
import { Database } from './database/database';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { createLogOptions, type LogStream } from './http/logging';
import { createRateLimitOptions } from './http/rateLimits';
import { addSecurityHeaders } from './http/securityHeaders';
import { registerBackupRoutes } from './routes/backupRoutes';
import { registerLinkRoutes } from './routes/linkRoutes';
import { registerViewerRoutes } from './routes/viewerRoutes';
import { UPLOAD_CONTENT_TYPES } from './uploads/encodeUpload';

/** The time allowed for receiving one request, and for a silent connection. */
const REQUEST_TIMEOUT_MS = 30_000;

/** Creates the server without listening. It logs to standard output unless given `logStream`. */
export async function createServer(
  config: ServerConfig,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const server = fastify({
    ...createLogOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_PLAY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const database = new Database(config.databaseUrl, server.log);
  server.addHook('onClose', () => database.close());

  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onRequest', addSecurityHeaders);
  await server.register(rateLimit, createRateLimitOptions(config));

  // Routes receive the raw bytes, which `UploadEncoder` parses off the main thread.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(UPLOAD_CONTENT_TYPES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.get('/health', async () => {
    await database.query('SELECT 1', []);
    return { status: 'ok' };
  });
  await server.register(registerLinkRoutes, { database, kind: 'play' });
  await server.register(registerLinkRoutes, { database, kind: 'collection' });
  await server.register(registerBackupRoutes, { database });
  await server.register(registerViewerRoutes);
  return server;
}
