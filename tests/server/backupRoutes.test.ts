import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { buildBackupCode, buildBackupDocument } from '@/tests/support/apiBuilders';
import { selectRows } from '@/tests/support/testDatabase';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function createBackup(body: unknown = buildBackupDocument(), headers = {}) {
  const token = buildBackupCode();
  const response = await server.sendRequest('PUT', '/backup', {
    token,
    body,
    headers: { 'if-none-match': '*', ...headers },
  });
  return { token, response, etag: response.headers.get('etag') ?? '' };
}

function updateBackup(token: string, etag: string, body = buildBackupDocument()) {
  return server.sendRequest('PUT', '/backup', { token, body, headers: { 'if-match': etag } });
}

async function readBackup(token: string) {
  return (await server.sendRequest('GET', '/backup', { token })).json();
}

function buildGzipOfSize(uncompressedBytes: number) {
  return gzipSync(JSON.stringify(buildBackupDocument()).padEnd(uncompressedBytes));
}

describe('PUT /backup', () => {
  it.each([
    ['plain JSON', (json: string) => json, {}],
    ['Content-Encoding: gzip', (json: string) => gzipSync(json), { 'content-encoding': 'gzip' }],
    ['application/gzip', (json: string) => gzipSync(json), { 'content-type': 'application/gzip' }],
  ])('accepts %s', async (_title, encodeJson, headers) => {
    const document = buildBackupDocument();

    const { token } = await createBackup(encodeJson(JSON.stringify(document)), headers);

    expect(await readBackup(token)).toEqual(document);
  });

  it('keeps the unknown fields of a newer app version', async () => {
    const document = { ...buildBackupDocument(), version: 7, plays: [{ layers: [] }], drills: [1] };

    const { token } = await createBackup(document);

    expect(await readBackup(token)).toEqual(document);
  });

  it('stores only the hash of the code', async () => {
    const { token } = await createBackup();

    const rows = await selectRows(
      server.databaseUrl,
      'SELECT * FROM backups WHERE code_hash = $1',
      [createHash('sha256').update(token).digest()],
    );

    expect(rows).toHaveLength(1);
    expect(Object.values(rows[0]).join()).not.toContain(token);
  });

  describe('of concurrent uploads with the same If-Match', () => {
    const documents = Array.from({ length: 10 }, () => buildBackupDocument());

    async function uploadDocumentsConcurrently() {
      const { token, etag } = await createBackup();
      const responses = await Promise.all(documents.map((body) => updateBackup(token, etag, body)));
      return { token, statuses: responses.map((response) => response.status) };
    }

    it('accepts exactly one', async () => {
      const { statuses } = await uploadDocumentsConcurrently();

      expect(statuses.sort()).toEqual([204, ...Array(9).fill(412)]);
    });

    it('stores the one that it accepts', async () => {
      const { token, statuses } = await uploadDocumentsConcurrently();

      expect(await readBackup(token)).toEqual(documents[statuses.indexOf(204)]);
    });
  });

  it('accepts exactly one of concurrent first uploads', async () => {
    const options = {
      token: buildBackupCode(),
      body: buildBackupDocument(),
      headers: { 'if-none-match': '*' },
    };

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => server.sendRequest('PUT', '/backup', options)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(412)]);
  });

  it('matches an ETag that a proxy has marked as weak', async () => {
    const { token, etag } = await createBackup();

    const response = await updateBackup(token, `W/${etag}`);

    expect(response.status).toBe(204);
  });

  it('accepts a backup of exactly 32 MB after decompression', async () => {
    const { response } = await createBackup(buildGzipOfSize(MAX_BACKUP_BYTES));

    expect(response.status).toBe(201);
  });

  it('answers 413 and names the limit for one byte over 32 MB', async () => {
    const { response } = await createBackup(buildGzipOfSize(MAX_BACKUP_BYTES + 1));

    expect(response.status).toBe(413);
    expect((await response.json()).message).toMatch('32 MB');
  });

  it.each([
    ['version', { ...buildBackupDocument(), version: '1' }],
    ['plays', { ...buildBackupDocument(), plays: undefined }],
    ['body', buildGzipOfSize(1000).subarray(0, -10)],
    ['body', Buffer.from([0x22, 0xff, 0x22])],
  ])('answers 400 and names %s in invalid body %#', async (field, body) => {
    const { response } = await createBackup(body);

    expect(response.status).toBe(400);
    expect((await response.json()).message).toMatch(`${field}: `);
  });
});

describe('GET /backup', () => {
  it('forbids caching', async () => {
    const { token } = await createBackup();

    const response = await server.sendRequest('GET', '/backup', { token });

    expect(response.headers.get('cache-control')).toBe('no-store');
  });
});

describe('DELETE /backup', () => {
  it('leaves the backup of another code', async () => {
    const document = buildBackupDocument();
    const otherBackup = await createBackup(document);
    const { token } = await createBackup();

    await server.sendRequest('DELETE', '/backup', { token });

    expect(await readBackup(otherBackup.token)).toEqual(document);
  });
});

it.each(['PUT', 'GET', 'DELETE'])('%s /backup answers 401 without a code', async (method) => {
  const response = await server.sendRequest(method, '/backup');

  expect(response.status).toBe(401);
});
