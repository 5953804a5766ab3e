import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { createCourtView } from '@/domain/court/courtView';
import { addScene } from '@/domain/play/sceneEdits';
import type { Play } from '@/domain/schemas/play';
import { useAppStore } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { sceneSelected } from '@/store/board/boardSlice';
import { editPlay, reorderScene } from '@/store/board/editThunks';

import { ReorderableItem, type ReorderDrag } from './ReorderableItem';
import { SceneThumbnail, THUMBNAIL_FRAME_WIDTH, THUMBNAIL_HEIGHT } from './SceneThumbnail';

/** The number of thumbnails that are drawn beyond each edge of the strip. */
const OVERSCAN_COUNT = 4;

interface SceneStripProps {
  play: Play;
  sceneIndex: number;
  onOpenSceneMenu: () => void;
}

export function SceneStrip({ play, sceneIndex, onOpenSceneMenu }: SceneStripProps): ReactElement {
  const store = useAppStore();
  const runGatedAction = useProGate();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const drag = useSharedValue<ReorderDrag | null>(null);
  const view = createCourtView(play, { isThumbnail: true });
  const thumbnailWidth = Math.round((THUMBNAIL_HEIGHT * view.width) / view.height);
  const itemWidth = thumbnailWidth + THUMBNAIL_FRAME_WIDTH;
  const firstDrawnIndex = firstVisibleIndex - OVERSCAN_COUNT;
  const lastDrawnIndex = firstVisibleIndex + Math.ceil(visibleWidth / itemWidth) + OVERSCAN_COUNT;

  const centreCurrentScene = useCallback(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, (sceneIndex + 0.5) * itemWidth - visibleWidth / 2),
    });
  }, [itemWidth, sceneIndex, visibleWidth]);
  useEffect(centreCurrentScene, [centreCurrentScene]);

  const handlePress = useCallback(
    (pressedIndex: number) => {
      const { board } = store.getState();
      if (pressedIndex === board.sceneIndex && board.playbackStatus === 'stopped') {
        onOpenSceneMenu();
      } else store.dispatch(sceneSelected(pressedIndex));
    },
    [onOpenSceneMenu, store],
  );
  const handleReorder = useCallback(
    (fromIndex: number, toIndex: number) => store.dispatch(reorderScene(fromIndex, toIndex)),
    [store],
  );

  function handleAdd(): void {
    runGatedAction({ type: 'addScene' }, () =>
      store.dispatch(
        editPlay((openPlay) => addScene(openPlay, sceneIndex), { nextSceneIndex: sceneIndex + 1 }),
      ),
    );
  }

  return (
    <View className="shrink flex-row items-center gap-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="shrink grow-0"
        contentContainerClassName="py-0.5"
        onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
        onScroll={(event) =>
          setFirstVisibleIndex(Math.floor(event.nativeEvent.contentOffset.x / itemWidth))
        }
        scrollEventThrottle={16}
        onContentSizeChange={centreCurrentScene}
      >
        {play.scenes.map((scene, index) => (
          <ReorderableItem
            key={scene.id}
            index={index}
            itemCount={play.scenes.length}
            itemWidth={itemWidth}
            drag={drag}
            onReorder={handleReorder}
          >
            <SceneThumbnail
              format={play.format}
              courtSide={play.courtSide}
              scene={scene}
              sceneIndex={index}
              width={thumbnailWidth}
              isCurrent={index === sceneIndex}
              isDrawn={index >= firstDrawnIndex && index <= lastDrawnIndex}
              onPress={handlePress}
            />
          </ReorderableItem>
        ))}
      </ScrollView>
      <Pressable
        role="button"
        aria-label="Add scene"
        onPress={handleAdd}
        className="h-11 w-11 items-center justify-center rounded-control border border-dashed border-foreground-secondary active:opacity-60"
      >
        <Icon name="plus" colour="brand" />
      </Pressable>
    </View>
  );
}
