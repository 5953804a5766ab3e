import { getItem } from '@/domain/arrays';
import { clampValue } from '@/domain/geometry/points';
import type { Timeline } from '@/domain/playback/timeline';

import { getElement } from './getElement';
import type { Playback } from './playback';

// The scrubber gives each scene the same width. Its value is in scenes: 1.5 is halfway through the
// second one.

function convertValueToTime(value: number, timeline: Timeline): number {
  const scene = timeline.scenes[Math.floor(value)];
  return scene ? scene.startMs + (value % 1) * scene.durationMs : timeline.durationMs;
}

function getPlaybackValue({ timeline, timeMs, sceneIndex, isAtEnd }: Playback): number {
  if (isAtEnd) return timeline.scenes.length;
  const scene = getItem(timeline.scenes, sceneIndex);
  return sceneIndex + (timeMs - scene.startMs) / scene.durationMs;
}

export function mountScrubber(playback: Playback): void {
  const { timeline } = playback;
  const track = getElement('scrubber', HTMLElement);
  const input = getElement('scrubber-input', HTMLInputElement);
  const segments = timeline.scenes.map(() => document.createElement('span'));
  track.append(...segments);
  input.max = String(segments.length);

  function getInputTime(): number {
    return convertValueToTime(input.valueAsNumber, timeline);
  }

  // The track takes the pointer itself, because Safari on iOS drags a range only by its thumb.
  function seekToPointer({ clientX }: PointerEvent): void {
    const { left, width } = track.getBoundingClientRect();
    input.valueAsNumber = ((clientX - left) / width) * segments.length;
    playback.pauseAt(getInputTime());
  }

  input.addEventListener('input', () => playback.pauseAt(getInputTime()));
  track.addEventListener('pointerdown', (event) => {
    track.setPointerCapture(event.pointerId);
    seekToPointer(event);
  });
  track.addEventListener('pointermove', (event) => {
    if (track.hasPointerCapture(event.pointerId)) seekToPointer(event);
  });

  playback.subscribe(() => {
    // A last scene without movements has one time for its whole segment. Keeping the input's value
    // lets the arrow keys move through that segment.
    if (getInputTime() !== playback.timeMs) input.valueAsNumber = getPlaybackValue(playback);
    segments.forEach((segment, index) => {
      const progress = clampValue(input.valueAsNumber - index, 0, 1);
      segment.style.setProperty('--progress', `${progress * 100}%`);
    });
  });
  playback.subscribeToScene(() => input.setAttribute('aria-valuetext', playback.sceneLabel));
}
