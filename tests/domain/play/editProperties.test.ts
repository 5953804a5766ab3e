import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getTokenPosition } from '@/domain/actions/sceneState';
import { setScenes } from '@/domain/play/sceneStarts';
import { moveToken } from '@/domain/play/tokenEdits';
import { type Play, playSchema } from '@/domain/schemas/play';
import { describeMotion } from '@/tests/support/actionQueries';
import { playArbitrary, playEditArbitrary } from '@/tests/support/playArbitraries';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** Pairs each action of `before` with the same action in `after`, if it is still there. */
function listActionPairs(before: Play, after: Play) {
  return before.scenes.flatMap((scene) => {
    const editedDrawings = after.scenes.find(({ id }) => id === scene.id)?.drawings ?? [];
    return scene.drawings.flatMap((drawing) => {
      const edited = editedDrawings.find(({ id }) => id === drawing.id);
      return drawing.action && edited ? [{ drawing, edited }] : [];
    });
  });
}

describe('after any sequence of edits', () => {
  it('the play survives its schema and JSON unchanged', () => {
    const property = fc.property(playArbitrary, (play) => {
      expect(playSchema.parse(JSON.parse(JSON.stringify(play)))).toEqual(play);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('every scene has the same tokens in the same order', () => {
    const property = fc.property(playArbitrary, (play) => {
      const tokenIdLists = play.scenes.map((scene) => scene.tokens.map(({ id }) => id).join());

      expect(new Set(tokenIdLists).size).toBe(1);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('every stored start and order equals the one derived afresh', () => {
    const property = fc.property(playArbitrary, (play) => {
      expect(setScenes(play, structuredClone(play.scenes))).toEqual(play);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it("never changes an action's actor", () => {
  const property = fc.property(playArbitrary, playEditArbitrary, (play, applyEdit) => {
    const pairs = listActionPairs(play, applyEdit(play));

    expect(
      pairs.filter(({ drawing, edited }) => edited.action.actorId !== drawing.action.actorId),
    ).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('changes a target only by dragging that arrow or removing that token', () => {
  const property = fc.property(playArbitrary, playEditArbitrary, (play, applyEdit) => {
    const editedPlay = applyEdit(play);

    const retargetedPairs = listActionPairs(play, editedPlay).filter(
      ({ drawing, edited }) =>
        editedPlay.scenes[0].tokens.some(({ id }) => id === drawing.action.targetId) &&
        edited.points === drawing.points &&
        edited.action.targetId !== drawing.action.targetId,
    );

    expect(retargetedPairs).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('changes no motion when a token is moved away and back', () => {
  const property = fc.property(playArbitrary, fc.nat(), fc.nat(), (play, sceneSeed, tokenSeed) => {
    const sceneIndex = sceneSeed % play.scenes.length;
    const { tokens } = play.scenes[sceneIndex];
    const tokenIndex = tokenSeed % tokens.length;
    fc.pre(tokens.length > 0);

    const movedAway = moveToken(play, sceneIndex, tokenIndex, [4.21, 11.37]);
    const movedBack = moveToken(
      movedAway,
      sceneIndex,
      tokenIndex,
      getTokenPosition(tokens[tokenIndex]),
    );

    expect(describeMotion(movedBack)).toEqual(describeMotion(play));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
