import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { FlatList } from 'react-native';

import { EmptyCard } from '@/components/shared/EmptyPlaceholder';
import { SwipeableRow, type RowAction } from '@/components/shared/SwipeableRow';
import type { Play } from '@/domain/schemas/play';
import { useToday } from '@/hooks/useToday';

import { PlayCard, type PlayCardProps } from './PlayCard';
import { useSearchListProps } from './useSearchListProps';

interface PlayRowProps extends PlayCardProps {
  isSwiped: boolean;
  setSwipedPlayId: Dispatch<SetStateAction<string | null>>;
}

const PlayRow = memo(function PlayRow({
  isSwiped,
  setSwipedPlayId,
  ...cardProps
}: PlayRowProps): ReactElement {
  return (
    <SwipeableRow
      item={cardProps.play}
      actions={cardProps.actions}
      isOpen={isSwiped}
      setOpenId={setSwipedPlayId}
    >
      <PlayCard {...cardProps} />
    </SwipeableRow>
  );
});

interface PlayListProps {
  plays: Play[];
  /** Scrolls with the plays, which leaves them room in landscape. */
  header: ReactElement;
  footer?: ReactElement;
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  /** What a swipe on a card shows. */
  actions?: readonly RowAction<Play>[];
  onPress: (play: Play) => void;
  onLongPress?: (play: Play) => void;
  onClearFilter: () => void;
}

const NO_ACTIONS: RowAction<Play>[] = [];

export function PlayList({
  plays,
  header,
  footer,
  selectedIds,
  actions = NO_ACTIONS,
  onPress,
  onLongPress,
  onClearFilter,
}: PlayListProps): ReactElement {
  const today = useToday();
  const [swipedPlayId, setSwipedPlayId] = useState<string | null>(null);
  const listProps = useSearchListProps(header);
  // Drawing the thumbnails of new results must not delay the next keystroke.
  const deferredPlays = useDeferredValue(plays);
  const listRef = useRef<FlatList<Play>>(null);
  useScrollToTop(listRef);

  // A new, duplicated or edited play moves to the top, and the list follows it there.
  const firstPlayId = plays[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstPlayId]);

  return (
    <FlatList
      ref={listRef}
      testID="play-list"
      data={deferredPlays}
      {...listProps}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyCard
          title="No plays match"
          message="Try another name or tag, or clear the search and filters."
          action={{ label: 'Show all plays', onPress: onClearFilter }}
        />
      }
      renderItem={({ item: play }) => (
        <PlayRow
          play={play}
          today={today}
          isSelected={selectedIds?.includes(play.id)}
          isSwiped={play.id === swipedPlayId && actions.length > 0}
          setSwipedPlayId={setSwipedPlayId}
          actions={actions}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      )}
    />
  );
}
