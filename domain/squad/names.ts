import {
  MAX_OPPONENT_NAME_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
  MAX_SQUAD_NAME_LENGTH,
} from '@/domain/limits';
import { normalizeLine } from '@/domain/text';

type NameResult = { ok: true; name: string } | { ok: false; message: string };

function parseName(text: string, maxLength: number, emptyMessage: string): NameResult {
  const name = normalizeLine(text);
  if (name === '') return { ok: false, message: emptyMessage };
  if (name.length > maxLength) {
    return { ok: false, message: `Shorten the name to ${maxLength} characters` };
  }
  return { ok: true, name };
}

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
