import { describe, expect, it } from 'vitest';

import { removeDrawings } from '@/domain/play/drawingEdits';
import type { Play, Point } from '@/domain/schemas/play';
import { drawScenes, drawStrokes, type ScriptedStroke } from '@/domain/tools/drawScenes';
import { describeMotion, listActionSummaries } from '@/tests/support/actionQueries';
import { BASKETBALL_SETS, drawSet, type SetName } from '@/tests/support/basketballSets';
import { BASKET, buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

const CORNER: Point = [26, 14];
const KEY: Point = [24, 8];

function readStrokes(...strokes: ScriptedStroke[]) {
  return listActionSummaries(drawStrokes(buildSetPlay(), 0, strokes));
}

function eraseDrawings(play: Play, ...indices: number[]) {
  return removeDrawings(play, 0, (_, index) => indices.includes(index));
}

it('puts a screen on open floor before the run that passes it', () => {
  expect(readStrokes(['AUTO', WING, [26, 9]], ['SCREEN', POST, [23, 10]])).toEqual([
    '3 screen 2',
    '2 cut',
  ]);
});

it('gives a screen on open floor to the next teammate who passes it', () => {
  expect(readStrokes(['SCREEN', POST, [23, 10]], ['AUTO', WING, [26, 9]])).toEqual([
    '3 screen 2',
    '2 cut',
  ]);
});

it('gives a screen on open floor to a teammate whose own screen has been used', () => {
  const summaries = readStrokes(
    ['SCREEN', POST, [23, 10]],
    ['AUTO', WING, [26, 9]],
    ['SCREEN', TOP, [22, 9]],
  );

  expect(summaries.at(-1)).toBe('1 screen 3');
});

it("puts a receiver's cut before the pass, which then meets them", () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', TOP, WING],
    ['ARROW_SOLID', WING, CORNER],
  ]);

  expect(describeMotion(play)[0].actions).toEqual([
    { summary: '2 cut', path: [WING, CORNER] },
    { summary: '1 pass 2', path: [TOP, CORNER] },
  ]);
});

it('makes a pass into space a pass to the player who cuts onto it', () => {
  expect(readStrokes(['ARROW_DASHED', TOP, KEY], ['AUTO', WING, KEY])).toEqual([
    '2 cut',
    '1 pass 2',
  ]);
});

it("puts a run before its actor's blocked action", () => {
  expect(readStrokes(['ARROW_DOTTED', WING, BASKET], ['AUTO', WING, CORNER])).toEqual([
    '2 cut',
    '2 shot blocked',
  ]);
});

it("leaves a run after the screener's roll if the runner has passed in between", () => {
  const summaries = readStrokes(
    ['AUTO', POST, TOP],
    ['AUTO', POST, KEY],
    ['AUTO', TOP, WING],
    ['AUTO', TOP, [20, 2]],
  );

  expect(summaries).toEqual(['3 screen 1', '3 cut', '1 pass 2', '1 cut']);
});

