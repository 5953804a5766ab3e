import {
  pendingUnpublishesSchema,
  upgradeEditSecrets,
  upgradePendingUnpublishes,
} from '@/domain/migrations/version1Library';
import type { Library } from '@/domain/schemas/library';
import { editSecretSchema, type Link } from '@/domain/schemas/link';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';

/** Returns the links of the version 1 record `name`, or null if it is another kind or damaged. */
function decodeVersion1Links(name: string, text: string | null, library: Library): Link[] | null {
  const [kind, playId = ''] = name.split('/');
  if (kind === 'editSecrets') {
    const result = decodeRecord(text, () => editSecretSchema);
    return result.ok ? upgradeEditSecrets({ [playId]: result.value.data }, library.plays) : null;
  }
  if (kind === 'pendingUnpublishes') {
    const result = decodeRecord(text, () => pendingUnpublishesSchema);
    return result.ok ? upgradePendingUnpublishes(result.value.data) : null;
  }
  return null;
}

/**
 * Replaces version 1's records among `texts` with link records, and resolves to all of `library`'s
 * links. After a failed write the old records remain, and the next launch upgrades them again.
 */
export async function upgradeLinkRecords(
  storage: KeyValueStorage,
  keyPrefix: string,
  texts: Map<string, string | null>,
  library: Library,
): Promise<Library['links']> {
  const upgradedKeys: string[] = [];
  const newLinks: Library['links'] = {};
  for (const [key, text] of texts) {
    const links = decodeVersion1Links(key.slice(keyPrefix.length), text, library);
    if (!links) continue;
    upgradedKeys.push(key);
    for (const link of links) {
      // An interrupted version 1 write can leave one edit secret in both records.
      const isStopPending = newLinks[link.editSecret]?.isStopPending;
      if (!isStopPending && !(link.editSecret in library.links)) newLinks[link.editSecret] = link;
    }
  }
  if (upgradedKeys.length === 0) return library.links;

  try {
    for (const link of Object.values(newLinks)) {
      await storage.setItem(`${keyPrefix}links/${link.editSecret}`, encodeRecord(link));
    }
    await storage.multiRemove(upgradedKeys);
  } catch (error) {
    console.warn(`Failed to upgrade ${upgradedKeys.length} version 1 link records`, error);
  }
  return { ...library.links, ...newLinks };
}
