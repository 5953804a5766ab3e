import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { CaptionText } from '@/components/court/CaptionText';
import type { Playback } from '@/components/court/usePlayback';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import type { typeScale } from '@/constants/theme';
import { getItem } from '@/domain/arrays';
import { type Caption, getPlayerName } from '@/domain/captions/caption';
import {
  getCaptionAtTime,
  describeSceneProgress,
  dropFinishedSentences,
  dropUpcomingSentences,
} from '@/domain/playback/narration';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';

import type { HuddleLayout } from './huddleLayout';
import { getFollowedToken, type HuddleState } from './useHuddle';

interface HuddleCaptionProps {
  huddle: HuddleState;
  playback: Playback;
  layout: HuddleLayout;
}

function getCaptionVariant({
  kind,
  isTablet,
  fitsWholeCaption,
}: HuddleLayout): keyof typeof typeScale {
  if (isTablet) return 'heading-lg';
  if (fitsWholeCaption) return 'heading-md';
  return kind === 'compact' ? 'label' : 'heading-sm';
}

function fitCaption(caption: Caption, { kind, fitsWholeCaption }: HuddleLayout): Caption {
  if (fitsWholeCaption) return caption;
  const remainingCaption = dropFinishedSentences(caption);
  return kind === 'compact' ? dropUpcomingSentences(remainingCaption) : remainingCaption;
}

/** The scene's caption or the followed player's job, then the scene's note. */
export function HuddleCaption({ huddle, playback, layout }: HuddleCaptionProps): ReactElement {
  const { kind, isTablet, fitsWholeCaption } = layout;
  const { play, focus } = huddle;
  const { timeline } = playback;
  const { timeMs } = playback.clock;
  const { id: sceneId, note } = getItem(
    play.scenes,
    getSceneTimelineAt(timeline, timeMs).sceneIndex,
  );
  const caption = getCaptionAtTime(play, timeline, timeMs, focus.followedIndex);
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
      contentContainerClassName={`${kind === 'side' && !isTablet ? 'pl-2.5' : 'px-4'} ${fitsWholeCaption ? 'gap-1 pt-3' : 'pt-0.5'}`}
    >
      {kind !== 'compact' && heading !== '' && (
        <Text
          variant={isTablet ? 'body' : 'footnote'}
          colour="dark-foreground-secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {heading}
        </Text>
      )}
      {caption.length > 0 && (
        <CaptionText
          tone="dark"
          variant={getCaptionVariant(layout)}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          caption={fitCaption(caption, layout)}
        />
      )}
      {note !== '' && (
        <Text variant={fitsWholeCaption ? 'body' : 'paragraph'} colour="dark-foreground-secondary">
          {note}
        </Text>
      )}
    </ScrollView>
  );
}
