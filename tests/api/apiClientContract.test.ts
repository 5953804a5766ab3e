import { beforeEach, describe, expect, it } from 'vitest';

import { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { MAX_BACKUP_BYTES, MAX_LINK_BYTES } from '@/domain/limits';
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

function getValue<T>(result: ApiResult<T>) {
  if (!result.ok) throw new Error(`Expected a success, received ${result.failure.kind}`);
  return result.value;
}

function buildFailure(kind: string) {
  return { ok: false, failure: { kind } };
}

describe.each([
  ['FakeApiClient', () => new FakeApiClient()],
  ['the HTTP client with the real server', () => createHttpApiClient(server.url)],
])('%s', (_title, createApi) => {
  let api: ApiClient;

  beforeEach(() => {
    api = createApi();
  });

  describe.each([
    { kind: 'play', path: 'p', buildNamedSnapshot: (name: string) => buildSnapshot({ name }) },
    {
      kind: 'collection',
      path: 'c',
      buildNamedSnapshot: (name: string) => ({
        version: 2,
        name,
        plays: [{ ...buildSnapshot(), playId: buildPlay().id }],
      }),
    },
  ] as const)('a link to a $kind', ({ kind, path, buildNamedSnapshot }) => {
    const snapshot = buildNamedSnapshot('Horns');
    const editedSnapshot = buildNamedSnapshot('Flex');
    const unknownAddress = { kind, publicId: 'aB3dE5gH7k' };

    async function createLink() {
      const editSecret = buildEditSecret();
      const { publicId } = getValue(await api.createLink(kind, snapshot, editSecret));
      return { kind, publicId, editSecret };
    }

    it('has a 10-character base62 id', async () => {
      const { publicId } = await createLink();

      expect(publicId).toMatch(/^[0-9A-Za-z]{10}$/);
    });

    it('has a URL with its kind and id', () => {
      expect(new URL(api.getLinkUrl(unknownAddress)).pathname).toBe(`/${path}/aB3dE5gH7k`);
    });

    it('is downloaded as it was uploaded', async () => {
      const link = await createLink();

      expect(getValue(await api.downloadLink(link))).toEqual({
        ...snapshot,
        publicId: link.publicId,
      });
    });

    it('gets another id for another edit secret', async () => {
      const first = await createLink();

      const second = await createLink();

      expect(second.publicId).not.toBe(first.publicId);
    });

    it('keeps its id when the first publish is retried', async () => {
      const { publicId, editSecret } = await createLink();

      const result = await api.createLink(kind, snapshot, editSecret);

      expect(result).toEqual({ ok: true, value: { publicId } });
    });

    it('takes the newer snapshot when the first publish is retried', async () => {
      const link = await createLink();

      await api.createLink(kind, editedSnapshot, link.editSecret);

      expect(getValue(await api.downloadLink(link))).toMatchObject({ name: 'Flex' });
    });

    it('is updated at the same id', async () => {
      const link = await createLink();

      getValue(await api.updateLink(link, editedSnapshot, link.editSecret));

      expect(getValue(await api.downloadLink(link))).toMatchObject({ name: 'Flex' });
    });

    it('is not updated with another edit secret', async () => {
      const link = await createLink();

      const result = await api.updateLink(link, editedSnapshot, buildEditSecret());

      expect(result).toEqual(buildFailure('unauthorized'));
    });

    it('is not created by an update', async () => {
      const result = await api.updateLink(unknownAddress, snapshot, buildEditSecret());

      expect(result).toEqual(buildFailure('notFound'));
    });

    it('is deleted by its edit secret alone', async () => {
      const link = await createLink();

      getValue(await api.deleteLink(kind, link.editSecret));

      expect(await api.downloadLink(link)).toEqual(buildFailure('notFound'));
    });

    it('is not deleted by another edit secret', async () => {
      await createLink();

      expect(await api.deleteLink(kind, buildEditSecret())).toEqual(buildFailure('notFound'));
    });

    it('is refused with the name of an invalid field', async () => {
      const result = await api.createLink(kind, { ...snapshot, name: '' }, buildEditSecret());

      expect(result).toEqual({
        ok: false,
        failure: { kind: 'invalidRequest', message: expect.stringMatching(/^name: /) },
      });
    });

    it('is refused over the size limit', async () => {
      const name = 'x'.repeat(MAX_LINK_BYTES[kind]);

      const result = await api.createLink(kind, { ...snapshot, name }, buildEditSecret());

      expect(result).toEqual(buildFailure('tooLarge'));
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

      expect(await api.downloadBackup(code)).toEqual({
        ok: true,
        value: { document, etag, uploadedAt: expect.any(String) },
      });
    });

    it('overwrites a backup whose ETag matches', async () => {
      const { code, etag } = await createBackup();
      const document = buildBackupDocument();

      const upload = getValue(await api.uploadBackup(code, document, { kind: 'match', etag }));

      expect(getValue(await api.downloadBackup(code))).toMatchObject({
        document,
        etag: upload.etag,
      });
    });

    it('refuses to create a second backup under one code', async () => {
      const { code } = await createBackup();

      const result = await api.uploadBackup(code, buildBackupDocument(), { kind: 'create' });

      expect(result).toEqual(buildFailure('preconditionFailed'));
    });

    it('refuses a delete with a stale ETag', async () => {
      const { code } = await createBackup();

      expect(await api.deleteBackup(code, '"stale"')).toEqual(buildFailure('preconditionFailed'));
    });

    it('refuses an upload with a stale ETag', async () => {
      const { code, etag } = await createBackup();
      await api.uploadBackup(code, buildBackupDocument(), { kind: 'match', etag });

      const result = await api.uploadBackup(code, buildBackupDocument(), { kind: 'match', etag });

      expect(result).toEqual(buildFailure('preconditionFailed'));
    });

    it('refuses to overwrite a deleted backup', async () => {
      const { code, etag } = await createBackup();
      getValue(await api.deleteBackup(code, etag));

      const result = await api.uploadBackup(code, buildBackupDocument(), { kind: 'match', etag });

      expect(result).toEqual(buildFailure('unauthorized'));
    });

    it('refuses a download with an unknown code', async () => {
      expect(await api.downloadBackup(buildBackupCode())).toEqual(buildFailure('unauthorized'));
    });

    it('refuses a delete with an unknown code', async () => {
      expect(await api.deleteBackup(buildBackupCode(), '"1"')).toEqual(
        buildFailure('unauthorized'),
      );
    });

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
