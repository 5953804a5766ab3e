import type { DrawingType } from '@/domain/schemas/play';

export type ArrowType = Exclude<DrawingType, 'FREEHAND' | 'RECT' | 'CIRCLE'>;

/** In metres. A shorter arrow is dropped. */
export const MIN_ARROW_LENGTH = 0.5;

/** The arrow types in display order, with what each means to a coach and how it is drawn. */
export const ARROW_LEGEND: readonly { type: ArrowType; label: string; lineStyle: string }[] = [
  { type: 'ARROW_SOLID', label: 'Cut', lineStyle: 'solid arrow' },
  { type: 'ARROW_DASHED', label: 'Pass', lineStyle: 'dashed arrow' },
  { type: 'DRIBBLE', label: 'Dribble', lineStyle: 'zigzag arrow' },
  { type: 'SCREEN', label: 'Screen', lineStyle: 'line with a bar' },
  { type: 'ARROW_DOTTED', label: 'Shot', lineStyle: 'dotted arrow' },
];

export function isArrowType(type: DrawingType): type is ArrowType {
  return type !== 'FREEHAND' && type !== 'RECT' && type !== 'CIRCLE';
}

/** Returns true for a pass or a shot, which move the ball and are always straight. */
export function isBallArrowType(type: DrawingType): boolean {
  return type === 'ARROW_DASHED' || type === 'ARROW_DOTTED';
}
