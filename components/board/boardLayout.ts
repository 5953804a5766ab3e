import type { ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET } from '@/constants/layout';
import { clampValue } from '@/domain/geometry/points';
import type { Play } from '@/domain/schemas/play';

// In points.
export const TOOLBAR_PADDING = 4;
const SLOT_HEIGHT = 90;
const COMPACT_SLOT_HEIGHT = 64;
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const MIN_SIDE_PANEL_WIDTH = 268;
const MAX_SIDE_PANEL_WIDTH = 390;
const MIN_SINGLE_ROW_TOOLBAR_WIDTH = 740;

interface BoardLayout {
  isLandscape: boolean;
  /** The width of the bars: below the court in portrait, and beside it in landscape. */
  controlsWidth: number;
  toolButtonWidth: number;
  isSlotCompact: boolean;
  /** The same whichever bar is in the slot, so that the court never moves under the pointer. */
  slotHeight: number;
}

/** The 14 buttons take one, two or three rows. */
function getToolButtonWidth(toolbarWidth: number): number {
  const innerWidth = toolbarWidth - 2 * TOOLBAR_PADDING;
  if (toolbarWidth >= MIN_SINGLE_ROW_TOOLBAR_WIDTH) return Math.floor(innerWidth / 14);
  return Math.floor(innerWidth / (innerWidth >= 7 * MIN_TOUCH_TARGET ? 7 : 5));
}

/** The full court needs every point, so its bars are the smallest that work. */
export function getBoardLayout(
  { width, height, fontScale }: ScaledSize,
  insets: EdgeInsets,
  { format, courtSide }: Pick<Play, 'format' | 'courtSide'>,
): BoardLayout {
  const isLandscape = width > height;
  const isFullCourt = format === 'FIVE' && courtSide === 'FULL';
  const safeWidth = width - insets.left - insets.right;
  const sidePanelWidth = isFullCourt
    ? MIN_SIDE_PANEL_WIDTH
    : clampValue(safeWidth / 2, MIN_SIDE_PANEL_WIDTH, MAX_SIDE_PANEL_WIDTH);
  const controlsWidth = isLandscape ? sidePanelWidth : safeWidth;
  const isSlotCompact = isFullCourt || height < MIN_REGULAR_WINDOW_HEIGHT;
  const slotScale = clampValue(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  return {
    isLandscape,
    controlsWidth,
    toolButtonWidth: getToolButtonWidth(controlsWidth),
    isSlotCompact,
    slotHeight: (isSlotCompact ? COMPACT_SLOT_HEIGHT : SLOT_HEIGHT) * slotScale,
  };
}
