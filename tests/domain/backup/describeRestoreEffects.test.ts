import { expect, it } from 'vitest';

import { indexById } from '@/domain/arrays';
import { describeRestoreEffects } from '@/domain/backup/describeRestoreEffects';
import { captureFormation } from '@/domain/play/startingFormations';
import { EMPTY_LIBRARY, type Library } from '@/domain/schemas/library';
import { indexByEditSecret } from '@/domain/sharing/links';
import { buildBackupCode } from '@/tests/support/apiBuilders';
import { buildCollection, buildPlay } from '@/tests/support/builders';
import { buildLink } from '@/tests/support/sharingBuilders';

function listEffects(records: Partial<Library>) {
  return describeRestoreEffects(
    { library: { ...EMPTY_LIBRARY, ...records }, backupCode: null, unreadableItemCount: 0 },
    { backupCode: buildBackupCode(), repairs: [] },
  );
}

it.each([
  ['formation', { formations: indexById([captureFormation(buildPlay(), 0, 'Box', {})]) }],
  ['collection', { collections: indexById([buildCollection([])]) }],
])('warns that a restore replaces a library of one %s', (noun, records) => {
  expect(listEffects(records)).toEqual([expect.stringContaining(noun)]);
});

it('gives no warning for links, which a restore keeps', () => {
  expect(listEffects({ links: indexByEditSecret([buildLink()]) })).toEqual([]);
});
