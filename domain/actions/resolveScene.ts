import { getItem, getLastItem } from '@/domain/arrays';
import { getPlayableBounds } from '@/domain/court/dimensions';
import { clampPoint, roundToCentimetre, translatePoint } from '@/domain/geometry/points';
import type { Action, DrawingSnapshot, Point, SceneSnapshot } from '@/domain/schemas/play';

import { type ActionPath, getActionPath } from './actionPath';
import {
  type ArrowType,
  canUseScreen,
  isArrowType,
  isBallArrowType,
  isReleaseType,
  isRunType,
} from './drawingTypes';
import { canAct, findTokenIndex, isLooseBall, listHeldBalls, type SceneState } from './sceneState';
import { listUsedScreens, switchAssignments, type UsedScreen } from './screens';

export interface ResolvedAction extends ActionPath {
  drawingIndex: number;
  type: ArrowType;
  timing: Action['timing'];
  actorIndex: number;
  targetIndex: number | null;
  /** The point that the arrow heads for. A run onto a player stops short of it. */
  aim: Point;
  /** True for a pass, shot or hand-off without a ball. It changes nothing. */
  isBlocked: boolean;
  /** The ball that the action releases or collects. */
  ballIndex: number | null;
  /** Who holds that ball afterwards. */
  receiverIndex: number | null;
  usedScreens: UsedScreen[];
  before: SceneState;
  after: SceneState;
}

export interface ResolvedScene {
  scene: SceneSnapshot;
  /** In list order, including the blocked ones. */
  actions: ResolvedAction[];
  start: SceneState;
  end: SceneState;
}

type PlannedAction = Omit<ResolvedAction, 'after'>;

function getAim(
  { points, action }: DrawingSnapshot,
  targetIndex: number | null,
  state: SceneState,
): Point {
  if (!action?.isAnchored || targetIndex === null) return getLastItem(points);
  const isTargetPresent =
    canAct(getItem(state.tokens, targetIndex)) || isLooseBall(state, targetIndex);
  if (!isTargetPresent) return getLastItem(points);
  const targetPosition = getItem(state.positions, targetIndex);
  if (!action.anchorOffset) return targetPosition;
  const aim = translatePoint(targetPosition, action.anchorOffset);
  return roundToCentimetre(clampPoint(aim, getPlayableBounds(state.format)));
}

function getTransfer(
  type: ArrowType,
  actorIndex: number,
  targetIndex: number | null,
  state: SceneState,
): Pick<ResolvedAction, 'ballIndex' | 'receiverIndex'> {
  if (!isReleaseType(type)) {
    return targetIndex !== null && isLooseBall(state, targetIndex)
      ? { ballIndex: targetIndex, receiverIndex: actorIndex }
      : { ballIndex: null, receiverIndex: null };
  }
  const ballIndex = isLooseBall(state, actorIndex)
    ? actorIndex
    : (listHeldBalls(state, actorIndex)[0] ?? null);
  const isCaught =
    ballIndex !== null && targetIndex !== null && canAct(getItem(state.tokens, targetIndex));
  return { ballIndex, receiverIndex: isCaught ? targetIndex : null };
}

/** Returns null if `drawing` moves nobody. */
function planAction(
  drawing: DrawingSnapshot,
  drawingIndex: number,
  state: SceneState,
): PlannedAction | null {
  const { type, action } = drawing;
  if (!action || !isArrowType(type)) return null;
  const { tokens, positions, format } = state;
  const actorIndex = findTokenIndex(tokens, action.actorId);
  if (actorIndex === null || (isRunType(type) && !canAct(getItem(tokens, actorIndex)))) return null;

  const targetIndex = findTokenIndex(tokens, action.targetId);
  const aim = getAim(drawing, targetIndex, state);
  const aimsAtPlayer =
    action.isAnchored && targetIndex !== null && canAct(getItem(tokens, targetIndex));
  const actionPath = getActionPath(drawing, {
    start: getItem(positions, actorIndex),
    aim,
    stopsShort: aimsAtPlayer && !isBallArrowType(type),
    format,
  });
  const { ballIndex, receiverIndex } = getTransfer(type, actorIndex, targetIndex, state);
  return {
    drawingIndex,
    type,
    timing: action.timing,
    actorIndex,
    targetIndex,
    aim,
    path: actionPath.path,
    length: actionPath.length,
    isBlocked: isReleaseType(type) && ballIndex === null,
    ballIndex,
    receiverIndex,
    usedScreens: canUseScreen(type) ? listUsedScreens(state, actorIndex, actionPath) : [],
    before: state,
  };
}

function applyRun(state: SceneState, run: PlannedAction): SceneState {
  const { type, actorIndex, targetIndex, drawingIndex, usedScreens } = run;
  const positions = [...state.positions];
  for (const index of [actorIndex, ...listHeldBalls(state, actorIndex)]) {
    positions[index] = getLastItem(run.path);
  }

  const pendingScreens = state.pendingScreens.filter(
    ({ screenerIndex }) =>
      screenerIndex !== actorIndex &&
      !usedScreens.some((screen) => screen.screenerIndex === screenerIndex),
  );
  if (type === 'SCREEN' || type === 'HANDOFF') {
    const isHandoff = type === 'HANDOFF';
    pendingScreens.push({ screenerIndex: actorIndex, targetIndex, isHandoff, drawingIndex });
  }
  const assignments = state.defence?.isSwitchingEnabled
    ? switchAssignments(state, actorIndex, usedScreens)
    : state.assignments;
  return { ...state, positions, pendingScreens, assignments };
}

function applyTransfer(state: SceneState, action: PlannedAction): SceneState {
  const { ballIndex, receiverIndex, path } = action;
  if (ballIndex === null) return state;
  const positions = [...state.positions];
  positions[ballIndex] =
    receiverIndex === null ? getLastItem(path) : getItem(positions, receiverIndex);
  const possessions = [
    ...state.possessions.filter((possession) => possession.ballIndex !== ballIndex),
    { ballIndex, holderIndex: receiverIndex },
  ];
  return { ...state, positions, possessions };
}

/** Walks a scene's actions in order. Tools, diagrams, playback and captions read only the result. */
export function resolveScene(scene: SceneSnapshot, start: SceneState): ResolvedScene {
  const actions: ResolvedAction[] = [];
  let state = start;
  scene.drawings.forEach((drawing, drawingIndex) => {
    const action = planAction(drawing, drawingIndex, state);
    if (!action) return;
    if (!action.isBlocked) {
      state = applyTransfer(isRunType(action.type) ? applyRun(state, action) : state, action);
    }
    actions.push({ ...action, after: state });
  });
  return { scene, actions, start, end: state };
}

/** Returns true if the token is the action's actor or target, or the ball that it transfers. */
export function hasPart(action: ResolvedAction, tokenIndex: number): boolean {
  const { actorIndex, targetIndex, ballIndex } = action;
  return actorIndex === tokenIndex || targetIndex === tokenIndex || ballIndex === tokenIndex;
}

/** Returns the state just before the drawing at `drawingIndex`. */
export function getStateBefore({ actions, end }: ResolvedScene, drawingIndex: number): SceneState {
  return actions.find((action) => action.drawingIndex >= drawingIndex)?.before ?? end;
}

/** Returns undefined for a drawing that moves nobody. */
export function findAction(
  { actions }: ResolvedScene,
  drawingIndex: number,
): ResolvedAction | undefined {
  return actions.find((action) => action.drawingIndex === drawingIndex);
}
