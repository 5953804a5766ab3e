import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CompactFontScale, Text } from '@/components/ui/Text';
import { removeDuplicates } from '@/domain/arrays';
import type { Play } from '@/domain/schemas/play';

interface SelectionHeaderProps {
  selectedIds: string[];
  /** The plays that "Select all" adds to the selection. */
  listedPlays: Play[];
  /** Null ends selection mode. */
  onChange: (playIds: string[] | null) => void;
}

/** Replaces the Playbook's header, at the same height, in selection mode. */
export function SelectionHeader({
  selectedIds,
  listedPlays,
  onChange,
}: SelectionHeaderProps): ReactElement {
  const allIds = removeDuplicates([...selectedIds, ...listedPlays.map((play) => play.id)]);
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 pb-3 pl-4 pr-2 pt-2">
      <CompactFontScale>
        <Text role="heading" aria-live="polite" variant="heading-md" className="grow">
          {`${selectedIds.length} selected`}
        </Text>
        {allIds.length > selectedIds.length ? (
          <Button label="Select all" variant="text" onPress={() => onChange(allIds)} />
        ) : (
          <Button label="Select none" variant="text" onPress={() => onChange([])} />
        )}
        <Button label="Done" variant="text" onPress={() => onChange(null)} />
      </CompactFontScale>
    </View>
  );
}
