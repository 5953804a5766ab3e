import { memo, type ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { fontFamilies } from '@/constants/theme';
import type { Label } from '@/domain/diagram/labels';

import { type TokenMotion, useTokenMotionStyle } from './useTokenMotionStyle';

/** Android draws SVG text one character at a time, which breaks Arabic, so this is native text. */
export function CourtText({
  text,
  colour,
  fontSize,
}: Pick<Label, 'text' | 'colour' | 'fontSize'>): ReactElement {
  return (
    <Text
      cssInterop={false}
      allowFontScaling={false}
      selectable={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={{ color: colour, fontFamily: fontFamilies.bold, fontSize, includeFontPadding: false }}
    >
      {text}
    </Text>
  );
}

/** A `Label` as primitive props, which `memo` can compare. */
interface LabelProps extends Omit<Label, 'centre'> {
  x: number;
  y: number;
  scale: number;
}

export function getLabelProps({ centre, ...label }: Label, scale: number): LabelProps {
  return { ...label, x: centre[0], y: centre[1], scale };
}

/** A label's size is an estimate, so its box is twice as large. */
function getBoxStyle({ x, y, width, height, scale }: LabelProps): ViewStyle {
  return {
    position: 'absolute',
    left: (x - width) * scale,
    top: (y - height) * scale,
    width: 2 * width * scale,
    height: 2 * height * scale,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  };
}

export const TextLabel = memo(function TextLabel(label: LabelProps): ReactElement {
  return (
    <View style={getBoxStyle(label)}>
      <CourtText text={label.text} colour={label.colour} fontSize={label.fontSize * label.scale} />
    </View>
  );
});

/** `x` and `y` are relative to the token. */
export const NameLabel = memo(function NameLabel(label: LabelProps & TokenMotion): ReactElement {
  const motionStyle = useTokenMotionStyle(label);
  return (
    <Animated.View aria-hidden style={[getBoxStyle(label), motionStyle]}>
      <CourtText text={label.text} colour={label.colour} fontSize={label.fontSize * label.scale} />
    </Animated.View>
  );
});
