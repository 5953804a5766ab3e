import { colours } from '@/constants/theme';
import { roundToCentimetre } from '@/domain/geometry/points';
import { createId } from '@/domain/ids';
import type { Point, Token, TokenKind } from '@/domain/schemas/play';

const DEFAULT_COLOURS: Record<TokenKind, string> = {
  OFFENCE: colours.brand,
  DEFENCE: colours.danger,
  BALL: colours.ball,
  COACH: colours.ink,
  CONE: colours.cone,
};

export function createToken(kind: TokenKind, position: Point, number: number | null): Token {
  const [x, y] = roundToCentimetre(position);
  return {
    id: createId(),
    kind,
    colour: DEFAULT_COLOURS[kind],
    number,
    label: '',
    position: null,
    assignment: null,
    holderId: null,
    hasPositionOverride: false,
    x,
    y,
  };
}

export function createHeldBall(holder: Token): Token {
  return { ...createToken('BALL', [holder.x, holder.y], null), holderId: holder.id };
}
