import { describe, expect, it } from 'vitest';

import { getPlanState } from '@/domain/rotation/planState';
import { getPlanWarning } from '@/domain/rotation/planWarning';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, getPlayerIds } from '@/tests/support/gameBuilders';

const FIRST_FIVE = [1, 2, 3, 4, 5];
const LAST_FIVE = [3, 4, 5, 6, 7];

const squad = buildSquad({ playerNames: ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'] });
const { players } = squad;

describe('getPlanState', () => {
  it('is blocked with fewer available players than the lineup size', () => {
    const game = buildGame(squad, { availableIds: getPlayerIds(squad, [1, 2, 3, 4]) });

    expect(getPlanState(game)).toEqual({ type: 'blocked' });
  });

  it('is empty when no cell is set', () => {
    expect(getPlanState(buildGame(squad))).toEqual({ type: 'empty' });
  });

  it('lists the columns with too few or too many players', () => {
    const game = buildPlannedGame(squad, [FIRST_FIVE, [], [...FIRST_FIVE, 6]]);

    expect(getPlanState(game)).toEqual({ type: 'invalid', columnIndices: [1, 2] });
  });

  it('is complete when every column is full', () => {
    expect(getPlanState(buildPlannedGame(squad, [FIRST_FIVE]))).toEqual({ type: 'complete' });
  });
});

describe('getPlanWarning', () => {
  it.each([
    ['P2 has 4 players and needs 5', [FIRST_FIVE, [1, 2, 3, 4]]],
    ['P1, P3 and P4 need 5 players each', [[1], FIRST_FIVE, [], []]],
    ['No minutes for Flo and Gus', [FIRST_FIVE, FIRST_FIVE]],
  ])('reports "%s"', (message, lineups) => {
    expect(getPlanWarning(buildPlannedGame(squad, lineups), players)).toMatchObject({ message });
  });

  it('names a pinned player who is not in the first lineup', () => {
    const starterIds = getPlayerIds(squad, [1, 7]);
    const game = buildPlannedGame(squad, [FIRST_FIVE, LAST_FIVE], { starterIds });

    expect(getPlanWarning(game, players)).toMatchObject({
      message: 'Pinned but not starting: Gus',
    });
  });

  it('counts the columns after the twelfth', () => {
    const game = buildPlannedGame(squad, Array(16).fill([1]), { blockCount: 2 });

    expect(getPlanWarning(game, players).message).toMatch(/P6b and 4 more need 5 players each$/);
  });

  it('returns null for a full plan in which everyone plays', () => {
    expect(getPlanWarning(buildPlannedGame(squad, [FIRST_FIVE, LAST_FIVE]), players)).toBeNull();
  });

  it.each([
    [4, 4],
    [5, 4],
    [6, 2],
    [9, 3],
    [13, undefined],
  ])('with %i players in one 3x3 block, suggests %s blocks', (playerCount, expected) => {
    const threeASideSquad = buildSquad({ playerCount });
    const game = buildPlannedGame(threeASideSquad, [[1, 2, 3]], { format: 'THREE' });

    expect(getPlanWarning(game, threeASideSquad.players).suggestedBlockCount).toBe(expected);
  });
});
