import { createHash, randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { buildBackupCode, buildBackupDocument } from '@/tests/support/apiBuilders';
import { selectRows } from '@/tests/support/testDatabase';
import { setUpTestServer } from '@/tests/support/testServer';

const EMPTY_ENVELOPE = {
  version: 1,
  squads: [],
  players: [],
  games: [],
  lineupCells: [],
  plays: [],
};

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

function buildGzipWithPlays(playsJson: string) {
  return gzipSync(`${JSON.stringify(EMPTY_ENVELOPE).slice(0, -'[]}'.length)}${playsJson}}`);
}

function buildGzipFollowedBy(suffix: Buffer) {
  return Buffer.concat([buildGzipWithPlays('[]'), suffix]);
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

  it('accepts a document without editSecrets', async () => {
    const { response } = await createBackup({ ...EMPTY_ENVELOPE, version: 2, links: [] });

    expect(response.status).toBe(201);
  });

  it('does not store the code', async () => {
    const { token } = await createBackup();

    const rows = await selectRows(server.databaseUrl, 'SELECT * FROM backups');

    expect(rows.flatMap(Object.values).join()).not.toContain(token);
  });

  it('stores the backup under the hash of the code', async () => {
    const { token } = await createBackup();

    const rows = await selectRows(
      server.databaseUrl,
      'SELECT * FROM backups WHERE code_hash = $1',
      [createHash('sha256').update(token).digest()],
    );

    expect(rows).toHaveLength(1);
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

  describe.each([
    ['one byte over 32 MB', buildGzipOfSize(MAX_BACKUP_BYTES + 1), 413, '32 MB'],
    [
      'deeply nested arrays',
      buildGzipWithPlays('['.repeat(50_000) + ']'.repeat(50_000)),
      413,
      'nesting',
    ],
    [
      'millions of empty objects',
      buildGzipWithPlays(`[${'{},'.repeat(3_000_000)}{}]`),
      413,
      'arrays and objects',
    ],
    ['millions of escapes', buildGzipWithPlays(`["${'\\n'.repeat(2_000_000)}"]`), 413, 'escapes'],
    ['text after the gzip', buildGzipFollowedBy(Buffer.from('other data')), 400, 'body: '],
    ['zeros after the gzip', buildGzipFollowedBy(Buffer.alloc(10)), 400, 'nothing besides'],
    [
      'empty gzip members',
      buildGzipFollowedBy(Buffer.concat(Array(1000).fill(gzipSync('')))),
      400,
      'nothing besides',
    ],
    ['a truncated gzip', buildGzipOfSize(1000).subarray(0, -10), 400, 'body: '],
    ['invalid UTF-8', Buffer.from([0x22, 0xff, 0x22]), 400, 'body: '],
    ['a syntax error in a record', buildGzipWithPlays('[{"name":1,}]'), 400, 'body: '],
    ['a version that is text', { ...EMPTY_ENVELOPE, version: '1' }, 400, 'version: '],
    [
      'plays only inside a record',
      { ...EMPTY_ENVELOPE, plays: undefined, squads: [{ plays: [] }] },
      400,
      'plays: ',
    ],
  ])('with %s', (_title, body, expectedStatus, expectedCause) => {
    it(`answers ${expectedStatus}`, async () => {
      const { response } = await createBackup(body);

      expect(response.status).toBe(expectedStatus);
    });

    it('names the cause', async () => {
      const { response } = await createBackup(body);

      expect((await response.json()).message).toMatch(expectedCause);
    });
  });
});

describe('GET /backup', () => {
  it.each(['gzip', 'identity'])(
    'returns a document of many chunks whole as %s',
    async (encoding) => {
      const document = { ...EMPTY_ENVELOPE, plays: [randomBytes(1_000_000).toString('base64')] };
      const { token } = await createBackup(document);

      const response = await server.sendRequest('GET', '/backup', {
        token,
        headers: { 'accept-encoding': encoding },
      });

      expect(await response.json()).toEqual(document);
    },
  );

  it('gives the time of the upload as Last-Modified', async () => {
    const { token, etag } = await createBackup();
    await selectRows(server.databaseUrl, 'UPDATE backups SET updated_at = $1 WHERE etag = $2', [
      '2027-01-02T03:04:05Z',
      etag,
    ]);

    const response = await server.sendRequest('GET', '/backup', { token });

    expect(response.headers.get('last-modified')).toBe('Sat, 02 Jan 2027 03:04:05 GMT');
  });

  it('forbids caching', async () => {
    const { token } = await createBackup();

    const response = await server.sendRequest('GET', '/backup', { token });

    expect(response.headers.get('cache-control')).toBe('no-store');
  });
});

describe('DELETE /backup', () => {
  it('deletes a backup that matches If-Match', async () => {
    const { token, etag } = await createBackup();

    const response = await server.sendRequest('DELETE', '/backup', {
      token,
      headers: { 'if-match': etag },
    });

    expect(response.status).toBe(204);
  });

  it('answers 412 for a backup that has changed since If-Match', async () => {
    const { token, etag } = await createBackup();
    await updateBackup(token, etag);

    const response = await server.sendRequest('DELETE', '/backup', {
      token,
      headers: { 'if-match': etag },
    });

    expect(response.status).toBe(412);
  });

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
