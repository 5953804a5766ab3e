import { expect, it } from 'vitest';

import { MAX_TOKEN_COUNT } from '@/domain/limits';
import { addScene } from '@/domain/play/sceneEdits';
import { addToken, moveToken, removeToken, setTokenDetails } from '@/domain/play/tokenEdits';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { buildPlay, buildToken } from '@/tests/support/builders';
import {
  BALL_INDEX,
  buildSetPlay,
  FORWARD_INDEX,
  getPosition,
  GUARD_INDEX,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

it('numbers a new player with the lowest free number on their side', () => {
  const play = buildPlay({ tokens: [buildToken({ number: 1 }), buildToken({ number: 3 })] });

  expect(addToken(play, 0, 'OFFENCE').scenes[0].tokens[2].number).toBe(2);
});

it('adds a token on the half that the players occupy', () => {
  const play = buildPlay({ courtSide: 'FULL', tokens: [buildToken({ x: 5 })] });

  expect(getPosition(addToken(play, 0, 'DEFENCE'), 0, 1)[0]).toBeLessThan(14);
});

it('gives each of 30 new tokens its own position', () => {
  let play = buildPlay();

  for (let count = 0; count < MAX_TOKEN_COUNT; count += 1) play = addToken(play, 0, 'OFFENCE');

  expect(new Set(play.scenes[0].tokens.map(({ x, y }) => `${x} ${y}`)).size).toBe(MAX_TOKEN_COUNT);
});

it('adds no second ball', () => {
  const play = buildSetPlay();

  expect(addToken(play, 0, 'BALL')).toBe(play);
});

it('keeps a new ball with the first attacker in later scenes', () => {
  const play = addScene(
    drawStrokes(buildPlay({ tokens: [buildToken()] }), 0, [['AUTO', [20, 7.5], [24, 2]]]),
    0,
  );

  expect(getPosition(addToken(play, 0, 'BALL'), 1, 1)).toEqual([24, 2]);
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

  expect(moveToken(play, 0, FORWARD_INDEX, [26, 14]).scenes[0].drawings[0].points).toEqual([
    TOP,
    [26, 14],
  ]);
});

it('starts a pass at the new holder when the ball changes hands', () => {
  const play = drawStrokes(buildSetPlay(), 0, [['ARROW_DASHED', TOP, WING]]);

  expect(moveToken(play, 0, BALL_INDEX, POST).scenes[0].drawings[0].points).toEqual([POST, WING]);
});

it('moves the start of a second option with its player', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['ARROW_SOLID', WING, [26, 12]],
    ['ARROW_SOLID', WING, [17, 11]],
  ]);

  expect(moveToken(play, 0, FORWARD_INDEX, [22, 14]).scenes[0].drawings[1].points[0]).toEqual([
    22, 14,
  ]);
});

it('keeps an arrow whole when its player is dragged onto its end', () => {
  const play = drawStrokes(buildSetPlay(), 0, [['ARROW_SOLID', WING, [26, 12]]]);

  expect(moveToken(play, 0, FORWARD_INDEX, [26, 12]).scenes[0].drawings).toEqual(
    play.scenes[0].drawings,
  );
});
