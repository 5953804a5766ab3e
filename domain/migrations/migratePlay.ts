import { isBallArrowType } from '@/domain/actions/drawingTypes';
import { getOptionalItem, findMinimumIndex, getItem } from '@/domain/arrays';
import { getDistance, isSamePoint } from '@/domain/geometry/points';
import {
  type Action,
  type DrawingSnapshot,
  type DrawingType,
  type Play,
  type PlaySnapshot,
  type SceneSnapshot,
  SNAPSHOT_VERSION,
  type Token,
} from '@/domain/schemas/play';

import { inferMovements, type Version1Movement, type Version1State } from './version1Movements';
import type { Version1Play, Version1Scene, Version1Snapshot } from './version1Play';

/** In metres. Version 1 stopped a screen about 1 m short of the teammate that it was dragged onto. */
const SCREEN_TARGET_RADIUS = 1.5;

function findScreenTarget({
  tokenIndex,
  after: { tokens, positions },
}: Version1Movement): number | null {
  return findMinimumIndex(positions, (position, index) => {
    const distance = getDistance(position, getItem(positions, tokenIndex));
    const isTeammate =
      index !== tokenIndex && getItem(tokens, index).kind === getItem(tokens, tokenIndex).kind;
    return isTeammate && distance <= SCREEN_TARGET_RADIUS ? distance : Infinity;
  });
}

function createAction(type: DrawingType, movement: Version1Movement, tokenIds: string[]): Action {
  const { tokenIndex, before, after } = movement;
  const { ballIndex } = before;
  const buildAction = (
    actorIndex: number,
    targetIndex: number | null,
    isAnchored: boolean,
  ): Action => ({
    actorId: getItem(tokenIds, actorIndex),
    targetId: getOptionalItem(tokenIds, targetIndex) ?? null,
    isAnchored,
    timing: 'AUTO',
  });

  if (isBallArrowType(type)) {
    return buildAction(
      before.holderIndex ?? ballIndex,
      after.holderIndex,
      after.holderIndex !== null,
    );
  }
  if (before.holderIndex === null && after.holderIndex === tokenIndex) {
    const endsOnBall = isSamePoint(
      getItem(after.positions, tokenIndex),
      getItem(after.positions, ballIndex),
    );
    return buildAction(tokenIndex, ballIndex, endsOnBall);
  }
  return buildAction(tokenIndex, type === 'SCREEN' ? findScreenTarget(movement) : null, false);
}

function migrateDrawing(
  { type, colour, width, points }: Version1Scene['drawings'][number],
  movement: Version1Movement | null,
  tokenIds: string[],
): DrawingSnapshot {
  if (!movement) return { type, colour, width, action: null, points };
  const action = createAction(type, movement, tokenIds);
  const start = getItem(movement.before.positions, movement.tokenIndex);
  return { type, colour, width, action, points: [start, ...points.slice(1)] };
}

function isStartInherited(
  index: number,
  start: Version1State,
  previousEnd: Version1State,
): boolean {
  const isBallHeld = start.holderIndex !== null || previousEnd.holderIndex !== null;
  if (index === start.ballIndex && isBallHeld) return start.holderIndex === previousEnd.holderIndex;
  return isSamePoint(getItem(start.positions, index), getItem(previousEnd.positions, index));
}

function migrateTokens(
  start: Version1State,
  previousEnd: Version1State,
  tokenIds: string[],
): Token[] {
  return start.tokens.map(({ kind, colour, number, label, position }, index) => {
    const holderIndex = index === start.ballIndex ? start.holderIndex : null;
    const { x, y } = getItem(start.tokens, holderIndex ?? index);
    return {
      id: getItem(tokenIds, index),
      kind,
      colour,
      number,
      label,
      position,
      assignment: null,
      holderId: holderIndex === null ? null : getItem(tokenIds, holderIndex),
      hasPositionOverride: !isStartInherited(index, start, previousEnd),
      x,
      y,
    };
  });
}

function migrateScenes(scenes: Version1Scene[], tokenIds: string[]): SceneSnapshot[] {
  let previousEnd: Version1State | undefined;
  return scenes.map((scene) => {
    const { order, durationMs, note } = scene;
    const { start, end, movements } = inferMovements(scene);
    const tokens = migrateTokens(start, previousEnd ?? start, tokenIds);
    const drawings = scene.drawings.map((drawing, index) =>
      migrateDrawing(drawing, getItem(movements, index), tokenIds),
    );
    previousEnd = end;
    return { order, durationMs, note, optionId: null, startsWithFade: false, tokens, drawings };
  });
}

export function migratePlay(play: Version1Play): Play {
  const tokenIds = getItem(play.scenes, 0).tokens.map(({ id }) => id);
  const scenes = migrateScenes(play.scenes, tokenIds).map((scene, sceneIndex) => {
    const { id, drawings } = getItem(play.scenes, sceneIndex);
    return {
      ...scene,
      drawings: scene.drawings.map((drawing, index) => ({
        ...drawing,
        id: getItem(drawings, index).id,
      })),
      id,
    };
  });
  return { ...play, defence: null, options: [], scenes };
}

/** A version 1 snapshot has no ids. These are the same on every run, so one link has one content. */
export function migrateSnapshot(snapshot: Version1Snapshot): PlaySnapshot {
  const tokenIds = getItem(snapshot.scenes, 0).tokens.map(
    (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  );
  const scenes = migrateScenes(snapshot.scenes, tokenIds);
  return { version: SNAPSHOT_VERSION, ...snapshot, defence: null, options: [], scenes };
}
