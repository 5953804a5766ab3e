import type { CaptionSegment } from '@/domain/captions/caption';
import { escapeMarkup } from '@/domain/diagram/svgMarkup';
import { getCaptionAtTime, describeSceneProgress } from '@/domain/playback/narration';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';

import type { Presentation } from './presentation';
import { getElement, setAttribute, setMarkup, setText } from '../dom';

function renderSegment({ text, isBold, isDimmed }: CaptionSegment): string {
  const tagName = isBold ? 'b' : 'span';
  return `<${tagName} class="${isDimmed ? '' : 'current'}">${escapeMarkup(text)}</${tagName}>`;
}

/** Draws the caption's heading and the scene's note. */
export function drawSceneText({ play, timeline, focus }: Presentation, timeMs: number): void {
  const progress = describeSceneProgress(timeline, timeMs);
  const headingParts = [
    timeline.scenes.length > 1 && progress,
    focus.followedIndex !== null && 'Your job',
  ];
  setText('caption-heading', headingParts.filter(Boolean).join(' · '));
  setAttribute('scrubber-input', 'aria-valuetext', progress);

  // Every note is laid out, so that the longest sets the height and the controls stay in position.
  const { sceneIndex } = getSceneTimelineAt(timeline, timeMs);
  const notes = play.scenes.map(
    ({ note }, index) =>
      `<p dir="auto" class="${index === sceneIndex ? 'current' : ''}">${escapeMarkup(note)}</p>`,
  );
  setMarkup('notes', notes);
}

export function drawCaption({ play, timeline, focus }: Presentation, timeMs: number): void {
  setMarkup(
    'caption',
    getCaptionAtTime(play, timeline, timeMs, focus.followedIndex).map(renderSegment),
  );
  const caption = getElement('caption');
  caption.scrollTop = caption.querySelector<HTMLElement>('.current')?.offsetTop ?? 0;
}
