import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SeasonSwitch } from '@/components/squad/SeasonSwitch';
import { Text } from '@/components/ui/Text';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { SCREEN_PADDING } from '@/constants/layout';
import { FORMAT_LABELS } from '@/domain/format';
import { formatGameDate } from '@/domain/game/gameDate';
import { formatPeriods } from '@/domain/game/gameSettings';
import { getColumnCount } from '@/domain/rotation/columns';
import { isPlanBlocked } from '@/domain/rotation/planState';
import type { Game } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { useAppStore } from '@/hooks/storeHooks';
import { selectHasLineups } from '@/store/games/gameSelectors';

import { AvailabilityList } from './AvailabilityList';
import { ColumnSheet } from './ColumnSheet';
import { GridBody } from './grid/GridBody';
import { GridHeader } from './grid/GridHeader';
import { getGridLayout } from './grid/gridLayout';
import { PlanFooter } from './PlanFooter';
import { PlanNotice } from './PlanNotice';
import { PlanSummary } from './PlanSummary';
import { PlayerRangeSheet } from './PlayerRangeSheet';

type PlanTab = 'players' | 'rotation';

const GRID_HEADER_CHILD_INDEX = 1;
/** The height, in points, of a one-line notice and its margins. */
const MIN_NOTICE_HEIGHT = 64;

interface PlanBodyProps {
  game: Game;
  squad: SquadRecord;
}

export function PlanBody({ game, squad }: PlanBodyProps): ReactElement {
  const store = useAppStore();
  // A new plan starts with availability.
  const [tab, setTab] = useState((): PlanTab =>
    selectHasLineups(store.getState(), game.id) || isPlanBlocked(game) ? 'rotation' : 'players',
  );
  const showRotation = useCallback(() => setTab('rotation'), []);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [screenWidth, setScreenWidth] = useState(windowWidth);
  // The notice floats over padding that never shrinks, so no cell moves when it comes or goes.
  const [maxNoticeHeight, setMaxNoticeHeight] = useState(MIN_NOTICE_HEIGHT);
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const [selectedColumnIndex, setSelectedColumnIndex] = useState<number | null>(null);
  const gridScrollX = useSharedValue(0);
  const [gridResetCount, setGridResetCount] = useState(0);

  const layout = useMemo(
    () => getGridLayout({ game, screenWidth, fontScale }),
    [game, screenWidth, fontScale],
  );
  const isListVisible = tab === 'players' && squad.players.length > 0;
  const isGridVisible = tab === 'rotation' && !isPlanBlocked(game);
  // The grid mounts hidden after the first frame, so that Balance minutes has only to fill it.
  const isPastFirstRender = useDeferredValue(true, false);
  const isGridMounted = isGridVisible || isPastFirstRender;
  const details = [
    formatGameDate(game.date),
    squad.name,
    FORMAT_LABELS[game.format],
    formatPeriods(game),
  ];

  function handleChangeTab(nextTab: PlanTab): void {
    // A hidden native scroll view can lose its offset without an event, which the headings need.
    if (gridScrollX.get() !== 0) setGridResetCount(gridResetCount + 1);
    setTab(nextTab);
  }

  return (
    <>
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
              onChange={handleChangeTab}
            />
            {isListVisible ? (
              <AvailabilityList game={game} squad={squad} onSelectPlayer={setSelectedPlayer} />
            ) : (
              <PlanSummary gameId={game.id} squad={squad} onShowPlayers={() => setTab('players')} />
            )}
          </View>
          <View>
            {isGridMounted && (
              <View className={isGridVisible ? '' : 'hidden'}>
                <GridHeader
                  game={game}
                  layout={layout}
                  scrollX={gridScrollX}
                  onSelectColumn={setSelectedColumnIndex}
                />
              </View>
            )}
          </View>
          {isGridMounted && (
            <View className={isGridVisible ? 'gap-2' : 'hidden'}>
              <GridBody
                // A native scroll view keeps an offset that its new size no longer allows.
                key={`${getColumnCount(game)} columns in ${layout.viewportWidth}, reset ${gridResetCount}`}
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
            <PlanNotice gameId={game.id} squad={squad} onPlanned={showRotation} />
          )}
        </View>
      </View>
      <PlanFooter game={game} onPlanned={showRotation} />
      {selectedPlayer && (
        <PlayerRangeSheet
          gameId={game.id}
          player={selectedPlayer}
          onRebalanced={showRotation}
          onClose={() => setSelectedPlayer(null)}
        />
      )}
      {selectedColumnIndex !== null && (
        <ColumnSheet
          gameId={game.id}
          columnIndex={selectedColumnIndex}
          onClose={() => setSelectedColumnIndex(null)}
        />
      )}
    </>
  );
}
