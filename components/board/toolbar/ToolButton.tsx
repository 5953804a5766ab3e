import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DiagramView } from '@/components/diagram/DiagramView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { type ColourName, colours, typeScale } from '@/constants/theme';
import type { ArrowType } from '@/domain/actions/drawingTypes';
import { buildArrowIcon } from '@/domain/diagram/arrowShapes';

const GLYPH_HEIGHT = 22;
const ARROW_GLYPH_WIDTH = 28;
/** The narrowest button, in points, that fits "Rectangle" at the caption size. */
const FULL_LABEL_WIDTH = 54;

export type ToolGlyph =
  { iconName: IconName } | { arrowType: ArrowType } | { swatchColour: string };

function renderGlyph(glyph: ToolGlyph, colour: ColourName): ReactElement {
  if ('iconName' in glyph) return <Icon name={glyph.iconName} colour={colour} />;
  if ('swatchColour' in glyph) {
    return (
      <View
        className="mt-px h-5 w-5 rounded-full"
        style={{ backgroundColor: glyph.swatchColour }}
      />
    );
  }
  return (
    <DiagramView
      diagram={buildArrowIcon(glyph.arrowType, colours[colour])}
      width={ARROW_GLYPH_WIDTH}
      height={GLYPH_HEIGHT}
    />
  );
}

interface ToolButtonProps {
  label: string;
  accessibilityLabel?: string;
  glyph: ToolGlyph;
  width: number;
  /** Absent for a button that is not one of a set of choices. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

const ToolContent = memo(function ToolContent({
  label,
  glyph,
  width,
  isSelected,
}: Pick<ToolButtonProps, 'label' | 'glyph' | 'width' | 'isSelected'>): ReactElement {
  const colour = isSelected ? 'card' : 'foreground';
  const labelScale = width / FULL_LABEL_WIDTH;
  return (
    <>
      {renderGlyph(glyph, colour)}
      <Text
        variant="caption"
        colour={colour}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, Math.min(labelScale, MAX_COMPACT_FONT_SCALE))}
        style={labelScale < 1 && { fontSize: typeScale.caption[0] * labelScale }}
      >
        {label}
      </Text>
    </>
  );
});

/** The Board opens with 14 of these, so they have plain styles, which mount faster than classes. */
export function ToolButton({
  label,
  accessibilityLabel = label,
  glyph,
  width,
  isSelected,
  isDisabled = false,
  onPress,
}: ToolButtonProps): ReactElement {
  return (
    <Pressable
      cssInterop={false}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      // The label has no room to grow, so iOS shows it enlarged on a long press instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width },
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <ToolContent label={label} glyph={glyph} width={width} isSelected={isSelected} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 8,
    height: 46,
    justifyContent: 'space-between',
    paddingBottom: 4,
    paddingTop: 5,
  },
  selected: { backgroundColor: colours.brand },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
