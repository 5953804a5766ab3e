import {
  memo,
  useCallback,
  useEffect,
  useRef,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import type { Play } from '@/domain/schemas/play';

import { PlayCard, type PlayCardProps } from './PlayCard';

interface SwipeablePlayCardProps extends PlayCardProps {
  /** Whether this is the one card of the list that shows its actions. */
  isSwiped: boolean;
  setSwipedPlayId: Dispatch<SetStateAction<string | null>>;
}

export const SwipeablePlayCard = memo(function SwipeablePlayCard({
  isSwiped,
  setSwipedPlayId,
  ...cardProps
}: SwipeablePlayCardProps): ReactElement {
  const { play, onDuplicate, onDelete } = cardProps;
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isSwiped) return undefined;
    const swipeable = swipeableRef.current;
    return (): void => swipeable?.close();
  }, [isSwiped]);

  const handleWillOpen = useCallback(() => setSwipedPlayId(play.id), [play.id, setSwipedPlayId]);
  const handleWillClose = useCallback(
    () => setSwipedPlayId((playId) => (playId === play.id ? null : playId)),
    [play.id, setSwipedPlayId],
  );

  function runAction(action: (play: Play) => void): void {
    setSwipedPlayId(null);
    action(play);
  }

  return (
    <View className="overflow-hidden rounded-card">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableWillOpen={handleWillOpen}
        onSwipeableWillClose={handleWillClose}
        renderRightActions={() => (
          <View aria-hidden={!isSwiped} className="flex-row">
            <SwipeAction
              label="Duplicate"
              icon="content-copy"
              className="bg-brand"
              onPress={() => runAction(onDuplicate)}
            />
            <SwipeAction
              label="Delete"
              icon="trash-can-outline"
              className="bg-danger"
              onPress={() => runAction(onDelete)}
            />
          </View>
        )}
      >
        <PlayCard {...cardProps} />
      </Swipeable>
    </View>
  );
});

interface SwipeActionProps {
  label: string;
  icon: IconName;
  className: string;
  onPress: () => void;
}

function SwipeAction({ label, icon, className, onPress }: SwipeActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-w-[76px] items-center justify-center gap-0.5 px-2 active:opacity-60 ${className}`}
    >
      <Icon name={icon} colour="card" />
      <Text
        variant="footnote"
        weight="semibold"
        colour="card"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
