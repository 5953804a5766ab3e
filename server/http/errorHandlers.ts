import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './httpError';
import { describeSizeLimit, UPLOAD_CONTENT_TYPES } from '../uploads/encodeUpload';

/** Sends every error as `{ message }`. An unexpected error is logged and its message is withheld. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode < 500 || error instanceof HttpError) {
    return reply.code(statusCode).send({ message: getClientMessage(error, request) });
  }
  request.log.error({ err: error }, 'Unexpected error');
  return reply.code(500).send({ message: 'Internal server error' });
}

export function handleUnknownRoute(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ message: 'No route matches the method and path' });
}

/** Fastify's messages for these two errors name neither the limit nor the accepted types. */
function getClientMessage(error: FastifyError, request: FastifyRequest): string {
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return describeSizeLimit(request.routeOptions.bodyLimit);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return `Content-Type: Expected ${UPLOAD_CONTENT_TYPES.join(' or ')}`;
    default:
      return error.message;
  }
}
