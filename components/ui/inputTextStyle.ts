import type { TextStyle } from 'react-native';

import { colours, fontFamilies, typeScale } from '@/constants/theme';

/** Has no line height: one moves the text of a single-line input off centre on iOS. */
export const INPUT_TEXT_STYLE: TextStyle = {
  color: colours.foreground,
  fontFamily: fontFamilies.regular,
  fontSize: typeScale.body[0],
};
