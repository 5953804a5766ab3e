import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET } from '@/constants/layout';
import { type ColourName, colours } from '@/constants/theme';
import { cycleSpeed, toggleLooping, togglePlaying } from '@/domain/playback/clock';
import type { PlayContent } from '@/domain/schemas/play';

import { stepPlayback } from './stepPlayback';
import { type Tone, TONE_COLOURS } from './tones';
import type { Playback } from './usePlayback';

interface RoundButtonProps extends PressableProps {
  colour: ColourName;
  size?: number;
}

export function RoundButton({
  colour,
  size = MIN_TOUCH_TARGET,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      className="items-center justify-center rounded-full active:opacity-60"
      style={{ width: size, height: size, backgroundColor: colours[colour] }}
      {...pressableProps}
    />
  );
}

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
  size?: number;
}

export function PlayButton({ isPlaying, onPress, size = 48 }: PlayButtonProps): ReactElement {
  return (
    <RoundButton
      aria-label={isPlaying ? 'Pause' : 'Play'}
      colour="accent"
      size={size}
      onPress={() => onPress()}
    >
      <Icon name={isPlaying ? 'pause' : 'play'} size={Math.round(0.6 * size)} colour="card" />
    </RoundButton>
  );
}

interface SpeedButtonProps {
  speed: number;
  onPress: () => void;
  tone?: Tone;
}

export function SpeedButton({ speed, onPress, tone = 'light' }: SpeedButtonProps): ReactElement {
  const { control, foreground } = TONE_COLOURS[tone];
  return (
    <RoundButton
      aria-label={`Speed ${speed}×`}
      accessibilityHint="Changes to the next speed"
      colour={control}
      onPress={() => onPress()}
    >
      <Text weight="semibold" colour={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {`${speed}×`}
      </Text>
    </RoundButton>
  );
}

interface PlaybackControlsProps {
  play: PlayContent;
  playback: Playback;
  playButtonSize?: number;
  tone?: Tone;
}

/** Loop, previous action, play, next action and speed. */
export function PlaybackControls({
  play,
  playback,
  playButtonSize,
  tone = 'light',
}: PlaybackControlsProps): ReactElement {
  const { timeline, updateClock } = playback;
  const { isPlaying, isLooping, speed } = playback.clock;
  const { foreground, control, selected, onSelected } = TONE_COLOURS[tone];
  return (
    <View className="flex-row items-center justify-between">
      <RoundButton
        role="switch"
        aria-label="Loop"
        aria-checked={isLooping}
        colour={isLooping ? selected : control}
        onPress={() => updateClock(toggleLooping)}
      >
        <Icon name="repeat" size={20} colour={isLooping ? onSelected : foreground} />
      </RoundButton>
      <IconButton
        icon="skip-previous"
        iconSize={32}
        label="Previous action"
        colour={foreground}
        onPress={() => stepPlayback(play, playback, 'backward')}
      />
      <PlayButton
        isPlaying={isPlaying}
        size={playButtonSize}
        onPress={() => updateClock((clock) => togglePlaying(clock, timeline))}
      />
      <IconButton
        icon="skip-next"
        iconSize={32}
        label="Next action"
        colour={foreground}
        onPress={() => stepPlayback(play, playback, 'forward')}
      />
      <SpeedButton speed={speed} tone={tone} onPress={() => updateClock(cycleSpeed)} />
    </View>
  );
}
