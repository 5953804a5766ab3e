import { clampValue } from '@/domain/geometry/points';
import {
  type Clock,
  cycleSpeed,
  seekClock,
  stepBackward,
  stepForward,
  toggleLooping,
  togglePlaying,
} from '@/domain/playback/clock';
import { describeStep } from '@/domain/playback/narration';
import type { Timeline } from '@/domain/playback/timeline';
import {
  convertFractionToTime,
  convertTimeToFraction,
  listSceneBoundaries,
} from '@/domain/playback/timePoints';

import type { Playback } from './playback';
import { addClickListener, getElement, setAttribute, setText } from '../dom';

const PLAY_ICON = 'M8 5v14l11-7z';
const PAUSE_ICON = 'M6 5h4v14H6zm8 0h4v14h-4z';
const REPLAY_ICON = 'M12 5V1L7 6l5 5V7a6 6 0 1 1-6 6H4a8 8 0 1 0 8-8';

function getScrubberInput(): HTMLInputElement {
  const input = document.querySelector('input');
  if (!input) throw new Error('index.html has no input');
  return input;
}

export function connectControls(playback: Playback): void {
  function togglePlayback(): void {
    playback.updateClock((clock, { timeline }) => togglePlaying(clock, timeline));
  }

  function stepPlayback(applyStep: typeof stepForward): void {
    playback.updateClock((clock, { play, timeline }) => {
      const nextClock = applyStep(clock, timeline);
      setText('announcement', describeStep(play, timeline, nextClock.timeMs));
      return nextClock;
    });
  }

  addClickListener('toggle-playback', togglePlayback);
  addClickListener('previous-action', () => stepPlayback(stepBackward));
  addClickListener('next-action', () => stepPlayback(stepForward));
  addClickListener('loop', () => playback.updateClock(toggleLooping));
  addClickListener('speed', () => playback.updateClock(cycleSpeed));
  connectScrubber(playback);

  // A focused button keeps Space for itself, and the focused scrubber keeps the arrow keys.
  addEventListener('keydown', (event) => {
    if (!playback.presentation || event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.key === ' ' && !(event.target instanceof HTMLButtonElement)) {
      event.preventDefault();
      togglePlayback();
    }
    if (event.target instanceof HTMLInputElement) return;
    if (event.key === 'ArrowLeft') stepPlayback(stepBackward);
    if (event.key === 'ArrowRight') stepPlayback(stepForward);
  });
}

function connectScrubber(playback: Playback): void {
  const track = getElement('scrubber');
  const input = getScrubberInput();

  function seekToInput(): void {
    playback.updateClock((clock, { timeline }) => seekClock(clock, getInputTimeMs(timeline)));
  }

  // The track takes the pointer itself, because Safari on iOS drags a range only by its thumb.
  function seekToPointer({ clientX }: PointerEvent): void {
    const { left, width } = track.getBoundingClientRect();
    input.valueAsNumber = (clientX - left) / width;
    seekToInput();
  }

  // The pause brings the input's value up to date before the key changes it.
  input.addEventListener('keydown', ({ key }) => {
    if (/^(Arrow|Page)/.test(key)) playback.updateClock((clock) => seekClock(clock, clock.timeMs));
  });
  input.addEventListener('input', seekToInput);
  track.addEventListener('pointerdown', (event) => {
    track.setPointerCapture(event.pointerId);
    seekToPointer(event);
  });
  track.addEventListener('pointermove', (event) => {
    if (track.hasPointerCapture(event.pointerId)) seekToPointer(event);
  });
}

function getInputTimeMs(timeline: Timeline): number {
  return convertFractionToTime(listSceneBoundaries(timeline), getScrubberInput().valueAsNumber);
}

export function drawScrubber(timeline: Timeline, { timeMs, isPlaying }: Clock): void {
  const input = getScrubberInput();
  // A last scene without movements has one time for its whole segment. Keeping the input's value
  // lets the arrow keys move through that segment.
  const fraction =
    getInputTimeMs(timeline) === timeMs
      ? input.valueAsNumber
      : convertTimeToFraction(listSceneBoundaries(timeline), timeMs);
  // Setting the value causes a layout, so it waits for a pause.
  if (!isPlaying) input.valueAsNumber = fraction;
  getElement('segments')
    .querySelectorAll('span')
    .forEach((segment, index) => {
      const progress = clampValue(fraction * timeline.scenes.length - index, 0, 1);
      segment.style.setProperty('--progress', String(progress));
    });
}

export function drawTransport({ durationMs }: Timeline, clock: Clock): void {
  const { timeMs, isPlaying, isLooping, speed } = clock;
  const isAtEnd = timeMs >= durationMs;
  const startIcon = isAtEnd ? REPLAY_ICON : PLAY_ICON;
  // Unlike `disabled`, `aria-disabled` leaves the keyboard focus on the button.
  setAttribute('previous-action', 'aria-disabled', timeMs === 0);
  setAttribute('next-action', 'aria-disabled', isAtEnd);
  setAttribute('toggle-playback', 'aria-label', isPlaying ? 'Pause' : 'Play');
  setAttribute('toggle-playback-icon', 'd', isPlaying ? PAUSE_ICON : startIcon);
  setAttribute('loop', 'aria-pressed', isLooping);
  setAttribute('speed', 'aria-label', `Speed ${speed}×`);
  setText('speed', `${speed}×`);
}
