import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropTemporaryDatabase } from '@/dev/temporaryDatabase';
import { parseConfig } from '@/server/config';
import { createServer } from '@/server/createServer';
import { migrateDatabase } from '@/server/database/migrateDatabase';
import { DEFAULT_TIMEOUTS, type Timeouts } from '@/server/limits/timeouts';

interface RequestOptions {
  /** The bearer token. */
  token?: string;
  /** A string or a Buffer is sent as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** The real server on a free loopback port, with a database of its own. */
export class TestServer {
  url = '';
  databaseUrl = '';
  readonly logLines: string[] = [];
  private fastify?: Awaited<ReturnType<typeof createServer>>;

  async start(environment: Record<string, string> = {}, timeouts: Partial<Timeouts> = {}) {
    this.databaseUrl = environment.DATABASE_URL ?? (await createTemporaryDatabase());
    await migrateDatabase(this.databaseUrl);
    const config = parseConfig({
      DATABASE_URL: this.databaseUrl,
      WRITE_RATE_LIMIT: '10000',
      ...environment,
    });
    const logStream = { write: (line: string) => this.logLines.push(line) };
    this.fastify = await createServer(config, {
      logStream,
      timeouts: { ...DEFAULT_TIMEOUTS, ...timeouts },
    });
    this.url = await this.fastify.listen({ host: '127.0.0.1', port: 0 });
  }

  async stop() {
    this.fastify?.server.closeAllConnections();
    await this.fastify?.close();
    if (this.databaseUrl) await dropTemporaryDatabase(this.databaseUrl);
  }

  async waitForRequest(): Promise<IncomingMessage> {
    const [request] = await once(this.fastify.server, 'request');
    return request;
  }

  /** Sends only the headers. The caller writes the body to `request`. */
  beginRequest(method: string, path: string, { token, headers }: RequestOptions = {}) {
    const request = createRequest(this.url + path, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        'content-type': 'application/json',
        ...headers,
      },
    });
    // The server can close the connection during the body, which `closeEvent` reports.
    request.on('error', () => {});
    request.flushHeaders();
    onTestFinished(() => void request.destroy());
    return {
      request,
      response: new Promise<IncomingMessage>((resolve) => request.on('response', resolve)),
      closeEvent: new Promise((resolve) => request.on('close', resolve)),
    };
  }

  sendRequest(method: string, path: string, { token, body, headers }: RequestOptions = {}) {
    return fetch(this.url + path, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: encodeBody(body),
    });
  }
}

function encodeBody(body: unknown) {
  if (Buffer.isBuffer(body)) return new Uint8Array(body);
  return typeof body === 'string' ? body : JSON.stringify(body);
}

/** Returns a server that runs for all the tests of the calling file or suite. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

/** Starts a server that stops when the calling test ends. */
export async function startTestServer(...options: Parameters<TestServer['start']>) {
  const server = new TestServer();
  onTestFinished(() => server.stop());
  await server.start(...options);
  return server;
}
