import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { useAppSelector, useAppStore } from '@/hooks/storeHooks';
import {
  selectOpenPlay,
  selectShownSceneIndices,
  selectStripIndex,
} from '@/store/board/boardSelectors';
import { moveShownScene } from '@/store/board/sceneThunks';
import type { RootState } from '@/store/rootReducer';

import { type CellDrag, ReorderableCell, ReorderableCellsContext } from './ReorderableCell';
import { SceneThumbnail } from './SceneThumbnail';

// In points.
const HALF_COURT_CELL_WIDTH = 55;
const FULL_COURT_CELL_WIDTH = 83;
/** As many as a phone shows. A wider strip renders the others after its layout. */
const INITIAL_CELL_COUNT = 3;

function selectShownSceneIds(state: RootState): string[] {
  const scenes = selectOpenPlay(state)?.scenes ?? [];
  return selectShownSceneIndices(state).flatMap((index) => scenes[index]?.id ?? []);
}

function selectCellWidth(state: RootState): number {
  const isFullCourt = selectOpenPlay(state)?.courtSide === 'FULL';
  return isFullCourt ? FULL_COURT_CELL_WIDTH : HALF_COURT_CELL_WIDTH;
}

/** Each thumbnail reads its own scene, so an edit within a scene does not render the list. */
export function SceneStrip(): ReactElement {
  const store = useAppStore();
  const sceneIds = useAppSelector(selectShownSceneIds, shallowEqual);
  const currentIndex = useAppSelector(selectStripIndex);
  const cellWidth = useAppSelector(selectCellWidth);
  const listRef = useRef<FlatList<string>>(null);
  const drag = useSharedValue<CellDrag | null>(null);

  const cells = useMemo(
    () => ({
      cellWidth,
      drag,
      onReorder: (fromIndex: number, toIndex: number): void =>
        store.dispatch(moveShownScene(fromIndex, toIndex)),
    }),
    [cellWidth, drag, store],
  );
  const renderThumbnail = useCallback(
    ({ item, index }: ListRenderItemInfo<string>) => (
      <SceneThumbnail sceneId={item} sceneNumber={index + 1} width={cellWidth} />
    ),
    [cellWidth],
  );
  const centreCurrentScene = useCallback(() => {
    if (currentIndex >= 0) {
      listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
    }
  }, [currentIndex]);
  useEffect(centreCurrentScene, [centreCurrentScene]);

  return (
    <ReorderableCellsContext value={cells}>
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
        CellRendererComponent={ReorderableCell}
        getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialNumToRender={INITIAL_CELL_COUNT}
        windowSize={2}
        onLayout={centreCurrentScene}
        onContentSizeChange={centreCurrentScene}
      />
    </ReorderableCellsContext>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  content: { paddingVertical: 2 },
});
