import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Set it on a screen that has neither the tab bar nor a footer below the content. */
  hasBottomInset?: boolean;
}

/** The space between the caret and the keyboard, in points. It fits the field's error message. */
const KEYBOARD_OFFSET = 56;

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  hasBottomInset = false,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
    >
      <View className="grow gap-2 px-4 pb-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
