import { describe, expect, it } from 'vitest';

import { removePlayerFromGame } from '@/domain/game/planEdits';
import {
  buildSeasonTable,
  describeSeasonDelta,
  formatSeasonText,
  getSeasonMinuteDeltas,
} from '@/domain/rotation/season';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, buildPlayerRanges, getPlayerIds } from '@/tests/support/gameBuilders';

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

  it('still counts a game from which a player was removed', () => {
    const shortGame = removePlayerFromGame(
      buildEarlierGame({ periodMinutes: 12 }),
      squad.players[0].id,
    );

    const deltas = getSeasonMinuteDeltas(game, [shortGame]);

    expect(squad.players.map(({ id }) => deltas[id])).toEqual([undefined, 4, 4, -8, undefined]);
  });

  it('shares each column between the players who were present in it', () => {
    const lateArrivalGame = buildEarlierGame({
      periods: 2,
      lineups: [getPlayerIds(squad, [1, 2, 3]), getPlayerIds(squad, [1, 2, 4])],
      playerRanges: buildPlayerRanges(squad, { 4: [1, 1] }),
    });

    const deltas = getSeasonMinuteDeltas(game, [lateArrivalGame]);

    expect(squad.players.map(({ id }) => deltas[id])).toEqual([2.5, 2.5, -7.5, 2.5, undefined]);
  });

  it('counts another planned game on the same date', () => {
    const deltas = getSeasonMinuteDeltas(game, [buildEarlierGame({ date: game.date })]);

    expect(deltas[squad.players[0].id]).toBe(2.5);
  });

  it.each([
    ['a later game', { date: '2027-01-10' }],
    ['the game itself', { id: game.id }],
    ['a game of another squad', { squadId: buildSquad().id }],
    ['a game with an empty column', { periods: 2, lineups: [getPlayerIds(squad, [1, 2, 3]), []] }],
  ])('ignores %s', (_description, overrides) => {
    expect(getSeasonMinuteDeltas(game, [buildEarlierGame(overrides)])).toEqual({});
  });
});

describe('the season table', () => {
  const table = buildSeasonTable(squad, [buildEarlierGame(), buildEarlierGame(), game]);

  it('gives the distance between the players furthest ahead and behind', () => {
    expect(table.spreadMinutes).toBe(20);
  });

  it('is copied as text, furthest ahead first', () => {
    expect(formatSeasonText(squad, table).split('\n')).toEqual([
      'Riverside U14: season minutes',
      '2 games, against a fair share',
      '',
      'Player 1 (1): 2 games · 20 min · 5 min ahead',
      'Player 2 (2): 2 games · 20 min · 5 min ahead',
      'Player 3 (3): 2 games · 20 min · 5 min ahead',
      'Player 5 (5): 0 games · 0 min · Even so far',
      'Player 4 (4): 2 games · 0 min · 15 min behind',
    ]);
  });
});

it.each([
  [5, '5 min ahead'],
  [-4.4, '4 min behind'],
  [0.001, 'Even so far'],
])('describes a season delta of %d as "%s"', (delta, expected) => {
  expect(describeSeasonDelta(delta)).toBe(expected);
});
