import { expect, it } from 'vitest';

import { indexById } from '@/domain/arrays';
import { describeLosses } from '@/domain/backup/describeLosses';
import { EMPTY_LIBRARY } from '@/domain/schemas/library';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';

const play = buildPlay({ name: 'Horns', updatedAt: '2027-01-01T10:00:00.000Z' });
const editedPlay = { ...play, updatedAt: '2027-01-02T10:00:00.000Z' };
const game = buildGame(buildSquad(), { opponent: 'Hawks' });

it.each([
  ['1 play: Horns', 'plays', [play], []],
  ['Newer changes to 1 play: Horns', 'plays', [editedPlay], [play]],
  ['An older version of 1 play: Horns', 'plays', [play], [editedPlay]],
  ['A different version of 1 play: Horns', 'plays', [{ ...play, tags: ['Zone'] }], [play]],
  ['A different version of 1 game: vs Hawks', 'games', [{ ...game, periodMinutes: 7 }], [game]],
  ['6 plays: A, B, C, D and 2 more', 'plays', [...'ABCDEF'].map((name) => buildPlay({ name })), []],
])('reports "%s"', (expectedText, kind, replacedRecords, replacementRecords) => {
  const losses = describeLosses(
    { ...EMPTY_LIBRARY, [kind]: indexById(replacedRecords) },
    { ...EMPTY_LIBRARY, [kind]: indexById(replacementRecords) },
  );

  expect(losses).toEqual([expectedText]);
});

it('reports nothing for records that differ only in the order of their keys', () => {
  const reorderedGame = Object.fromEntries(Object.entries(game).reverse());

  const losses = describeLosses(
    { ...EMPTY_LIBRARY, games: indexById([game]) },
    { ...EMPTY_LIBRARY, games: indexById([reorderedGame]) },
  );

  expect(losses).toEqual([]);
});
