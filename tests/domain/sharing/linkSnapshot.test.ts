import { expect, it } from 'vitest';

import { upgradedPlaySchema } from '@/domain/migrations/version1Library';
import {
  hasSameContent,
  parseLinkSnapshot,
  removeSnapshotNames,
} from '@/domain/sharing/linkSnapshot';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';
import backupDocument from '@/tests/fixtures/version1/backupDocument.json';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildToken } from '@/tests/support/builders';

it('finds a version 1 play and its link the same, although their ids differ', () => {
  const [storedPlay] = backupDocument.plays;
  const deviceSnapshot = createPlaySnapshot(upgradedPlaySchema.parse(storedPlay));

  const liveCopy = parseLinkSnapshot('play', storedPlay).value;

  expect(hasSameContent(deviceSnapshot, liveCopy)).toBe(true);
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
