import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useOverlayStack } from './OverlayHost';

interface ModalOverlayProps {
  /** Called for a backdrop press, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const FADE_IN = FadeIn.duration(150);
const FADE_OUT = FadeOut.duration(200);

/**
 * Shows `children` over a backdrop for as long as it is mounted. It is a portal and not a native
 * modal, which would cover the notices.
 */
export function ModalOverlay(props: ModalOverlayProps): ReactElement | null {
  // A portal is above every screen, so it hides while the Paywall or a deep link covers its own.
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}

function VisibleOverlay({ onClose, children }: ModalOverlayProps): ReactElement {
  const { isTopmost } = useOverlayStack();

  // This runs before the portal mounts `children`, so a field of theirs can still take the focus.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay isOpen isKeyboardDismissable={isTopmost} onRequestClose={onClose}>
      <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={StyleSheet.absoluteFill}>
        <View
          aria-hidden={!isTopmost}
          collapsable={false}
          onAccessibilityEscape={onClose}
          className="flex-1 overflow-hidden"
        >
          <Pressable
            aria-hidden
            testID="backdrop"
            onPress={() => onClose()}
            className="absolute inset-0 bg-foreground/45"
          />
          {children}
        </View>
      </Animated.View>
    </Overlay>
  );
}
