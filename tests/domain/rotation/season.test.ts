import { describe, expect, it } from 'vitest';

import { describeSeasonDelta, getSeasonMinuteDeltas } from '@/domain/rotation/season';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, getPlayerIds } from '@/tests/support/gameBuilders';

const squad = buildSquad({ playerCount: 5 });
const game = buildGame(squad, { date: '2027-01-09' });

/** Players 1 to 3 play all 10 minutes, player 4 plays none and player 5 is unavailable. */
function buildEarlierGame(overrides = {}) {
  return buildPlannedGame(squad, [[1, 2, 3]], {
    format: 'THREE',
    date: '2027-01-02',
    availableIds: getPlayerIds(squad, [1, 2, 3, 4]),
    ...overrides,
  });
}

describe('getSeasonMinuteDeltas', () => {
  it('sums minutes minus the fair share over the games in which a player was available', () => {
    const deltas = getSeasonMinuteDeltas(game, [buildEarlierGame(), buildEarlierGame()]);

    expect(squad.players.map(({ id }) => deltas[id])).toEqual([5, 5, 5, -15, undefined]);
  });

  it('counts another planned game on the same date', () => {
    const deltas = getSeasonMinuteDeltas(game, [buildEarlierGame({ date: game.date })]);

    expect(deltas[squad.players[0].id]).toBe(2.5);
  });

  it.each([
    ['a later game', { date: '2027-01-10' }],
    ['the game itself', { id: game.id }],
    ['a game of another squad', { squadId: buildSquad().id }],
    ['a partly planned game', { lineups: [getPlayerIds(squad, [1, 2])] }],
  ])('ignores %s', (_description, overrides) => {
    expect(getSeasonMinuteDeltas(game, [buildEarlierGame(overrides)])).toEqual({});
  });
});

it.each([
  [5, '5 min ahead'],
  [-4.4, '4 min behind'],
  [0.001, 'Even so far'],
])('describes a season delta of %d as "%s"', (delta, expected) => {
  expect(describeSeasonDelta(delta)).toBe(expected);
});
