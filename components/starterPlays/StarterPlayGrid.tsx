import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ChipRow } from '@/components/layout/ChipRow';
import { useSearchListProps } from '@/components/playbook/useSearchListProps';
import { EmptyCard } from '@/components/shared/EmptyPlaceholder';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import {
  EMPTY_STARTER_FILTER,
  filterStarterPlays,
  type StarterPlayFilter,
} from '@/domain/playbook/starterPlayFilter';
import { CATEGORY_LABELS } from '@/domain/starterPlays/playScript';
import { listStarterPlays, type StarterPlay } from '@/domain/starterPlays/starterPlays';

import { StarterPlayTile, useTileLayout } from './StarterPlayTile';

interface StarterPlayGridProps {
  filter: StarterPlayFilter;
  onChangeFilter: (filter: StarterPlayFilter) => void;
}

const CATEGORIES = [null, ...new Set(listStarterPlays().map(({ category }) => category))];

function FilterBar({ filter, onChangeFilter }: StarterPlayGridProps): ReactElement {
  return (
    <View>
      <SearchField
        label="Search starter plays"
        value={filter.query}
        onChangeText={(query) => onChangeFilter({ ...filter, query })}
      />
      <ChipRow>
        {CATEGORIES.map((category) => (
          <Chip
            key={category ?? 'all'}
            label={category ? CATEGORY_LABELS[category] : 'All'}
            isSelected={category === filter.category}
            onPress={() => onChangeFilter({ ...filter, category })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function StarterPlayGrid({ filter, onChangeFilter }: StarterPlayGridProps): ReactElement {
  const { columnCount, tileWidth } = useTileLayout();
  // Building the plays of new results must not delay the next keystroke.
  const deferredFilter = useDeferredValue(filter);
  const starterPlays = useMemo(() => filterStarterPlays(deferredFilter), [deferredFilter]);
  const listProps = useSearchListProps(
    <FilterBar filter={filter} onChangeFilter={onChangeFilter} />,
  );
  const listRef = useRef<FlatList<StarterPlay>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      // A mounted FlatList cannot change `numColumns`.
      key={columnCount}
      ref={listRef}
      {...listProps}
      data={starterPlays}
      numColumns={columnCount}
      columnWrapperClassName={columnCount > 1 ? 'gap-2' : undefined}
      // Each tile builds its play, so the grid renders less far ahead than a list.
      windowSize={Math.min(listProps.windowSize, 3)}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      ListEmptyComponent={
        <EmptyCard
          title="No starter plays match"
          message="Try another name or category."
          action={{
            label: 'Show all starter plays',
            onPress: () => onChangeFilter(EMPTY_STARTER_FILTER),
          }}
        />
      }
      renderItem={({ item }) => <StarterPlayTile starterPlay={item} width={tileWidth} />}
    />
  );
}
