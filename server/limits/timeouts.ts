import type { ServerOptions } from 'node:http';

import type { FastifyReply, onRequestHookHandler } from 'fastify';

import { HttpError } from '../http/httpError';

export interface Timeouts {
  /** For receiving a request's headers. The other limits start when the headers have arrived. */
  headersMs: number;
  /** For the body and the response together. */
  requestMs: number;
  /** Replaces `requestMs` for a backup's upload or download. */
  backupMs: number;
  /** How long a backup's transfer can make no progress. */
  backupIdleMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
  headersMs: 10_000,
  requestMs: 30_000,
  backupMs: 300_000,
  backupIdleMs: 10_000,
};

/** Node's own request timeout has one value for all routes, so Node limits only the headers. */
export function createHttpOptions({ headersMs }: Timeouts): ServerOptions {
  return { headersTimeout: headersMs, connectionsCheckingInterval: Math.ceil(headersMs / 10) };
}

export function createTimeoutHook(timeouts: Timeouts): onRequestHookHandler {
  return (request, reply, done) => {
    if (request.routeOptions.url === '/backup' && request.method !== 'DELETE') {
      limitDuration(reply, timeouts.backupMs);
      limitIdleDuration(reply, timeouts.backupIdleMs);
    } else {
      limitDuration(reply, timeouts.requestMs);
    }
    done();
  };
}

function limitDuration(reply: FastifyReply, timeoutMs: number): void {
  const timer = setTimeout(() => {
    abortRequest(reply, `The request did not arrive within ${timeoutMs / 1000} s`);
  }, timeoutMs).unref();
  reply.raw.on('close', () => {
    // The body of a request that was refused early can still be arriving.
    if (reply.request.raw.complete) clearTimeout(timer);
    else reply.request.raw.on('end', () => clearTimeout(timer));
  });
}

function limitIdleDuration(reply: FastifyReply, timeoutMs: number): void {
  reply.raw.setTimeout(timeoutMs, () => {
    const isWaitingForServer = reply.request.raw.complete && !reply.raw.headersSent;
    if (isWaitingForServer) return;
    abortRequest(reply, `The request made no progress for ${timeoutMs / 1000} s`);
  });
}

/** A 408 tells the client that nothing was stored, so only an unfinished upload gets one. */
function abortRequest(reply: FastifyReply, message: string): void {
  const { rejectBody, socket } = reply.request;
  if (rejectBody) {
    reply.header('connection', 'close');
    rejectBody(new HttpError(408, message));
  } else {
    socket.destroy();
  }
}
