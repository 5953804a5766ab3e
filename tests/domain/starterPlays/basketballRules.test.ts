import { describe, expect, it } from 'vitest';

import { resolvePlay } from '@/domain/actions/resolvePlay';
import { findAction } from '@/domain/actions/resolveScene';
import { CENTRE_Y, COURT_LENGTHS } from '@/domain/court/dimensions';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import { getDistance } from '@/domain/geometry/points';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import type { Play, Point } from '@/domain/schemas/play';
import { listStarterPlays } from '@/domain/starterPlays/starterPlays';
import { summarizeAction } from '@/tests/support/actionQueries';

const SAMPLE_INTERVAL_MS = 100;
// In metres.
const KEY_DEPTH = 5.8;
const KEY_HALF_WIDTH = 2.45;
const MAX_SCREEN_DISTANCE = 1.7;

/** Returns one way through a play, with each action timed from the start of the play. */
function buildPlayback(play: Play, optionId: string | null) {
  const timeline = buildTimeline(play, optionId);
  const actions = timeline.scenes.flatMap((scene) =>
    scene.actions.map(({ drawingIndex, startMs, endMs }) => ({
      ...findAction(resolvePlay(play)[scene.sceneIndex], drawingIndex),
      startMs: scene.startMs + startMs,
      endMs: scene.startMs + endMs,
    })),
  );
  return { play, tokens: play.scenes[0].tokens, timeline, actions };
}

function isInKey({ format }: Play, [x, y]: Point) {
  return x > COURT_LENGTHS[format] - KEY_DEPTH && Math.abs(y - CENTRE_Y) < KEY_HALF_WIDTH;
}

const playbacks = listStarterPlays().flatMap(({ id, category, createPlay }) => {
  const play = createPlay();
  const options = play.options.length > 0 ? play.options : [null];
  return options.map((option) => ({
    ...buildPlayback(play, option?.id ?? null),
    title: option ? `${id}, ${option.name}` : id,
    isInbound: category === 'inbounds',
  }));
});

describe('the three-second rule', () => {
  /** The count runs from the inbound catch, or else from the start, until the shot. */
  function getLongestKeyTimeMs({ play, timeline, actions, isInbound }, tokenIndex: number) {
    const startMs = isInbound ? actions.find(({ type }) => type === 'ARROW_DASHED').endMs : 0;
    const endMs =
      actions.find(({ type }) => type === 'ARROW_DOTTED')?.startMs ?? timeline.durationMs;
    let entryMs = startMs;
    let longestMs = 0;
    for (let timeMs = startMs; timeMs <= endMs; timeMs += SAMPLE_INTERVAL_MS) {
      if (!isInKey(play, sampleTimeline(timeline, timeMs)[tokenIndex])) entryMs = timeMs;
      longestMs = Math.max(longestMs, timeMs - entryMs);
    }
    return longestMs;
  }

  it.each(playbacks)('holds in $title', (playback) => {
    const violators = playback.tokens.filter(
      ({ kind }, index) => kind === 'OFFENCE' && getLongestKeyTimeMs(playback, index) > 3000,
    );

    expect(violators.map(getTokenSymbol)).toEqual([]);
  });
});

it.each(playbacks.filter(({ isInbound }) => isInbound))(
  'releases the inbound pass within five seconds in $title',
  ({ actions }) => {
    expect(actions.find(({ type }) => type === 'ARROW_DASHED').startMs).toBeLessThan(5000);
  },
);

it.each(
  playbacks.filter(
    ({ play, actions }) => play.defence && actions.some(({ type }) => type === 'SCREEN'),
  ),
)('sets each screen next to a defender in $title', ({ tokens, timeline, actions }) => {
  const missedScreens = actions
    .filter(({ type }) => type === 'SCREEN')
    .filter(({ actorIndex, before, endMs }) => {
      const positions = sampleTimeline(timeline, endMs);
      return !before.assignments.some(
        (assignment, index) =>
          assignment !== null &&
          assignment.attackerId !== tokens[actorIndex].id &&
          getDistance(positions[index], positions[actorIndex]) < MAX_SCREEN_DISTANCE,
      );
    });

  expect(missedScreens.map(summarizeAction)).toEqual([]);
});
