import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';

/** In points, between the focused field and the bottom of the viewport. */
const FIELD_MARGIN = 12;

interface SheetScrollViewProps {
  isKeyboardOpen: boolean;
  children: ReactNode;
}

/** The keyboard shrinks a sheet, and iOS does not then scroll to the focused field, so this does. */
export function SheetScrollView({ isKeyboardOpen, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  function revealFocusedField(): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + FIELD_MARGIN - viewport.current.height;
      if (minOffset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewport.current.height = event.nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="sheet-scroll-view"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      onScroll={(event) => (viewport.current.offset = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      className="grow-0"
    >
      {/* A multi-line field grows with its text. */}
      <View ref={contentRef} onLayout={revealFocusedField} className="gap-3 px-4 pb-3 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
