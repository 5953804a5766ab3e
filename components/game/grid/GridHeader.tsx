import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { LINEUP_SIZES } from '@/domain/format';
import { getColumnCount, getColumnLabel, listColumnIndices } from '@/domain/rotation/columns';
import type { Game } from '@/domain/schemas/game';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectHasLineups, selectLineup } from '@/store/games/gameSelectors';

import type { GridLayout } from './gridLayout';
import { GridText } from './GridText';

interface GridHeaderProps {
  game: Game;
  layout: GridLayout;
  /** The horizontal scroll offset of the grid's body, which the column headings follow. */
  scrollX: SharedValue<number>;
  onSelectColumn: (columnIndex: number) => void;
}

export const GridHeader = memo(function GridHeader({
  game,
  layout,
  scrollX,
  onSelectColumn,
}: GridHeaderProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const columnsWidth = getColumnCount(game) * layout.columnWidth;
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
            {listColumnIndices(game).map((columnIndex) => (
              <ColumnHeading
                key={columnIndex}
                game={game}
                columnIndex={columnIndex}
                onPress={() => onSelectColumn(columnIndex)}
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
});

interface ColumnHeadingProps {
  game: Game;
  columnIndex: number;
  onPress: () => void;
}

function ColumnHeading({ game, columnIndex, onPress }: ColumnHeadingProps): ReactElement {
  const playerCount = useAppSelector((state) => selectLineup(state, game.id, columnIndex).length);
  const isPlanStarted = useAppSelector((state) => selectHasLineups(state, game.id));
  const label = getColumnLabel(game, columnIndex);
  const lineupSize = LINEUP_SIZES[game.format];
  const isInvalid = isPlanStarted && playerCount !== lineupSize;
  return (
    <Pressable
      role="button"
      aria-label={`${isInvalid ? 'Warning: ' : ''}${label} has ${playerCount} of ${lineupSize} players`}
      accessibilityHint="Rebalance from here, or send to the board"
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-control active:opacity-60 ${isInvalid ? 'bg-warning-soft' : 'flex-row'}`}
    >
      <ColumnTitle label={label} warningText={isInvalid ? `${playerCount}/${lineupSize}` : null} />
    </Pressable>
  );
}

const ColumnTitle = memo(function ColumnTitle({
  label,
  warningText,
}: {
  label: string;
  warningText: string | null;
}): ReactElement {
  return (
    <>
      <GridText variant="footnote" weight="semibold" colour={warningText ? 'warning' : 'brand'}>
        {label}
      </GridText>
      {warningText ? (
        <GridText variant="caption" colour="warning">
          {warningText}
        </GridText>
      ) : (
        <Icon name="menu-down" size={14} colour="brand" />
      )}
    </>
  );
});
