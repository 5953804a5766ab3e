import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { FORMAT_OPTIONS } from '@/domain/format';
import type { PlayFilter } from '@/domain/playbook/playFilter';

interface PlayFilterBarProps {
  filter: PlayFilter;
  tags: string[];
  onChange: (filter: PlayFilter) => void;
}

const FORMAT_FILTER_OPTIONS = [{ value: null, label: 'All' }, ...FORMAT_OPTIONS];

export function PlayFilterBar({ filter, tags, onChange }: PlayFilterBarProps): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-64">
          <SearchField
            label="Search plays"
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </View>
        <ToggleGroup
          label="Format"
          options={FORMAT_FILTER_OPTIONS}
          value={filter.format}
          onChange={(format) => onChange({ ...filter, format })}
          className="grow basis-52"
        />
      </View>
      {tags.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 -mb-1.5 mt-0.5"
          contentContainerClassName="gap-2 px-4"
        >
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Tag ${tag}`}
              isSelected={tag === filter.tag}
              onPress={() => onChange({ ...filter, tag: tag === filter.tag ? null : tag })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
