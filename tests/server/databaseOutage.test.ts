import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { buildBackupCode, buildEditSecret, buildSnapshot } from '@/tests/support/apiBuilders';
import { endDatabaseOutage, startDatabaseOutage } from '@/tests/support/testDatabase';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

describe('a database outage', () => {
  beforeEach(async () => {
    // Leaves an idle connection in the pool, for the outage to end.
    await server.sendRequest('GET', '/health');
    await startDatabaseOutage(server.databaseUrl);
  });
  afterEach(() => endDatabaseOutage(server.databaseUrl));

  it.each([
    ['GET', '/health', {}],
    ['GET', '/plays/0000000000', {}],
    ['POST', '/plays', { token: buildEditSecret(), body: buildSnapshot() }],
    ['GET', '/backup', { token: buildBackupCode() }],
  ])('makes %s %s answer 503', async (method, path, options) => {
    const response = await server.sendRequest(method, path, options);

    expect(response.status).toBe(503);
  });

  it('needs no restart when it ends', async () => {
    await server.sendRequest('GET', '/health');

    await endDatabaseOutage(server.databaseUrl);

    expect(await (await server.sendRequest('GET', '/health')).json()).toEqual({ status: 'ok' });
  });
});
