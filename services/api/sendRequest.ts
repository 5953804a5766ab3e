import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { ApiFailure, ApiResult } from './apiClient';

const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({ message: z.string() });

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
  try {
    const response = await axios.request<unknown>({ ...config, signal: abortController.signal });
    const parsed = responseSchema.safeParse(response);
    return parsed.success
      ? { ok: true, value: parsed.data }
      : { ok: false, failure: { kind: 'invalidResponse' } };
  } catch (error) {
    if (abortController.signal.aborted) return { ok: false, failure: { kind: 'timeout' } };
    const response = isAxiosError<unknown>(error) ? error.response : undefined;
    return { ok: false, failure: response ? getResponseFailure(response) : { kind: 'offline' } };
  } finally {
    clearTimeout(timer);
  }
}

function getResponseFailure({ status, data }: AxiosResponse<unknown>): ApiFailure {
  // A reverse proxy also sends these statuses, with a body of its own.
  if (status >= 500) return { kind: 'serverError' };
  if (status === 408) return { kind: 'timeout' };
  if (status === 413) return { kind: 'tooLarge' };
  if (status === 429) return { kind: 'rateLimited' };

  // The app drops a link on a 404, so the remaining statuses count only with the API's error body.
  const errorBody = errorBodySchema.safeParse(data);
  if (!errorBody.success) return { kind: 'invalidResponse' };
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 404) return { kind: 'notFound' };
  if (status === 412) return { kind: 'preconditionFailed' };
  return { kind: 'invalidRequest', message: errorBody.data.message };
}
