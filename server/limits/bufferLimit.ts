import type { FastifyReply, FastifyRequest } from 'fastify';

import { getClientAddress } from './clientAddress';
import { formatMegabytes, HttpError } from '../http/httpError';

const RETRY_DETAILS = { retryAfterSeconds: 5 };

/** Caps the bytes that requests in progress hold in memory. One address can use half of the cap. */
export class BufferLimit {
  private readonly maxBytes: number;
  private totalBytes = 0;
  private readonly bytesByAddress = new Map<string, number>();

  constructor(maxBytes: number) {
    this.maxBytes = maxBytes;
  }

  /** Returns a function that releases the bytes, or throws a 429 or 503. */
  reserveBytes(request: FastifyRequest, byteCount: number): () => void {
    const address = getClientAddress(request);
    const maxAddressBytes = this.maxBytes / 2;
    if ((this.bytesByAddress.get(address) ?? 0) + byteCount > maxAddressBytes) {
      const limit = formatMegabytes(maxAddressBytes);
      throw new HttpError(429, `Exceeded the limit of ${limit} in transfer at once`, RETRY_DETAILS);
    }
    if (this.totalBytes + byteCount > this.maxBytes) {
      throw new HttpError(503, 'The server has too many transfers in progress', RETRY_DETAILS);
    }
    this.addBytes(address, byteCount);
    return () => this.addBytes(address, -byteCount);
  }

  /** Reserves a response's bytes until it has been sent or its connection has closed. */
  reserveResponseBytes(reply: FastifyReply, byteCount: number): void {
    const { socket } = reply.request;
    if (socket.destroyed) return;
    const releaseBytes = this.reserveBytes(reply.request, byteCount);

    // A pipelined response that is still queued emits no event when its connection closes.
    socket.once('close', releaseBytes);
    reply.raw.once('finish', () => {
      if (socket.destroyed) return;
      socket.off('close', releaseBytes);
      releaseBytes();
    });
  }

  private addBytes(address: string, byteCount: number): void {
    this.totalBytes += byteCount;
    const addressBytes = (this.bytesByAddress.get(address) ?? 0) + byteCount;
    if (addressBytes > 0) this.bytesByAddress.set(address, addressBytes);
    else this.bytesByAddress.delete(address);
  }
}
