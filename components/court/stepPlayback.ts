import { AccessibilityInfo } from 'react-native';

import { stepBackward, stepForward } from '@/domain/playback/clock';
import { describeStep } from '@/domain/playback/narration';
import type { PlayContent } from '@/domain/schemas/play';

import type { Playback } from './usePlayback';

/** Goes to the previous action or plays the next, and has the screen reader announce it. */
export function stepPlayback(
  play: PlayContent,
  { timeline, liveClock, updateClock }: Playback,
  direction: 'backward' | 'forward',
): void {
  const applyStep = direction === 'forward' ? stepForward : stepBackward;
  const clock = applyStep(liveClock.get(), timeline);
  updateClock(() => clock);
  AccessibilityInfo.announceForAccessibility(describeStep(play, timeline, clock.timeMs));
}
