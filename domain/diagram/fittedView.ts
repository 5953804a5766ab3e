import { getDrawingOutline } from '@/domain/actions/drawingOutline';
import { findAction, type ResolvedScene } from '@/domain/actions/resolveScene';
import { type CourtView, type CourtViewOptions, createCourtView } from '@/domain/court/courtView';
import { getPlayableBounds } from '@/domain/court/dimensions';
import { getBounds } from '@/domain/geometry/intersection';
import type { Bounds } from '@/domain/geometry/points';
import type { CourtSide, PlayContent } from '@/domain/schemas/play';

interface FittedViewOptions extends Omit<CourtViewOptions, 'contentBounds'> {
  /** Leaves out the floor that the scenes do not use. */
  isCropped?: boolean;
}

function getContentBounds(scenes: ResolvedScene[]): Bounds {
  return getBounds(
    scenes.flatMap((resolved) => [
      ...resolved.start.positions,
      ...resolved.scene.drawings.flatMap(
        (drawing, index) => findAction(resolved, index)?.path ?? getDrawingOutline(drawing),
      ),
    ]),
  );
}

function getFittingSide(play: Pick<PlayContent, 'defence'>, { minX, maxX }: Bounds): CourtSide {
  // Defenders head for their basket, which for a press is on the other half.
  const basketSide = play.defence?.basketSide;
  if (minX >= getPlayableBounds('FIVE', 'RIGHT').minX && basketSide !== 'LEFT') return 'RIGHT';
  return maxX <= getPlayableBounds('FIVE', 'LEFT').maxX && basketSide !== 'RIGHT' ? 'LEFT' : 'FULL';
}

/** Returns the view that holds every token and drawing of `scenes`, whichever the editor shows. */
export function createFittedView(
  play: Pick<PlayContent, 'format' | 'defence'>,
  scenes: ResolvedScene[],
  { isCropped = false, ...options }: FittedViewOptions = {},
): CourtView {
  const contentBounds = getContentBounds(scenes);
  return createCourtView(
    { format: play.format, courtSide: getFittingSide(play, contentBounds) },
    { ...options, contentBounds: isCropped ? contentBounds : undefined },
  );
}
