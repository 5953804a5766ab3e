import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { resolvePlay } from '@/domain/actions/resolvePlay';
import { type CourtView, createCourtView } from '@/domain/court/courtView';
import { getCourtBounds } from '@/domain/court/dimensions';
import { createFittedView } from '@/domain/diagram/fittedView';
import type { PlayContent } from '@/domain/schemas/play';

// In points.
/** Of the header and of each row of chips. */
const ROW_HEIGHT = MIN_TOUCH_TARGET;
/** The scrubber and the play controls. */
const CONTROLS_HEIGHTS = { regular: 104, side: 80, compact: 76 };
/** At the default font size. `whole` holds a whole scene's caption in large type. */
const CAPTION_HEIGHTS = { compact: 40, regular: 84, whole: 140 };
/** The narrowest side panel holds the five play controls. */
const SIDE_PANEL_WIDTHS = { narrow: 236, tablet: 360 };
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
  view: CourtView;
  /** Points per view unit. */
  scale: number;
  playerRowCount: number;
  /** If false, the caption starts at the sentence that is happening. */
  fitsWholeCaption: boolean;
}

/** Returns `view` with the rest of its half, at the same width. */
function extendToWholeHalf(view: CourtView): CourtView {
  const court = getCourtBounds(view.format, view.courtSide);
  const { playableBounds } = view;
  const contentBounds = {
    ...playableBounds,
    minX: Math.min(playableBounds.minX, court.minX),
    maxX: Math.max(playableBounds.maxX, court.maxX),
  };
  return createCourtView(view, { orientation: 'portrait', contentBounds });
}

/** Makes the court as large as the controls allow. */
export function layOutHuddle(
  play: PlayContent,
  { width, height, fontScale }: HuddleArea,
  isCollection: boolean,
): HuddleLayout {
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const orientation = width > height ? 'landscape' : 'portrait';
  const view = createFittedView(play, resolvePlay(play), { orientation, isCropped: true });
  const choiceRowCount = Number(isCollection) + Number(play.options.length > 0);
  const getFreeHeight = (kind: HuddleLayout['kind'], chipRowCount: number): number =>
    height - ROW_HEIGHT * (1 + chipRowCount) - CONTROLS_HEIGHTS[kind];
  const getScale = (courtWidth: number, courtHeight: number): number =>
    Math.min(courtWidth / view.width, Math.max(courtHeight, height / 4) / view.height);

  if (orientation === 'landscape') {
    const scale = getScale(width - SIDE_PANEL_WIDTHS[isTablet ? 'tablet' : 'narrow'], height);
    const fitsTwoRows =
      getFreeHeight('side', choiceRowCount + 2) >= CAPTION_HEIGHTS.regular * fontScale;
    const playerRowCount = fitsTwoRows ? 2 : 1;
    return { kind: 'side', isTablet, view, scale, playerRowCount, fitsWholeCaption: isTablet };
  }
  if (view.courtSide === 'FULL' && !isTablet) {
    const freeHeight = getFreeHeight('compact', Math.min(choiceRowCount, 1));
    // A note gets the room of the chip row, if there is none.
    const fitsNote = choiceRowCount === 0 && play.scenes.some(({ note }) => note !== '');
    const scale = getScale(
      width,
      freeHeight - CAPTION_HEIGHTS[fitsNote ? 'regular' : 'compact'] * fontScale,
    );
    return { kind: 'compact', isTablet, view, scale, playerRowCount: 0, fitsWholeCaption: false };
  }

  const freeHeight = getFreeHeight('regular', choiceRowCount + 1);
  const scale = getScale(
    width,
    freeHeight - CAPTION_HEIGHTS[isTablet ? 'whole' : 'regular'] * fontScale,
  );
  const canFitWholeCaption = (candidate: CourtView): boolean =>
    freeHeight - candidate.height * scale >= CAPTION_HEIGHTS.whole * fontScale;
  // Where the width limits the court, cropping its far end gains nothing.
  const wholeHalf = extendToWholeHalf(view);
  return {
    kind: 'regular',
    isTablet,
    view: canFitWholeCaption(wholeHalf) ? wholeHalf : view,
    scale,
    playerRowCount: 1,
    fitsWholeCaption: isTablet || canFitWholeCaption(view),
  };
}
