import type { ReactElement } from 'react';
import { View } from 'react-native';

import { JerseyNumber } from '@/components/squad/JerseyNumber';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import {
  describeSeasonDelta,
  describeSeasonTotals,
  type SeasonRow,
} from '@/domain/rotation/season';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface SeasonListItemProps {
  row: SeasonRow;
  shortName: string;
  colour: string;
  /** The delta that fills one half of the bar. */
  scaleMinutes: number;
}

function formatSignedMinutes(minutes: number): string {
  if (minutes === 0) return '0';
  return minutes > 0 ? `+${minutes}` : `−${-minutes}`;
}

export function SeasonListItem({
  row,
  shortName,
  colour,
  scaleMinutes,
}: SeasonListItemProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const deltaMinutes = Math.sign(row.deltaMinutes) * Math.round(Math.abs(row.deltaMinutes));
  const totalsText = describeSeasonTotals(row);
  return (
    <View
      accessible
      aria-label={`${row.player.name}, ${totalsText}, ${describeSeasonDelta(row.deltaMinutes)}`}
      className="flex-row items-center gap-3 px-3 py-2.5"
    >
      <JerseyNumber number={row.player.number} colour={colour} />
      <View className={`flex-1 gap-1.5 ${isNarrow ? '' : 'flex-row items-center justify-between'}`}>
        <View className="shrink">
          <Text variant="heading-sm" numberOfLines={2}>
            {shortName}
          </Text>
          <Text variant="footnote" colour="foreground-secondary">
            {totalsText}
          </Text>
        </View>
        <View
          className={`h-2.5 overflow-hidden rounded-full bg-control ${isNarrow ? '' : 'w-5/12'}`}
        >
          <View
            className={`absolute h-full min-w-0.5 ${deltaMinutes < 0 ? 'right-1/2 bg-accent' : 'left-1/2 bg-brand'}`}
            style={{ width: `${(50 * Math.abs(deltaMinutes)) / scaleMinutes}%` }}
          />
        </View>
      </View>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="min-w-9 text-right"
      >
        {formatSignedMinutes(deltaMinutes)}
      </Text>
    </View>
  );
}
