import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { MAX_COLLECTION_BYTES, MAX_PLAY_BYTES } from '@/domain/limits';
import { buildEditSecret, buildSnapshot } from '@/tests/support/apiBuilders';
import { selectRows } from '@/tests/support/testDatabase';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function readLink(path: string) {
  return (await server.sendRequest('GET', path)).json();
}

describe.each([
  { resourceName: 'plays', snapshot: buildSnapshot(), maxBytes: MAX_PLAY_BYTES },
  {
    resourceName: 'collections',
    snapshot: { version: 2, name: 'Zone offence', plays: [buildSnapshot()] },
    maxBytes: MAX_COLLECTION_BYTES,
  },
])('/$resourceName', ({ resourceName, snapshot, maxBytes }) => {
  const rootPath = `/${resourceName}`;

  function sendPublish(body: unknown, token = buildEditSecret(), headers = {}) {
    return server.sendRequest('POST', rootPath, { token, body, headers });
  }

  async function publishLink(body: unknown = snapshot, token = buildEditSecret()) {
    const { publicId } = await (await sendPublish(body, token)).json();
    return { publicId, token, path: `${rootPath}/${publicId}` };
  }

  describe('POST', () => {
    it.each([
      ['plain', snapshot],
      ['gzipped', gzipSync(JSON.stringify(snapshot))],
    ])('publishes a %s snapshot', async (_title, body) => {
      const { publicId, path } = await publishLink(body);

      expect(await readLink(path)).toEqual({ publicId, ...snapshot });
    });

    it('publishes no field outside the snapshot', async () => {
      const { publicId, path } = await publishLink({
        ...snapshot,
        publicId: 'aB3dE5gH7k',
        tags: ['private'],
      });

      expect(await readLink(path)).toEqual({ publicId, ...snapshot });
    });

    it('updates the link of a known edit secret', async () => {
      const { token, path } = await publishLink();

      await sendPublish({ ...snapshot, name: 'Changed' }, token);

      expect((await readLink(path)).name).toBe('Changed');
    });

    it('makes one link from concurrent retries of a first publish', async () => {
      const token = buildEditSecret();

      const links = await Promise.all(
        Array.from({ length: 8 }, () => publishLink(snapshot, token)),
      );

      expect([...new Set(links.map(({ publicId }) => publicId))]).toEqual([expect.any(String)]);
    });

    it('stores the link under the hash of the edit secret', async () => {
      const { publicId, token } = await publishLink();

      const rows = await selectRows(
        server.databaseUrl,
        `SELECT public_id FROM ${resourceName} WHERE edit_secret_hash = $1`,
        [createHash('sha256').update(token).digest()],
      );

      expect(rows).toEqual([{ public_id: publicId }]);
    });

    it('does not store the edit secret', async () => {
      const { token } = await publishLink();

      const rows = await selectRows(server.databaseUrl, `SELECT * FROM ${resourceName}`);

      expect(rows.flatMap(Object.values).join()).not.toContain(token);
    });

    it.each(['a\u0000b', 'lone \ud83c', "'); DROP TABLE plays; --", 'Žalgiris 🏀'])(
      'keeps the name %j unchanged',
      async (name) => {
        const { path } = await publishLink({ ...snapshot, name });

        expect((await readLink(path)).name).toBe(name);
      },
    );

    it('accepts a body of exactly the size limit', async () => {
      const response = await sendPublish(JSON.stringify(snapshot).padEnd(maxBytes));

      expect(response.status).toBe(201);
    });

    describe.each([
      ['invalid JSON', '{"name":', {}, 400, 'body: '],
      ['an empty body', '', {}, 400, 'body: '],
      ['no body', undefined, {}, 400, 'body: '],
      ['a long name', { ...snapshot, name: 'x'.repeat(61) }, {}, 400, 'name: '],
      ['an unknown version', { ...snapshot, version: 3 }, {}, 400, 'version: '],
      ['no edit secret', snapshot, { authorization: '' }, 401, 'Authorization: '],
      ['a body over the size limit', ' '.repeat(maxBytes + 1), {}, 413, `${maxBytes / 1e6} MB`],
      [
        'a gzip of too much JSON',
        gzipSync(' '.repeat(maxBytes + 1)),
        {},
        413,
        `${maxBytes / 1e6} MB`,
      ],
      ['another content type', snapshot, { 'content-type': 'text/plain' }, 415, 'application/json'],
    ])('with %s', (_title, body, headers, expectedStatus, expectedCause) => {
      it(`answers ${expectedStatus}`, async () => {
        const response = await sendPublish(body, buildEditSecret(), headers);

        expect(response.status).toBe(expectedStatus);
      });

      it('names the cause', async () => {
        const response = await sendPublish(body, buildEditSecret(), headers);

        expect((await response.json()).message).toMatch(expectedCause);
      });
    });
  });

  it('PUT replaces the snapshot at the same id', async () => {
    const { token, path } = await publishLink();

    await server.sendRequest('PUT', path, { token, body: { ...snapshot, name: 'Changed' } });

    expect((await readLink(path)).name).toBe('Changed');
  });

  it('DELETE with the id stops the link', async () => {
    const { token, path } = await publishLink();

    await server.sendRequest('DELETE', path, { token });

    expect((await server.sendRequest('GET', path)).status).toBe(404);
  });

  describe('DELETE with only the edit secret', () => {
    it('stops the link', async () => {
      const { token, path } = await publishLink();

      await server.sendRequest('DELETE', rootPath, { token });

      expect((await server.sendRequest('GET', path)).status).toBe(404);
    });

    it('leaves other links', async () => {
      const [{ token }, otherLink] = [await publishLink(), await publishLink()];

      await server.sendRequest('DELETE', rootPath, { token });

      expect((await server.sendRequest('GET', otherLink.path)).status).toBe(200);
    });

    it('answers 404 if no link has the secret', async () => {
      const response = await server.sendRequest('DELETE', rootPath, { token: buildEditSecret() });

      expect(response.status).toBe(404);
    });
  });

  describe.each(['PUT', 'DELETE'])('%s by someone who has only the link', (method) => {
    describe.each([
      ['no token', () => undefined],
      ['the public id as the token', (publicId: string) => publicId],
      ['the edit secret of another link', async () => (await publishLink()).token],
    ])('with %s', (_title, getToken) => {
      async function sendUnauthorizedWrite() {
        const { publicId, path } = await publishLink();
        const token = await getToken(publicId);
        const body = { ...snapshot, name: 'Changed' };
        return { path, response: await server.sendRequest(method, path, { token, body }) };
      }

      it('answers 401', async () => {
        const { response } = await sendUnauthorizedWrite();

        expect(response.status).toBe(401);
      });

      it('leaves the link unchanged', async () => {
        const { path } = await sendUnauthorizedWrite();

        expect((await readLink(path)).name).toBe(snapshot.name);
      });
    });
  });

  describe('GET', () => {
    it.each(['0000000000', 'short', '%00%00'])('answers 404 for the id %s', async (publicId) => {
      const response = await server.sendRequest('GET', `${rootPath}/${publicId}`);

      expect(response.status).toBe(404);
    });

    it('makes caches revalidate', async () => {
      const { path } = await publishLink();

      const response = await server.sendRequest('GET', path);

      expect(response.headers.get('cache-control')).toBe('no-cache');
    });

    describe.each([
      ['gzip, deflate, br', 'gzip'],
      ['identity', null],
      ['gzip;q=0', null],
    ])('with Accept-Encoding "%s"', (header, expectedEncoding) => {
      async function sendRead() {
        const { path } = await publishLink();
        return server.sendRequest('GET', path, { headers: { 'accept-encoding': header } });
      }

      it(`answers with the encoding ${expectedEncoding}`, async () => {
        const response = await sendRead();

        expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
      });

      it('returns the snapshot', async () => {
        const response = await sendRead();

        expect(await response.json()).toMatchObject(snapshot);
      });
    });
  });
});
