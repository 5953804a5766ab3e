import type { Result } from '@/domain/result';
import type { CollectionSnapshot } from '@/domain/schemas/collection';
import type { PlaySnapshot } from '@/domain/schemas/play';

const HEADERS_TIMEOUT_MS = 10_000;
/** The largest collection needs about half of this at 400 kbit/s. */
const BODY_TIMEOUT_MS = 30_000;

export type Snapshot = PlaySnapshot | CollectionSnapshot;

interface FetchFailure {
  kind: 'notFound' | 'networkError' | 'serverError';
}

/** Never rejects. */
export async function fetchSnapshot(path: string): Promise<Result<Snapshot, FetchFailure>> {
  const abortController = new AbortController();
  let timer = setTimeout(() => abortController.abort(), HEADERS_TIMEOUT_MS);
  try {
    const response = await fetch(path, { signal: abortController.signal });
    if (!response.ok) {
      return { ok: false, failure: { kind: response.status === 404 ? 'notFound' : 'serverError' } };
    }
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), BODY_TIMEOUT_MS);
    // The server stores only valid snapshots, and zod alone would exceed the page's size limit.
    // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment
    return { ok: true, value: await response.json() };
  } catch {
    return { ok: false, failure: { kind: 'networkError' } };
  } finally {
    clearTimeout(timer);
  }
}
