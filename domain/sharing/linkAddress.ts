import type { LinkKind } from '@/domain/schemas/link';
import { normalizeLine } from '@/domain/text';

/** All that the app takes from a link's URL. It ignores the host, and asks only its own server. */
export interface LinkAddress {
  kind: LinkKind;
  publicId: string;
}

const PATH_PATTERN = /(?:^|\/)([pc])\/([0-9A-Za-z]{10})(?![0-9A-Za-z])/;

export function formatLinkPath({ kind, publicId }: LinkAddress): string {
  return `/${kind === 'play' ? 'p' : 'c'}/${publicId}`;
}

export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

/** Finds the first link in `text`, which is a URL, a path or a whole message. */
export function findLinkAddress(text: string): LinkAddress | null {
  // Mail and chat apps wrap a link in a redirect, which percent-encodes its slashes.
  const [, prefix, publicId] = PATH_PATTERN.exec(normalizeLine(text).replace(/%2F/gi, '/')) ?? [];
  return publicId ? { kind: prefix === 'p' ? 'play' : 'collection', publicId } : null;
}
