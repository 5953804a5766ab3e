import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import { colours, type ColourName } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_FAMILY = MaterialCommunityIcons.getFontFamily();

/** Returns the character that draws the icon in `ICON_FONT_FAMILY`. */
export function getIconGlyph(name: IconName): string {
  return String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));
}

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/**
 * One text in the icon font, which the app loads at launch. Screen readers skip an icon: the control
 * around it has the label.
 */
export const Icon = memo(function Icon({
  name,
  size = 22,
  colour = 'foreground',
}: IconProps): ReactElement {
  return (
    <Text
      cssInterop={false}
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ color: colours[colour], fontFamily: ICON_FONT_FAMILY, fontSize: size }}
    >
      {getIconGlyph(name)}
    </Text>
  );
});
