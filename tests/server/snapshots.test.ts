import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { MAX_COLLECTION_PLAY_COUNT } from '@/domain/limits';
import { playSnapshotSchema } from '@/domain/schemas/play';
import version1Snapshot from '@/tests/fixtures/version1/publishedSnapshot.json';
import { buildEditSecret, buildSnapshot } from '@/tests/support/apiBuilders';
import { buildPlay, buildScene, buildToken } from '@/tests/support/builders';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function sendPublish(path: string, body: unknown) {
  return (await server.sendRequest('POST', path, { token: buildEditSecret(), body })).json();
}

async function publishAndRead(path: string, body: unknown) {
  const { publicId } = await sendPublish(path, body);
  return (await server.sendRequest('GET', `${path}/${publicId}`)).json();
}

function buildCollectionSnapshot(plays: unknown[]) {
  return { version: 2, name: 'Zone offence', plays };
}

describe('an upload without a version', () => {
  it('is served as version 2', async () => {
    const snapshot = await publishAndRead('/plays', version1Snapshot);

    expect(playSnapshotSchema.parse(snapshot).version).toBe(2);
  });

  it('keeps every field of the example in docs/api.md', async () => {
    const example = /-d '([^']+)'/.exec(readFileSync('docs/api.md', 'utf8'))[1];

    const snapshot = await publishAndRead('/plays', example);

    expect(snapshot).toMatchObject(JSON.parse(example));
  });
});

describe.each([
  ['format', { format: 'FOUR' }],
  ['scenes', { scenes: Array.from({ length: 51 }, () => buildScene()) }],
  ['scenes', { scenes: [buildScene(), buildScene({ tokens: [buildToken()] })] }],
  ['scenes.0.tokens.0.x', { tokens: [buildToken({ x: 1000 })] }],
  ['scenes.0.tokens.0.colour', { tokens: [buildToken({ colour: '"/><b>' })] }],
])('an invalid %s (case %#)', (field, overrides) => {
  const snapshot = { version: 2, ...buildPlay(overrides) };

  it('is named in a play', async () => {
    const { message } = await sendPublish('/plays', snapshot);

    expect(message).toMatch(`${field}: `);
  });

  it('is named in a collection', async () => {
    const { message } = await sendPublish(
      '/collections',
      buildCollectionSnapshot([buildSnapshot(), snapshot]),
    );

    expect(message).toMatch(`plays.1.${field}: `);
  });
});

describe('a collection', () => {
  it('publishes no field of a play outside its snapshot', async () => {
    const play = { version: 2, ...buildPlay({ tags: ['private'] }) };

    const { plays } = await publishAndRead('/collections', buildCollectionSnapshot([play]));

    expect(plays).toEqual([buildSnapshot()]);
  });

  it('with too many plays is refused with the limit', async () => {
    const plays = Array(MAX_COLLECTION_PLAY_COUNT + 1).fill(buildSnapshot());

    const { message } = await sendPublish('/collections', buildCollectionSnapshot(plays));

    expect(message).toMatch(/^plays: .*60/);
  });
});
