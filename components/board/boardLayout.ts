import type { ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET } from '@/constants/layout';
import { clampValue } from '@/domain/geometry/points';
import type { Play } from '@/domain/schemas/play';

// In points.
export const TOOLBAR_PADDING = 4;
const SLOT_HEIGHT = 90;
const COMPACT_SLOT_HEIGHT = 64;
const MAX_SLOT_GROWTH = 40;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_PORTRAIT_HEIGHT = 700;
const MIN_REGULAR_FULL_COURT_HEIGHT = 1000;
/** The header, a regular slot, two rows of tools and the strip. */
const MIN_REGULAR_LANDSCAPE_HEIGHT = 296;
const MIN_SIDE_PANEL_WIDTH = 284;
const MAX_SIDE_PANEL_WIDTH = 390;
const MIN_SINGLE_ROW_TOOLBAR_WIDTH = 740;

interface BoardLayout {
  isLandscape: boolean;
  /** The width of the bars: below the court in portrait, and beside it in landscape. */
  controlsWidth: number;
  toolButtonWidth: number;
  isNarrow: boolean;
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

/** On a phone the full court needs every point, so its bars are the smallest that work. */
export function getBoardLayout(
  { width, height, fontScale }: ScaledSize,
  insets: EdgeInsets,
  { format, courtSide, options }: Pick<Play, 'format' | 'courtSide' | 'options'>,
): BoardLayout {
  const isLandscape = width > height;
  const isFullCourt = format === 'FIVE' && courtSide === 'FULL';
  const safeWidth = width - insets.left - insets.right;
  const sidePanelWidth = isFullCourt
    ? MIN_SIDE_PANEL_WIDTH
    : clampValue(safeWidth / 2, MIN_SIDE_PANEL_WIDTH, MAX_SIDE_PANEL_WIDTH);
  const controlsWidth = isLandscape ? sidePanelWidth : safeWidth;
  const isNarrow = controlsWidth < MIN_REGULAR_WIDTH;
  const optionBarHeight = options.length > 0 ? MIN_TOUCH_TARGET : 0;
  const remainingHeight = isLandscape
    ? height - insets.top - insets.bottom - optionBarHeight - MIN_REGULAR_LANDSCAPE_HEIGHT
    : height - (isFullCourt ? MIN_REGULAR_FULL_COURT_HEIGHT : MIN_REGULAR_PORTRAIT_HEIGHT);
  const isSlotCompact = isNarrow || remainingHeight < 0;
  // Beside the court, a taller slot shows more of a caption and costs the court nothing.
  const regularSlotHeight =
    SLOT_HEIGHT + (isLandscape ? Math.min(remainingHeight, MAX_SLOT_GROWTH) : 0);
  const slotScale = clampValue(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  return {
    isLandscape,
    controlsWidth,
    toolButtonWidth: getToolButtonWidth(controlsWidth),
    isNarrow,
    isSlotCompact,
    slotHeight: (isSlotCompact ? COMPACT_SLOT_HEIGHT : regularSlotHeight) * slotScale,
  };
}
