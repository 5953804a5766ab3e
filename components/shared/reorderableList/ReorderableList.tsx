import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { RowDrag } from './dragGeometry';
import { ReorderableRow } from './ReorderableRow';

export interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** A screen reader announces a row's handle as "Reorder <label>". */
  getLabel: (item: Item) => string;
  /** Renders a row, with `dragHandle` somewhere inside it. Rows can differ in height. */
  renderItem: (item: Item, index: number, dragHandle: ReactElement) => ReactNode;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

export function useRowRenderer<Item>(
  { items, getKey, getLabel, renderItem, onReorder }: ReorderableListProps<Item>,
  drag: SharedValue<RowDrag | null>,
): (item: Item, index: number) => ReactElement {
  const heightsByKey = useSharedValue<Record<string, number>>({});
  const rowKeys = items.map(getKey);
  return function renderRow(item, index) {
    return (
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
    );
  };
}

/** A short vertical list whose rows are reordered by their drag handles. It does not scroll. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>): ReactElement {
  const drag = useSharedValue<RowDrag | null>(null);
  const renderRow = useRowRenderer(props, drag);
  return <View>{props.items.map(renderRow)}</View>;
}
