import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PlayButton } from '@/components/court/PlaybackControls';
import { PlaybackCourt } from '@/components/court/PlaybackCourt';
import { Scrubber } from '@/components/court/Scrubber';
import { usePlayback } from '@/components/court/usePlayback';
import { ChipRow } from '@/components/layout/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { resolvePlay } from '@/domain/actions/resolvePlay';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { seekClock, togglePlaying } from '@/domain/playback/clock';
import type { Play } from '@/domain/schemas/play';

interface PlayPreviewProps {
  play: Play;
  /** Scrolls below the controls. */
  children: ReactNode;
  footer: ReactNode;
}

/** The court's largest share of the window. In landscape, the rest of the screen is beside it. */
const COURT_FRACTIONS = {
  portrait: { width: 0.98, height: 0.4 },
  landscape: { width: 0.52, height: 0.75 },
};

/** Plays `play` in a loop whenever its screen is in front. */
export function PlayPreview({ play, children, footer }: PlayPreviewProps): ReactElement {
  const [optionId, setOptionId] = useState(play.options[0]?.id);
  const timeline = useMemo(() => buildTimeline(play, optionId), [optionId, play]);
  const playback = usePlayback(timeline, { isLooping: true });
  const { updateClock } = playback;

  const restartPlayback = useCallback(
    () => updateClock((clock) => ({ ...seekClock(clock, 0), isPlaying: true })),
    [updateClock],
  );
  useFocusEffect(
    useCallback(() => {
      restartPlayback();
      return (): void => updateClock((clock) => seekClock(clock, 0));
    }, [restartPlayback, updateClock]),
  );

  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const fractions = COURT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];
  // The court's area is wider than it is high in both layouts.
  const view = useMemo(
    () => createFittedView(play, resolvePlay(play), { orientation: 'landscape', isCropped: true }),
    [play],
  );
  const scale = Math.min(
    (fractions.width * Math.min(width, MAX_CONTENT_WIDTH)) / view.width,
    (fractions.height * height) / view.height,
  );

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
      <View className="items-center px-1">
        <PlaybackCourt play={play} playback={playback} view={view} scale={scale} />
      </View>
      <View className="flex-1">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-4 pb-4 pt-3">
          <View className="flex-row items-center gap-3">
            <PlayButton
              isPlaying={playback.clock.isPlaying}
              onPress={() => updateClock((clock) => togglePlaying(clock, timeline))}
            />
            <View className="flex-1">
              <Scrubber play={play} playback={playback} />
            </View>
          </View>
          {play.options.length > 0 && (
            <ChipRow>
              {play.options.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  icon="source-branch"
                  isSelected={id === optionId}
                  onPress={() => {
                    setOptionId(id);
                    restartPlayback();
                  }}
                />
              ))}
            </ChipRow>
          )}
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}
