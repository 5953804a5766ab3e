import { getItem, getLastItem } from '@/domain/arrays';
import { describeAction } from '@/domain/captions/actionCaption';
import { type Caption, formatCaption } from '@/domain/captions/caption';
import { describeJob } from '@/domain/captions/jobCaption';
import { describeScene } from '@/domain/captions/sceneCaption';
import type { PlayContent } from '@/domain/schemas/play';

import { getSceneTimelineAt } from './sampleTimeline';
import type { TimedAction, Timeline } from './timeline';
import { findBoundaryIndex, listStepTimes } from './timePoints';

/** Returns the running actions; or else those that start next; or, once all have ended, all. */
function listCurrentActions(actions: TimedAction[], sceneTimeMs: number): TimedAction[] {
  const unfinishedActions = actions.filter(({ endMs }) => sceneTimeMs < endMs);
  if (unfinishedActions.length === 0) return actions;
  const firstStartMs = Math.min(...unfinishedActions.map(({ startMs }) => startMs));
  return unfinishedActions.filter(({ startMs }) => startMs <= Math.max(sceneTimeMs, firstStartMs));
}

/**
 * Returns the caption of the scene at `timeMs`, or the followed player's job in it, with what is
 * not happening now dimmed. It changes only at `listBoundaries`.
 */
export function getCaptionAtTime(
  play: PlayContent,
  timeline: Timeline,
  timeMs: number,
  followedIndex: number | null = null,
): Caption {
  const { sceneIndex, startMs, actions } = getSceneTimelineAt(timeline, timeMs);
  const { optionId } = getItem(play.scenes, getLastItem(timeline.scenes).sceneIndex);
  const caption =
    followedIndex === null
      ? describeScene(play, sceneIndex, optionId)
      : describeJob(play, sceneIndex, followedIndex, optionId);
  const describedIndices = caption.flatMap(({ drawingIndices }) => drawingIndices);
  const currentActions = listCurrentActions(
    actions.filter(({ drawingIndex }) => describedIndices.includes(drawingIndex)),
    timeMs - startMs,
  );
  return caption.map((segment) => ({
    ...segment,
    isDimmed:
      segment.drawingIndices.length > 0 &&
      !currentActions.some(({ drawingIndex }) => segment.drawingIndices.includes(drawingIndex)),
  }));
}

/** Starts the result of `getCaptionAtTime` at the sentence that is happening now. */
export function dropFinishedSentences(caption: Caption): Caption {
  let startIndex = 0;
  for (const [index, { text, isDimmed }] of caption.entries()) {
    if (!isDimmed) break;
    if (text === '. ') startIndex = index + 1;
  }
  return caption.slice(startIndex);
}

/** Ends the result of `getCaptionAtTime` with the last sentence that is happening now. */
export function dropUpcomingSentences(caption: Caption): Caption {
  const currentIndex = caption.map(({ isDimmed }) => !isDimmed).lastIndexOf(true);
  const endIndex = caption.findIndex(({ text }, index) => index >= currentIndex && text === '. ');
  return endIndex === -1 ? caption : caption.slice(0, endIndex + 1);
}

/** Returns "Scene 2 of 3", counting the shared scenes and those of the timeline's option. */
export function describeSceneProgress(timeline: Timeline, timeMs: number): string {
  const { scenes } = timeline;
  return `Scene ${scenes.indexOf(getSceneTimelineAt(timeline, timeMs)) + 1} of ${scenes.length}`;
}

/** Returns what a screen reader says after Previous or Next: the actions of the step at `timeMs`. */
export function describeStep(play: PlayContent, timeline: Timeline, timeMs: number): string {
  if (timeMs >= timeline.durationMs) return 'End of the play.';
  const stepTimesMs = listStepTimes(timeline);
  const stepIndex = findBoundaryIndex(stepTimesMs, timeMs);
  const { sceneIndex, startMs, actions } = getSceneTimelineAt(timeline, timeMs);
  const lines = actions
    .filter((action) => findBoundaryIndex(stepTimesMs, startMs + action.startMs) === stepIndex)
    .map(({ drawingIndex }) => describeAction(play, sceneIndex, drawingIndex));
  if (lines.length > 0) return `${lines.join(', and ')}.`;
  return formatCaption(getCaptionAtTime(play, timeline, timeMs)) || 'Nobody moves.';
}
