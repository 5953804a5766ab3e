import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { CaptionText } from '@/components/court/CaptionText';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getItem } from '@/domain/arrays';
import { getPlayerName } from '@/domain/captions/caption';
import {
  describeMoment,
  describeSceneProgress,
  dropFinishedSentences,
} from '@/domain/playback/narration';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';

import type { HuddleLayout } from './huddleLayout';
import { getFollowedToken, type HuddleState } from './useHuddle';

interface HuddleCaptionProps {
  huddle: HuddleState;
  layout: HuddleLayout;
}

const CAPTION_VARIANTS = { regular: 'heading-md', side: 'title', compact: 'label' } as const;

/** The scene's caption or the followed player's job, then the scene's note. */
export function HuddleCaption({
  huddle,
  layout: { kind, isTablet },
}: HuddleCaptionProps): ReactElement {
  const { play, focus, playback } = huddle;
  const { timeline } = playback;
  const { timeMs } = playback.clock;
  const { id: sceneId, note } = getItem(
    play.scenes,
    getSceneTimelineAt(timeline, timeMs).sceneIndex,
  );
  const caption = describeMoment(play, timeline, timeMs, focus.followedIndex);
  const followedToken = getFollowedToken(play, focus);
  const heading = [
    kind === 'side' && play.name,
    timeline.scenes.length > 1 && describeSceneProgress(timeline, timeMs),
    followedToken && `${getPlayerName(followedToken)}'s job`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ScrollView
      // Each scene starts at the top of its text.
      key={sceneId}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      className="flex-1"
      contentContainerClassName={`${kind === 'side' && !isTablet ? 'pl-2.5' : 'px-4'} ${kind === 'regular' ? 'gap-1 pt-3' : ''}`}
    >
      {kind !== 'compact' && heading !== '' && (
        <Text
          variant="footnote"
          colour="dark-foreground-secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {heading}
        </Text>
      )}
      {caption.length > 0 && (
        <CaptionText
          tone="dark"
          variant={isTablet ? 'heading-lg' : CAPTION_VARIANTS[kind]}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          caption={kind === 'regular' ? caption : dropFinishedSentences(caption)}
        />
      )}
      {note !== '' && (
        <Text
          variant={kind === 'regular' ? 'body' : 'paragraph'}
          colour="dark-foreground-secondary"
        >
          {note}
        </Text>
      )}
    </ScrollView>
  );
}
