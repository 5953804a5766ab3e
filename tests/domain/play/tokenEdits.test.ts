import { expect, it } from 'vitest';

import { getDistance } from '@/domain/geometry/points';
import { addScene } from '@/domain/play/sceneEdits';
import { addToken, moveToken, removeToken, setTokenDetails } from '@/domain/play/tokenEdits';
import type { Point } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { describeMotion, getEndPosition, listActionSummaries } from '@/tests/support/actionQueries';
import { buildPlay, buildToken } from '@/tests/support/builders';
import {
  BALL_INDEX,
  buildSetPlay,
  CENTRE_INDEX,
  FORWARD_INDEX,
  getPosition,
  GUARD_INDEX,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

it('numbers a new player with the lowest free number on their side', () => {
  const play = buildPlay({ tokens: [buildToken({ number: 1 }), buildToken({ number: 3 })] });

  expect(addToken(play, 0, 'OFFENCE', POST).scenes[0].tokens[2].number).toBe(2);
});

it('gives a new ball to the player that it is placed on, in every scene', () => {
  const play = addScene(
    drawStrokes(buildPlay({ tokens: [buildToken()] }), 0, [['AUTO', [20, 7.5], [24, 2]]]),
    0,
  );

  expect(getPosition(addToken(play, 0, 'BALL', [20.3, 7.7]), 1, 1)).toEqual([24, 2]);
});

it.each([
  ['one recoloured teammate', ['#6b3fa0'], '#14437a'],
  ['a recoloured first teammate', ['#6b3fa0', '#14437a', '#14437a'], '#14437a'],
  ['a team in its own colour', ['#6b3fa0', '#22734f', '#22734f'], '#22734f'],
])('gives a new attacker the team colour beside %s', (_description, colours, expectedColour) => {
  const play = buildPlay({ tokens: colours.map((colour) => buildToken({ colour })) });

  expect(addToken(play, 0, 'OFFENCE', POST).scenes[0].tokens.at(-1).colour).toBe(expectedColour);
});

it('changes the details of a token in every scene', () => {
  const play = addScene(buildSetPlay(), 0);
  const details = { colour: '#22734f', number: 23, label: 'Kai', position: 'SG' } as const;

  const edited = setTokenDetails(play, play.scenes[0].tokens[GUARD_INDEX].id, details);

  expect(edited.scenes.map((scene) => scene.tokens[GUARD_INDEX])).toMatchObject([details, details]);
});

it('removes a token from every scene', () => {
  const play = addScene(buildSetPlay(), 0);

  const edited = removeToken(play, play.scenes[0].tokens[FORWARD_INDEX].id);

  expect(edited.scenes.map((scene) => scene.tokens.length)).toEqual([3, 3]);
});

it('moves the end of a pass with its receiver', () => {
  const play = drawStrokes(buildSetPlay(), 0, [['ARROW_DASHED', TOP, WING]]);

  const moved = moveToken(play, 0, FORWARD_INDEX, [26, 14]);

  expect(describeMotion(moved)[0].actions[0].path).toEqual([TOP, [26, 14]]);
});

it('moves a screen in a later scene with the player that it is for', () => {
  const play = drawStrokes(addScene(buildSetPlay(), 0), 1, [['AUTO', POST, WING]]);

  const moved = moveToken(play, 0, FORWARD_INDEX, [26, 14]);

  expect(getDistance(getEndPosition(moved, CENTRE_INDEX, 1), [26, 14])).toBeCloseTo(1.1, 1);
});

it('blocks a pass, and keeps its passer, when the ball is given to another player', () => {
  const play = drawStrokes(buildSetPlay(), 0, [['ARROW_DASHED', TOP, WING]]);

  expect(listActionSummaries(moveToken(play, 0, BALL_INDEX, POST))).toEqual(['1 pass 2 blocked']);
});

it("changes nothing when a player is dragged onto the bend of a teammate's cut and back", () => {
  const bend: Point = [24, 9];
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', WING, bend],
    ['AUTO', bend, [26, 14]],
  ]);

  expect(
    drawStrokes(play, 0, [
      ['MOVE', POST, bend],
      ['MOVE', bend, POST],
    ]),
  ).toEqual(play);
});

it('clears the override of a token that is dropped near its inherited position', () => {
  const play = addScene(buildSetPlay(), 0);

  const returned = drawStrokes(play, 1, [
    ['MOVE', WING, [24, 10]],
    ['MOVE', [24, 10], [21.2, 12.8]],
  ]);

  expect(returned).toEqual(play);
});

it('moves a cone in every scene', () => {
  const play = addScene(buildPlay({ tokens: [buildToken({ kind: 'CONE' })] }), 0);

  expect(getPosition(moveToken(play, 1, 0, POST), 0, 0)).toEqual(POST);
});
