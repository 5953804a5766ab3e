import { expect, it } from 'vitest';

import { migratePlay } from '@/domain/migrations/migratePlay';
import { version1PlaySchema } from '@/domain/migrations/version1Play';
import { hasSameContent } from '@/domain/sharing/hasSameContent';
import { parseLinkSnapshot, removeSnapshotNames } from '@/domain/sharing/linkSnapshot';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';
import { listStarterPlays } from '@/domain/starterPlays/starterPlays';
import backupDocument from '@/tests/fixtures/version1/backupDocument.json';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildToken } from '@/tests/support/builders';

it('finds a version 1 play and its link the same, although their ids differ', () => {
  const [storedPlay] = backupDocument.plays;
  const deviceSnapshot = createPlaySnapshot(migratePlay(version1PlaySchema.parse(storedPlay)));

  const liveCopy = parseLinkSnapshot('play', storedPlay).value;

  expect(hasSameContent(deviceSnapshot, liveCopy)).toBe(true);
});

it('finds every starter play the same as a copy with other ids', () => {
  const plays = listStarterPlays().map(({ createPlay }) => createPlaySnapshot(createPlay()));
  const collection = { version: 2, name: 'Sets', plays } as const;

  const json = JSON.stringify(collection).replace(/"[0-9a-f]{8}-/g, '"00000000-');

  expect(hasSameContent(collection, JSON.parse(json))).toBe(true);
});

it('finds two plays different if another player holds the ball', () => {
  const players = [buildToken(), buildToken()];
  const ball = buildToken({ kind: 'BALL' });

  const [first, second] = players.map(({ id }) =>
    buildSnapshot({ tokens: [...players, { ...ball, holderId: id }] }),
  );

  expect(hasSameContent(first, second)).toBe(false);
});

it('finds two collections different if their plays are in another order', () => {
  const plays = [buildSnapshot({ name: 'Horns' }), buildSnapshot({ name: 'Flex' })];
  const collection = { version: 2, name: 'Sets', plays } as const;

  expect(hasSameContent(collection, { ...collection, plays: plays.toReversed() })).toBe(false);
});

it("removes one play's names from the collection's title and its other plays", () => {
  const plays = [
    buildSnapshot({ tokens: [buildToken({ label: 'Sam', number: 4 })] }),
    buildSnapshot({ name: 'Lob to Sam' }),
  ];

  const collection = removeSnapshotNames({ version: 2, name: 'Plays for Sam', plays }, []);

  expect(collection).toMatchObject({ name: 'Plays for 4', plays: [{}, { name: 'Lob to 4' }] });
});
