import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import type { Play } from '@/domain/schemas/play';
import { useDuplicatePlay } from '@/hooks/useDuplicatePlay';
import { useToday } from '@/hooks/useToday';

import { DeletePlayDialog } from './DeletePlayDialog';
import { SwipeablePlayCard } from './SwipeablePlayCard';

interface PlayListProps {
  plays: Play[];
  /** Scrolls with the plays, which leaves them room in landscape. */
  filterBar: ReactElement;
  onOpenPlay: (play: Play) => void;
  onClearFilter: () => void;
}

export function PlayList({
  plays,
  filterBar,
  onOpenPlay,
  onClearFilter,
}: PlayListProps): ReactElement {
  const today = useToday();
  const duplicatePlay = useDuplicatePlay();
  const [swipedPlayId, setSwipedPlayId] = useState<string | null>(null);
  const [playToDelete, setPlayToDelete] = useState<Play | null>(null);
  // Drawing the thumbnails of new results must not delay the next keystroke.
  const deferredPlays = useDeferredValue(plays);
  const listRef = useRef<FlatList<Play>>(null);
  useScrollToTop(listRef);

  // A new, duplicated or edited play moves to the top, and the list follows it there.
  const firstPlayId = plays[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstPlayId]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={deferredPlays}
        keyExtractor={(play) => play.id}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="gap-2 px-4 pb-4"
        ListHeaderComponent={filterBar}
        ListEmptyComponent={
          <View className="-mx-4">
            <EmptyPlaceholder
              icon="magnify"
              title="No plays match"
              message="Try another name or tag, or clear the search and filters."
              action={{ label: 'Show all plays', onPress: onClearFilter }}
            />
          </View>
        }
        renderItem={({ item: play }) => (
          <SwipeablePlayCard
            play={play}
            today={today}
            isSwiped={play.id === swipedPlayId}
            setSwipedPlayId={setSwipedPlayId}
            onOpen={onOpenPlay}
            onDuplicate={duplicatePlay}
            onDelete={setPlayToDelete}
          />
        )}
      />
      <DeletePlayDialog play={playToDelete} onClose={() => setPlayToDelete(null)} />
    </>
  );
}
