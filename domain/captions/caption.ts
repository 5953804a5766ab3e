import { getItem } from '@/domain/arrays';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import type { Token } from '@/domain/schemas/play';
import { getFirstName } from '@/domain/text';

export interface CaptionSegment {
  text: string;
  /** True for a player. */
  isBold: boolean;
  /** The actions that the text describes. Empty if it holds for the whole scene. */
  drawingIndices: number[];
  /** Set during playback, on the text of an action that is not happening now. */
  isDimmed?: boolean;
}

export type Caption = CaptionSegment[];

/** Text, or the token index of a player to name. */
export type PhrasePart = string | number;

/** An imperative, such as `['pass', ' to ', 1]`. */
export type Phrase = [verb: string, ...PhrasePart[]];

/** One step of a player's job. */
export interface Instruction {
  phrase: Phrase;
  drawingIndices: number[];
  /** True if it reads as one movement with the step before it. */
  joinsPrevious?: boolean;
}

export function getPlayerName(token: Token): string {
  const { kind, label, number, position } = token;
  if (kind === 'BALL') return 'The ball';
  if (label !== '') return getFirstName(label);
  if (kind === 'COACH') return 'Coach';
  if (number !== null) return getTokenSymbol(token);
  return position ?? (kind === 'DEFENCE' ? 'Defender' : 'Attacker');
}

/** Returns the third person singular of a phrase: "pass to" becomes "passes to". */
export function conjugatePhrase([verb, ...parts]: Phrase): Phrase {
  return [verb + (/[osh]$/.test(verb) ? 'es' : 's'), ...parts];
}

export function buildSegments(
  parts: PhrasePart[],
  tokens: readonly Token[],
  drawingIndices: number[],
): Caption {
  return parts
    .filter((part) => part !== '')
    .map((part) =>
      typeof part === 'string'
        ? { text: part, isBold: false, drawingIndices }
        : { text: getPlayerName(getItem(tokens, part)), isBold: true, drawingIndices },
    );
}

export function formatCaption(caption: Caption): string {
  return caption.map(({ text }) => text).join('');
}

/** Returns the parts of "3, 4 and 5". */
export function joinPlayers(tokenIndices: number[]): PhrasePart[] {
  return tokenIndices
    .flatMap((tokenIndex, index) => [index < tokenIndices.length - 1 ? ', ' : ' and ', tokenIndex])
    .slice(1);
}
