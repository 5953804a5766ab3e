import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { JerseyNumber } from '@/components/squad/JerseyNumber';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/theme';
import { formatRowErrors, type RosterRow } from '@/domain/roster/rosterRow';

interface RosterListItemProps {
  row: RosterRow;
  /** Counted from 1. */
  rowNumber: number;
  colour: string;
  onPress: () => void;
}

export function RosterListItem({
  row,
  rowNumber,
  colour,
  onPress,
}: RosterListItemProps): ReactElement {
  const hasErrors = row.errors.length > 0;
  const name = row.name ?? 'Unnamed player';
  const details = hasErrors ? formatRowErrors(row) : `number ${row.number}, ${row.position}`;
  return (
    <Pressable
      role="button"
      aria-label={`Row ${rowNumber}, ${name}, ${details}`}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3 py-2 active:opacity-60"
    >
      <JerseyNumber number={row.number} colour={hasErrors ? colours['danger-soft'] : colour} />
      <View className="flex-1">
        <Text variant="heading-sm" numberOfLines={2}>
          {name}
        </Text>
        {hasErrors && (
          <Text variant="footnote" weight="medium" colour="danger">
            Row {rowNumber} · {details}
          </Text>
        )}
      </View>
      {row.position && <Badge label={row.position} />}
      <Icon name="pencil-outline" size={18} colour="foreground-secondary" />
    </Pressable>
  );
}
