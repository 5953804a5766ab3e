import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';

import { getAvailablePlayers } from '@/domain/game/planEdits';
import { formatMinutes, getPlayerMinutes } from '@/domain/rotation/minutes';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

import type { GridLayout } from './gridLayout';
import { GridText } from './GridText';
import { LineupColumn } from './LineupColumn';
import { NameColumn } from './NameColumn';

interface GridBodyProps {
  game: GameRecord;
  squad: SquadRecord;
  layout: GridLayout;
  /** Receives the horizontal scroll offset of the lineup columns. */
  scrollX: SharedValue<number>;
}

/** The lineup columns scroll sideways between the fixed names and minutes. */
export function GridBody({ game, squad, layout, scrollX }: GridBodyProps): ReactElement {
  const players = getAvailablePlayers(game, squad);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  // A new scroll view starts at offset 0 without a scroll event.
  useEffect(() => scrollX.set(0), [scrollX]);

  return (
    <View className="flex-row rounded-b-card border border-t-0 border-divider bg-card">
      <NameColumn game={game} players={players} layout={layout} />
      <View style={{ width: layout.viewportWidth }}>
        <Animated.ScrollView horizontal scrollEnabled={layout.isScrollable} onScroll={handleScroll}>
          {game.lineups.map((_lineup, columnIndex) => (
            <LineupColumn
              key={columnIndex}
              game={game}
              columnIndex={columnIndex}
              squad={squad}
              players={players}
              layout={layout}
            />
          ))}
        </Animated.ScrollView>
      </View>
      <View
        className={`border-divider pt-1 ${layout.isScrollable ? 'border-l' : ''}`}
        style={{ width: layout.minutesWidth }}
      >
        {players.map((player) => {
          const minutes = getPlayerMinutes(game, player.id);
          return (
            <View
              key={player.id}
              className="items-end justify-center pr-2.5"
              style={{ height: layout.rowHeight }}
            >
              <GridText
                aria-label={`${player.name} plays ${formatMinutes(minutes)} minutes`}
                variant="label"
                colour={minutes === 0 ? 'warning' : 'foreground'}
              >
                {formatMinutes(minutes)}
              </GridText>
            </View>
          );
        })}
        <View className="mt-1 h-px bg-divider" />
      </View>
    </View>
  );
}
