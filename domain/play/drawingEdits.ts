import { bendPoints } from '@/domain/actions/actionPath';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { findAction, type ResolvedAction } from '@/domain/actions/resolveScene';
import { getItem, getLastItem, moveItem, replaceItem } from '@/domain/arrays';
import { roundToCentimetre } from '@/domain/geometry/points';
import { createSequentialId } from '@/domain/ids';
import { MAX_DRAWING_COUNT } from '@/domain/limits';
import type { Action, Drawing, DrawingSnapshot, Play, Point } from '@/domain/schemas/play';

import { updateScene } from './sceneStarts';

/** Appends a drawing that moves nobody. */
export function addDrawing(
  play: Play,
  sceneIndex: number,
  drawing: Omit<DrawingSnapshot, 'action'>,
): Play {
  const { drawings } = getItem(play.scenes, sceneIndex);
  return updateScene(play, sceneIndex, {
    drawings: [...drawings, { ...drawing, action: null, id: createSequentialId() }],
  });
}

export function addText(
  play: Play,
  sceneIndex: number,
  centre: Point,
  details: Pick<Drawing, 'colour' | 'width'> & { text: string },
): Play {
  const point = roundToCentimetre(centre);
  return addDrawing(play, sceneIndex, { type: 'TEXT', ...details, points: [point, point] });
}

/** An action at the end of the list needs no record, because a new one goes there anyway. */
function listErasedActorIds(drawings: Drawing[], keptDrawings: Drawing[]): string[] {
  const lastKeptIndex = drawings.findLastIndex(
    (drawing) => drawing.action && keptDrawings.includes(drawing),
  );
  return drawings
    .filter((drawing, index) => index < lastKeptIndex && !keptDrawings.includes(drawing))
    .flatMap(({ action }) => action?.actorId ?? []);
}

export function removeDrawings(
  play: Play,
  sceneIndex: number,
  shouldRemove: (drawing: Drawing, drawingIndex: number) => boolean,
): Play {
  const { drawings, erasedActorIds = [] } = getItem(play.scenes, sceneIndex);
  const keptDrawings = drawings.filter((drawing, index) => !shouldRemove(drawing, index));
  if (keptDrawings.length === drawings.length) return play;
  const actorIds = listErasedActorIds(drawings, keptDrawings);
  return updateScene(play, sceneIndex, {
    drawings: keptDrawings,
    erasedActorIds: [...erasedActorIds, ...actorIds].slice(-MAX_DRAWING_COUNT),
  });
}

/** Returns `play` if it has no such drawing, or if `getChanges` changes nothing. */
export function updateDrawing(
  play: Play,
  sceneIndex: number,
  drawingId: string,
  getChanges: (drawing: Drawing, drawingIndex: number) => Partial<DrawingSnapshot>,
): Play {
  const { drawings } = getItem(play.scenes, sceneIndex);
  const drawingIndex = drawings.findIndex(({ id }) => id === drawingId);
  const original = drawings[drawingIndex];
  if (!original) return play;
  const drawing = { ...original, ...getChanges(original, drawingIndex) };
  if (JSON.stringify(drawing) === JSON.stringify(original)) return play;
  return updateScene(play, sceneIndex, { drawings: replaceItem(drawings, drawingIndex, drawing) });
}

export function restyleDrawing(
  play: Play,
  sceneIndex: number,
  drawingId: string,
  style: Partial<Pick<Drawing, 'colour' | 'width' | 'text'>>,
): Play {
  return updateDrawing(play, sceneIndex, drawingId, () => style);
}

export function setActionTiming(
  play: Play,
  sceneIndex: number,
  drawingId: string,
  timing: Action['timing'],
): Play {
  return updateDrawing(play, sceneIndex, drawingId, ({ action }) => ({
    action: action && { ...action, timing },
  }));
}

/** Returns `drawing` with another target, and with its end fixed where it now resolves. */
export function detachFromTarget(
  drawing: Drawing,
  { path, length, timing, actorIndex, before }: ResolvedAction,
  targetId: string | null,
): Drawing {
  const points =
    length === 0
      ? path
      : bendPoints(drawing.points, getItem(path, 0), getLastItem(path), before.format);
  const actorId = getItem(before.tokens, actorIndex).id;
  return {
    ...drawing,
    points: points.map(roundToCentimetre),
    action: { actorId, targetId, isAnchored: false, timing },
  };
}

/** Changes whom a screen is for. It stays where it is set. */
export function setScreenTarget(
  play: Play,
  sceneIndex: number,
  drawingId: string,
  targetId: string,
): Play {
  return updateDrawing(play, sceneIndex, drawingId, (drawing, drawingIndex) => {
    const screen = findAction(getResolvedScene(play, sceneIndex), drawingIndex);
    if (!screen || drawing.action?.targetId === targetId) return drawing;
    return detachFromTarget(drawing, screen, targetId);
  });
}

/** Changes the action order. The indices are positions in the resolved scene's `actions`. */
export function moveAction(
  play: Play,
  sceneIndex: number,
  fromIndex: number,
  toIndex: number,
): Play {
  if (fromIndex === toIndex) return play;
  const { actions } = getResolvedScene(play, sceneIndex);
  const drawings = moveItem(
    getItem(play.scenes, sceneIndex).drawings,
    getItem(actions, fromIndex).drawingIndex,
    getItem(actions, toIndex).drawingIndex,
  );
  return updateScene(play, sceneIndex, { drawings });
}
