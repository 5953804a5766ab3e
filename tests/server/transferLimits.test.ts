import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { MAX_BACKUP_BYTES, MAX_PLAY_BYTES } from '@/domain/limits';
import {
  buildBackupCode,
  buildBackupDocument,
  buildEditSecret,
  buildSnapshot,
} from '@/tests/support/apiBuilders';
import { startTestServer, type TestServer } from '@/tests/support/testServer';

const [FIRST_ADDRESS, SECOND_ADDRESS, THIRD_ADDRESS] = [
  '203.0.113.1',
  '203.0.113.2',
  '203.0.113.3',
];

/** The backup compresses to a little over 60 kB. */
function uploadBackup(
  server: TestServer,
  address = FIRST_ADDRESS,
  precondition: Record<string, string> = { 'if-none-match': '*' },
) {
  return server.sendRequest('PUT', '/backup', {
    token: buildBackupCode(),
    body: { ...buildBackupDocument(), padding: randomBytes(60_000).toString('base64') },
    headers: { ...precondition, 'x-forwarded-for': address },
  });
}

function publishPlay(server: TestServer) {
  return server.sendRequest('POST', '/plays', { token: buildEditSecret(), body: buildSnapshot() });
}

describe('an unfinished upload', () => {
  it.each([
    ['PUT', '/backup'],
    ['POST', '/plays'],
    ['PUT', '/collections/0000000000'],
  ])('to %s %s without a token is refused before its body', async (method, path) => {
    const server = await startTestServer();

    const { response } = server.beginRequest(method, path, {
      headers: { 'content-length': '1000' },
    });

    expect((await response).statusCode).toBe(401);
  });

  it('with too large a Content-Length is refused before its body', async () => {
    const server = await startTestServer();

    const { response } = server.beginRequest('PUT', '/backup', {
      token: buildBackupCode(),
      headers: { 'content-length': String(MAX_BACKUP_BYTES + 1) },
    });

    expect((await response).statusCode).toBe(413);
  });

  it('without a Content-Length is refused when it passes the size limit', async () => {
    const server = await startTestServer();
    const { request, response } = server.beginRequest('POST', '/plays', {
      token: buildEditSecret(),
    });

    request.write(' '.repeat(MAX_PLAY_BYTES + 1));

    expect((await response).statusCode).toBe(413);
  });
});

describe('bytes in transfer', () => {
  /** Starts two backup uploads of the largest size, which is all that one address may have. */
  async function beginLargestUploads(server: TestServer, address: string) {
    const headers = { 'content-length': String(MAX_BACKUP_BYTES), 'x-forwarded-for': address };
    const requests = [];
    while (requests.length < 2) {
      requests.push(
        server.beginRequest('PUT', '/backup', { token: buildBackupCode(), headers }).request,
      );
      await server.waitForRequest();
    }
    return requests;
  }

  it('are limited for each address', async () => {
    const server = await startTestServer();
    await beginLargestUploads(server, FIRST_ADDRESS);

    const response = await uploadBackup(server, FIRST_ADDRESS);

    expect(response.status).toBe(429);
  });

  it('of one address leave room for another', async () => {
    const server = await startTestServer();
    await beginLargestUploads(server, FIRST_ADDRESS);

    const response = await uploadBackup(server, SECOND_ADDRESS);

    expect(response.status).toBe(201);
  });

  it('are limited across all addresses', async () => {
    const server = await startTestServer();
    await beginLargestUploads(server, FIRST_ADDRESS);
    await beginLargestUploads(server, SECOND_ADDRESS);

    const response = await uploadBackup(server, THIRD_ADDRESS);

    expect(response.status).toBe(503);
  });

  it('of backups leave room for links', async () => {
    const server = await startTestServer();
    await beginLargestUploads(server, FIRST_ADDRESS);
    await beginLargestUploads(server, SECOND_ADDRESS);

    const response = await publishPlay(server);

    expect(response.status).toBe(201);
  });

  it('are released when a client disconnects', async () => {
    const server = await startTestServer();
    const [request] = await beginLargestUploads(server, FIRST_ADDRESS);

    request.destroy();

    await expect.poll(async () => (await uploadBackup(server)).status).toBe(201);
  });

  it('are released when an upload times out', async () => {
    const server = await startTestServer({}, { backupIdleMs: 300 });

    await beginLargestUploads(server, FIRST_ADDRESS);

    await expect.poll(async () => (await uploadBackup(server)).status).toBe(201);
  });
});

describe('unread backup downloads', () => {
  /** The backup is larger than the kernel's socket buffers, so no download can finish unread. */
  async function startServerWithLargeBackup() {
    const server = await startTestServer();
    const token = buildBackupCode();
    const body = { ...buildBackupDocument(), padding: 'a'.repeat(20_000_000) };
    await server.sendRequest('PUT', '/backup', { token, body, headers: { 'if-none-match': '*' } });
    return { server, token };
  }

  async function countAcceptedDownloads(server: TestServer, token: string) {
    const downloads = Array.from({ length: 70 }, () =>
      server.beginRequest('GET', '/backup', { token }),
    );
    const responses = await Promise.all(downloads.map(({ response }) => response));
    for (const { request } of downloads) request.destroy();
    return responses.filter(({ statusCode }) => statusCode === 200).length;
  }

  it('are limited for each address', async () => {
    const { server, token } = await startServerWithLargeBackup();

    expect(await countAcceptedDownloads(server, token)).toBe(64);
  });

  it('are released when a connection closes with pipelined requests', async () => {
    const { server, token } = await startServerWithLargeBackup();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(
      `GET /backup HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${token}\r\n\r\n`.repeat(5),
    );
    await once(socket, 'data');

    socket.destroy();

    await expect.poll(() => countAcceptedDownloads(server, token)).toBe(64);
  });
});

describe('the daily byte limit', () => {
  async function startServerNearLimit() {
    const server = await startTestServer({ DAILY_BYTE_LIMIT: '100000' });
    vi.setSystemTime('2027-03-01T23:00:00Z');
    onTestFinished(() => void vi.useRealTimers());
    await uploadBackup(server);
    return server;
  }

  it('is named in the refusal', async () => {
    const server = await startServerNearLimit();

    const response = await uploadBackup(server);

    expect(await response.json()).toEqual({
      code: 'DAILY_BYTE_LIMIT',
      message: 'Exceeded the limit of 0.1 MB stored a day',
    });
  });

  it('gives the time until midnight UTC as Retry-After', async () => {
    const server = await startServerNearLimit();

    const response = await uploadBackup(server);

    expect(response.headers.get('retry-after')).toBe('3600');
  });

  it('starts again at midnight UTC', async () => {
    const server = await startServerNearLimit();
    vi.setSystemTime('2027-03-02T00:00:00Z');

    const response = await uploadBackup(server);

    expect(response.status).toBe(201);
  });

  it('counts each address separately', async () => {
    const server = await startServerNearLimit();

    const response = await uploadBackup(server, SECOND_ADDRESS);

    expect(response.status).toBe(201);
  });

  it('does not count an upload that stored nothing', async () => {
    const server = await startTestServer({ DAILY_BYTE_LIMIT: '100000' });
    await uploadBackup(server, FIRST_ADDRESS, { 'if-match': '"unknown"' });

    const response = await uploadBackup(server);

    expect(response.status).toBe(201);
  });

  it('applies to links', async () => {
    const server = await startTestServer({ DAILY_BYTE_LIMIT: '10' });

    const response = await publishPlay(server);

    expect(response.status).toBe(429);
  });
});
