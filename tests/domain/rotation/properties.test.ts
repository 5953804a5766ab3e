import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LINEUP_SIZES } from '@/domain/format';
import { buildRotationInput } from '@/domain/game/planLineups';
import { balanceMinutes, selectLineupsByMerit } from '@/domain/rotation/lineups';
import { getFairShareMinutes, getPlayerMinutes } from '@/domain/rotation/minutes';
import { buildGame, buildSquad } from '@/tests/support/builders';

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 4, numRuns: 300 });
}

const playerArbitrary = fc.record({
  number: fc.integer({ min: 0, max: 99 }),
  merit: fc.integer({ min: 1, max: 5 }),
  isAvailable: fc.constantFrom(true, true, true, false),
  isPinned: fc.constantFrom(true, false, false, false),
  seasonDelta: fc.integer({ min: -50, max: 50 }),
});

/** A game with enough available players, and its rotation input. */
const gameArbitrary = fc
  .record({
    entries: fc.uniqueArray(playerArbitrary, {
      selector: (player) => player.number,
      minLength: 3,
      maxLength: 30,
      size: 'max',
    }),
    isSeasonBalanced: fc.boolean(),
    format: fc.constantFrom('FIVE', 'THREE'),
    periods: fc.integer({ min: 1, max: 8 }),
    periodMinutes: fc.integer({ min: 1, max: 20 }),
    blockCount: fc.integer({ min: 1, max: 4 }),
  })
  .map(({ entries, isSeasonBalanced, ...settings }) => {
    const players = entries.map((entry) => ({ ...entry, id: `player-${entry.number}` }));
    const squad = buildSquad({ players });
    const availablePlayers = players.filter((player) => player.isAvailable);
    const starters = availablePlayers.filter((player) => player.isPinned);
    const game = buildGame(squad, {
      ...settings,
      availableIds: availablePlayers.map(({ id }) => id),
      starterIds: starters.slice(0, LINEUP_SIZES[settings.format]).map(({ id }) => id),
    });
    const deltas = Object.fromEntries(players.map(({ id, seasonDelta }) => [id, seasonDelta]));
    const seasonMinuteDeltas = isSeasonBalanced ? deltas : undefined;
    return {
      game,
      input: { ...buildRotationInput(game, { squad, allGames: [] }), seasonMinuteDeltas },
    };
  })
  .filter(({ game }) => game.availableIds.length >= LINEUP_SIZES[game.format]);

describe.each([
  ['balanceMinutes', balanceMinutes],
  ['selectLineupsByMerit', selectLineupsByMerit],
])('%s, for any game', (_name, createLineups) => {
  it('fills every column with distinct players', () => {
    assertProperty(gameArbitrary, ({ game, input }) => {
      const sizes = createLineups(input).map((lineup) => new Set(lineup).size);

      expect(sizes).toEqual(Array(game.periods * game.blockCount).fill(LINEUP_SIZES[game.format]));
    });
  });

  it('puts every pinned player in the first column', () => {
    assertProperty(gameArbitrary, ({ game, input }) => {
      expect(createLineups(input)[0]).toEqual(expect.arrayContaining(game.starterIds));
    });
  });

  it('plays no unavailable player', () => {
    assertProperty(gameArbitrary, ({ game, input }) => {
      expect(game.availableIds).toEqual(expect.arrayContaining(createLineups(input).flat()));
    });
  });

  it('does not depend on the order of the players', () => {
    assertProperty(gameArbitrary, ({ input }) => {
      const reversedInput = { ...input, players: [...input.players].reverse() };

      expect(createLineups(reversedInput)).toEqual(createLineups(input));
    });
  });
});

it('balances every player to within one column of the target', () => {
  assertProperty(gameArbitrary, ({ game, input }) => {
    const plannedGame = { ...game, lineups: balanceMinutes(input) };

    const differences = game.availableIds.map((id) =>
      Math.abs(getPlayerMinutes(plannedGame, id) - getFairShareMinutes(game)),
    );

    expect(Math.max(...differences)).toBeLessThan(game.periodMinutes / game.blockCount);
  });
});

describe('a season of ten 4 × 10 games with up to two pins', () => {
  const GAME_COUNT = 10;

  /** The pinned player indices of each game: the same all season, or different in each game. */
  function createPinsArbitrary(playerCount) {
    const pinsArbitrary = fc.uniqueArray(fc.nat(playerCount - 1), { maxLength: 2 });
    return fc.oneof(
      pinsArbitrary.map((pins) => Array(GAME_COUNT).fill(pins)),
      fc.array(pinsArbitrary, { minLength: GAME_COUNT, maxLength: GAME_COUNT }),
    );
  }

  function planSeason(squad, pinsByGame) {
    const games = [];
    for (const [index, pins] of pinsByGame.entries()) {
      const starterIds = pins.map((playerIndex) => squad.players[playerIndex].id);
      const game = buildGame(squad, { date: `2027-01-${10 + index}`, starterIds });
      games.push({
        ...game,
        lineups: balanceMinutes(buildRotationInput(game, { squad, allGames: games })),
      });
    }
    return games;
  }

  function getMinuteSpread(squad, games) {
    const totals = squad.players.map(({ id }) =>
      games.reduce((total, game) => total + getPlayerMinutes(game, id), 0),
    );
    return Math.max(...totals) - Math.min(...totals);
  }

  it.each([6, 7, 8, 9, 10, 11, 12])('leaves %i players at most 10 minutes apart', (playerCount) => {
    const squad = buildSquad({ playerCount, isSeasonBalanced: true });

    assertProperty(createPinsArbitrary(playerCount), (pinsByGame) => {
      expect(getMinuteSpread(squad, planSeason(squad, pinsByGame))).toBeLessThanOrEqual(10);
    });
  });

  it.each([6, 7, 8, 9, 10])('sits none of %i players for two periods in a row', (playerCount) => {
    const squad = buildSquad({ playerCount, isSeasonBalanced: true });

    assertProperty(createPinsArbitrary(playerCount), (pinsByGame) => {
      const adjacentPlayerCounts = planSeason(squad, pinsByGame).flatMap(({ lineups }) =>
        lineups.slice(1).map((lineup, index) => new Set([...lineups[index], ...lineup]).size),
      );

      expect(Math.min(...adjacentPlayerCounts)).toBe(playerCount);
    });
  });

  it('leaves eight players 100 minutes apart when the season switch is off', () => {
    const squad = buildSquad({ playerCount: 8 });

    expect(getMinuteSpread(squad, planSeason(squad, Array(GAME_COUNT).fill([])))).toBe(100);
  });
});
