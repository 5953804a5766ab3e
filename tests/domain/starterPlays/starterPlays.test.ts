import { describe, expect, it } from 'vitest';

import { isRunType } from '@/domain/actions/drawingTypes';
import { listSceneIndices, resolvePlay } from '@/domain/actions/resolvePlay';
import { canAct, isHolder } from '@/domain/actions/sceneState';
import { getCourtBounds } from '@/domain/court/dimensions';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import { getDistance, isInsideBounds } from '@/domain/geometry/points';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import { type Play, playSchema, type Point } from '@/domain/schemas/play';
import { listStarterPlays } from '@/domain/starterPlays/starterPlays';
import { summarizeAction } from '@/tests/support/actionQueries';

const SAMPLE_INTERVAL_MS = 40;
// In metres, between the centres of two players.
const MIN_RESTING_DISTANCE = 0.9;
const MIN_MOVING_DISTANCE = 0.7;

const starterPlays = listStarterPlays().map((details) => ({
  ...details,
  play: details.createPlay(),
}));

function listOptionIds({ options }: Play) {
  return options.length > 0 ? options.map(({ id }) => id) : [null];
}

/** Returns the actions of each way through the play. */
function listActionSequences(play: Play) {
  return listOptionIds(play).map((optionId) =>
    listSceneIndices(play, optionId).flatMap((index) => resolvePlay(play)[index].actions),
  );
}

function listFrames(play: Play) {
  return listOptionIds(play).flatMap((optionId) => {
    const timeline = buildTimeline(play, optionId);
    return Array.from({ length: timeline.durationMs / SAMPLE_INTERVAL_MS + 2 }, (_, index) =>
      sampleTimeline(timeline, index * SAMPLE_INTERVAL_MS),
    );
  });
}

function listClosePairs(play: Play, frames: Point[][], minDistance: number) {
  const players = [...play.scenes[0].tokens.entries()].filter(([, token]) => canAct(token));
  return players.flatMap(([index, token]) =>
    players
      .filter(
        ([otherIndex]) =>
          otherIndex > index &&
          frames.some(
            (positions) => getDistance(positions[index], positions[otherIndex]) < minDistance,
          ),
      )
      .map(([, other]) => `${getTokenSymbol(token)} and ${getTokenSymbol(other)}`),
  );
}

it.each([
  ['man', 16],
  ['continuity', 4],
  ['zone', 6],
  ['inbounds', 10],
  ['transition', 4],
  ['defence', 4],
  ['threeOnThree', 8],
  ['drills', 8],
])('has in the category %s at least %i plays', (category, minCount) => {
  expect(
    starterPlays.filter((details) => details.category === category).length,
  ).toBeGreaterThanOrEqual(minCount);
});

it('has at least 20 plays that are free to add', () => {
  expect(starterPlays.filter(({ play }) => play.scenes.length === 1).length).toBeGreaterThanOrEqual(
    20,
  );
});

it('has at least 10 plays with options', () => {
  expect(starterPlays.filter(({ play }) => play.options.length > 0).length).toBeGreaterThanOrEqual(
    10,
  );
});

it.each(['id', 'name'])('gives each play its own %s', (field) => {
  expect(new Set(starterPlays.map((details) => details[field])).size).toBe(starterPlays.length);
});

describe.each(starterPlays)('$id', ({ play, coachingPoints }) => {
  const scenes = resolvePlay(play);

  it('is a valid play', () => {
    expect(playSchema.parse(play)).toEqual(play);
  });

  it('has two to four coaching points', () => {
    expect([2, 3, 4]).toContain(coachingPoints.length);
  });

  it('has at most five actions in a scene', () => {
    expect(Math.max(...scenes.map(({ actions }) => actions.length))).toBeLessThanOrEqual(5);
  });

  it('has no blocked action', () => {
    expect(
      listActionSequences(play)
        .flat()
        .filter(({ isBlocked }) => isBlocked)
        .map(summarizeAction),
    ).toEqual([]);
  });

  it('draws a run as a dribble exactly when the runner has a ball', () => {
    const misdrawnRuns = listActionSequences(play)
      .flat()
      .filter(
        ({ type, before, actorIndex }) =>
          type === (isHolder(before, actorIndex) ? 'ARROW_SOLID' : 'DRIBBLE'),
      );

    expect(misdrawnRuns.map(summarizeAction)).toEqual([]);
  });

  it('has nobody dribble twice in one possession of the ball', () => {
    const secondDribbles = listActionSequences(play).flatMap((actions) => {
      const ballActions = actions.filter(({ before, actorIndex }) => isHolder(before, actorIndex));
      const isDribble = (action) => isRunType(action.type) && action.length > 0;
      return ballActions.filter((action, index) => {
        const previous = ballActions
          .slice(0, index)
          .findLast(({ actorIndex }) => actorIndex === action.actorIndex);
        return isDribble(action) && previous?.type === 'DRIBBLE';
      });
    });

    expect(secondDribbles.map(summarizeAction)).toEqual([]);
  });

  it('rests no two players within 0.9 m', () => {
    const finalFrames = listOptionIds(play).map((optionId) =>
      sampleTimeline(buildTimeline(play, optionId), Infinity),
    );
    const restingFrames = [...scenes.map(({ start }) => start.positions), ...finalFrames];

    expect(listClosePairs(play, restingFrames, MIN_RESTING_DISTANCE)).toEqual([]);
  });

  it('runs no player through another', () => {
    expect(listClosePairs(play, listFrames(play), MIN_MOVING_DISTANCE)).toEqual([]);
  });

  it('has nobody out of bounds but an inbounder', () => {
    const { start } = scenes[0];
    const frames = listFrames(play);
    const isOutOfBounds = (point: Point) => !isInsideBounds(point, getCourtBounds(play.format));

    const outOfBoundsPlayers = start.tokens.filter((token, index) => {
      const isInbounder = isHolder(start, index) && isOutOfBounds(start.positions[index]);
      return (
        canAct(token) && !isInbounder && frames.some((positions) => isOutOfBounds(positions[index]))
      );
    });

    expect(outOfBoundsPlayers.map(getTokenSymbol)).toEqual([]);
  });
});
