import { z } from 'zod';

import { publicIdSchema } from '@/domain/schemas/play';
import { formatLinkPath } from '@/domain/sharing/linkAddress';
import { isSnapshotTooLarge } from '@/domain/sharing/linkSnapshot';
import { scaleProgress, yieldToEventLoop } from '@/domain/timeSlices';

import type { ApiClient, ApiResult, BackupDownload, BackupPrecondition } from './apiClient';
import { encodeBackup } from './encodeBackup';
import { sendRequest, sendTransfer } from './sendRequest';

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
const httpDateSchema = z.coerce.date().transform((date) => date.toISOString());
const downloadResponseSchema = z
  .object({
    data: z.looseObject({}),
    headers: etagHeadersSchema.extend({ 'last-modified': httpDateSchema }),
  })
  .transform(({ data, headers }) => ({
    document: data,
    etag: headers.etag,
    uploadedAt: headers['last-modified'],
  }));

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

    async uploadBackup(
      backupCode,
      document,
      precondition,
      onProgress,
    ): Promise<ApiResult<{ etag: string }>> {
      const body = await encodeBackup(document, scaleProgress(onProgress, 0, 0.6));
      if (!body.ok) return body;
      const headers = {
        ...buildBearerHeader(backupCode),
        ...buildPreconditionHeader(precondition),
        // Not `Content-Encoding: gzip`, which React Native removes from a binary request on Android.
        'Content-Type': 'application/gzip',
      };
      return sendTransfer(
        { method: 'PUT', url: backupUrl, headers, data: body.value },
        uploadResponseSchema,
        scaleProgress(onProgress, 0.6, 0.95),
      );
    },

    async downloadBackup(backupCode, onProgress): Promise<ApiResult<BackupDownload>> {
      const config = { method: 'GET', url: backupUrl, headers: buildBearerHeader(backupCode) };
      const result = await sendTransfer(config, downloadResponseSchema, onProgress);
      // Parsing a large response's JSON fills a time slice.
      await yieldToEventLoop();
      return result;
    },

    deleteBackup(backupCode, etag): Promise<ApiResult<null>> {
      const headers = { ...buildBearerHeader(backupCode), 'If-Match': etag };
      return sendRequest({ method: 'DELETE', url: backupUrl, headers }, deleteResponseSchema);
    },
  };
}

function buildBearerHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function buildPreconditionHeader(precondition: BackupPrecondition): Record<string, string> {
  return precondition.kind === 'create'
    ? { 'If-None-Match': '*' }
    : { 'If-Match': precondition.etag };
}
