import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SeasonSwitch } from '@/components/squad/SeasonSwitch';
import { Text } from '@/components/ui/Text';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { FORMAT_LABELS } from '@/domain/format';
import { formatGameDate } from '@/domain/game/gameDate';
import { formatPeriods } from '@/domain/game/gameSettings';
import { getPlanState } from '@/domain/rotation/planState';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

import { AvailabilityList } from './AvailabilityList';
import { GridBody } from './grid/GridBody';
import { GridHeader } from './grid/GridHeader';
import { getGridLayout } from './grid/gridLayout';
import { PlanSummary } from './PlanSummary';

export type PlanTab = 'players' | 'rotation';

const GRID_HEADER_CHILD_INDEX = 1;

interface PlanBodyProps {
  game: GameRecord;
  squad: SquadRecord;
  tab: PlanTab;
  onChangeTab: (tab: PlanTab) => void;
}

export function PlanBody({ game, squad, tab, onChangeTab }: PlanBodyProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [screenWidth, setScreenWidth] = useState(windowWidth);
  const gridScrollX = useSharedValue(0);

  const layout = getGridLayout({ game, screenWidth, fontScale });
  const isGridVisible = tab === 'rotation' && getPlanState(game).type !== 'blocked';
  const details = [
    formatGameDate(game.date),
    squad.name,
    FORMAT_LABELS[game.format],
    formatPeriods(game),
  ];

  return (
    <ScrollView
      stickyHeaderIndices={[GRID_HEADER_CHILD_INDEX]}
      onLayout={(event) => setScreenWidth(event.nativeEvent.layout.width)}
      contentContainerClassName="px-4 pb-4"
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
        {tab === 'players' && squad.players.length > 0 ? (
          <AvailabilityList game={game} squad={squad} />
        ) : (
          <PlanSummary game={game} squad={squad} onShowPlayers={() => onChangeTab('players')} />
        )}
      </View>
      <View>
        {isGridVisible && <GridHeader game={game} layout={layout} scrollX={gridScrollX} />}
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
          />
          <SeasonSwitch squad={squad} />
        </View>
      )}
    </ScrollView>
  );
}
