import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { CourtView } from '@/domain/court/courtView';

// In points.
/** Of the header and of each row of chips. */
const ROW_HEIGHT = MIN_TOUCH_TARGET;
/** The scrubber and the play controls. */
const CONTROLS_HEIGHT = { regular: 104, compact: 76 };
const MIN_CAPTION_HEIGHT = { regular: 84, compact: 40 };
/** The narrowest side panel holds the five play controls. */
const SIDE_PANEL_WIDTH = { phone: 236, tablet: 360 };
const MIN_TABLET_SIDE = 600;

/** The screen inside its safe area. */
export interface HuddleArea {
  width: number;
  height: number;
  fontScale: number;
}

export interface HuddleLayout {
  /**
   * `regular` has the panel beneath the court, and `side` has it beside the court. `compact` gives
   * an upright full court the room of the player chips and of most of the caption.
   */
  kind: 'regular' | 'compact' | 'side';
  isTablet: boolean;
  /** Points per view unit. */
  scale: number;
}

/** `choiceRowCount` counts the row of a collection's plays and the row of options. */
export function layOutHuddle(
  { width, height, fontScale }: HuddleArea,
  view: CourtView,
  choiceRowCount: number,
): HuddleLayout {
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const getScale = (courtWidth: number, courtHeight: number): number =>
    Math.min(courtWidth / view.width, Math.max(courtHeight, height / 3) / view.height);

  if (width > height) {
    const panelWidth = SIDE_PANEL_WIDTH[isTablet ? 'tablet' : 'phone'];
    return { kind: 'side', isTablet, scale: getScale(width - panelWidth, height) };
  }
  const kind = view.courtSide === 'FULL' && !isTablet ? 'compact' : 'regular';
  const chipRowCount = kind === 'compact' ? Math.min(choiceRowCount, 1) : choiceRowCount + 1;
  const panelHeight =
    ROW_HEIGHT * chipRowCount + MIN_CAPTION_HEIGHT[kind] * fontScale + CONTROLS_HEIGHT[kind];
  return { kind, isTablet, scale: getScale(width, height - ROW_HEIGHT - panelHeight) };
}
