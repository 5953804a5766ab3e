import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import { clampValue } from '@/domain/geometry/points';
import { describeSceneProgress } from '@/domain/playback/narration';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';
import {
  convertFractionToTime,
  convertTimeToFraction,
  listSceneBoundaries,
} from '@/domain/playback/timePoints';
import type { PlayContent } from '@/domain/schemas/play';

import { stepPlayback } from './stepPlayback';
import { type Tone, TONE_COLOURS } from './tones';
import { type Playback, seekLiveClock } from './usePlayback';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next action' },
  { name: 'decrement', label: 'Previous action' },
];
/** With more scenes than this, the gaps narrow so that the segments stay visible. */
const MAX_SPACED_SCENE_COUNT = 12;

interface ScrubberProps {
  play: PlayContent;
  playback: Playback;
  tone?: Tone;
}

/** One segment for each scene. A tap or a drag pauses at that time. */
export function Scrubber({ play, playback, tone = 'light' }: ScrubberProps): ReactElement {
  const { timeline, clock, liveClock, driver } = playback;
  const sceneBoundariesMs = useMemo(() => listSceneBoundaries(timeline), [timeline]);
  const sceneCount = timeline.scenes.length;
  const currentIndex = timeline.scenes.indexOf(getSceneTimelineAt(timeline, clock.timeMs));
  const width = useSharedValue(1);

  const gesture = useMemo(() => {
    function seekToPointer({ x }: { x: number }): void {
      'worklet';
      seekLiveClock(driver, convertFractionToTime(sceneBoundariesMs, x / width.get()));
    }
    return Gesture.Race(
      Gesture.Pan().withTestId('scrubber-drag').activeOffsetX([-4, 4]).onUpdate(seekToPointer),
      Gesture.Tap().withTestId('scrubber-tap').onEnd(seekToPointer),
    );
  }, [driver, sceneBoundariesMs, width]);

  const progressStyle = useAnimatedStyle(() => {
    const fraction = convertTimeToFraction(sceneBoundariesMs, liveClock.get().timeMs);
    const progress = clampValue(fraction * sceneCount - currentIndex, 0, 1);
    return { transform: [{ translateX: `${100 * (progress - 1)}%` }] };
  });

  const trackColour = colours[TONE_COLOURS[tone].track];
  const fillColour = colours[TONE_COLOURS[tone].selected];
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position in the play"
        aria-valuetext={describeSceneProgress(timeline, clock.timeMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepPlayback(
            play,
            playback,
            nativeEvent.actionName === 'increment' ? 'forward' : 'backward',
          )
        }
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        className={`h-11 flex-row items-center ${sceneCount > MAX_SPACED_SCENE_COUNT ? 'gap-px' : 'gap-1'}`}
      >
        {timeline.scenes.map(({ sceneIndex }, index) => (
          <View
            key={sceneIndex}
            className="h-1.5 flex-1 overflow-hidden rounded-full"
            style={{ backgroundColor: index < currentIndex ? fillColour : trackColour }}
          >
            {index === currentIndex && (
              <Animated.View style={[{ flex: 1, backgroundColor: fillColour }, progressStyle]} />
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
