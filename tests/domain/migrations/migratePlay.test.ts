import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { isRunType } from '@/domain/actions/drawingTypes';
import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getTokenPosition, listHeldBalls, type SceneState } from '@/domain/actions/sceneState';
import { getDistance } from '@/domain/geometry/points';
import { resamplePolyline } from '@/domain/geometry/polylines';
import { migratePlay } from '@/domain/migrations/migratePlay';
import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import { version1PlaySchema } from '@/domain/migrations/version1Play';
import { setScenes } from '@/domain/play/sceneStarts';
import { playSchema, type Point } from '@/domain/schemas/play';
import publishedSnapshot from '@/tests/fixtures/version1/publishedSnapshot.json';

/** Each line holds a generated play, and what the code of version 1.0 made of each of its scenes. */
const recordings = readFileSync('tests/fixtures/version1Playback.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const migratedPlays = recordings.map(({ play }) => migratePlay(version1PlaySchema.parse(play)));
const migratedScenes = migratedPlays.flatMap(resolvePlay);
const recordedScenes = recordings.flatMap(({ play, scenes }) =>
  scenes.map((scene, index) => ({
    ...scene,
    startPositions: play.scenes[index].tokens.map(getTokenPosition),
  })),
);

/** Version 1 left a ball up to 0.3 m from its holder. It is now exactly with them. */
const BALL_TOLERANCE = 0.31;

function findHolderIndex({ possessions }: SceneState) {
  return possessions[0]?.holderIndex ?? null;
}

function listMisplacedTokens({ tokens, positions }: SceneState, expectedPositions: Point[]) {
  return tokens.filter(
    ({ kind }, index) =>
      getDistance(positions[index], expectedPositions[index]) >
      (kind === 'BALL' ? BALL_TOLERANCE : 0),
  );
}

describe('a migrated play', () => {
  it('is a valid version 2 play', () => {
    expect(migratedPlays.map((play) => playSchema.parse(play))).toEqual(migratedPlays);
  });

  it('starts every scene where it did', () => {
    expect(
      migratedScenes.flatMap(({ start }, index) =>
        listMisplacedTokens(start, recordedScenes[index].startPositions),
      ),
    ).toEqual([]);
  });

  it('ends every scene where it did', () => {
    expect(
      migratedScenes.flatMap(({ end }, index) =>
        listMisplacedTokens(end, recordedScenes[index].endPositions),
      ),
    ).toEqual([]);
  });

  it('gives the ball to the same players', () => {
    expect(
      migratedScenes.map(({ start, end }) => [findHolderIndex(start), findHolderIndex(end)]),
    ).toEqual(recordedScenes.map((scene) => [scene.startHolderIndex, scene.endHolderIndex]));
  });

  it('moves the same tokens with each arrow', () => {
    const movedTokens = migratedScenes.map(({ actions }) =>
      actions.map(({ type, actorIndex, ballIndex, before }) =>
        isRunType(type) ? [actorIndex, ...listHeldBalls(before, actorIndex)] : [ballIndex],
      ),
    );

    expect(movedTokens).toEqual(
      recordedScenes.map(({ movements }) => movements.map(({ tokenIndices }) => tokenIndices)),
    );
  });

  it('moves them along the same lines', () => {
    const divergentActions = migratedScenes.flatMap(({ actions }, sceneIndex) =>
      actions.filter(({ type, path }, actionIndex) => {
        const expectedPath = recordedScenes[sceneIndex].movements[actionIndex].path;
        return resamplePolyline(path, expectedPath.length - 1).some(
          (point, index) =>
            getDistance(point, expectedPath[index]) > (isRunType(type) ? 0.01 : BALL_TOLERANCE),
        );
      }),
    );

    expect(divergentActions).toEqual([]);
  });

  it('stores the starts that its first edit derives', () => {
    expect(migratedPlays.map((play) => setScenes(play, play.scenes))).toEqual(migratedPlays);
  });

  it('keeps every drawing', () => {
    const listDrawingIds = (play) =>
      play.scenes.flatMap(({ drawings }) => drawings.map(({ id }) => id));

    expect(migratedPlays.map(listDrawingIds)).toEqual(
      recordings.map(({ play }) => listDrawingIds(play)),
    );
  });
});

describe('parseSnapshot', () => {
  it('keeps every field of a version 1 snapshot', () => {
    const { publicId: _publicId, ...snapshot } = publishedSnapshot;

    expect(parseSnapshot(snapshot).data).toMatchObject({ ...snapshot, version: 2 });
  });

  it('returns a version 2 snapshot unchanged', () => {
    const { data } = parseSnapshot(publishedSnapshot);

    expect(parseSnapshot(data).data).toEqual(data);
  });

  it('refuses an unknown version', () => {
    const { data } = parseSnapshot(publishedSnapshot);

    expect(parseSnapshot({ ...data, version: 3 }).error.issues).toMatchObject([
      { path: ['version'] },
    ]);
  });
});
