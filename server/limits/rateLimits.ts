import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import { getClientAddress } from './clientAddress';
import type { ServerConfig } from '../config';
import { HttpError } from '../http/httpError';

/** Each address has two counters: one for writes and backup reads, and one for other reads. */
export function createRateLimitOptions(config: ServerConfig): RateLimitPluginOptions {
  return {
    timeWindow: '1 minute',
    keyGenerator: (request) =>
      `${isCountedAsWrite(request) ? 'write' : 'read'} ${getClientAddress(request)}`,
    max: (request) => (isCountedAsWrite(request) ? config.writeRateLimit : config.readRateLimit),
    // No client reads these headers, and they cost every link read time and bytes.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, `Exceeded the limit of ${max} requests a minute; retry in ${after}`),
  };
}

/** A backup read counts as a write, because the lower limit also slows the guessing of codes. */
function isCountedAsWrite(request: FastifyRequest): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  return !isRead || request.routeOptions.url === '/backup';
}