describe('erasing and redrawing', () => {
  const cut: ScriptedStroke = ['AUTO', WING, CORNER];
  const pass: ScriptedStroke = ['AUTO', TOP, CORNER];

  it('restores a cut and its pass in the first of four scenes', () => {
    const play = drawScenes(buildSetPlay(), [
      { strokes: [cut, pass] },
      { strokes: [['AUTO', CORNER, POST]] },
      { strokes: [['AUTO', POST, KEY]] },
      { strokes: [['AUTO', KEY, BASKET]] },
    ]);

    const redrawn = drawStrokes(eraseDrawings(play, 0, 1), 0, [cut, pass]);

    expect(describeMotion(redrawn)).toEqual(describeMotion(play));
  });

  it("restores a cut and its pass ahead of the receiver's dribble", () => {
    const play = drawStrokes(buildSetPlay(), 0, [cut, pass, ['AUTO', CORNER, KEY]]);

    const redrawn = drawStrokes(eraseDrawings(play, 0, 1), 0, [cut, pass]);

    expect(describeMotion(redrawn)).toEqual(describeMotion(play));
  });

  it('restores a pass whose return is in the next scene', () => {
    const play = drawScenes(buildSetPlay(), [
      {
        strokes: [
          ['AUTO', TOP, WING],
          ['AUTO', TOP, KEY],
        ],
      },
      { strokes: [['AUTO', WING, KEY]] },
    ]);

    const redrawn = drawStrokes(eraseDrawings(play, 0), 0, [['AUTO', TOP, WING]]);

    expect(describeMotion(redrawn)).toEqual(describeMotion(play));
  });

  it("restores a dribble that ends at the ring ahead of the dribbler's pass", () => {
    const play = drawStrokes(buildSetPlay(), 0, [
      ['DRIBBLE', TOP, BASKET],
      ['AUTO', BASKET, WING],
    ]);

    const redrawn = drawStrokes(eraseDrawings(play, 0), 0, [['AUTO', TOP, BASKET]]);

    expect(describeMotion(redrawn)).toEqual(describeMotion(play));
  });

  it("puts a pass that is redrawn to another teammate ahead of the passer's cut", () => {
    const play = drawStrokes(buildSetPlay(), 0, [
      ['AUTO', TOP, WING],
      ['AUTO', TOP, KEY],
    ]);

    const redrawn = drawStrokes(eraseDrawings(play, 0), 0, [['AUTO', TOP, POST]]);

    expect(listActionSummaries(redrawn)).toEqual(['1 pass 3', '1 cut']);
  });

  it('restores a shot ahead of its rebound', () => {
    const play = drawStrokes(buildSetPlay(), 0, [
      ['AUTO', TOP, BASKET],
      ['AUTO', POST, BASKET],
    ]);

    const redrawn = drawStrokes(eraseDrawings(play, 0), 0, [['AUTO', TOP, BASKET]]);

    expect(describeMotion(redrawn)).toEqual(describeMotion(play));
  });

  const setNames: SetName[] = [
    'give-and-go',
    'backdoor',
    'pick-and-roll',
    'Spain',
    'three-man weave',
    'shot and rebound',
  ];
  it.each(
    setNames.flatMap((name) =>
      BASKETBALL_SETS[name].strokes.map((_, index) => [name, index] as const),
    ),
  )('restores the actions of %s after its stroke %i', (name, strokeIndex) => {
    const play = drawSet(name);

    const redrawn = drawStrokes(eraseDrawings(play, strokeIndex), 0, [
      BASKETBALL_SETS[name].strokes[strokeIndex],
    ]);

    expect(describeMotion(redrawn)[0].actions).toEqual(
      expect.arrayContaining(describeMotion(play)[0].actions),
    );
  });
});

describe('a new cut to where a player used to catch', () => {
  const passes: ScriptedStroke[] = [
    ['AUTO', TOP, CORNER],
    ['AUTO', CORNER, POST],
  ];
  const moveAndCutBack: ScriptedStroke[] = [
    ['MOVE', CORNER, KEY],
    ['AUTO', KEY, CORNER],
  ];
  const cut: ScriptedStroke = ['AUTO', WING, CORNER];

  it('goes last after their token was moved', () => {
    expect(readStrokes(['MOVE', WING, CORNER], ...passes, ...moveAndCutBack).at(-1)).toBe('2 cut');
  });

  it('goes last after the end of their first cut was moved', () => {
    expect(readStrokes(cut, ...passes, ...moveAndCutBack)).toEqual([
      '2 cut',
      '1 pass 2',
      '2 pass 3',
      '2 cut',
    ]);
  });

  it('goes last once their erased cut has been drawn again', () => {
    const play = eraseDrawings(drawStrokes(buildSetPlay(), 0, [cut, ...passes]), 0);

    const editedPlay = drawStrokes(play, 0, [cut, ...moveAndCutBack]);

    expect(listActionSummaries(editedPlay).at(-1)).toBe('2 cut');
  });
});

it("does not block a scene's own pass in order to unblock later scenes", () => {
  const play = drawScenes(buildSetPlay(), [
    { strokes: [['AUTO', TOP, WING]] },
    {
      strokes: [
        ['ARROW_DASHED', POST, TOP],
        ['ARROW_DOTTED', TOP, BASKET],
      ],
    },
  ]);

  const editedPlay = drawStrokes(play, 0, [['AUTO', TOP, POST]]);

  expect(listActionSummaries(editedPlay)).toEqual(['1 pass 2', '1 screen 3']);
});

it('puts a screen before the run that passes it, although the screener has since been screened for', () => {
  const summaries = readStrokes(
    ['AUTO', WING, [26, 9]],
    ['SCREEN', TOP, POST],
    ['SCREEN', POST, [23, 10]],
  );

  expect(summaries).toEqual(['3 screen 2', '2 cut', '1 screen 3']);
});
