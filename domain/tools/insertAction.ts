import {
  findAction,
  getStateBefore,
  type ResolvedAction,
  type ResolvedScene,
  resolveScene,
} from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import type { Drawing, Point } from '@/domain/schemas/play';

import type { ArrowToolId } from './dragActor';
import { readDrag } from './readDrag';
import {
  findBlockedActionAtStart,
  findPassToCutter,
  findScreenerDeparture,
  findScreenTarget,
} from './storyOrder';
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

function bindUsedScreens({ drawings, resolved }: Draft): Drawing[] {
  return drawings.map((drawing, drawingIndex) => {
    const run = resolved.actions.find(({ usedScreens }) =>
      usedScreens.some((screen) => screen.drawingIndex === drawingIndex),
    );
    return run ? bindTarget(drawing, getItem(run.before.tokens, run.actorIndex).id) : drawing;
  });
}

/** Returns the scene's drawings with a new action at `insertion.index`, or earlier in the story. */
export function insertAction(context: ToolContext, insertion: Insertion): Drawing[] {
  const { toolId, index } = insertion;
  const draft = createDraft(context, insertion);
  const action = findAction(draft.resolved, index);
  if (!action) return draft.drawings;

  const listEarlier = (limit?: ResolvedAction): ResolvedAction[] =>
    draft.resolved.actions.filter(
      ({ drawingIndex }) => drawingIndex < (limit ?? action).drawingIndex,
    );
  const screenTarget = findScreenTarget(action, listEarlier());
  const pass = findPassToCutter(action, listEarlier());
  const successor = findBlockedActionAtStart(action, listEarlier()) ?? screenTarget?.run ?? pass;
  const storyIndex = (findScreenerDeparture(action, listEarlier(successor)) ?? successor ?? action)
    .drawingIndex;

  const { before } = action;
  const type = toolId === 'AUTO' ? action.type : toolId;
  const storyDraft =
    storyIndex === index
      ? draft
      : createDraft(context, { ...insertion, toolId: type, index: storyIndex });
  if (countBlockedActions(storyDraft.resolved) > countBlockedActions(draft.resolved)) {
    return bindUsedScreens(draft);
  }

  const passDrawing = draft.drawings[pass?.drawingIndex ?? -1];
  const drawings = storyDraft.drawings.map((drawing, drawingIndex) => {
    if (drawing === passDrawing) {
      return aimAtCutter(drawing, getItem(before.tokens, action.actorIndex).id, action.aim);
    }
    return screenTarget && drawingIndex === storyIndex
      ? bindTarget(drawing, getItem(before.tokens, screenTarget.targetIndex).id)
      : drawing;
  });
  return bindUsedScreens({ ...storyDraft, drawings });
}
