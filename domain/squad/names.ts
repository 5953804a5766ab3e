import {
  MAX_OPPONENT_NAME_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
  MAX_SQUAD_NAME_LENGTH,
} from '@/domain/limits';
import type { Result } from '@/domain/result';
import { normalizeLine, parseName } from '@/domain/text';

/** The cleaned name, or the message for its field. */
type NameResult = Result<string, string>;

export function parseSquadName(text: string): NameResult {
  return parseName(text, MAX_SQUAD_NAME_LENGTH, 'Enter a team name');
}

export function parsePlayerName(text: string): NameResult {
  return parseName(text, MAX_PLAYER_NAME_LENGTH, 'Enter a name');
}

/** Screens put "vs" before the opponent, so a typed "vs" is dropped. */
export function parseOpponentName(text: string): NameResult {
  const name = normalizeLine(text).replace(/^vs\.? /i, '');
  return parseName(name, MAX_OPPONENT_NAME_LENGTH, 'Enter the opponent');
}
