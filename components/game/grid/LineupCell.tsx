import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { getIconGlyph, ICON_FONT_FAMILY } from '@/components/ui/Icon';
import { colours } from '@/constants/theme';

export type CellState = 'onCourt' | 'benched' | 'absent';

interface LineupCellProps {
  playerId: string;
  label: string;
  state: CellState;
  height: number;
  onToggle: (playerId: string) => void;
}

const CELL_PADDING = 3;
const GLYPHS: Record<CellState, string> = {
  onCourt: getIconGlyph('check'),
  benched: '',
  absent: getIconGlyph('texture'),
};

/**
 * A grid has hundreds of cells, so each is two views with plain styles: the touch target, and one
 * text that is both the square and its icon. Only a cell whose state changed renders again.
 */
export const LineupCell = memo(function LineupCell({
  playerId,
  label,
  state,
  height,
  onToggle,
}: LineupCellProps): ReactElement {
  return (
    <Pressable
      cssInterop={false}
      role="checkbox"
      aria-label={state === 'absent' ? `${label}, not here` : label}
      aria-checked={state === 'onCourt'}
      disabled={state === 'absent'}
      onPress={() => onToggle(playerId)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Text
        cssInterop={false}
        allowFontScaling={false}
        style={[styles.square, styles[state], { lineHeight: height - 2 * CELL_PADDING }]}
      >
        {GLYPHS[state]}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1, padding: CELL_PADDING },
  pressed: { opacity: 0.6 },
  square: {
    borderRadius: 8,
    flex: 1,
    fontFamily: ICON_FONT_FAMILY,
    overflow: 'hidden',
    textAlign: 'center',
  },
  onCourt: { backgroundColor: colours.brand, color: colours.card, fontSize: 20 },
  benched: { backgroundColor: colours.control },
  absent: { color: colours.divider, fontSize: 38 },
});
