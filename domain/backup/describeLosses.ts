import { RECORD_SCHEMAS, type Library } from '@/domain/schemas/library';
import { formatList, formatCount } from '@/domain/text';

const MAX_LISTED_NAME_COUNT = 4;

/** Links are left out: the device that has a link keeps it, whichever library replaces the other. */
const RECORD_NOUNS = [
  ['plays', 'play'],
  ['collections', 'collection'],
  ['formations', 'formation'],
  ['squads', 'squad'],
  ['games', 'game'],
] as const;

type ComparedKind = (typeof RECORD_NOUNS)[number][0];
type ComparedRecord = Library[ComparedKind][string];

/** A play's date stands for its scenes, which are too large to compare. A schema fixes key order. */
function getFingerprint(kind: ComparedKind, record: ComparedRecord): string {
  return JSON.stringify(
    'scenes' in record
      ? [record.updatedAt, record.name, record.tags]
      : RECORD_SCHEMAS[kind].safeParse(record).data,
  );
}

/** Returns the words that precede a count of such losses, or null if nothing is lost. */
function getLossPrefix(
  kind: ComparedKind,
  replaced: ComparedRecord,
  replacement: ComparedRecord | undefined,
): string | null {
  if (!replacement) return '';
  if (getFingerprint(kind, replaced) === getFingerprint(kind, replacement)) return null;
  if ('updatedAt' in replaced && 'updatedAt' in replacement) {
    if (replaced.updatedAt > replacement.updatedAt) return 'Newer changes to ';
    if (replaced.updatedAt < replacement.updatedAt) return 'An older version of ';
  }
  return 'A different version of ';
}

/** Lists what only `replaced` holds, as "2 plays: Horns, Spain" or "Newer changes to 1 squad: U12". */
export function describeLosses(replaced: Library, replacement: Library): string[] {
  return RECORD_NOUNS.flatMap(([kind, noun]) => {
    const namesByPrefix = new Map<string, string[]>();
    for (const record of Object.values<ComparedRecord>(replaced[kind])) {
      const prefix = getLossPrefix(kind, record, replacement[kind][record.id]);
      if (prefix === null) continue;
      const names = namesByPrefix.get(prefix) ?? [];
      names.push('name' in record ? record.name : `vs ${record.opponent}`);
      namesByPrefix.set(prefix, names);
    }
    return [...namesByPrefix].map(
      ([prefix, names]) =>
        `${prefix}${formatCount(names.length, noun)}: ${formatList(names, MAX_LISTED_NAME_COUNT)}`,
    );
  });
}
