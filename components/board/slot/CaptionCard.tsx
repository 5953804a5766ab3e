import { memo, type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { CaptionText } from '@/components/court/CaptionText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { describeBlockedReason } from '@/domain/captions/actionCaption';
import { formatCaption } from '@/domain/captions/caption';
import { describeScene } from '@/domain/captions/sceneCaption';
import { scheduleActions } from '@/domain/motion/scheduleActions';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectOpenPlay, selectSceneTitle } from '@/store/board/boardSelectors';
import { sheetOpened } from '@/store/board/boardSlice';

function getHeading(sceneTitle: string, resolved: ResolvedScene): string {
  const durationMs = Math.max(0, ...scheduleActions(resolved).map(({ endMs }) => endMs));
  return durationMs === 0 ? sceneTitle : `${sceneTitle} · ${(durationMs / 1000).toFixed(1)} s`;
}

/** Returns the next step for a scene that has no caption yet. */
function getHint({ scene }: ResolvedScene, isAutoSelected: boolean): string {
  if (scene.tokens.length === 0) return 'Add players and the ball with the button above the court.';
  return isAutoSelected
    ? 'Drag from a player to draw what they do. To change where they start, use Move.'
    : 'Tap Auto, then drag from a player. Pindown picks the arrow.';
}

interface CaptionCardProps {
  /** Omits the heading, to leave more room for the court. */
  isCompact: boolean;
}

interface SceneCaptionProps extends CaptionCardProps {
  scrollViewRef: RefObject<ScrollView | null>;
}

function SceneCaption({ isCompact, scrollViewRef }: SceneCaptionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const play = useAppSelector(selectOpenPlay);
  const sceneIndex = useAppSelector((state) => state.board.sceneIndex);
  const sceneTitle = useAppSelector(selectSceneTitle);
  const optionId = useAppSelector((state) => state.board.optionId);
  const isAutoSelected = useAppSelector((state) => state.board.toolId === 'AUTO');
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    scrollViewRef.current?.flashScrollIndicators();
  }, [sceneIndex, scrollViewRef]);
  if (!play) return null;

  const resolved = getResolvedScene(play, sceneIndex);
  const { note } = resolved.scene;
  const blockedAction = resolved.actions.find(({ isBlocked }) => isBlocked);
  const warning = blockedAction ? `${describeBlockedReason(blockedAction)}.` : '';
  const caption = describeScene(play, sceneIndex, optionId);
  const description = [warning, note, formatCaption(caption)].filter(Boolean).join('\n');
  const hint = description === '' ? getHint(resolved, isAutoSelected) : '';
  const textProps = {
    variant: isCompact ? 'footnote' : 'paragraph',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;

  return (
    <Pressable
      role="button"
      aria-label={`${sceneTitle}: ${description || hint}`}
      accessibilityHint="Opens the scene's actions and note"
      onPress={() => dispatch(sheetOpened({ kind: 'scene' }))}
      className={`grow pb-1 pl-3 active:opacity-60 ${isCompact ? 'justify-center pr-9 pt-1' : 'pr-3 pt-1.5'}`}
    >
      {!isCompact && (
        <Text
          {...textProps}
          variant="footnote"
          weight="medium"
          colour="foreground-secondary"
          className="mb-0.5"
        >
          {getHeading(sceneTitle, resolved)}
        </Text>
      )}
      {warning !== '' && (
        <Text {...textProps} weight="semibold" colour="warning">
          {warning}
        </Text>
      )}
      {(note || hint) !== '' && (
        <Text {...textProps} weight="medium" colour="brand">
          {note || hint}
        </Text>
      )}
      {caption.length > 0 && <CaptionText {...textProps} caption={caption} />}
      <View className="absolute right-2.5 top-1.5">
        <Icon name="format-list-numbered" size={18} colour="foreground-secondary" />
      </View>
    </Pressable>
  );
}

/** Shows the scene's caption, scrolls if it does not fit, and opens the scene sheet. */
export const CaptionCard = memo(function CaptionCard({
  isCompact,
}: CaptionCardProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <Card className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerClassName="grow"
      >
        <SceneCaption isCompact={isCompact} scrollViewRef={scrollViewRef} />
      </ScrollView>
    </Card>
  );
});
