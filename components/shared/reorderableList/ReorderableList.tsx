import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { RowDrag } from './dragGeometry';
import { ReorderableRow } from './ReorderableRow';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** A screen reader announces a row's handle as "Reorder <label>". */
  getLabel: (item: Item) => string;
  /** Renders a row, with `dragHandle` somewhere inside it. Rows can differ in height. */
  renderItem: (item: Item, index: number, dragHandle: ReactElement) => ReactNode;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

/** A vertical list whose rows are reordered by their drag handles. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>): ReactElement {
  const drag = useSharedValue<RowDrag | null>(null);
  const heightsByKey = useSharedValue<Record<string, number>>({});
  const rowKeys = items.map(getKey);
  return (
    <View>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          index={index}
          rowKey={getKey(item)}
          rowKeys={rowKeys}
          label={getLabel(item)}
          heightsByKey={heightsByKey}
          drag={drag}
          onReorder={onReorder}
          renderContent={(dragHandle) => renderItem(item, index, dragHandle)}
        />
      ))}
    </View>
  );
}
