import { randomBytes } from 'node:crypto';
import { connect } from 'node:net';
import type { Writable } from 'node:stream';
import { buffer, json, text } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { runWithClient } from '@/server/database/migrateDatabase';
import {
  buildBackupCode,
  buildBackupDocument,
  buildEditSecret,
  buildSnapshot,
} from '@/tests/support/apiBuilders';
import { startTestServer } from '@/tests/support/testServer';

const WRITE_INTERVAL_MS = 20;

/** Keeps the connection from being idle. Spaces are valid before JSON and in a header's value. */
function writeSpacesSlowly(stream: Writable) {
  const timer = setInterval(() => stream.writableEnded || stream.write(' '), WRITE_INTERVAL_MS);
  onTestFinished(() => clearInterval(timer));
}

function buildBackupOptions() {
  return { token: buildBackupCode(), headers: { 'if-none-match': '*' } };
}

describe('a slow request', () => {
  it('gets 408 when its headers take too long', async () => {
    const server = await startTestServer({}, { headersMs: 200 });
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');

    socket.write('GET /health HTTP/1.1\r\nHost: ');

    expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
  });

  it('is refused when its body takes too long', async () => {
    const server = await startTestServer({}, { requestMs: 500 });
    const { request, response } = server.beginRequest('POST', '/plays', {
      token: buildEditSecret(),
    });

    writeSpacesSlowly(request);

    expect(await json(await response)).toEqual({
      message: 'The request did not arrive within 0.5 s',
    });
  });

  it('is disconnected if it keeps sending after a refusal', async () => {
    const server = await startTestServer({}, { requestMs: 500 });
    const { request, closeEvent } = server.beginRequest('POST', '/plays');

    writeSpacesSlowly(request);
    await closeEvent;

    expect(request.socket?.destroyed).toBe(true);
  });
});

describe('a backup upload', () => {
  it('can take longer than other requests', async () => {
    const server = await startTestServer({}, { requestMs: 500 });
    const backup = server.beginRequest('PUT', '/backup', buildBackupOptions());
    await server.waitForRequest();
    await server.beginRequest('POST', '/plays', { token: buildEditSecret() }).closeEvent;

    backup.request.end(JSON.stringify(buildBackupDocument()));

    expect((await backup.response).statusCode).toBe(201);
  });

  it('gets 408 when it makes no progress', async () => {
    const server = await startTestServer({}, { backupIdleMs: 200 });

    const { response } = server.beginRequest('PUT', '/backup', buildBackupOptions());

    expect((await response).statusCode).toBe(408);
  });

  it('gets 408 at its time limit although it makes progress', async () => {
    const server = await startTestServer({}, { backupMs: 300 });
    const { request, response } = server.beginRequest('PUT', '/backup', buildBackupOptions());

    writeSpacesSlowly(request);

    expect((await response).statusCode).toBe(408);
  });
});

describe('a backup download', () => {
  /** The backup is larger than the kernel's socket buffers, so the download cannot finish unread. */
  async function beginUnreadDownload(timeouts = {}) {
    const server = await startTestServer({}, timeouts);
    const { token, headers } = buildBackupOptions();
    const body = { ...buildBackupDocument(), padding: randomBytes(16_000_000).toString('base64') };
    await server.sendRequest('PUT', '/backup', { token, headers, body });
    const { response } = server.beginRequest('GET', '/backup', { token });
    const { socket } = await server.waitForRequest();
    return { server, token, serverSocket: socket, response: await response };
  }

  it('is disconnected when it makes no progress', async () => {
    const { serverSocket } = await beginUnreadDownload({ backupIdleMs: 1000 });

    await expect.poll(() => serverSocket.destroyed).toBe(true);
  });

  it('fails if the backup is replaced before its end', async () => {
    const { server, token, response } = await beginUnreadDownload();

    await server.sendRequest('PUT', '/backup', { token, body: buildBackupDocument() });

    await expect(buffer(response)).rejects.toThrow('aborted');
  });
});

it('a write that timed out behind a table lock does not commit later', async () => {
  const server = await startTestServer();

  const { rows } = await runWithClient(server.databaseUrl, async (client) => {
    await client.query('BEGIN; LOCK TABLE plays IN EXCLUSIVE MODE');
    await server.sendRequest('POST', '/plays', { token: buildEditSecret(), body: buildSnapshot() });
    // The second lock is granted only after any write that was waiting for the first.
    await client.query('COMMIT; BEGIN; LOCK TABLE plays IN EXCLUSIVE MODE; COMMIT');
    return client.query('SELECT public_id FROM plays');
  });

  expect(rows).toEqual([]);
});
