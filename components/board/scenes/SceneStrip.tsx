import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import {
  type CellRendererProps,
  FlatList,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { clampValue } from '@/domain/geometry/points';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import {
  selectOpenPlay,
  selectShownSceneIndices,
  selectStripIndex,
} from '@/store/board/boardSelectors';
import { moveShownScene } from '@/store/board/sceneThunks';
import type { RootState } from '@/store/rootReducer';

import { type CellDrag, useReorderGesture } from './cellReordering';
import { SceneThumbnail } from './SceneThumbnail';

// In points.
const CELL_WIDTH = 55;
const WIDE_CELL_WIDTH = 83;
/** How much of each neighbour the strip keeps in view beside the current scene. */
const NEIGHBOUR_MARGIN = 28;

/** The rendered part of the list, in strip widths, and the cells that fill it on a phone. */
const WINDOW_SIZE = 2;
const INITIAL_CELL_COUNT = 5;

function selectShownSceneIds(state: RootState): string[] {
  const scenes = selectOpenPlay(state)?.scenes ?? [];
  return selectShownSceneIndices(state).flatMap((index) => scenes[index]?.id ?? []);
}

/** Makes the thumbnails siblings, so that the `zIndex` of a dragged one lifts it above the others. */
function UnwrappedCell({ children }: CellRendererProps<string>): ReactNode {
  return children;
}

/** Each thumbnail reads its own scene, so an edit within a scene does not render the list. */
export function SceneStrip({ isNarrow }: { isNarrow: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const sceneIds = useAppSelector(selectShownSceneIds, shallowEqual);
  const currentIndex = useAppSelector(selectStripIndex);
  const isFullCourt = useAppSelector((state) => selectOpenPlay(state)?.courtSide === 'FULL');
  const cellWidth = isFullCourt && !isNarrow ? WIDE_CELL_WIDTH : CELL_WIDTH;
  const listRef = useRef<FlatList<string>>(null);
  const viewport = useRef({ offset: 0, width: 0 });
  const drag = useSharedValue<CellDrag | null>(null);
  const scrollOffset = useSharedValue(0);

  const cells = useMemo(() => ({ cellWidth, drag }), [cellWidth, drag]);
  const onReorder = useCallback(
    (fromIndex: number, toIndex: number) => dispatch(moveShownScene(fromIndex, toIndex)),
    [dispatch],
  );
  const gesture = useReorderGesture({ ...cells, scrollOffset, onReorder });
  const renderThumbnail = useCallback(
    ({ item, index }: ListRenderItemInfo<string>) => (
      <SceneThumbnail sceneId={item} stripIndex={index} cells={cells} />
    ),
    [cells],
  );
  const scrollToCurrentScene = useCallback(() => {
    const { offset, width } = viewport.current;
    const margin = clampValue((width - cellWidth) / 2, 0, NEIGHBOUR_MARGIN);
    const cellOffset = currentIndex * cellWidth;
    const minOffset =
      Math.min(cellOffset + cellWidth + margin, sceneIds.length * cellWidth) - width;
    const nextOffset = Math.max(0, Math.min(Math.max(offset, minOffset), cellOffset - margin));
    if (nextOffset !== offset) listRef.current?.scrollToOffset({ offset: nextOffset });
  }, [cellWidth, currentIndex, sceneIds.length]);
  useEffect(scrollToCurrentScene, [scrollToCurrentScene]);

  function handleLayout(event: LayoutChangeEvent): void {
    viewport.current.width = event.nativeEvent.layout.width;
    scrollToCurrentScene();
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    viewport.current.offset = event.nativeEvent.contentOffset.x;
    scrollOffset.set(viewport.current.offset);
  }

  return (
    <GestureDetector gesture={gesture}>
      <FlatList
        ref={listRef}
        testID="scene-strip"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        data={sceneIds}
        keyExtractor={String}
        renderItem={renderThumbnail}
        CellRendererComponent={UnwrappedCell}
        getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialNumToRender={INITIAL_CELL_COUNT}
        windowSize={WINDOW_SIZE}
        // Android clips by layout position, and would hide a cell that a drag moves into view.
        removeClippedSubviews={false}
        onLayout={handleLayout}
        onScroll={handleScroll}
        onContentSizeChange={scrollToCurrentScene}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  content: { paddingVertical: 2 },
});
