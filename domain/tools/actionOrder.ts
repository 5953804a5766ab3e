import { canUseScreen, isRunType } from '@/domain/actions/drawingTypes';
import { hasPart, type ResolvedAction } from '@/domain/actions/resolveScene';
import { areTeammates } from '@/domain/actions/sceneState';
import { findPassingApproach, listUsedScreens, SCREEN_RADIUS } from '@/domain/actions/screens';
import { getOptionalItem, findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { getDistance, isSamePoint } from '@/domain/geometry/points';

// Coaches do not always draw in the order that things happen. Each rule here takes a new action and
// those before it, and returns the one that the new action belongs ahead of, if any.

/** Returns the actions after the last one in which a player has a part. */
function listActionsSinceLastPart(
  earlier: ResolvedAction[],
  playerIndex: number,
): ResolvedAction[] {
  return earlier.slice(earlier.findLastIndex((action) => hasPart(action, playerIndex)) + 1);
}

/** Returns the blocked action that starts where its actor's new run does. */
function findBlockedActionAtStart(
  run: ResolvedAction,
  earlier: ResolvedAction[],
): ResolvedAction | undefined {
  if (!isRunType(run.type)) return undefined;
  return earlier.find(
    ({ isBlocked, actorIndex, path }) =>
      isBlocked &&
      actorIndex === run.actorIndex &&
      isSamePoint(getItem(path, 0), getItem(run.path, 0)),
  );
}

/** Returns the pass or hand-off that meets a cutter: the last to them, or one into space. */
function findPassToCutter(
  cut: ResolvedAction,
  earlier: ResolvedAction[],
): ResolvedAction | undefined {
  if (cut.type !== 'ARROW_SOLID') return undefined;
  if (cut.ballIndex !== null) {
    const release = listActionsSinceLastPart(earlier, cut.actorIndex).findLast(
      ({ ballIndex }) => ballIndex === cut.ballIndex,
    );
    return release?.type === 'ARROW_DASHED' ? release : undefined;
  }
  const lastPart = earlier.findLast((action) => hasPart(action, cut.actorIndex));
  const isPassOrHandoff = lastPart?.type === 'ARROW_DASHED' || lastPart?.type === 'HANDOFF';
  return isPassOrHandoff && lastPart.receiverIndex === cut.actorIndex ? lastPart : undefined;
}

/** Returns the run with which a screener left a screen, or a hand-off, that the new run uses. */
function findScreenerDeparture(
  run: ResolvedAction,
  earlier: ResolvedAction[],
): ResolvedAction | undefined {
  if (!canUseScreen(run.type)) return undefined;
  return listActionsSinceLastPart(earlier, run.actorIndex).find(
    ({ type, actorIndex, before }) =>
      isRunType(type) &&
      listUsedScreens(before, run.actorIndex, run).some(
        ({ screenerIndex }) => screenerIndex === actorIndex,
      ),
  );
}

interface ScreenTarget {
  targetIndex: number;
  distance: number;
  /** The run, already drawn, that uses the screen. */
  run?: ResolvedAction;
}

function findScreenCandidate(
  screen: ResolvedAction,
  earlier: ResolvedAction[],
  targetIndex: number,
): ScreenTarget | null {
  const screenPoint = getLastItem(screen.path);
  const run = earlier.findLast(
    ({ type, actorIndex, isBlocked }) =>
      isRunType(type) && actorIndex === targetIndex && !isBlocked,
  );
  if (run && canUseScreen(run.type)) {
    // A later screen for the screener follows them to their new position, so it is no obstacle.
    const isScreenerFree = earlier
      .slice(earlier.indexOf(run))
      .every(
        ({ actorIndex, receiverIndex }) => ![actorIndex, receiverIndex].includes(screen.actorIndex),
      );
    const approach = isScreenerFree ? findPassingApproach(run, screenPoint) : null;
    return approach && { targetIndex, distance: approach.distance, run };
  }

  const hasScreened = earlier.some(
    ({ drawingIndex, usedScreens }) =>
      drawingIndex > (run?.drawingIndex ?? -1) &&
      usedScreens.some(({ screenerIndex }) => screenerIndex === targetIndex),
  );
  const distance = getDistance(getItem(screen.before.positions, targetIndex), screenPoint);
  return hasScreened && distance <= SCREEN_RADIUS ? { targetIndex, distance } : null;
}

/**
 * Returns whom a screen on open floor is for: the nearest teammate whose last run passes it, or
 * whose own screen has been used.
 */
function findScreenTarget(
  screen: ResolvedAction,
  earlier: ResolvedAction[],
): ScreenTarget | undefined {
  if (screen.type !== 'SCREEN' || screen.targetIndex !== null) return undefined;
  const { tokens } = screen.before;
  const candidates = tokens.flatMap((token, index) =>
    areTeammates(getItem(tokens, screen.actorIndex), token)
      ? (findScreenCandidate(screen, earlier, index) ?? [])
      : [],
  );
  return getOptionalItem(
    candidates,
    findMinimumIndex(candidates, ({ distance }) => distance),
  );
}

interface ActionPosition {
  /** The index in the scene's drawings at which the new action belongs. */
  index: number;
  /** The pass or hand-off that then meets a new cut. */
  pass?: ResolvedAction;
  /** Whom a new screen on open floor is for. */
  screenTargetIndex?: number;
}

export function findActionPosition(
  action: ResolvedAction,
  earlier: ResolvedAction[],
): ActionPosition {
  const screenTarget = findScreenTarget(action, earlier);
  const pass = findPassToCutter(action, earlier);
  const successor = findBlockedActionAtStart(action, earlier) ?? screenTarget?.run ?? pass;
  const { drawingIndex: latestIndex } = successor ?? action;
  const departure = findScreenerDeparture(
    action,
    earlier.filter(({ drawingIndex }) => drawingIndex < latestIndex),
  );
  return {
    index: departure?.drawingIndex ?? latestIndex,
    pass,
    screenTargetIndex: screenTarget?.targetIndex,
  };
}
