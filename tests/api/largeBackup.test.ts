import { describe, expect, it } from 'vitest';

import { generateBackup } from '@/bench/support/generateBackup';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { buildBackupCode } from '@/tests/support/apiBuilders';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

describe('a backup of 600 four-scene plays with freehand strokes', () => {
  const document = generateBackup(600);

  it('uploads in at most 1.25 MB', async () => {
    const api = createHttpApiClient(server.url);

    const [request] = await Promise.all([
      server.waitForRequest(),
      api.uploadBackup(buildBackupCode(), document, { kind: 'create' }),
    ]);

    expect(Number(request.headers['content-length'])).toBeLessThanOrEqual(1_250_000);
  });

  it('downloads unchanged', async () => {
    const api = createHttpApiClient(server.url);
    const code = buildBackupCode();
    await api.uploadBackup(code, document, { kind: 'create' });

    const result = await api.downloadBackup(code);

    expect(JSON.stringify(result.value.document.plays)).toBe(JSON.stringify(document.plays));
  });
});
