import { describe, expect, it } from 'vitest';

import { CENTRE_X, CENTRE_Y } from '@/domain/court/dimensions';
import { getDistance } from '@/domain/geometry/points';
import { removeToken } from '@/domain/play/tokenEdits';
import type { CourtPosition } from '@/domain/starterPlays/courtPositions';
import type { ActionScript } from '@/domain/starterPlays/playScript';
import { getScheduledAction } from '@/tests/support/actionQueries';
import {
  BALL_REVERSAL,
  buildDefendedPlay,
  buildFormationPlay,
  buildPressBreak,
} from '@/tests/support/defencePlays';
import {
  getDistanceAt,
  getPositionAt,
  getStart,
  getToken,
  listDefenderDistances,
  listDefenders,
} from '@/tests/support/defenceQueries';
import { BASKET } from '@/tests/support/sceneBuilders';

const DEFENDER_SYMBOLS = ['x1', 'x2', 'x3', 'x4', 'x5'];
// prettier-ignore
const BALL_POSITIONS = [
  'top', 'left slot', 'right slot', 'left wing', 'right wing', 'left corner', 'right corner',
  'high post', 'left elbow', 'right block', 'left short corner',
] satisfies CourtPosition[];

describe.each(['2-3', '3-2', '1-3-1'] as const)('the %s zone', (defenceId) => {
  it.each(BALL_POSITIONS)('has a defender within 2 m of the ball at the %s', (position) => {
    const play = buildDefendedPlay(defenceId, [[]], { players: { 1: position } });

    expect(listDefenderDistances(play, getStart(play, '1'))[0]).toBeLessThan(2);
  });

  it.each([1, 2, 3, 4, 5])('has a defender within 2 m of holder %i in 5-out', (number) => {
    const play = buildDefendedPlay(defenceId, [[]], { ballHolders: [number] });

    expect(listDefenderDistances(play, getStart(play, String(number)))[0]).toBeLessThan(2);
  });

  it('ends a reversal to the left corner with four defenders on the left', () => {
    const play = buildDefendedPlay(defenceId, [BALL_REVERSAL]);

    const positions = DEFENDER_SYMBOLS.map((symbol) => getPositionAt(play, symbol, Infinity));

    expect(positions.filter(([, y]) => y < CENTRE_Y)).toHaveLength(4);
  });

  it('waits inside the arc while the ball is in the back court', () => {
    const play = buildFormationPlay('press-break', defenceId);

    expect(listDefenderDistances(play, BASKET).at(-1)).toBeLessThan(6.75);
  });
});

it('sends the other guard to the ball when one guard of a 2-3 is removed', () => {
  const play = buildDefendedPlay('2-3');

  const shortHandedPlay = removeToken(play, getToken(play, 'x1').id);

  expect(getStart(shortHandedPlay, 'x2')).toEqual([20, 7.5]);
});

it("delays a zone defender's close-out with a screen", () => {
  const getRoomAtCatch = (approach: ActionScript) => {
    const play = buildDefendedPlay(
      '2-3',
      [[approach, [1, 'passes to', 2, { timing: 'AFTER_PREVIOUS' }]]],
      {
        players: { 1: 'right wing', 2: 'left corner', 3: 'left elbow' },
      },
    );
    return getDistanceAt(play, 'x3', '2', getScheduledAction(play, '1 pass 2').endMs);
  };

  expect(getRoomAtCatch([3, 'screens for', 2, { at: [2.4, -3] }])).toBeGreaterThan(
    getRoomAtCatch([3, 'cuts to', [2.4, -3]]) + 0.3,
  );
});

describe.each(['1-2-1-1', '2-2-1'] as const)('the %s press', (defenceId) => {
  const play = buildPressBreak(defenceId);

  it('meets the inbound with at least three defenders in the back court', () => {
    expect(listDefenders(play).filter(({ x }) => x < CENTRE_X).length).toBeGreaterThanOrEqual(3);
  });

  it('keeps a safety nearer to the basket than the deepest attacker', () => {
    expect(listDefenderDistances(play, BASKET)[0]).toBeLessThan(
      getDistance(getStart(play, '5'), BASKET),
    );
  });

  it('falls back to the basket when it is beaten', () => {
    for (const symbol of DEFENDER_SYMBOLS) {
      expect(getDistance(getPositionAt(play, symbol, Infinity), BASKET)).toBeLessThan(5);
    }
  });
});

it.each([
  { defenceId: '1-2-1-1', area: 'in the corner', position: [25, 5] },
  { defenceId: '2-2-1', area: 'at the sideline before half court', position: [17, -6] },
] as const)('traps $area in the $defenceId press', ({ defenceId, position }) => {
  const play = buildDefendedPlay(defenceId, [[[1, 'dribbles to', 'top']]], {
    players: { 1: position },
  });

  expect(listDefenderDistances(play, getStart(play, '1'))[1]).toBeLessThan(2);
});
