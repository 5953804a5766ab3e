import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './httpError';
import { addSecurityHeaders } from './securityHeaders';
import { sendViewerPage } from './viewerPage';
import { UPLOAD_CONTENT_TYPES } from '../uploads/requestBody';

const ERROR_PREVIEW = {
  title: "Can't open this page",
  description: 'Check the link, then try again.',
};

/** Sends an error as `{ message }`, or as a page to a browser that is opening an address. */
export async function handleError(
  cause: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { statusCode, message, details } = convertToHttpError(cause, request);
  // A response whose stream failed before its first byte already has these headers.
  reply.code(statusCode).removeHeader('content-encoding').removeHeader('content-length');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);

  const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
  if (isPageRequest && statusCode < 500) return sendViewerPage(reply, ERROR_PREVIEW);
  return reply.send({ message, code: details.code });
}

/** Fastify runs no hook for such a request, and ignores a promise that this function returns. */
export function handleMalformedUrl(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  addSecurityHeaders(request, reply, () => {
    handleError(error, request, reply).catch(() => reply.send(error));
  });
}

export function handleUnknownRoute(): never {
  throw new HttpError(404, 'No route matches the method and path');
}

/** An unexpected error is logged, and its message is withheld. */
function convertToHttpError(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new HttpError(415, `Content-Type: Expected ${UPLOAD_CONTENT_TYPES.join(' or ')}`);
  }
  const statusCode = error.statusCode ?? 500;
  if (statusCode < 500) return new HttpError(statusCode, error.message);
  request.log.error({ err: error }, 'Unexpected error');
  return new HttpError(500, 'Internal server error');
}
