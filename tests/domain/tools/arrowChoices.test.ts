import { describe, expect, it } from 'vitest';

import type { ArrowType } from '@/domain/actions/drawingTypes';
import { createCourtView } from '@/domain/court/courtView';
import { getDistance } from '@/domain/geometry/points';
import { setActionTiming } from '@/domain/play/drawingEdits';
import type { Play, Point } from '@/domain/schemas/play';
import { convertArrow, listArrowChoices, redrawArrow } from '@/domain/tools/arrowChoices';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { DEFAULT_DRAWING_STYLE, type ToolContext } from '@/domain/tools/tool';
import { getEndPosition, listActionSummaries } from '@/tests/support/actionQueries';
import {
  buildSetPlay,
  CENTRE_INDEX,
  GUARD_INDEX,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

function buildContext(play: Play): ToolContext {
  const view = createCourtView(play);
  return {
    play,
    sceneIndex: 0,
    view,
    style: DEFAULT_DRAWING_STYLE,
    selectedDrawingId: null,
    touchRadius: 1,
  };
}

function drawWithAuto(start: Point, end: Point) {
  return buildContext(drawStrokes(buildSetPlay(), 0, [['AUTO', start, end]]));
}

it.each<[string, Point, Point, string[]]>([
  ['a pass', TOP, WING, ['ARROW_DASHED', 'HANDOFF', 'DRIBBLE', 'ARROW_DOTTED', 'SKETCH']],
  ['a screen off the ball', POST, WING, ['SCREEN', 'ARROW_SOLID', 'SKETCH']],
  ['a screen on the holder', POST, TOP, ['SCREEN', 'HANDOFF', 'ARROW_SOLID', 'SKETCH']],
  ['a cut', POST, [22, 3], ['ARROW_SOLID', 'SCREEN', 'SKETCH']],
])('offers what else %s could be', (_description, start, end, expectedChoices) => {
  expect(listArrowChoices(drawWithAuto(start, end), 0)).toEqual(expectedChoices);
});

describe('choosing Hand-off for a screen on the holder', () => {
  const play = redrawArrow(buildContext(buildSetPlay()), [POST, TOP], 'SCREEN', 'HANDOFF');

  it("gives a cut, then the holder's hand-off", () => {
    expect(listActionSummaries(play)).toEqual(['3 cut 1', '1 hand-off 3']);
  });

  it('stops the cut 1.1 m short', () => {
    expect(getDistance(getEndPosition(play, CENTRE_INDEX), TOP)).toBeCloseTo(1.1, 1);
  });

  it('leaves the holder standing', () => {
    expect(getEndPosition(play, GUARD_INDEX)).toEqual(TOP);
  });
});

it('gives a pass that becomes a dribble the curve of its drag', () => {
  const play = redrawArrow(
    buildContext(buildSetPlay()),
    [TOP, [18, 11], WING],
    'ARROW_DASHED',
    'DRIBBLE',
  );

  expect(play.scenes[0].drawings[0].points).toEqual([TOP, [18, 11], WING]);
});

describe('converting a selected arrow', () => {
  const context = drawWithAuto(TOP, WING);

  it('changes its action', () => {
    expect(listActionSummaries(convertArrow(context, 0, 'HANDOFF'))).toEqual(['1 hand-off 2']);
  });

  it('keeps its id', () => {
    expect(convertArrow(context, 0, 'DRIBBLE').scenes[0].drawings[0].id).toBe(
      context.play.scenes[0].drawings[0].id,
    );
  });

  it('moves nobody as a sketch', () => {
    expect(listActionSummaries(convertArrow(context, 0, 'SKETCH'))).toEqual([]);
  });

  it('keeps its timing', () => {
    const play = setActionTiming(
      context.play,
      0,
      context.play.scenes[0].drawings[0].id,
      'AFTER_PREVIOUS',
    );

    const { scenes } = convertArrow(buildContext(play), 0, 'HANDOFF');

    expect(scenes[0].drawings[0].action?.timing).toBe('AFTER_PREVIOUS');
  });

  it.each<[string, ArrowType, Point]>([
    ['1 pass 2', 'ARROW_DASHED', TOP],
    ['1 hand-off 2', 'HANDOFF', TOP],
    ['3 screen 2', 'SCREEN', POST],
  ])('restores "%s" from its sketch', (expectedSummary, type, start) => {
    const play = drawStrokes(buildSetPlay(), 0, [[type, start, WING]]);
    const sketch = buildContext(convertArrow(buildContext(play), 0, 'SKETCH'));

    expect(listActionSummaries(convertArrow(sketch, 0, type))).toEqual([expectedSummary]);
  });
});
