import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { ApiClient } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import {
  buildBackupCode,
  buildBackupDocument,
  buildEditSecret,
  buildSnapshot,
} from '@/tests/support/apiBuilders';
import { PUBLIC_ID } from '@/tests/support/sharingBuilders';

const REQUESTS = {
  downloadLink: (api: ApiClient) => api.downloadLink({ kind: 'play', publicId: PUBLIC_ID }),
  createLink: (api: ApiClient) => api.createLink('play', buildSnapshot(), buildEditSecret()),
  updateLink: (api: ApiClient) =>
    api.updateLink({ kind: 'play', publicId: PUBLIC_ID }, buildSnapshot(), buildEditSecret()),
  deleteLink: (api: ApiClient) => api.deleteLink('play', buildEditSecret()),
  uploadBackup: (api: ApiClient) =>
    api.uploadBackup(buildBackupCode(), buildBackupDocument(), { kind: 'create' }),
  downloadBackup: (api: ApiClient) => api.downloadBackup(buildBackupCode()),
  deleteBackup: (api: ApiClient) => api.deleteBackup(buildBackupCode(), '"1"'),
};

async function startStubServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return { server, api: createHttpApiClient(`http://127.0.0.1:${port}`) };
}

function respondWithHtml(status: number): RequestListener {
  return (_request, response) =>
    response.writeHead(status, { 'content-type': 'text/html', etag: '"1"' }).end('<h1>Page</h1>');
}

describe('createHttpApiClient', () => {
  it('ignores a trailing slash in the base URL', () => {
    const api = createHttpApiClient('https://pindown.example/');

    expect(api.getLinkUrl({ kind: 'play', publicId: PUBLIC_ID })).toBe(
      `https://pindown.example/p/${PUBLIC_ID}`,
    );
  });

  it('returns offline when the connection fails', async () => {
    const { api } = await startStubServer((request) => request.socket.destroy());

    expect(await REQUESTS.createLink(api)).toEqual({ ok: false, failure: { kind: 'offline' } });
  });

  it('returns timeout when a response is incomplete after 10 s', async () => {
    const { server, api } = await startStubServer((_request, response) => response.write('{'));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    const result = REQUESTS.createLink(api);
    await once(server, 'request');
    vi.advanceTimersByTime(10_000);

    expect(await result).toEqual({ ok: false, failure: { kind: 'timeout' } });
  });

  it.each(Object.entries(REQUESTS))(
    "does not take a captive portal's page for the success of %s",
    async (_method, sendRequest) => {
      const { api } = await startStubServer(respondWithHtml(200));

      expect(await sendRequest(api)).toEqual({ ok: false, failure: { kind: 'invalidResponse' } });
    },
  );

  it.each([
    [404, 'invalidResponse'],
    [413, 'tooLarge'],
    [429, 'rateLimited'],
    [502, 'serverError'],
  ])("maps a proxy's %i page to %s", async (status, kind) => {
    const { api } = await startStubServer(respondWithHtml(status));

    expect(await REQUESTS.deleteLink(api)).toEqual({ ok: false, failure: { kind } });
  });

  it('distinguishes an unknown route from a stopped link', async () => {
    const { api } = await startStubServer((_request, response) =>
      response.writeHead(404).end('{"message":"No route matches the method and path"}'),
    );

    expect((await REQUESTS.deleteLink(api)).failure.kind).toBe('invalidRequest');
  });

  it('distinguishes the daily byte limit from the rate limit', async () => {
    const { api } = await startStubServer((_request, response) =>
      response.writeHead(429).end('{"message":"Limit reached","code":"DAILY_BYTE_LIMIT"}'),
    );

    expect(await REQUESTS.uploadBackup(api)).toEqual({
      ok: false,
      failure: { kind: 'dailyLimit' },
    });
  });

  it('labels a backup by Content-Type, since Android removes Content-Encoding', async () => {
    const { server, api } = await startStubServer(respondWithHtml(200));

    const [[request]] = await Promise.all([once(server, 'request'), REQUESTS.uploadBackup(api)]);

    expect(request.headers['content-type']).toBe('application/gzip');
    expect(request.headers['content-encoding']).toBeUndefined();
  });
});
