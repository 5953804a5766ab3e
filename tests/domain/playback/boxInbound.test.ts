import { expect, it } from 'vitest';

import { moveToken } from '@/domain/play/tokenEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import type { Point } from '@/domain/schemas/play';
import { getStarterPlay } from '@/domain/starterPlays/starterPlays';

const INBOUNDER_INDEX = 2;
const play = getStarterPlay('box-inbound').createPlay();

it('plays one drawing of the Box inbound before each of its three options', () => {
  const firstSceneIndices = play.options.map(
    ({ id }) => buildTimeline(play, id).scenes[0].sceneIndex,
  );

  expect(firstSceneIndices).toEqual([0, 0, 0]);
});

it('starts all three options from where the inbounder was moved in the shared scene', () => {
  const position: Point = [28.5, 12];

  const movedPlay = moveToken(play, 0, INBOUNDER_INDEX, position);

  const optionStarts = movedPlay.options.map(({ id }) => {
    const timeline = buildTimeline(movedPlay, id);
    return sampleTimeline(timeline, timeline.scenes[1].startMs)[INBOUNDER_INDEX];
  });
  expect(optionStarts).toEqual([position, position, position]);
});
