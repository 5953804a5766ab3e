import { describe, expect, it } from 'vitest';

import { getCourtBounds } from '@/domain/court/dimensions';
import { getDistance, getOffset, isInsideBounds, translatePoint } from '@/domain/geometry/points';
import { setAssignment, setDefence, setSwitching } from '@/domain/play/defenceEdits';
import { addScene, setSceneDetails } from '@/domain/play/sceneEdits';
import { moveToken } from '@/domain/play/tokenEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import type { Play } from '@/domain/schemas/play';
import { drawScenes, drawStrokes } from '@/domain/tools/drawScenes';
import { getScheduledAction } from '@/tests/support/actionQueries';
import { BASKETBALL_SETS, buildSetFormation, drawSet } from '@/tests/support/basketballSets';
import { buildDefendedPlay, buildFormationPlay } from '@/tests/support/defencePlays';
import {
  getDistanceAt,
  getPositionAt,
  getStart,
  getToken,
  getTokenIndex,
  listMatchUps,
} from '@/tests/support/defenceQueries';
import { BASKET } from '@/tests/support/sceneBuilders';

function getStartDistance(play: Play, first: string, second: string, sceneIndex = 0) {
  return getDistance(getStart(play, first, sceneIndex), getStart(play, second, sceneIndex));
}

describe('resting positions', () => {
  it('puts the defender on the ball 1.3 m towards the basket', () => {
    expect(getStart(buildDefendedPlay('man'), 'x1')).toEqual([20, 7.5]);
  });

  it('sinks a weak-side defender towards the key when the ball goes to the other wing', () => {
    const play = buildDefendedPlay('man', [[[3, 'passes to', 2]], []], { ballHolders: [3] });

    const [, strongSideY] = getStart(play, 'x4', 0);
    const [, weakSideY] = getStart(play, 'x4', 1);

    expect(weakSideY).toBeGreaterThan(strongSideY + 1);
  });

  it('guards every holder tightly in a play with several balls', () => {
    const play = buildDefendedPlay('man', [[]], { ballHolders: [2, 4] });

    expect(getStartDistance(play, 'x2', '2')).toBeCloseTo(1.3, 1);
    expect(getStartDistance(play, 'x4', '4')).toBeCloseTo(1.3, 1);
  });

  it.each(['box-inbound', 'sideline-inbound'])(
    "keeps the inbounder's defender in court in %s",
    (formationId) => {
      const position = getStart(buildFormationPlay(formationId, 'man'), 'x3');

      expect(isInsideBounds(position, getCourtBounds('FIVE'))).toBe(true);
    },
  );

  it('picks up the attackers in the back court', () => {
    const play = buildFormationPlay('press-break', 'man');

    for (const number of ['1', '2', '3', '4', '5']) {
      expect(getStartDistance(play, `x${number}`, number)).toBeLessThan(2.5);
    }
  });

  it('moves nobody in a play with no actions', () => {
    expect(buildTimeline(buildDefendedPlay('man')).durationMs).toBe(0);
  });
});

describe('a skip pass', () => {
  const play = buildDefendedPlay('man', [[[2, 'passes to', 4]]], { ballHolders: [2] });

  it('starts the close-out while the ball is in the air', () => {
    const { endMs } = getScheduledAction(play, '2 pass 4');

    expect(getDistanceAt(play, 'x4', '4', endMs / 2)).toBeLessThan(
      getStartDistance(play, 'x4', '4') - 1,
    );
  });

  it('ends with the defender on the ball', () => {
    expect(getDistanceAt(play, 'x4', '4', Infinity)).toBeLessThan(1.5);
  });

  it("slows the close-out with the scene's pace", () => {
    const slowPlay = setSceneDetails(play, 0, { durationMs: 3000 });

    expect(getDistanceAt(slowPlay, 'x4', '4', 600)).toBeCloseTo(
      getDistanceAt(play, 'x4', '4', 300),
    );
  });
});

describe('a pin-down', () => {
  const [screen, cut, pass] = BASKETBALL_SETS['pin-down'].strokes;

  function getRoomAtCatch(...scenes: (typeof screen)[][]) {
    const scripts = scenes.map((strokes) => ({ strokes }));
    const play = setDefence(drawScenes(buildSetFormation('pin-down'), scripts), 'man');
    const { startMs, actions } = buildTimeline(play).scenes.at(-1)!;
    return getDistanceAt(play, 'x2', '2', startMs + actions.at(-1)!.endMs);
  }

  it('gives the cutter more room at the catch than the same cut with no screen', () => {
    expect(getRoomAtCatch([screen, cut, pass])).toBeGreaterThan(getRoomAtCatch([cut, pass]) + 1);
  });

  it('frees the cutter when the screen was set in the previous scene', () => {
    expect(getRoomAtCatch([screen], [cut, pass])).toBeGreaterThan(getRoomAtCatch([cut, pass]) + 1);
  });
});

