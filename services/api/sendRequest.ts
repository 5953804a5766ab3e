import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { ProgressListener } from '@/domain/timeSlices';

import type { ApiFailure, ApiResult } from './apiClient';

const REQUEST_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 300_000;
/** 256 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 32;

const errorBodySchema = z.object({ message: z.string() });
const linkNotFoundBodySchema = z.object({ code: z.literal('LINK_NOT_FOUND') });
const dailyLimitBodySchema = z.object({ code: z.literal('DAILY_BYTE_LIMIT') });

/**
 * Sends one request and validates its response (`status`, `headers`, `data`) with `responseSchema`.
 * A timer aborts it, because axios's `timeout` is an idle timeout on iOS and is reported as a
 * network error on Android.
 */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<T>,
): Promise<ApiResult<T>> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const result = await sendAbortableRequest(config, responseSchema, abortController.signal);
  clearTimeout(timer);
  return result;
}

/** Like `sendRequest`, for a large body: it times out after 10 s without progress, or 5 minutes. */
export async function sendTransfer<T>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<T>,
  onProgress?: ProgressListener,
): Promise<ApiResult<T>> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const startMs = Date.now();
  const totalTimer = setTimeout(abortRequest, TRANSFER_TIMEOUT_MS);
  let idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  function handleProgress(fraction: number | undefined, extraDelayMs = 0): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS + extraDelayMs);
    if (fraction !== undefined) onProgress?.(fraction);
  }

  const progressConfig: AxiosRequestConfig = {
    // Uploaded bytes count once they are in the socket's buffer, which then drains with no event.
    onUploadProgress: ({ progress, loaded }) => {
      const drainedAtMs = startMs + loaded / MIN_UPLOAD_BYTES_PER_MS;
      handleProgress(progress, Math.max(0, drainedAtMs - Date.now()));
    },
    onDownloadProgress: ({ progress }) => handleProgress(progress),
  };
  const result = await sendAbortableRequest(
    { ...config, ...progressConfig },
    responseSchema,
    abortController.signal,
  );
  clearTimeout(idleTimer);
  clearTimeout(totalTimer);
  return result;
}

async function sendAbortableRequest<T>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<T>,
  signal: AbortSignal,
): Promise<ApiResult<T>> {
  try {
    const parsed = responseSchema.safeParse(await axios.request<unknown>({ ...config, signal }));
    return parsed.success
      ? { ok: true, value: parsed.data }
      : { ok: false, failure: { kind: 'invalidResponse' } };
  } catch (error) {
    if (signal.aborted) return { ok: false, failure: { kind: 'timeout' } };
    const response = isAxiosError<unknown>(error) ? error.response : undefined;
    return { ok: false, failure: response ? getResponseFailure(response) : { kind: 'offline' } };
  }
}

function getResponseFailure({ status, data }: AxiosResponse<unknown>): ApiFailure {
  // A reverse proxy also sends these statuses, with a body of its own.
  if (status >= 500) return { kind: 'serverError' };
  if (status === 408) return { kind: 'timeout' };
  if (status === 413) return { kind: 'tooLarge' };
  if (status === 429) {
    return { kind: dailyLimitBodySchema.safeParse(data).success ? 'dailyLimit' : 'rateLimited' };
  }

  // The app drops a link's edit secret on `notFound`, so the 404 of an unknown route must not count.
  if (linkNotFoundBodySchema.safeParse(data).success) return { kind: 'notFound' };
  const errorBody = errorBodySchema.safeParse(data);
  if (!errorBody.success) return { kind: 'invalidResponse' };
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 412) return { kind: 'preconditionFailed' };
  return { kind: 'invalidRequest', message: errorBody.data.message };
}
