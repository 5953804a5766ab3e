import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface SearchListProps extends ScrollViewProps {
  keyExtractor: (item: unknown, index: number) => string;
  windowSize: number;
}

/**
 * Returns the props of a FlatList whose header is a search field. Each keystroke replaces every
 * rendered row, so the list renders no row out of view until it is scrolled.
 */
export function useSearchListProps(): SearchListProps {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    // With its index as the key, a mounted row takes another item, which costs less than a mount.
    keyExtractor: (_item, index) => String(index),
    windowSize: isScrolled ? 7 : 1,
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerClassName: 'gap-2 px-4 pb-4 pt-2',
  };
}
