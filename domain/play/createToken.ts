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

/** Returns the colour that most of `teammates` wear, if more than half of two or more do. */
function findTeamColour(teammates: Token[]): string | undefined {
  return teammates.find(({ colour }) => {
    const matchCount = teammates.filter((teammate) => teammate.colour === colour).length;
    return matchCount > Math.max(teammates.length / 2, 1);
  })?.colour;
}

/** Returns a player with their team's colour, and the lowest number that is free among `tokens`. */
export function createNextPlayer(
  tokens: Token[],
  kind: 'OFFENCE' | 'DEFENCE',
  position: Point,
): Token {
  const teammates = tokens.filter((token) => token.kind === kind);
  let number = 1;
  while (teammates.some((teammate) => teammate.number === number)) number += 1;
  const token = createToken(kind, position, number);
  return { ...token, colour: findTeamColour(teammates) ?? token.colour };
}
