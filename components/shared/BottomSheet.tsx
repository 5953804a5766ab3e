import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import { CompactFontScale, Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE, MAX_SHEET_WIDTH } from '@/constants/layout';

import { SheetScrollView } from './SheetScrollView';

interface SheetPanelProps {
  title: string;
  /** A request to close: the sheet stays until `isOpen` is false, so the caller can ask first. */
  onClose: () => void;
  children: ReactNode;
  /** Stays in view, above the keyboard, while `children` scroll. */
  footer?: ReactNode;
}

const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
/** The downward drag of the header, in points, that closes the sheet. */
const CLOSE_DRAG_DISTANCE = 80;
/** With less height above the keyboard, in points, a fixed footer would hide the focused field. */
const MIN_FIXED_FOOTER_HEIGHT = 280;

/** `children` are mounted only while the sheet is open, so their state resets each time. */
export function BottomSheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  if (!isOpen) return null;
  return (
    <ModalOverlay onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalOverlay>
  );
}

function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isFooterFixed = windowHeight - keyboardHeight >= MIN_FIXED_FOOTER_HEIGHT;
  const offsetY = useSharedValue(windowHeight / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(10)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      // The keyboard covers the bottom inset, so the sheet need not rise by that part.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + 8 }]}
    >
      <Animated.View style={[styles.panel, slideStyle]}>
        <View
          role="dialog"
          className="shrink rounded-t-sheet bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pl-4 pr-1.5 pt-2">
              <View className="h-[5px] w-9 self-center rounded-full bg-input-outline" />
              <View className="flex-row items-center">
                <Text
                  role="heading"
                  variant="heading-md"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <SheetScrollView isKeyboardOpen={keyboardHeight > 0}>
            {children}
            {!isFooterFixed && footer}
          </SheetScrollView>
          {footer && isFooterFixed ? (
            <View className="gap-2 px-4 pb-3 pt-2">
              <CompactFontScale>{footer}</CompactFontScale>
            </View>
          ) : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { alignSelf: 'center', flexShrink: 1, maxWidth: MAX_SHEET_WIDTH, width: '100%' },
});
