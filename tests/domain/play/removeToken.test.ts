import { describe, expect, it } from 'vitest';

import { removeToken } from '@/domain/play/tokenEdits';
import { drawScenes } from '@/domain/tools/drawScenes';
import { getEndPosition } from '@/tests/support/actionQueries';
import {
  BALL_INDEX,
  buildSetPlay,
  CENTRE_INDEX,
  FORWARD_INDEX,
  getDrawingTypes,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const play = drawScenes(buildSetPlay(), [
  { strokes: [['ARROW_DASHED', TOP, WING]] },
  {
    strokes: [
      ['SCREEN', POST, [22, 4]],
      ['ARROW_SOLID', [22, 4], [26, 6]],
      ['DRIBBLE', WING, [24, 10]],
    ],
  },
]);
const { tokens } = play.scenes[0];

describe('removeToken', () => {
  it("removes a player's chain of movements, and no one else's", () => {
    expect(getDrawingTypes(removeToken(play, tokens[CENTRE_INDEX].id), 1)).toEqual(['DRIBBLE']);
  });

  it('removes the passes to a removed player', () => {
    expect(getDrawingTypes(removeToken(play, tokens[FORWARD_INDEX].id))).toEqual([]);
  });

  it('leaves a screen for a removed player where it was set', () => {
    const withScreen = drawScenes(buildSetPlay(), [{ strokes: [['AUTO', POST, WING]] }]);

    const edited = removeToken(withScreen, withScreen.scenes[0].tokens[FORWARD_INDEX].id);

    expect(getEndPosition(edited, CENTRE_INDEX - 1)).toEqual(
      getEndPosition(withScreen, CENTRE_INDEX),
    );
  });

  it('keeps the passes when it removes the ball', () => {
    expect(getDrawingTypes(removeToken(play, tokens[BALL_INDEX].id))).toEqual(['ARROW_DASHED']);
  });
});
