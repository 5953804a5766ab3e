import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Play } from '@/domain/schemas/play';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSelectedDrawing } from '@/store/board/boardSelectors';

import { CourtArea } from './court/CourtArea';
import { BoardHeader } from './header/BoardHeader';
import { ScenePanel } from './scenes/ScenePanel';
import { Toolbar } from './toolbar/Toolbar';

// In points.
const TOOLBAR_PADDING = 4;
const SIDE_PANEL_WIDTH = 248;
const MIN_SINGLE_ROW_TOOLBAR_WIDTH = 740;

/** The 14 toolbar buttons take three rows beside the court, and one or two rows below it. */
function getToolButtonWidth(windowWidth: number, isLandscape: boolean): number {
  if (isLandscape) return (SIDE_PANEL_WIDTH - 2 * TOOLBAR_PADDING) / 5;
  const columnCount = windowWidth >= MIN_SINGLE_ROW_TOOLBAR_WIDTH ? 14 : 7;
  return Math.floor((windowWidth - 2 * TOOLBAR_PADDING) / columnCount);
}

export function Board({ play }: { play: Play }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sceneIndex = useAppSelector((state) => state.board.sceneIndex);
  const selectedDrawing = useAppSelector(selectSelectedDrawing);
  const isLandscape = width > height;
  const scenePanel = (
    <ScenePanel
      play={play}
      sceneIndex={sceneIndex}
      selectedDrawing={selectedDrawing}
      isLandscape={isLandscape}
    />
  );
  const toolbar = (
    <View style={{ padding: TOOLBAR_PADDING }}>
      <Toolbar buttonWidth={getToolButtonWidth(width, isLandscape)} />
    </View>
  );

  return (
    <>
      <BoardHeader play={play} isLandscape={isLandscape} />
      <View
        className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}
        style={{ paddingBottom: isLandscape ? insets.bottom : 0 }}
      >
        <CourtArea play={play} sceneIndex={sceneIndex} selectedDrawing={selectedDrawing} />
        {isLandscape ? (
          <ScrollView
            className="grow-0"
            alwaysBounceVertical={false}
            style={{ width: SIDE_PANEL_WIDTH }}
          >
            {toolbar}
            {scenePanel}
          </ScrollView>
        ) : (
          <View>
            {scenePanel}
            <View
              className="border-t border-divider bg-card"
              style={{ paddingBottom: insets.bottom }}
            >
              {toolbar}
            </View>
          </View>
        )}
      </View>
    </>
  );
}
