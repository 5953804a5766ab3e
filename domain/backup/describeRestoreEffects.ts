import { hasRecords } from '@/domain/library/recordCounts';
import type { Library } from '@/domain/schemas/library';
import { formatCount } from '@/domain/text';

import { formatBackupCode } from './backupCode';

/** Lists, for the confirmation, what changes when `restored` replaces `current`. */
export function describeRestoreEffects(
  current: { library: Library; backupCode: string | null; unreadableItemCount: number },
  restored: { backupCode: string; repairs: string[] },
): string[] {
  const effects: string[] = [];
  if (hasRecords(current.library)) {
    effects.push(
      "The backup replaces every play, collection, formation, squad and game on this phone. This can't be undone.",
    );
  }
  if (current.unreadableItemCount > 0) {
    effects.push(
      `This phone keeps the ${formatCount(current.unreadableItemCount, 'item')} that it can't open. If the backup has a copy, you'll see that copy.`,
    );
  }
  if (current.backupCode !== null && current.backupCode !== restored.backupCode) {
    effects.push(
      `This phone switches to the code you entered. If you still need its own backup, note this code first: ${formatBackupCode(current.backupCode)}`,
    );
  }
  return [...effects, ...restored.repairs];
}
