import { memo, type Dispatch, type ReactElement, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';

import { ChipRow } from '@/components/layout/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { FORMAT_OPTIONS } from '@/domain/format';
import type { PlayFilter } from '@/domain/playbook/playFilter';

interface PlayFilterBarProps {
  filter: PlayFilter;
  tags: string[];
  setFilter: Dispatch<SetStateAction<PlayFilter>>;
  /** Buttons that follow the format toggle. */
  children?: ReactNode;
}

const FORMAT_FILTER_OPTIONS = [{ value: null, label: 'All' }, ...FORMAT_OPTIONS];

const FormatFilter = memo(function FormatFilter({
  format,
  setFilter,
}: Pick<PlayFilter, 'format'> & Pick<PlayFilterBarProps, 'setFilter'>): ReactElement {
  return (
    <ToggleGroup
      label="Format"
      options={FORMAT_FILTER_OPTIONS}
      value={format}
      onChange={(nextFormat) => setFilter((filter) => ({ ...filter, format: nextFormat }))}
      className="grow"
    />
  );
});

const TagFilter = memo(function TagFilter({
  tags,
  tag: selectedTag,
  setFilter,
}: Pick<PlayFilter, 'tag'> & Pick<PlayFilterBarProps, 'tags' | 'setFilter'>): ReactElement {
  return (
    <ChipRow>
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={`Tag ${tag}`}
          isSelected={tag === selectedTag}
          onPress={() =>
            setFilter((filter) => ({ ...filter, tag: tag === selectedTag ? null : tag }))
          }
        />
      ))}
    </ChipRow>
  );
});

export function PlayFilterBar({
  filter,
  tags,
  setFilter,
  children,
}: PlayFilterBarProps): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-64">
          <SearchField
            label="Search plays"
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
        </View>
        <View className="grow basis-72 flex-row items-center gap-1">
          <FormatFilter format={filter.format} setFilter={setFilter} />
          {children}
        </View>
      </View>
      {tags.length > 0 && <TagFilter tags={tags} tag={filter.tag} setFilter={setFilter} />}
    </View>
  );
}
