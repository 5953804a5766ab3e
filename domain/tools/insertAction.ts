import {
  findAction,
  getStateBefore,
  type ResolvedScene,
  resolveScene,
} from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import type { Drawing, Point } from '@/domain/schemas/play';

import { findActionPosition } from './actionOrder';
import type { ArrowToolId } from './dragActor';
import { readDrag } from './readDrag';
import { getResolvedToolScene, getScene, type ToolContext } from './tool';
import type { TouchPoint } from './touchedPlayers';

/** A drag, and the index in the scene's drawings at which it is read. */
export interface Insertion {
  toolId: ArrowToolId;
  actor: TouchPoint;
  stroke: Point[];
  index: number;
}

/** A scene with a new action. */
export interface Draft {
  drawings: Drawing[];
  resolved: ResolvedScene;
}

function countBlockedActions({ actions }: ResolvedScene): number {
  return actions.filter(({ isBlocked }) => isBlocked).length;
}

export function createDraft(
  context: ToolContext,
  { toolId, actor, stroke, index }: Insertion,
): Draft {
  const scene = getScene(context);
  const resolved = getResolvedToolScene(context);
  const drag = { state: getStateBefore(resolved, index), view: context.view, actor, stroke };
  const drawings = [
    ...scene.drawings.slice(0, index),
    ...readDrag(drag, toolId, context.style),
    ...scene.drawings.slice(index),
  ];
  return { drawings, resolved: resolveScene({ ...scene, drawings }, resolved.start) };
}

/** Gives a target to an action that has none. A target, once chosen, never changes. */
function bindTarget(drawing: Drawing, targetId: string): Drawing {
  const { action } = drawing;
  return action?.targetId === null ? { ...drawing, action: { ...action, targetId } } : drawing;
}

/** Aims a pass or hand-off at the end of the cut that now precedes it. */
function aimAtCutter(drawing: Drawing, cutterId: string, cutEnd: Point): Drawing {
  const { action, points } = drawing;
  return {
    ...drawing,
    action: action && { ...action, targetId: cutterId, isAnchored: true },
    points: [getItem(points, 0), cutEnd],
  };
}

/** Gives each screen that has no target to the first teammate who uses it. */
function bindUsedScreens({ drawings, resolved }: Draft): Drawing[] {
  return drawings.map((drawing, drawingIndex) => {
    const run = resolved.actions.find(({ usedScreens }) =>
      usedScreens.some((screen) => screen.drawingIndex === drawingIndex),
    );
    return run ? bindTarget(drawing, getItem(run.before.tokens, run.actorIndex).id) : drawing;
  });
}

/** Returns the scene's drawings with a new action at `insertion.index`, or at an earlier index. */
export function insertAction(context: ToolContext, insertion: Insertion): Drawing[] {
  const draft = createDraft(context, insertion);
  const action = findAction(draft.resolved, insertion.index);
  if (!action) return draft.drawings;

  const { actions, start } = draft.resolved;
  const { index, pass, screenTargetIndex } = findActionPosition(
    action,
    actions.slice(0, actions.indexOf(action)),
  );
  // Auto could read the drag as another type at the earlier index, where someone else has the ball.
  const toolId = insertion.toolId === 'AUTO' ? action.type : insertion.toolId;
  const reorderedDraft =
    index === insertion.index ? draft : createDraft(context, { ...insertion, toolId, index });
  if (countBlockedActions(reorderedDraft.resolved) > countBlockedActions(draft.resolved)) {
    return bindUsedScreens(draft);
  }

  const passDrawing = pass && getItem(draft.drawings, pass.drawingIndex);
  const drawings = reorderedDraft.drawings.map((drawing, drawingIndex) => {
    if (drawing === passDrawing) {
      return aimAtCutter(drawing, getItem(start.tokens, action.actorIndex).id, action.aim);
    }
    if (drawingIndex === index && screenTargetIndex !== undefined) {
      return bindTarget(drawing, getItem(start.tokens, screenTargetIndex).id);
    }
    return drawing;
  });
  return bindUsedScreens({ ...reorderedDraft, drawings });
}
