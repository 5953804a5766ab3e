import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SeasonSwitch } from '@/components/squad/SeasonSwitch';
import { Text } from '@/components/ui/Text';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { SCREEN_PADDING } from '@/constants/layout';
import { FORMAT_LABELS } from '@/domain/format';
import { formatGameDate } from '@/domain/game/gameDate';
import { formatPeriods } from '@/domain/game/gameSettings';
import { getPlanState } from '@/domain/rotation/planState';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';

import { AvailabilityList } from './AvailabilityList';
import { ColumnSheet } from './ColumnSheet';
import { GridBody } from './grid/GridBody';
import { GridHeader } from './grid/GridHeader';
import { getGridLayout } from './grid/gridLayout';
import { PlanNotice } from './PlanNotice';
import { PlanSummary } from './PlanSummary';
import { PlayerRangeSheet } from './PlayerRangeSheet';

export type PlanTab = 'players' | 'rotation';

const GRID_HEADER_CHILD_INDEX = 1;
/** The height, in points, of a one-line notice and its margins. */
const MIN_NOTICE_HEIGHT = 64;

interface PlanBodyProps {
  game: GameRecord;
  squad: SquadRecord;
  tab: PlanTab;
  onChangeTab: (tab: PlanTab) => void;
}

export function PlanBody({ game, squad, tab, onChangeTab }: PlanBodyProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [screenWidth, setScreenWidth] = useState(windowWidth);
  // The notice floats over padding that never shrinks, so no cell moves when it comes or goes.
  const [maxNoticeHeight, setMaxNoticeHeight] = useState(MIN_NOTICE_HEIGHT);
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const [selectedColumnIndex, setSelectedColumnIndex] = useState<number | null>(null);
  const gridScrollX = useSharedValue(0);

  const layout = getGridLayout({ game, screenWidth, fontScale });
  const isListVisible = tab === 'players' && squad.players.length > 0;
  const isGridVisible = tab === 'rotation' && getPlanState(game).type !== 'blocked';
  const details = [
    formatGameDate(game.date),
    squad.name,
    FORMAT_LABELS[game.format],
    formatPeriods(game),
  ];

  function showRotation(): void {
    onChangeTab('rotation');
  }

  return (
    <View className="flex-1">
      <ScrollView
        testID="plan-scroll-view"
        stickyHeaderIndices={[GRID_HEADER_CHILD_INDEX]}
        onLayout={(event) => setScreenWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={{
          paddingBottom: maxNoticeHeight,
          paddingHorizontal: SCREEN_PADDING,
        }}
      >
        <View className="gap-2 pb-2">
          <Text colour="foreground-secondary">{details.join(' · ')}</Text>
          <ToggleGroup
            label="Game plan view"
            options={[
              {
                value: 'players',
                label: `Players (${game.availableIds.length} of ${squad.players.length})`,
              },
              { value: 'rotation', label: 'Rotation' },
            ]}
            value={tab}
            onChange={onChangeTab}
          />
          {isListVisible ? (
            <AvailabilityList game={game} squad={squad} onSelectPlayer={setSelectedPlayer} />
          ) : (
            <PlanSummary game={game} squad={squad} onShowPlayers={() => onChangeTab('players')} />
          )}
        </View>
        <View>
          {isGridVisible && (
            <GridHeader
              game={game}
              layout={layout}
              scrollX={gridScrollX}
              onSelectColumn={setSelectedColumnIndex}
            />
          )}
        </View>
        {isGridVisible && (
          <View className="gap-2">
            <GridBody
              // A native scroll view keeps an offset that its new size no longer allows.
              key={`${game.lineups.length} columns in ${layout.viewportWidth}`}
              game={game}
              squad={squad}
              layout={layout}
              scrollX={gridScrollX}
              onSelectPlayer={setSelectedPlayer}
            />
            <SeasonSwitch squad={squad} />
          </View>
        )}
      </ScrollView>
      <View
        testID="plan-notice"
        pointerEvents="box-none"
        onLayout={(event) =>
          setMaxNoticeHeight(Math.max(maxNoticeHeight, event.nativeEvent.layout.height))
        }
        className="absolute inset-x-0 bottom-0"
      >
        {(isListVisible || isGridVisible) && (
          <PlanNotice game={game} squad={squad} onPlanned={showRotation} />
        )}
      </View>
      {selectedPlayer && (
        <PlayerRangeSheet
          game={game}
          player={selectedPlayer}
          onRebalanced={showRotation}
          onClose={() => setSelectedPlayer(null)}
        />
      )}
      {selectedColumnIndex !== null && (
        <ColumnSheet
          game={game}
          columnIndex={selectedColumnIndex}
          onClose={() => setSelectedColumnIndex(null)}
        />
      )}
    </View>
  );
}
