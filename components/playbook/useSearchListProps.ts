import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface SearchListProps extends ScrollViewProps {
  keyExtractor: (item: unknown, index: number) => string;
  windowSize: number;
}

/**
 * Returns the props of a FlatList whose header is a search field. Each keystroke replaces every
 * rendered row, so no row out of view is rendered from the field's focus until the next scroll.
 */
export function useSearchListProps(): SearchListProps {
  const [isTyping, setIsTyping] = useState(false);
  return {
    // With its index as the key, a mounted row takes another item, which costs less than a mount.
    keyExtractor: (_item, index) => String(index),
    windowSize: isTyping ? 1 : 5,
    // The field's focus events bubble to the list.
    onFocus: () => setIsTyping(true),
    onBlur: () => setIsTyping(false),
    onScrollBeginDrag: () => setIsTyping(false),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerClassName: 'gap-2 px-4 pb-4 pt-2',
  };
}
