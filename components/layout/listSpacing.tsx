import type { ReactElement } from 'react';
import { View } from 'react-native';

const ROW_SPACING = 8;

export function RowSeparator(): ReactElement {
  return <View style={{ height: ROW_SPACING }} />;
}

/**
 * Spaces the rows of a FlatList. A `gap` belongs to no cell, and a list whose render window ends in
 * one renders every item.
 */
export const LIST_SPACING_PROPS = {
  ItemSeparatorComponent: RowSeparator,
  ListHeaderComponentStyle: { marginBottom: ROW_SPACING },
  ListFooterComponentStyle: { marginTop: ROW_SPACING },
};
