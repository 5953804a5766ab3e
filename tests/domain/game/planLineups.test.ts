import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LINEUP_SIZES } from '@/domain/format';
import {
  isPlayerPresent,
  setPlayerRange,
  toggleLineupCell,
  toggleStarter,
} from '@/domain/game/planEdits';
import { balanceGame, findPlanFix, planGameByMerit } from '@/domain/game/planLineups';
import { countPresentPlayers } from '@/domain/rotation/minutes';
import { buildGame } from '@/tests/support/builders';
import { buildSquadWithGuards, getPlayerIds } from '@/tests/support/gameBuilders';

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 4, numRuns: 300 });
}

function listNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Returns the plan after Fix, or `game` where Fix is not offered. */
function applyFix(game, context) {
  return findPlanFix(game, context)?.fixedGame ?? game;
}

function getColumnSpread(game) {
  const counts = game.availableIds.map(
    (id) => game.lineups.filter((lineup) => lineup.includes(id)).length,
  );
  return Math.max(...counts) - Math.min(...counts);
}

function listAbsentPlayersOnCourt(game) {
  return game.lineups.flatMap((lineup, index) =>
    lineup.filter((id) => !isPlayerPresent(game, id, index)),
  );
}

const playerArbitrary = fc.record({
  isGuard: fc.boolean(),
  isPinned: fc.constantFrom(true, false, false),
  rangeEnds: fc.option(fc.tuple(fc.nat(), fc.nat()), { freq: 2 }),
});

/** A game with pins and ranges, planned by merit, and a column to rebalance from. */
const planArbitrary = fc
  .record({
    entries: fc.array(playerArbitrary, { minLength: 5, maxLength: 15 }),
    columnSeed: fc.nat(),
    format: fc.constantFrom('FIVE', 'THREE'),
    periods: fc.integer({ min: 1, max: 8 }),
    blockCount: fc.integer({ min: 1, max: 2 }),
  })
  .map(({ entries, columnSeed, ...settings }) => {
    const guardNumbers = listNumbers(entries.length).filter(
      (number) => entries[number - 1].isGuard,
    );
    const squad = buildSquadWithGuards(entries.length, guardNumbers);
    const context = { squad, allGames: [] };
    const columnCount = settings.periods * settings.blockCount;
    let game = buildGame(squad, settings);
    entries.forEach(({ isPinned, rangeEnds }, index) => {
      const { id } = squad.players[index];
      if (isPinned) game = toggleStarter(game, id);
      if (!rangeEnds) return;
      const indices = rangeEnds.map((end) => end % columnCount);
      game = setPlayerRange(game, id, {
        firstColumnIndex: Math.min(...indices),
        lastColumnIndex: Math.max(...indices),
      });
    });
    return { game: planGameByMerit(game, context), context, columnIndex: columnSeed % columnCount };
  });

describe.each([
  ['Rebalance', balanceGame],
  [
    'Rebalance then Fix',
    (game, context, columnIndex) => applyFix(balanceGame(game, context, columnIndex), context),
  ],
])('%s, for any squad, pins and ranges', (_name, planGame) => {
  it('leaves the earlier columns alone', () => {
    assertProperty(planArbitrary, ({ game, context, columnIndex }) => {
      const { lineups } = planGame(game, context, columnIndex);

      expect(lineups.slice(0, columnIndex)).toEqual(game.lineups.slice(0, columnIndex));
    });
  });

  it('plays nobody outside their range', () => {
    assertProperty(planArbitrary, ({ game, context, columnIndex }) => {
      expect(listAbsentPlayersOnCourt(planGame(game, context, columnIndex))).toEqual([]);
    });
  });

  it('keeps the pinned players in the first column', () => {
    assertProperty(planArbitrary, ({ game, context, columnIndex }) => {
      expect(planGame(game, context, columnIndex).lineups[0]).toEqual(
        expect.arrayContaining(game.starterIds),
      );
    });
  });

  it('fills each column as far as the present players allow', () => {
    assertProperty(planArbitrary, ({ game, context, columnIndex }) => {
      const sizes = planGame(game, context, columnIndex).lineups.map(
        (lineup) => new Set(lineup).size,
      );

      expect(sizes).toEqual(
        countPresentPlayers(game).map((count) => Math.min(count, LINEUP_SIZES[game.format])),
      );
    });
  });
});

