import { createHash } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';

import { describeSchemaError } from '@/domain/schemas/common';

import { HttpError } from './httpError';

/**
 * Returns the SHA-256 hash of the request's bearer token, or throws a 401. Tokens are random, with
 * 100 bits or more, so they need neither a salt nor a slow hash.
 */
export function hashBearerToken(request: FastifyRequest, tokenSchema: ZodType<string>): Buffer {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new HttpError(401, 'Authorization: Expected a bearer token');

  const parsed = tokenSchema.safeParse(token);
  if (!parsed.success) {
    throw new HttpError(401, `Authorization: ${describeSchemaError(parsed.error)}`);
  }
  return createHash('sha256').update(token).digest();
}
