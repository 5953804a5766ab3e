import { gunzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { encodeBackup } from '@/services/api/encodeBackup';
import { buildBackupDocument } from '@/tests/support/apiBuilders';
import { buildPlay } from '@/tests/support/builders';

it.each([0, 1, 500])('encodes a backup of %i plays as gzipped JSON', async (playCount) => {
  const plays = Array.from({ length: playCount }, () => buildPlay({ name: 'Žalgiris\n🏀' }));
  const document = buildBackupDocument({ plays });

  const result = await encodeBackup(document);

  expect(JSON.parse(gunzipSync(result.value).toString())).toEqual(document);
});
