import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type TextStyle,
} from 'react-native';

import { colours, fontFamilies, typeScale } from '@/constants/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** Has no line height: one moves the text of a single-line input off centre on iOS. */
const TEXT_STYLE: TextStyle = {
  color: colours.foreground,
  fontFamily: fontFamilies.regular,
  fontSize: typeScale.body[0],
};

/** The base of every text input in the app. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      // In landscape, Android would replace the screen with a full-screen editor.
      disableFullscreenUI
      placeholderTextColor={colours['foreground-secondary']}
      style={[TEXT_STYLE, style]}
      {...inputProps}
    />
  );
}
