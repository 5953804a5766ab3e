import { ARROW_LEGEND } from '@/domain/actions/drawingTypes';
import { getResolvedScene, resolvePlay } from '@/domain/actions/resolvePlay';
import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import { scheduleActions } from '@/domain/motion/scheduleActions';
import type { Play } from '@/domain/schemas/play';

/** Returns "5 screen 1", "1 dribble", "ball pass 2" or "2 shot blocked". */
export function summarizeAction({
  type,
  actorIndex,
  targetIndex,
  isBlocked,
  before,
}: ResolvedAction) {
  const getSymbol = (index: number | null) =>
    index !== null && (getTokenSymbol(before.tokens[index]) || 'ball');
  const verb = ARROW_LEGEND.find((entry) => entry.type === type)!.label.toLowerCase();
  return [getSymbol(actorIndex), verb, getSymbol(targetIndex), isBlocked && 'blocked']
    .filter(Boolean)
    .join(' ');
}

export function listActionSummaries(play: Play, sceneIndex = 0) {
  return getResolvedScene(play, sceneIndex).actions.map(summarizeAction);
}

/** Returns the first action with `summary`, and when it starts and ends. */
export function getScheduledAction(play: Play, summary: string, sceneIndex = 0) {
  const schedule = scheduleActions(getResolvedScene(play, sceneIndex));
  const scheduled = schedule.find(({ action }) => summarizeAction(action) === summary);
  if (!scheduled) {
    throw new Error(`No "${summary}" in ${listActionSummaries(play, sceneIndex).join(', ')}`);
  }
  return scheduled;
}

/** Returns the symbol of whoever has the last-moved ball at the end of a scene, or null if it is loose. */
export function getFinalHolder(play: Play, sceneIndex = 0) {
  const { possessions, tokens } = getResolvedScene(play, sceneIndex).end;
  const { holderIndex } = possessions.at(-1)!;
  return holderIndex === null ? null : getTokenSymbol(tokens[holderIndex]);
}

export function getEndPosition(play: Play, tokenIndex: number, sceneIndex = 0) {
  return getResolvedScene(play, sceneIndex).end.positions[tokenIndex];
}

/** Returns everything that a play does, without its ids. */
export function describeMotion(play: Play) {
  return resolvePlay(play).map(({ start, actions }) => ({
    positions: start.positions,
    actions: actions.map((action) => ({ summary: summarizeAction(action), path: action.path })),
  }));
}
