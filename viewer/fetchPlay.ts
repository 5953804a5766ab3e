import type { PlaySnapshot } from '@/domain/schemas/play';

const REQUEST_TIMEOUT_MS = 10_000;

type PlayResult =
  | { kind: 'loaded'; play: PlaySnapshot }
  | { kind: 'notFound' }
  | { kind: 'networkError' | 'serverError' };

/** Fetches the play of the page at `pathname`. Never rejects. */
export async function fetchPlay(pathname: string): Promise<PlayResult> {
  // A link pasted from a message can end in that message's punctuation.
  const publicId = /^\/p\/([0-9A-Za-z]+)/.exec(pathname)?.[1];
  if (!publicId) return { kind: 'notFound' };

  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`/plays/${publicId}`, { signal: abortController.signal });
    if (!response.ok) return { kind: response.status === 404 ? 'notFound' : 'serverError' };
    // The server stores only valid snapshots, and zod alone would exceed the page's size limit.
    // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment
    return { kind: 'loaded', play: await response.json() };
  } catch {
    return { kind: 'networkError' };
  } finally {
    clearTimeout(timer);
  }
}
