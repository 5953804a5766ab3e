import { countRecords, hasRecords } from '@/domain/library/recordCounts';
import type { Library } from '@/domain/schemas/library';

import { formatBackupCode } from './backupCode';

/** Lists, for the confirmation, what the coach loses when `restored` replaces `current`. */
export function describeRestoreEffects(
  current: { library: Library; backupCode: string | null },
  restored: { library: Library; backupCode: string },
): string[] {
  const effects: string[] = [];
  if (hasRecords(countRecords(current.library))) {
    effects.push(
      "The backup replaces every play, squad and game on this phone. This can't be undone.",
    );
  }
  if (current.backupCode !== null && current.backupCode !== restored.backupCode) {
    effects.push(
      `This phone switches to the code you entered. If you still need its own backup, note this code first: ${formatBackupCode(current.backupCode)}`,
    );
  }
  return effects;
}
