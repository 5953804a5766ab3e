import type { DeviceCopy } from './deviceCopy';
import { hasSameContent } from './hasSameContent';
import { findSnapshotNames, removeSnapshotNames, type LinkSnapshot } from './linkSnapshot';

export type NamesChoice = 'showNames' | 'numbersOnly';

export function applyNamesChoice(deviceCopy: DeviceCopy, choice: NamesChoice): LinkSnapshot {
  const { snapshot, knownPlayers } = deviceCopy;
  return choice === 'showNames' ? snapshot : removeSnapshotNames(snapshot, knownPlayers);
}

/**
 * Returns the choice that `liveCopy` implies for an update, or null if the coach must be asked,
 * because the upload would make a name public. `liveCopy` is null for a new link.
 */
export function inferNamesChoice(
  { snapshot, knownPlayers }: DeviceCopy,
  liveCopy: LinkSnapshot | null,
): NamesChoice | null {
  const names = [...findSnapshotNames(snapshot, knownPlayers)];
  if (names.length === 0) return 'numbersOnly';
  if (!liveCopy) return null;
  const liveNames = findSnapshotNames(liveCopy, knownPlayers);
  if (liveNames.size === 0) return 'numbersOnly';
  return names.every((name) => liveNames.has(name)) ? 'showNames' : null;
}

export interface LiveCopyComparison {
  liveTitle: string;
  isUpToDate: boolean;
  isShowingNames: boolean;
  /** False if this device's copy holds no name. */
  canShowNames: boolean;
}

export function compareLiveCopy(
  deviceCopy: DeviceCopy,
  liveCopy: LinkSnapshot,
): LiveCopyComparison {
  const { snapshot, knownPlayers } = deviceCopy;
  const isShowingNames = findSnapshotNames(liveCopy, knownPlayers).size > 0;
  const expected = applyNamesChoice(deviceCopy, isShowingNames ? 'showNames' : 'numbersOnly');
  return {
    liveTitle: liveCopy.name,
    isUpToDate: hasSameContent(expected, liveCopy),
    isShowingNames,
    canShowNames: findSnapshotNames(snapshot, knownPlayers).size > 0,
  };
}
