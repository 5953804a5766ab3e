import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { getAvailablePlayers } from '@/domain/game/planEdits';
import { listColumnIndices } from '@/domain/rotation/columns';
import { describeSeasonDelta } from '@/domain/rotation/season';
import type { Game } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { getShortNames } from '@/domain/squad/players';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSeasonMinuteDeltas } from '@/store/games/gameSelectors';

import type { GridLayout } from './gridLayout';
import { GridText } from './GridText';
import { LineupColumn } from './LineupColumn';
import { MinutesCell, NameCell } from './PlayerCells';

/** In viewport widths: the visible columns, and half as many again on each side. */
const RENDERED_WINDOW_SIZE = 2;

interface GridBodyProps {
  game: Game;
  squad: SquadRecord;
  layout: GridLayout;
  /** Receives the horizontal scroll offset of the lineup columns. */
  scrollX: SharedValue<number>;
  onSelectPlayer: (player: Player) => void;
}

/** The lineup columns scroll sideways between the fixed names and minutes. */
export const GridBody = memo(function GridBody({
  game,
  squad,
  layout,
  scrollX,
  onSelectPlayer,
}: GridBodyProps): ReactElement {
  const seasonDeltas = useAppSelector(
    (state) => selectSeasonMinuteDeltas(state, game),
    shallowEqual,
  );
  const players = getAvailablePlayers(game, squad);
  const shortNames = getShortNames(players);
  const { columnWidth, rowHeight, viewportWidth, isScrollable } = layout;
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  // A new scroll view starts at offset 0 without a scroll event.
  useEffect(() => scrollX.set(0), [scrollX]);

  return (
    <View className="flex-row rounded-b-card border border-t-0 border-divider bg-card">
      <View className={`flex-1 border-divider pt-1 ${isScrollable ? 'border-r' : ''}`}>
        {players.map((player) => (
          <NameCell
            key={player.id}
            player={player}
            shortName={shortNames.get(player.id) ?? player.name}
            isStarter={game.starterIds.includes(player.id)}
            isPositionVisible={layout.isPositionVisible}
            seasonText={seasonDeltas && describeSeasonDelta(seasonDeltas[player.id] ?? 0)}
            height={rowHeight}
            onPress={onSelectPlayer}
          />
        ))}
        <View
          aria-hidden
          className="mt-1 justify-center border-t border-divider pl-2.5"
          style={{ height: rowHeight }}
        >
          <GridText colour="foreground-secondary" numberOfLines={2}>
            Send to board
          </GridText>
        </View>
      </View>
      <View style={{ width: viewportWidth }}>
        <Animated.FlatList
          horizontal
          data={listColumnIndices(game)}
          renderItem={({ index }) => (
            <LineupColumn game={game} columnIndex={index} players={players} layout={layout} />
          )}
          getItemLayout={(_data, index) => ({
            index,
            length: columnWidth,
            offset: index * columnWidth,
          })}
          initialNumToRender={Math.ceil(viewportWidth / columnWidth)}
          windowSize={RENDERED_WINDOW_SIZE}
          scrollEnabled={isScrollable}
          onScroll={handleScroll}
        />
      </View>
      <View
        className={`border-divider pt-1 ${isScrollable ? 'border-l' : ''}`}
        style={{ width: layout.minutesWidth }}
      >
        <View
          className="items-end justify-around pr-2.5"
          style={{ height: players.length * rowHeight }}
        >
          {players.map((player) => (
            <MinutesCell key={player.id} gameId={game.id} player={player} />
          ))}
        </View>
        <View className="mt-1 h-px bg-divider" />
      </View>
    </View>
  );
});
