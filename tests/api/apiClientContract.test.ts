import { beforeEach, describe, expect, it } from 'vitest';

import { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { MAX_BACKUP_BYTES, MAX_PLAY_BYTES } from '@/domain/limits';
import type { ApiClient, ApiResult } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import {
  buildBackupCode,
  buildBackupDocument,
  buildEditSecret,
  buildSnapshot,
} from '@/tests/support/apiBuilders';
import { buildPlay } from '@/tests/support/builders';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

function createFakeSubject() {
  const api = new FakeApiClient();
  return { api, readName: async (publicId: string) => api.plays.get(publicId)?.snapshot.name };
}

function createHttpSubject() {
  return {
    api: createHttpApiClient(server.url),
    readName: async (publicId: string) =>
      (await (await server.sendRequest('GET', `/plays/${publicId}`)).json()).name,
  };
}

function getValue<T>(result: ApiResult<T>) {
  if (!result.ok) throw new Error(`Expected a success, received ${result.failure.kind}`);
  return result.value;
}

function buildFailure(kind: string) {
  return { ok: false, failure: { kind } };
}

describe.each([
  ['FakeApiClient', createFakeSubject],
  ['the HTTP client with the real server', createHttpSubject],
])('%s', (_title, createSubject) => {
  let api: ApiClient;
  let readName: (publicId: string) => Promise<string | undefined>;

  beforeEach(() => {
    ({ api, readName } = createSubject());
  });

  describe('plays', () => {
    async function publishPlay() {
      const editSecret = buildEditSecret();
      const { publicId } = getValue(await api.createPlay(buildSnapshot(), editSecret));
      return { publicId, editSecret };
    }

    it('publishes a play under a 10-character base62 id', async () => {
      const { publicId } = await publishPlay();

      expect(publicId).toMatch(/^[0-9A-Za-z]{10}$/);
    });

    it('builds a link that ends in /p/ and the public id', () => {
      expect(api.getPlayUrl('aB3dE5gH7k')).toMatch(/^https?:\/\/[^/]+\/p\/aB3dE5gH7k$/);
    });

    it('gives plays with different edit secrets different ids', async () => {
      const first = await publishPlay();

      const second = await publishPlay();

      expect(second.publicId).not.toBe(first.publicId);
    });

    it('returns the same id when a first publish is retried', async () => {
      const { publicId, editSecret } = await publishPlay();

      const result = await api.createPlay(buildSnapshot(), editSecret);

      expect(result).toEqual({ ok: true, value: { publicId } });
    });

    it('stores the newer snapshot when a first publish is retried', async () => {
      const { publicId, editSecret } = await publishPlay();

      await api.createPlay(buildSnapshot({ name: 'Flex' }), editSecret);

      expect(await readName(publicId)).toBe('Flex');
    });

    it('republishes to the same id', async () => {
      const { publicId, editSecret } = await publishPlay();

      getValue(await api.updatePlay(publicId, buildSnapshot({ name: 'Flex' }), editSecret));

      expect(await readName(publicId)).toBe('Flex');
    });

    it('confirms a published link', async () => {
      const { publicId } = await publishPlay();

      expect(await api.checkPlay(publicId)).toEqual({ ok: true, value: null });
    });

    it('reports an unknown link as not found', async () => {
      expect(await api.checkPlay('aB3dE5gH7k')).toEqual(buildFailure('notFound'));
    });

    it('removes a deleted play', async () => {
      const { publicId, editSecret } = await publishPlay();

      getValue(await api.deleteLink('play', editSecret));

      expect(await readName(publicId)).toBeUndefined();
    });

    describe.each([
      ['an update', (id: string, secret: string) => api.updatePlay(id, buildSnapshot(), secret)],
    ])('%s', (_operation, sendWrite) => {
      it('is unauthorized with another edit secret', async () => {
        const { publicId } = await publishPlay();

        expect(await sendWrite(publicId, buildEditSecret())).toEqual(buildFailure('unauthorized'));
      });

      it('is notFound for an unknown id', async () => {
        expect(await sendWrite('0000000000', buildEditSecret())).toEqual(buildFailure('notFound'));
      });
    });

    it('names the invalid field of a snapshot', async () => {
      const result = await api.createPlay({ ...buildSnapshot(), name: '' }, buildEditSecret());

      expect(result).toEqual({
        ok: false,
        failure: { kind: 'invalidRequest', message: expect.stringMatching(/^name: /) },
      });
    });

    it('refuses a snapshot over the size limit', async () => {
      const snapshot = { ...buildSnapshot(), name: 'x'.repeat(MAX_PLAY_BYTES) };

      expect(await api.createPlay(snapshot, buildEditSecret())).toEqual(buildFailure('tooLarge'));
    });
  });

  describe('backups', () => {
    async function createBackup(document = buildBackupDocument()) {
      const code = buildBackupCode();
      const { etag } = getValue(await api.uploadBackup(code, document, { kind: 'create' }));
      return { code, document, etag };
    }

    it('downloads the uploaded document with its ETag', async () => {
      const plays = [buildPlay({ name: 'Žalgiris 🏀 \u0000 \ud83c' })];
      const { code, document, etag } = await createBackup(buildBackupDocument({ plays }));

      expect(await api.downloadBackup(code)).toEqual({ ok: true, value: { document, etag } });
    });

    it.each(['match', 'replace'] as const)('overwrites a backup with "%s"', async (kind) => {
      const { code, etag } = await createBackup();
      const document = buildBackupDocument();

      const upload = getValue(await api.uploadBackup(code, document, { kind, etag }));

      expect(getValue(await api.downloadBackup(code))).toEqual({ document, etag: upload.etag });
    });

    it('refuses to create a second backup under one code', async () => {
      const { code } = await createBackup();

      const result = await api.uploadBackup(code, buildBackupDocument(), { kind: 'create' });

      expect(result).toEqual(buildFailure('preconditionFailed'));
    });

    it('refuses an upload with a stale ETag', async () => {
      const { code, etag } = await createBackup();
      await api.uploadBackup(code, buildBackupDocument(), { kind: 'match', etag });

      const result = await api.uploadBackup(code, buildBackupDocument(), { kind: 'match', etag });

      expect(result).toEqual(buildFailure('preconditionFailed'));
    });

    it.each(['match', 'replace'] as const)('refuses "%s" after a delete', async (kind) => {
      const { code, etag } = await createBackup();
      getValue(await api.deleteBackup(code));

      const result = await api.uploadBackup(code, buildBackupDocument(), { kind, etag });

      expect(result).toEqual(buildFailure('unauthorized'));
    });

    it.each(['downloadBackup', 'deleteBackup'] as const)(
      'refuses %s with an unknown code',
      async (method) => {
        expect(await api[method](buildBackupCode())).toEqual(buildFailure('unauthorized'));
      },
    );

    it('refuses to create a backup under a malformed code', async () => {
      const result = await api.uploadBackup('1234', buildBackupDocument(), { kind: 'create' });

      expect(result).toEqual(buildFailure('unauthorized'));
    });

    it('refuses a document over the size limit', async () => {
      const plays = [buildPlay({ name: 'x'.repeat(MAX_BACKUP_BYTES) })];
      const document = buildBackupDocument({ plays });

      const result = await api.uploadBackup(buildBackupCode(), document, { kind: 'create' });

      expect(result).toEqual(buildFailure('tooLarge'));
    });
  });
});