it("sends the screener's defender to help on a dribbler who turns the corner", () => {
  // prettier-ignore
  const play = drawStrokes(buildFormationPlay('horns', 'man'), 0, [
    ['AUTO', [22, 10.1], [19.5, 7.6]],
    ['AUTO', [18.2, 7.5], [19.2, 9.8], [22, 10.4], [24.5, 9.2]],
  ]);
  const { endMs } = getScheduledAction(play, '1 dribble');
  const restingDistance = getStartDistance(addScene(play, 0), 'x5', '1', 1);

  expect(getDistanceAt(play, 'x5', '1', endMs)).toBeLessThan(restingDistance - 0.5);
});

describe('a ball screen', () => {
  // prettier-ignore
  const play = buildDefendedPlay('man', [[
    [2, 'screens for', 1, { at: [8.3, 1.2] }],
    [1, 'dribbles to', 'right wing', { via: [[9.4, 2.3]] }],
    [2, 'cuts to', 'left block'],
  ]]);

  it("brings the screener's defender to the dribbler", () => {
    const { endMs } = getScheduledAction(play, '1 dribble');

    expect(getDistanceAt(play, 'x2', '1', endMs)).toBeLessThan(
      getDistanceAt(play, 'x2', '2', endMs),
    );
  });

  it('returns that defender to the screener after the dribble', () => {
    expect(getDistanceAt(play, 'x2', '2', Infinity)).toBeLessThan(2);
  });
});

describe('switching', () => {
  const stayingPlay = setDefence(addScene(addScene(drawSet('pick-and-roll'), 0), 1), 'man');
  const switchingPlay = setSwitching(stayingPlay, true);

  it('exchanges the match-ups for the rest of the play', () => {
    expect([0, 1, 2].map((sceneIndex) => listMatchUps(switchingPlay, sceneIndex))).toEqual([
      [1, 2, 3, 4, 5],
      [5, 2, 3, 4, 1],
      [5, 2, 3, 4, 1],
    ]);
  });

  it("puts the screener's defender on the dribbler before the pass", () => {
    const { startMs } = getScheduledAction(switchingPlay, '1 pass 5');

    expect(getDistanceAt(switchingPlay, 'x5', '1', startMs)).toBeLessThan(2);
  });

  it('restores the match-ups when it is turned off', () => {
    expect(listMatchUps(setSwitching(switchingPlay, false), 2)).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('a defender whom the coach takes over', () => {
  const play = buildDefendedPlay('man', [[[1, 'passes to', 2]]]);

  it('follows their arrow', () => {
    const drawnPlay = drawStrokes(play, 0, [['ARROW_SOLID', getStart(play, 'x4'), [24, 7.5]]]);

    expect(getPositionAt(drawnPlay, 'x4', Infinity)).toEqual([24, 7.5]);
  });

  it('reacts again in the scene after their arrow', () => {
    const drawnPlay = drawStrokes(play, 0, [['ARROW_SOLID', getStart(play, 'x4'), [24, 7.5]]]);

    expect(getStart(addScene(drawnPlay, 0), 'x4', 1)).toEqual(getStart(addScene(play, 0), 'x4', 1));
  });

  it('keeps the offset that they were dragged by', () => {
    const draggedPlay = moveToken(
      play,
      0,
      getTokenIndex(play, 'x4'),
      translatePoint(getStart(play, 'x4'), [0, 2]),
    );

    const offset = getOffset(
      getPositionAt(play, 'x4', Infinity),
      getPositionAt(draggedPlay, 'x4', Infinity),
    );

    expect(offset).toEqual([expect.closeTo(0, 1), expect.closeTo(2, 1)]);
  });

  it('stands still without an assignment', () => {
    const staticPlay = setAssignment(play, getToken(play, 'x2').id, null);

    expect(getPositionAt(staticPlay, 'x2', Infinity)).toEqual(getStart(play, 'x2'));
  });

  it('starts the next scene where they collected the ball', () => {
    const shotPlay = buildDefendedPlay('man', [[[1, 'shoots', 'the ball']], []]);

    const reboundPlay = drawStrokes(shotPlay, 0, [['AUTO', getStart(shotPlay, 'x4'), BASKET]]);

    expect(getDistance(getStart(reboundPlay, 'x4', 1), BASKET)).toBeLessThan(1);
  });
});
