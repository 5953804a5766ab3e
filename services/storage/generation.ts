import type { KeyValueStorage } from './keyValueStorage';

// A generation is one complete set of records under its own key prefix. A restore writes the next
// generation and then switches the pointer key, because `multiSet` is not atomic on iOS.
const POINTER_KEY = 'activeGeneration';
const RECORD_KEY_PREFIX = 'records/';
const RETENTION_KEY_PREFIX = 'retained/';

export function getKeyPrefix(generation: number): string {
  return `${RECORD_KEY_PREFIX}${generation}/`;
}

export async function readActiveGeneration(storage: KeyValueStorage): Promise<number> {
  const text = (await storage.getItem(POINTER_KEY)) ?? '0';
  if (!/^\d+$/.test(text)) throw new Error(`Expected an integer in ${POINTER_KEY}, got "${text}"`);
  return Number(text);
}

export function writeActiveGeneration(storage: KeyValueStorage, generation: number): Promise<void> {
  return storage.setItem(POINTER_KEY, String(generation));
}

/** Exempts the record at `key` from `removeInactiveGenerations`. */
export function retainRecord(storage: KeyValueStorage, key: string): Promise<void> {
  return storage.setItem(RETENTION_KEY_PREFIX + key, 'true');
}

export async function removeInactiveGenerations(
  storage: KeyValueStorage,
  activeGeneration: number,
): Promise<void> {
  const activePrefix = getKeyPrefix(activeGeneration);
  const keys = new Set(await storage.getAllKeys());
  const inactiveKeys = [...keys].filter(
    (key) => key.startsWith(RECORD_KEY_PREFIX) && !key.startsWith(activePrefix),
  );
  await storage.multiRemove(inactiveKeys.filter((key) => !keys.has(RETENTION_KEY_PREFIX + key)));
}
