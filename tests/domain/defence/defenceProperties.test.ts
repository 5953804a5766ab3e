import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getCourtBounds } from '@/domain/court/dimensions';
import { getDistance, getDotProduct, getOffset, isInsideBounds } from '@/domain/geometry/points';
import { MAX_DRAWING_COUNT, MAX_SCENE_COUNT, MAX_TOKEN_COUNT } from '@/domain/limits';
import { sampleTrack } from '@/domain/motion/track';
import { setDefence, setSwitching } from '@/domain/play/defenceEdits';
import { DEFENCES } from '@/domain/play/defences';
import { updateScene } from '@/domain/play/sceneStarts';
import { addToken } from '@/domain/play/tokenEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import type { Play, Point } from '@/domain/schemas/play';
import { BASKETBALL_SETS, drawSet, type SetName } from '@/tests/support/basketballSets';
import { buildDefendedPlay } from '@/tests/support/defencePlays';
import { listDefenderMotions, listMatchUps } from '@/tests/support/defenceQueries';
import { playArbitrary } from '@/tests/support/playArbitraries';

const PROPERTY_OPTIONS = { seed: 12, numRuns: 150 };
/** In metres. Any nearer, and one disc covers the centre of the other. */
const DISC_RADIUS = 0.575;

/** The defence is set last, so no defender has been dragged. */
const defendedPlayArbitrary = fc
  .tuple(playArbitrary, fc.nat(), fc.boolean())
  .map(([play, defenceSeed, isSwitchingEnabled]) => {
    const defences = DEFENCES[play.format].filter(({ id }) => id !== 'none');
    const { id } = defences[defenceSeed % defences.length];
    return setSwitching(setDefence(setDefence(play, 'none'), id), isSwitchingEnabled);
  });

function assertForDefendedPlays(assertPlay: (play: Play) => void) {
  fc.assert(fc.property(defendedPlayArbitrary, assertPlay), PROPERTY_OPTIONS);
}

it('never moves a defender faster than 4.5 m/s', () => {
  assertForDefendedPlays((play) => {
    const speeds = listDefenderMotions(play).flatMap(({ points, timesMs }) =>
      points
        .slice(1)
        .map(
          (point, index) =>
            (1000 * getDistance(points[index], point)) / (timesMs[index + 1] - timesMs[index]),
        ),
    );
    expect(Math.max(...speeds)).toBeLessThan(4.501);
  });
});

it('ends each scene where the next one starts', () => {
  assertForDefendedPlays((play) => {
    const { scenes } = buildTimeline(play);
    const ends = scenes.map(({ tokenTracks, durationMs }) =>
      tokenTracks.map((track) => sampleTrack(track, durationMs)),
    );
    const starts = scenes.map(({ tokenTracks }) =>
      tokenTracks.map((track) => sampleTrack(track, 0)),
    );
    expect(ends.slice(0, -1)).toEqual(starts.slice(1));
  });
});

it('keeps defenders in court', () => {
  assertForDefendedPlays((play) => {
    const points = listDefenderMotions(play).flatMap((motion) => motion.points);
    expect(points.filter((point) => !isInsideBounds(point, getCourtBounds(play.format)))).toEqual(
      [],
    );
  });
});

it('starts each scene with defenders at least 1 m from every player', () => {
  assertForDefendedPlays((play) => {
    const distances = listDefenderMotions(play).flatMap(({ points, otherTracks }) =>
      otherTracks.map((track) => getDistance(points[0], sampleTrack(track, 0))),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(1);
  });
});

it('ends the play with defenders at least 1 m from every player', () => {
  assertForDefendedPlays((play) => {
    const oneScenePlay = { ...play, scenes: play.scenes.slice(0, 1) };
    const distances = listDefenderMotions(oneScenePlay).flatMap(({ points, otherTracks }) =>
      otherTracks.map((track) => getDistance(points.at(-1)!, sampleTrack(track, Infinity))),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(1);
  });
});

it('moves defenders the same way on every run', () => {
  assertForDefendedPlays((play) => {
    expect(buildTimeline(structuredClone(play))).toEqual(buildTimeline(play));
  });
});

it('leaves no defender guarding a removed attacker after any edits', () => {
  fc.assert(
    fc.property(playArbitrary, (play) => {
      expect(play.scenes.flatMap((_, index) => listMatchUps(play, index))).not.toContain(undefined);
    }),
    PROPERTY_OPTIONS,
  );
});

/** Counts the changes of direction that are undone within 0.2 s, at a speed that the eye notices. */
function countOscillations(points: Point[]) {
  const moves = points.slice(1).map((point, index) => getOffset(points[index], point));
  const isReversal = (first: Point, second?: Point) =>
    second !== undefined && getDotProduct(first, second) < -(0.05 ** 2);
  return moves.filter(
    (move, index) =>
      [1, 2].some((lag) => isReversal(move, moves[index - lag])) &&
      [1, 2].some((lead) => isReversal(move, moves[index + lead])),
  ).length;
}

describe.each(['man', '2-3', '3-2', '1-3-1'] as const)(
  'the standard sets against %s',
  (defenceId) => {
    const motions = (Object.keys(BASKETBALL_SETS) as SetName[]).flatMap((name) =>
      listDefenderMotions(setDefence(drawSet(name), defenceId)),
    );

    it('take no defender through a player while actions run', () => {
      const distances = motions.flatMap(({ points, timesMs, actionsEndMs, otherTracks }) =>
        timesMs
          .filter((timeMs) => timeMs <= actionsEndMs)
          .map((timeMs, index) =>
            Math.min(
              ...otherTracks.map((track) => getDistance(points[index], sampleTrack(track, timeMs))),
            ),
          ),
      );

      expect(Math.min(...distances)).toBeGreaterThan(DISC_RADIUS);
    });

    it('make no defender oscillate', () => {
      expect(motions.filter(({ points }) => countOscillations(points) > 0)).toHaveLength(0);
    });
  },
);

it('bounds the keyframes of a scene that lasts twenty minutes', () => {
  const play = buildDefendedPlay('man', [
    [
      [1, 'dribbles to', [27, 0]],
      [1, 'dribbles to', 'basket'],
    ],
  ]);
  const drawings = Array.from({ length: MAX_DRAWING_COUNT }, (_, index) => ({
    ...play.scenes[0].drawings[index % 2],
    id: String(index),
  }));

  const [{ timesMs, actionsEndMs }] = listDefenderMotions(updateScene(play, 0, { drawings }));

  expect(actionsEndMs).toBeGreaterThan(1_100_000);
  expect(timesMs.length).toBeLessThan(600);
});

it('bounds the keyframes of a play with the most scenes and tokens', () => {
  let play = buildDefendedPlay('man', [[[1, 'dribbles to', [27, 0]]]]);
  while (play.scenes[0].tokens.length < MAX_TOKEN_COUNT) {
    play = addToken(play, 0, 'OFFENCE', [16, 2]);
  }
  const scenes = Array.from({ length: MAX_SCENE_COUNT }, () => play.scenes[0]);

  const keyframeCounts = listDefenderMotions({ ...play, scenes }).map(
    ({ timesMs }) => timesMs.length,
  );

  expect(Math.max(...keyframeCounts)).toBeLessThan(20);
});
