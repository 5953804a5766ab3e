import type { DrawingType } from '@/domain/schemas/play';

export type ArrowType = Exclude<DrawingType, 'FREEHAND' | 'RECT' | 'CIRCLE' | 'TEXT'>;

/** The arrow types in display order, with what each means to a coach and how it is drawn. */
export const ARROW_LEGEND: readonly { type: ArrowType; label: string; lineStyle: string }[] = [
  { type: 'ARROW_SOLID', label: 'Cut', lineStyle: 'solid arrow' },
  { type: 'ARROW_DASHED', label: 'Pass', lineStyle: 'dashed arrow' },
  { type: 'DRIBBLE', label: 'Dribble', lineStyle: 'zigzag arrow' },
  { type: 'SCREEN', label: 'Screen', lineStyle: 'line with a bar' },
  { type: 'ARROW_DOTTED', label: 'Shot', lineStyle: 'dotted arrow' },
  { type: 'HANDOFF', label: 'Hand-off', lineStyle: 'zigzag line with two bars' },
];

export function isArrowType(type: DrawingType): type is ArrowType {
  return type !== 'FREEHAND' && type !== 'RECT' && type !== 'CIRCLE' && type !== 'TEXT';
}

/** Returns true for a pass or a shot, which move the ball and are always straight. */
export function isBallArrowType(type: DrawingType): boolean {
  return type === 'ARROW_DASHED' || type === 'ARROW_DOTTED';
}

/** Returns true for a cut, dribble, screen or hand-off, which move the player. */
export function isRunType(type: ArrowType): boolean {
  return !isBallArrowType(type);
}

/** Returns true for a pass, shot or hand-off, which need a ball and give it up. */
export function isReleaseType(type: ArrowType): boolean {
  return isBallArrowType(type) || type === 'HANDOFF';
}

/** Only a cut or a dribble can use a screen. */
export function canUseScreen(type: ArrowType): boolean {
  return type === 'ARROW_SOLID' || type === 'DRIBBLE';
}
