import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { runner } from 'node-pg-migrate';
import { describe, expect, it } from 'vitest';

import { createTemporaryDatabase } from '@/dev/temporaryDatabase';
import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import { runWithClient } from '@/server/database/migrateDatabase';
import version1Backup from '@/tests/fixtures/version1/backupDocument.json';
import version1Snapshot from '@/tests/fixtures/version1/publishedSnapshot.json';
import { buildBackupCode, buildEditSecret, buildSnapshot } from '@/tests/support/apiBuilders';
import { selectRows } from '@/tests/support/testDatabase';
import { startTestServer } from '@/tests/support/testServer';

const { publicId } = version1Snapshot;
const PLAY_PATH = `/plays/${publicId}`;
const EDIT_SECRET = buildEditSecret();
const BACKUP_CODE = buildBackupCode();

function hashToken(token: string) {
  return createHash('sha256').update(token).digest();
}

/** Applies release 1.0's only migration and runs its insert statements. */
async function startServerOnVersion1Database() {
  const databaseUrl = await createTemporaryDatabase();
  await runWithClient(databaseUrl, async (dbClient) => {
    await runner({
      dbClient,
      dir: 'server/migrations',
      direction: 'up',
      count: 1,
      migrationsTable: 'migrations',
      log: () => {},
    });
    await dbClient.query(
      'INSERT INTO plays (public_id, edit_secret_hash, document) VALUES ($1, $2, $3)',
      [publicId, hashToken(EDIT_SECRET), gzipSync(JSON.stringify(version1Snapshot))],
    );
    await dbClient.query('INSERT INTO backups (code_hash, etag, document) VALUES ($1, $2, $3)', [
      hashToken(BACKUP_CODE),
      '"1"',
      gzipSync(JSON.stringify(version1Backup)),
    ]);
  });
  return startTestServer({ DATABASE_URL: databaseUrl });
}

describe('a link that release 1.0 stored', () => {
  const expectedSnapshot = { publicId, ...parseSnapshot(version1Snapshot).data, version: 2 };

  it('is served as version 2', async () => {
    const server = await startServerOnVersion1Database();

    const response = await server.sendRequest('GET', PLAY_PATH);

    expect(await response.json()).toEqual(expectedSnapshot);
  });

  it('is rewritten by its first read', async () => {
    const server = await startServerOnVersion1Database();

    await server.sendRequest('GET', PLAY_PATH);

    expect(await selectRows(server.databaseUrl, 'SELECT version FROM plays')).toEqual([
      { version: 2 },
    ]);
  });

  it('is the same on its second read', async () => {
    const server = await startServerOnVersion1Database();
    await server.sendRequest('GET', PLAY_PATH);

    const response = await server.sendRequest('GET', PLAY_PATH);

    expect(await response.json()).toEqual(expectedSnapshot);
  });

  it('has its name in its preview', async () => {
    const server = await startServerOnVersion1Database();

    const response = await server.sendRequest('GET', `/p/${publicId}`);

    expect(await response.text()).toContain(`<title>${version1Snapshot.name} · Pindown</title>`);
  });

  it('is updated with its edit secret', async () => {
    const server = await startServerOnVersion1Database();

    await server.sendRequest('PUT', PLAY_PATH, {
      token: EDIT_SECRET,
      body: buildSnapshot({ name: 'Changed' }),
    });

    expect(await (await server.sendRequest('GET', PLAY_PATH)).json()).toMatchObject({
      name: 'Changed',
    });
  });
});

it('a backup that release 1.0 stored is served unchanged', async () => {
  const server = await startServerOnVersion1Database();

  const response = await server.sendRequest('GET', '/backup', { token: BACKUP_CODE });

  expect(await response.json()).toEqual(version1Backup);
});
