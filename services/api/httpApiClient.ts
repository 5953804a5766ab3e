import { strToU8 } from 'fflate';
import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { publicIdSchema } from '@/domain/schemas/play';
import { formatLinkPath } from '@/domain/sharing/linkAddress';
import { isSnapshotTooLarge } from '@/domain/sharing/linkSnapshot';

import type { ApiClient, ApiResult, BackupPrecondition } from './apiClient';
import { gzipInChunks } from './gzipInChunks';
import { sendRequest } from './sendRequest';

const TOO_LARGE: ApiResult<never> = { ok: false, failure: { kind: 'tooLarge' } };

// Each schema rejects the "200 OK" HTML page with which a captive portal answers every request.
const etagHeadersSchema = z.object({ etag: z.string() });
const linkResponseSchema = z
  .object({ data: z.looseObject({ publicId: publicIdSchema }) })
  .transform(({ data }) => data);
const deleteResponseSchema = z.object({ status: z.literal(204) }).transform(() => null);
const uploadResponseSchema = z
  .object({ status: z.literal([201, 204]), headers: etagHeadersSchema })
  .transform(({ headers }) => headers);
const downloadResponseSchema = z
  .object({ data: z.looseObject({}), headers: etagHeadersSchema })
  .transform(({ data, headers }) => ({ document: data, etag: headers.etag }));

export function createHttpApiClient(baseUrl: string): ApiClient {
  const rootUrl = baseUrl.replace(/\/+$/, '');
  const backupUrl = `${rootUrl}/backup`;

  return {
    getLinkUrl: (address) => rootUrl + formatLinkPath(address),

    downloadLink({ kind, publicId }): Promise<ApiResult<unknown>> {
      const url = `${rootUrl}/${kind}s/${publicId}`;
      return sendRequest({ method: 'GET', url }, linkResponseSchema);
    },

    async createLink(kind, snapshot, editSecret): Promise<ApiResult<{ publicId: string }>> {
      if (isSnapshotTooLarge(kind, snapshot)) return TOO_LARGE;
      const url = `${rootUrl}/${kind}s`;
      const headers = buildBearerHeader(editSecret);
      return sendRequest({ method: 'POST', url, headers, data: snapshot }, linkResponseSchema);
    },

    async updateLink(
      { kind, publicId },
      snapshot,
      editSecret,
    ): Promise<ApiResult<{ publicId: string }>> {
      if (isSnapshotTooLarge(kind, snapshot)) return TOO_LARGE;
      const url = `${rootUrl}/${kind}s/${publicId}`;
      const headers = buildBearerHeader(editSecret);
      return sendRequest({ method: 'PUT', url, headers, data: snapshot }, linkResponseSchema);
    },

    deleteLink(kind, editSecret): Promise<ApiResult<null>> {
      const url = `${rootUrl}/${kind}s`;
      const headers = buildBearerHeader(editSecret);
      return sendRequest({ method: 'DELETE', url, headers }, deleteResponseSchema);
    },

    async uploadBackup(backupCode, document, precondition): Promise<ApiResult<{ etag: string }>> {
      const json = encodeJson(document);
      if (json.length > MAX_BACKUP_BYTES) return TOO_LARGE;
      const data = await gzipInChunks(json);
      const headers = {
        ...buildBearerHeader(backupCode),
        ...buildPreconditionHeader(precondition),
        // Not `Content-Encoding: gzip`, which React Native removes from a binary request on Android.
        'Content-Type': 'application/gzip',
      };
      return sendRequest({ method: 'PUT', url: backupUrl, headers, data }, uploadResponseSchema);
    },

    downloadBackup(backupCode): Promise<ApiResult<{ document: unknown; etag: string }>> {
      const headers = buildBearerHeader(backupCode);
      return sendRequest({ method: 'GET', url: backupUrl, headers }, downloadResponseSchema);
    },

    deleteBackup(backupCode): Promise<ApiResult<null>> {
      const headers = buildBearerHeader(backupCode);
      return sendRequest({ method: 'DELETE', url: backupUrl, headers }, deleteResponseSchema);
    },
  };
}

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

function buildBearerHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function buildPreconditionHeader(precondition: BackupPrecondition): Record<string, string> {
  switch (precondition.kind) {
    case 'create':
      return { 'If-None-Match': '*' };
    case 'match':
      return { 'If-Match': precondition.etag };
    case 'replace':
      return {};
  }
}
