import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { LINEUP_SIZES } from '@/domain/format';
import { getColumnLabel } from '@/domain/rotation/columns';
import type { GameRecord } from '@/domain/schemas/game';

import type { GridLayout } from './gridLayout';
import { GridText } from './GridText';

interface GridHeaderProps {
  game: GameRecord;
  layout: GridLayout;
  /** The horizontal scroll offset of the grid's body, which the column headings follow. */
  scrollX: SharedValue<number>;
  onSelectColumn: (columnIndex: number) => void;
}

export function GridHeader({
  game,
  layout,
  scrollX,
  onSelectColumn,
}: GridHeaderProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const columnsWidth = game.lineups.length * layout.columnWidth;
  return (
    // The opaque background hides the rows that pass behind the rounded corners.
    <View className="bg-background">
      <View className="flex-row items-center rounded-t-card border border-divider bg-card">
        <GridText
          variant="footnote"
          weight="semibold"
          colour="foreground-secondary"
          className="flex-1 pl-2.5 uppercase"
        >
          Player
        </GridText>
        <View
          className="overflow-hidden"
          style={{ width: layout.viewportWidth, height: layout.rowHeight }}
        >
          <Animated.View
            style={[{ flex: 1, flexDirection: 'row', width: columnsWidth }, scrollStyle]}
          >
            {game.lineups.map((lineup, columnIndex) => (
              <ColumnHeading
                key={columnIndex}
                columnIndex={columnIndex}
                label={getColumnLabel(game, columnIndex)}
                playerCount={lineup.length}
                lineupSize={LINEUP_SIZES[game.format]}
                onPress={onSelectColumn}
              />
            ))}
          </Animated.View>
        </View>
        <GridText
          variant="footnote"
          weight="semibold"
          colour="foreground-secondary"
          className="pr-2.5 text-right uppercase"
          style={{ width: layout.minutesWidth }}
        >
          Min
        </GridText>
      </View>
    </View>
  );
}

interface ColumnHeadingProps {
  columnIndex: number;
  label: string;
  playerCount: number;
  lineupSize: number;
  onPress: (columnIndex: number) => void;
}

const ColumnHeading = memo(function ColumnHeading({
  columnIndex,
  label,
  playerCount,
  lineupSize,
  onPress,
}: ColumnHeadingProps): ReactElement {
  const isInvalid = playerCount !== lineupSize;
  return (
    <Pressable
      role="button"
      aria-label={`${isInvalid ? 'Warning: ' : ''}${label} has ${playerCount} of ${lineupSize} players`}
      accessibilityHint="Rebalance from here, or send to the board"
      onPress={() => onPress(columnIndex)}
      className={`flex-1 items-center justify-center rounded-control active:opacity-60 ${isInvalid ? 'bg-warning-soft' : 'flex-row'}`}
    >
      <GridText variant="footnote" weight="semibold" colour={isInvalid ? 'warning' : 'brand'}>
        {label}
      </GridText>
      {isInvalid ? (
        <GridText variant="caption" colour="warning">
          {playerCount}/{lineupSize}
        </GridText>
      ) : (
        <Icon name="menu-down" size={14} colour="brand" />
      )}
    </Pressable>
  );
});
