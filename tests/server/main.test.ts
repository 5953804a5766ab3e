import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { startServerProcess, type ServerProcess } from '@/dev/serverProcess';
import { createTemporaryDatabase, dropTemporaryDatabase } from '@/dev/temporaryDatabase';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import {
  buildBackupCode,
  buildBackupDocument,
  buildEditSecret,
  buildSnapshot,
} from '@/tests/support/apiBuilders';

let databaseUrl: string;
const servers: ServerProcess[] = [];

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
});

afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop()));
  await dropTemporaryDatabase(databaseUrl);
});

async function startServer(environment = { DATABASE_URL: databaseUrl }) {
  const server = await startServerProcess('server/main.ts', environment);
  servers.push(server);
  return server;
}

function isHealthy(server: ServerProcess) {
  return fetch(`${server.url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolves when the server has received the headers of a publish, but not its body. */
async function beginPublish(server: ServerProcess) {
  const request = createRequest(`${server.url}/plays`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${buildEditSecret()}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

describe('the server process', () => {
  it('names DATABASE_URL when it is not set', async () => {
    await expect(startServer({ DATABASE_URL: '' })).rejects.toThrow('DATABASE_URL: Required');
  });

  it('names DATABASE_URL when the database does not exist', async () => {
    await expect(startServer({ DATABASE_URL: `${databaseUrl}_missing` })).rejects.toThrow(
      'Cannot migrate the database at DATABASE_URL',
    );
  });

  it('shares one new database between instances that start together', async () => {
    const [first, second] = await Promise.all([startServer(), startServer()]);
    const [code, document] = [buildBackupCode(), buildBackupDocument()];

    await createHttpApiClient(first.url).uploadBackup(code, document, { kind: 'create' });

    expect(await createHttpApiClient(second.url).downloadBackup(code)).toMatchObject({
      value: { document },
    });
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = await startServer();
    const request = await beginPublish(server);

    const exitCode = server.stop();
    await expect.poll(() => isHealthy(server)).toBe(false);
    const [response] = await once(request.end(JSON.stringify(buildSnapshot())), 'response');

    expect(response.statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
