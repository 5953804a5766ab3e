import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, SCREEN_PADDING } from '@/constants/layout';
import type { PeriodSettings } from '@/domain/game/gameSettings';
import { clampValue } from '@/domain/geometry/points';
import { getColumnCount } from '@/domain/rotation/columns';

/** All sizes are in points. The name column takes the width that the others leave. */
export interface GridLayout {
  columnWidth: number;
  rowHeight: number;
  minutesWidth: number;
  /** The visible width of the lineup columns. */
  viewportWidth: number;
  isScrollable: boolean;
  /** Whether the name column has room for a position after the name. */
  isPositionVisible: boolean;
}

interface GridLayoutInput {
  game: PeriodSettings;
  screenWidth: number;
  fontScale: number;
}

const BORDER_WIDTH = 1;
const MAX_COLUMN_WIDTH = 72;
const MIN_NAME_WIDTH = 96;
const MIN_NAME_WITH_POSITION_WIDTH = 120;
const PREFERRED_NAME_WIDTH = 136;
const WHOLE_MINUTES_WIDTH = 44;
const FRACTIONAL_MINUTES_WIDTH = 56;
/** A scrollable grid shows this part of one more column, as a sign that it scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.3;

export function getGridLayout({ game, screenWidth, fontScale }: GridLayoutInput): GridLayout {
  const scale = clampValue(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const columnCount = getColumnCount(game);
  const hasWholeMinutes = game.periodMinutes % game.blockCount === 0;
  const minutesWidth = (hasWholeMinutes ? WHOLE_MINUTES_WIDTH : FRACTIONAL_MINUTES_WIDTH) * scale;
  const sharedWidth = screenWidth - 2 * (SCREEN_PADDING + BORDER_WIDTH) - minutesWidth;

  const preferredColumnWidth = Math.floor(
    (sharedWidth - PREFERRED_NAME_WIDTH * scale) / columnCount,
  );
  const columnWidth = clampValue(preferredColumnWidth, MIN_TOUCH_TARGET, MAX_COLUMN_WIDTH);

  // Large text shortens the names before it hides a column.
  const columnCapacity = (sharedWidth - MIN_NAME_WIDTH) / columnWidth;
  const isScrollable = columnCount > columnCapacity;
  const wholeColumnCount = Math.max(1, Math.floor(columnCapacity - PARTIAL_COLUMN_FRACTION));
  const visibleColumnCount = isScrollable
    ? wholeColumnCount + PARTIAL_COLUMN_FRACTION
    : columnCount;
  const viewportWidth = Math.round(visibleColumnCount * columnWidth);

  return {
    columnWidth,
    rowHeight: Math.round(MIN_TOUCH_TARGET * scale),
    minutesWidth,
    viewportWidth,
    isScrollable,
    isPositionVisible:
      !isScrollable && sharedWidth - viewportWidth >= MIN_NAME_WITH_POSITION_WIDTH * scale,
  };
}
