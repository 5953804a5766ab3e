import type { PlaySnapshot } from '@/domain/schemas/play';

import { listSnapshotPlays, type LinkSnapshot } from './linkSnapshot';

const IGNORED_KEYS = new Set(['courtSide', 'playId']);
const ID_KEYS = new Set(['id', 'optionId', 'holderId', 'attackerId', 'actorId', 'targetId']);

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Ids may differ, provided that each id of `firstPlay` always stands for the same one. */
function isSamePlay(firstPlay: PlaySnapshot, secondPlay: PlaySnapshot | undefined): boolean {
  const matchingIds = new Map<string, string>();

  function isSameValue(key: string, first: unknown, second: unknown): boolean {
    if (typeof first === 'string' && typeof second === 'string' && ID_KEYS.has(key)) {
      if (!matchingIds.has(first)) matchingIds.set(first, second);
      return matchingIds.get(first) === second;
    }
    if (first === second || IGNORED_KEYS.has(key)) return true;
    if (Array.isArray(first) && Array.isArray(second)) {
      return (
        first.length === second.length &&
        first.every((item, index) => isSameValue(key, item, second[index]))
      );
    }
    if (!isObject(first) || !isObject(second)) return false;
    return Object.keys({ ...first, ...second }).every((name) =>
      isSameValue(name, first[name], second[name]),
    );
  }

  return isSameValue('play', firstPlay, secondPlay);
}

/** Compares two snapshots, ignoring ids and the view. */
export function hasSameContent(first: LinkSnapshot, second: LinkSnapshot): boolean {
  const firstPlays = listSnapshotPlays(first);
  const secondPlays = listSnapshotPlays(second);
  return (
    first.name === second.name &&
    firstPlays.length === secondPlays.length &&
    firstPlays.every((play, index) => isSamePlay(play, secondPlays[index]))
  );
}
