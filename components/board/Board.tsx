import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlayMetadata } from '@/store/board/boardSelectors';

import { getBoardLayout } from './boardLayout';
import { CourtArea } from './court/CourtArea';
import { BoardHeader } from './header/BoardHeader';
import { OptionBar } from './scenes/OptionBar';
import { SceneBar } from './scenes/SceneBar';
import { BoardSheets } from './sheets/BoardSheets';
import { Slot } from './slot/Slot';
import { Toolbar } from './toolbar/Toolbar';

/** The parts that show scenes select them themselves, so an edit renders only those. */
export function Board({ play }: { play: PlayMetadata }): ReactElement {
  const insets = useSafeAreaInsets();
  const { id, name, format, courtSide, options } = play;
  const layout = getBoardLayout(useWindowDimensions(), insets, play);
  const { isLandscape } = layout;

  const sceneDetails = (
    <View className={isLandscape ? 'px-1' : 'px-3'}>
      {options.length > 0 && <OptionBar options={options} />}
      <View style={{ height: layout.slotHeight }}>
        <Slot isCompact={layout.isSlotCompact} />
      </View>
    </View>
  );
  const toolbar = <Toolbar buttonWidth={layout.toolButtonWidth} />;

  // The court and the sheets keep their place in the tree, so rotating the device loses no input.
  return (
    <>
      <BoardHeader
        playId={id}
        name={name}
        format={format}
        courtSide={courtSide}
        isLandscape={isLandscape}
      />
      <View
        className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}
        style={{ paddingBottom: isLandscape ? insets.bottom : 0 }}
      >
        <CourtArea format={format} courtSide={courtSide} />
        {isLandscape ? (
          <View style={{ width: layout.controlsWidth }}>
            <ScrollView className="grow-0" alwaysBounceVertical={false}>
              {sceneDetails}
              {toolbar}
            </ScrollView>
            <SceneBar isNarrow={layout.isNarrow} className="px-1" />
          </View>
        ) : (
          <View>
            {sceneDetails}
            <SceneBar
              isNarrow={layout.isNarrow}
              className={`px-3 ${layout.isSlotCompact ? '' : 'py-1'}`}
            />
            <View
              className="border-t border-divider bg-card"
              style={{ paddingBottom: insets.bottom }}
            >
              {toolbar}
            </View>
          </View>
        )}
      </View>
      <BoardSheets />
    </>
  );
}
