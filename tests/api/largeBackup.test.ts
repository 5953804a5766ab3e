import { beforeAll, describe, expect, it } from 'vitest';

import { generateBackup } from '@/bench/support/generateBackup';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { buildBackupCode } from '@/tests/support/apiBuilders';
import { selectRows } from '@/tests/support/testDatabase';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

describe('a backup of 600 four-scene plays with freehand strokes', () => {
  const code = buildBackupCode();
  const document = generateBackup(600);

  beforeAll(async () => {
    await createHttpApiClient(server.url).uploadBackup(code, document, { kind: 'create' });
  });

  it('uploads in at most 1.25 MB', async () => {
    // The server stores a gzipped upload byte for byte.
    const [row] = await selectRows(server.databaseUrl, 'SELECT length(document) FROM backups');

    expect(row.length).toBeLessThanOrEqual(1_250_000);
  });

  it('downloads unchanged', async () => {
    const result = await createHttpApiClient(server.url).downloadBackup(code);

    expect(result.ok && JSON.stringify(result.value.document)).toBe(JSON.stringify(document));
  });
});
