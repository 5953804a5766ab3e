import { describe, expect, it } from 'vitest';

import { applyGameSettings, getGameSettings } from '@/domain/game/gameSettings';
import {
  canToggleStarter,
  findFirstAffectedColumn,
  setPlayerRange,
  toggleAvailability,
  toggleLineupCell,
} from '@/domain/game/planEdits';
import { getPlayerRange } from '@/domain/rotation/columns';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, getPlayerIds } from '@/tests/support/gameBuilders';

const squad = buildSquad();
const playerId = squad.players[0].id;
const game = buildPlannedGame(squad, Array(4).fill([1, 2]), { starterIds: [playerId] });
const untickedGame = buildGame(squad, { availableIds: [] });

function buildRange([firstColumnIndex, lastColumnIndex]: number[]) {
  return { firstColumnIndex, lastColumnIndex };
}

describe('setPlayerRange', () => {
  it("clears only the player's cells outside the range", () => {
    const { lineups } = setPlayerRange(game, playerId, buildRange([1, 2]));

    expect(lineups).toEqual(
      [[2], [1, 2], [1, 2], [2]].map((numbers) => getPlayerIds(squad, numbers)),
    );
  });

  it('ticks an unavailable player', () => {
    expect(setPlayerRange(untickedGame, playerId, buildRange([2, 3])).availableIds).toEqual([
      playerId,
    ]);
  });

  it('drops the pin of a late arrival', () => {
    expect(setPlayerRange(game, playerId, buildRange([1, 3])).starterIds).toEqual([]);
  });

  it('keeps the pin of a player who leaves early', () => {
    expect(setPlayerRange(game, playerId, buildRange([0, 1])).starterIds).toEqual([playerId]);
  });
});

describe('a late arrival', () => {
  const lateGame = setPlayerRange(game, playerId, buildRange([2, 3]));

  it('cannot be pinned', () => {
    expect(canToggleStarter(lateGame, playerId)).toBe(false);
  });

  it('cannot be put on court before the range', () => {
    expect(toggleLineupCell(lateGame, 1, playerId)).toBe(lateGame);
  });

  it('is present for the whole game once unticked and ticked again', () => {
    const result = toggleAvailability(toggleAvailability(lateGame, playerId), playerId);

    expect(getPlayerRange(result, playerId)).toEqual(buildRange([0, 3]));
  });
});

it.each([
  ['an early exit', game, [0, 1], 2],
  ['the late start of a ticked player', game, [2, 3], 0],
  ['the arrival of an unticked player', untickedGame, [2, 3], 2],
  ['an unchanged range', game, [0, 3], null],
])('finds the first column that %s affects', (_description, savedGame, range, expected) => {
  expect(findFirstAffectedColumn(savedGame, playerId, buildRange(range))).toBe(expected);
});

it.each([
  [[1, 2], { blockCount: 2 }, [2, 5]],
  [[2, 3], { periods: 6 }, [2, 5]],
  [[0, 1], { periods: 6 }, [0, 1]],
  [[2, 3], { periods: 2 }, [1, 1]],
])('maps the range %j through the settings change %o to %j', (range, change, expected) => {
  const rangedGame = setPlayerRange(game, playerId, buildRange(range));

  const result = applyGameSettings(rangedGame, squad, { ...getGameSettings(game), ...change });

  expect(getPlayerRange(result, playerId)).toEqual(buildRange(expected));
});
