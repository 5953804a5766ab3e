import fc from 'fast-check';
import { expect, it } from 'vitest';

import { resolvePlay } from '@/domain/actions/resolvePlay';
import { formatCaption } from '@/domain/captions/caption';
import { describeJob } from '@/domain/captions/jobCaption';
import { describeScene } from '@/domain/captions/sceneCaption';
import { listFollowablePlayers } from '@/domain/playback/emphasis';
import { playArbitrary } from '@/tests/support/playArbitraries';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

it("mentions exactly a scene's unblocked actions, in order", () => {
  const property = fc.property(playArbitrary, (play) => {
    resolvePlay(play).forEach(({ actions }, sceneIndex) => {
      const caption = describeScene(play, sceneIndex);

      expect([...new Set(caption.flatMap(({ drawingIndices }) => drawingIndices))]).toEqual(
        actions.filter(({ isBlocked }) => !isBlocked).map(({ drawingIndex }) => drawingIndex),
      );
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives every player a job in whole sentences', () => {
  const property = fc.property(playArbitrary, (play) => {
    play.scenes.forEach(({ tokens }, sceneIndex) => {
      for (const { tokenIndex } of listFollowablePlayers(tokens, false)) {
        expect(formatCaption(describeJob(play, sceneIndex, tokenIndex))).toMatch(/^[A-Z].*\.$/);
      }
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
