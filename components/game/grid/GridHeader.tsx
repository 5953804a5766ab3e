import type { ReactElement } from 'react';
import { View } from 'react-native';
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
}

export function GridHeader({ game, layout, scrollX }: GridHeaderProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const columnsWidth = game.lineups.length * layout.columnWidth;
  return (
    // The opaque background hides the rows that pass behind the rounded corners.
    <View className="bg-background">
      <View
        className="flex-row items-center rounded-t-card border border-divider bg-card"
        style={{ height: layout.rowHeight }}
      >
        <GridText
          variant="footnote"
          weight="semibold"
          colour="foreground-secondary"
          className="flex-1 pl-2.5 uppercase"
        >
          Player
        </GridText>
        <View className="overflow-hidden" style={{ width: layout.viewportWidth }}>
          <Animated.View style={[{ flexDirection: 'row', width: columnsWidth }, scrollStyle]}>
            {game.lineups.map((lineup, columnIndex) => (
              <ColumnHeading
                key={columnIndex}
                label={getColumnLabel(game, columnIndex)}
                playerCount={lineup.length}
                lineupSize={LINEUP_SIZES[game.format]}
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
  label: string;
  playerCount: number;
  lineupSize: number;
}

function ColumnHeading({ label, playerCount, lineupSize }: ColumnHeadingProps): ReactElement {
  const isInvalid = playerCount !== lineupSize;
  return (
    <View
      accessible
      aria-label={`${isInvalid ? 'Warning: ' : ''}${label} has ${playerCount} of ${lineupSize} players`}
      className={`mx-[3px] flex-1 items-center justify-center rounded-control py-0.5 ${isInvalid ? 'bg-warning-soft' : ''}`}
    >
      <GridText
        variant="footnote"
        weight="semibold"
        colour={isInvalid ? 'warning' : 'foreground-secondary'}
      >
        {label}
      </GridText>
      {isInvalid && (
        <View className="flex-row items-center gap-px">
          <Icon name="alert" size={10} colour="warning" />
          <GridText variant="caption" colour="warning">
            {playerCount}/{lineupSize}
          </GridText>
        </View>
      )}
    </View>
  );
}
