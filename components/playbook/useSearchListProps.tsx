import { type ReactElement, useState } from 'react';
import { type ScrollViewProps, useWindowDimensions, View } from 'react-native';

import { LIST_SPACING_PROPS } from '@/components/layout/listSpacing';

interface SearchListProps extends ScrollViewProps {
  keyExtractor: (item: unknown, index: number) => string;
  windowSize: number;
  ListHeaderComponent: ReactElement;
}

/**
 * Returns the props of a FlatList whose `header` has a search field. Each keystroke replaces every
 * rendered row, so no row out of view is rendered from the field's focus until the next scroll.
 */
export function useSearchListProps(header: ReactElement): SearchListProps {
  const [isTyping, setIsTyping] = useState(false);
  const { width, height } = useWindowDimensions();
  return {
    // With its index as the key, a mounted row takes another item, which costs less than a mount.
    keyExtractor: (_item, index) => String(index),
    // In landscape a window of 1 can end inside the header, and the list then renders every item.
    windowSize: isTyping && height > width ? 1 : 5,
    // The field's focus events bubble to this view. On the list, a row's would count as typing too.
    ListHeaderComponent: (
      <View
        testID="search-header"
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      >
        {header}
      </View>
    ),
    onScrollBeginDrag: () => setIsTyping(false),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    ...LIST_SPACING_PROPS,
    contentContainerClassName: 'px-4 pb-4 pt-2',
  };
}