it('picks nobody by merit outside their range', () => {
  assertProperty(planArbitrary, ({ game, context }) => {
    expect(listAbsentPlayersOnCourt(planGameByMerit(game, context))).toEqual([]);
  });
});

describe('Fix', () => {
  const squad = buildSquadWithGuards(10, [1, 2, 6, 7]);
  const context = { squad, allGames: [] };
  const game = buildGame(squad, { starterIds: getPlayerIds(squad, [1, 2, 3, 4, 10]) });

  it('never widens the gap between most and fewest minutes', () => {
    assertProperty(planArbitrary, (plan) => {
      const balancedGame = balanceGame(plan.game, plan.context, plan.columnIndex);

      const fixedGame = applyFix(balancedGame, plan.context);

      expect(getColumnSpread(fixedGame)).toBeLessThanOrEqual(getColumnSpread(balancedGame));
    });
  });

  it('is not offered a second time', () => {
    assertProperty(planArbitrary, (plan) => {
      const fixedGame = applyFix(
        balanceGame(plan.game, plan.context, plan.columnIndex),
        plan.context,
      );

      expect(findPlanFix(fixedGame, plan.context)).toBeNull();
    });
  });

  it('names a player who sits twice running', () => {
    expect(findPlanFix(balanceGame(game, context), context).message).toBe(
      'Player 10 sits out P2 and P3',
    );
  });

  it('names a column with no guard', () => {
    const twoGuardContext = { squad: buildSquadWithGuards(8, [1, 8]), allGames: [] };
    const balancedGame = balanceGame(buildGame(twoGuardContext.squad), twoGuardContext);

    expect(findPlanFix(balancedGame, twoGuardContext).message).toBe('No guard on court in P3');
  });

  it('is not offered for a missing guard when the squad has none', () => {
    const noGuardContext = { squad: buildSquadWithGuards(8, []), allGames: [] };
    const balancedGame = balanceGame(buildGame(noGuardContext.squad), noGuardContext);

    expect(findPlanFix(balancedGame, noGuardContext)).toBeNull();
  });

  it.each([
    ['Pick by merit', (balancedGame) => planGameByMerit(balancedGame, context)],
    ['a manual edit', (balancedGame) => toggleLineupCell(balancedGame, 3, squad.players[0].id)],
  ])('is not offered after %s', (_description, editPlan) => {
    expect(findPlanFix(editPlan(balanceGame(game, context)), context)).toBeNull();
  });
});

describe.each([6, 7, 8, 9, 10])(
  'Balance then Fix, with %i players and any five starters',
  (playerCount) => {
    const numbers = listNumbers(playerCount);
    const setupArbitrary = fc.record({
      starterNumbers: fc.shuffledSubarray(numbers, { minLength: 5, maxLength: 5 }),
      guardNumbers: fc.shuffledSubarray(numbers, { minLength: 3, maxLength: 4 }),
      periods: fc.constantFrom(4, 8),
      isSeasonBalanced: fc.boolean(),
    });

    function planLineupNumbers({ starterNumbers, guardNumbers, periods, isSeasonBalanced }) {
      const squad = { ...buildSquadWithGuards(playerCount, guardNumbers), isSeasonBalanced };
      const context = { squad, allGames: [] };
      const game = buildGame(squad, { periods, starterIds: getPlayerIds(squad, starterNumbers) });
      return applyFix(balanceGame(game, context), context).lineups.map((lineup) =>
        squad.players.filter(({ id }) => lineup.includes(id)).map(({ number }) => number),
      );
    }

    function hasSplitGuards({ starterNumbers, guardNumbers }) {
      return new Set(guardNumbers.map((number) => starterNumbers.includes(number))).size === 2;
    }

    it('leaves nobody sitting twice running', () => {
      assertProperty(setupArbitrary, (setup) => {
        const lineups = planLineupNumbers(setup);

        const adjacentPlayerCounts = lineups
          .slice(1)
          .map((lineup, index) => new Set([...lineups[index], ...lineup]).size);
        expect(Math.min(...adjacentPlayerCounts)).toBe(playerCount);
      });
    });

    it('leaves a guard in every column when some guards start and some do not', () => {
      assertProperty(setupArbitrary.filter(hasSplitGuards), (setup) => {
        const lineups = planLineupNumbers(setup);

        expect(
          lineups.filter((lineup) => !lineup.some((number) => setup.guardNumbers.includes(number))),
        ).toEqual([]);
      });
    });
  },
);
