import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ResolvedSceneThumbnail } from '@/components/diagram/PlayThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectOpenPlay, selectResolvedScenes } from '@/store/board/boardSelectors';
import { pressScene } from '@/store/board/sceneThunks';
import type { RootState } from '@/store/rootReducer';

import { type ReorderableCells, useReorderStyle } from './cellReordering';

// In points.
const PICTURE_HEIGHT = 44;
/** The selection border and its padding on both sides. */
const FRAME_WIDTH = 8;

interface ScenePictureProps {
  sceneId: string;
  width: number;
}

/** Returns -1 for a deleted scene, whose thumbnail reads the store once more before it unmounts. */
function selectSceneIndex(state: RootState, sceneId: string): number {
  return selectOpenPlay(state)?.scenes.findIndex(({ id }) => id === sceneId) ?? -1;
}

const ScenePicture = memo(function ScenePicture({
  sceneId,
  width,
}: ScenePictureProps): ReactElement | null {
  const resolved = useAppSelector(
    (state) => selectResolvedScenes(state)[selectSceneIndex(state, sceneId)],
    (first, second) =>
      first?.scene.tokens === second?.scene.tokens &&
      first?.scene.drawings === second?.scene.drawings,
  );
  if (!resolved) return null;
  return <ResolvedSceneThumbnail resolved={resolved} width={width} height={PICTURE_HEIGHT} />;
});

interface SceneThumbnailProps {
  sceneId: string;
  stripIndex: number;
  cells: ReorderableCells;
}

/** A new scene renumbers those after it, so this has plain styles, which render faster. */
export const SceneThumbnail = memo(function SceneThumbnail({
  sceneId,
  stripIndex,
  cells,
}: SceneThumbnailProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(
    (state) => selectSceneIndex(state, sceneId) === state.board.sceneIndex,
  );
  const hasBlockedAction = useAppSelector((state) =>
    selectResolvedScenes(state)[selectSceneIndex(state, sceneId)]?.actions.some(
      (action) => action.isBlocked,
    ),
  );
  const reorderStyle = useReorderStyle(stripIndex, cells);
  const sceneNumber = stripIndex + 1;

  return (
    <Animated.View style={reorderStyle}>
      <Pressable
        cssInterop={false}
        role="button"
        aria-label={`Scene ${sceneNumber}`}
        aria-valuetext={hasBlockedAction ? "Has an action that can't happen" : undefined}
        aria-selected={isCurrent}
        accessibilityHint={isCurrent ? "Opens the scene's actions" : undefined}
        onPress={() => dispatch(pressScene(stripIndex))}
        style={({ pressed }) => [
          styles.frame,
          isCurrent && styles.current,
          pressed && styles.pressed,
        ]}
      >
        <ScenePicture sceneId={sceneId} width={cells.cellWidth - FRAME_WIDTH} />
        <Text variant="caption" allowFontScaling={false} style={styles.sceneNumber}>
          {sceneNumber}
        </Text>
        {hasBlockedAction && (
          <View className="absolute right-0 top-0 h-[18px] w-[18px] items-center justify-center rounded-full bg-warning">
            <Icon name="exclamation-thick" size={13} colour="card" />
          </View>
        )}
      </Pressable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: { borderColor: 'transparent', borderRadius: 8, borderWidth: 2, padding: 2 },
  current: { borderColor: colours.brand },
  pressed: { opacity: 0.6 },
  sceneNumber: {
    backgroundColor: colours.card,
    borderRadius: 6,
    bottom: 2,
    left: 2,
    minWidth: 16,
    overflow: 'hidden',
    paddingHorizontal: 4,
    paddingVertical: 1,
    position: 'absolute',
    textAlign: 'center',
  },
});
