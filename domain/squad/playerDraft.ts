import { parseJerseyNumber } from '@/domain/roster/jerseyNumber';
import type { Player } from '@/domain/schemas/squad';

import { parsePlayerName } from './names';

export type PlayerFields = Pick<Player, 'number' | 'name' | 'position' | 'merit'>;

/** The values of the player form, as typed. */
export type PlayerDraft = Omit<PlayerFields, 'number'> & { numberText: string };

export interface PlayerErrors {
  number?: string;
  name?: string;
}

/** A player, or a pasted row, whose number is not free. */
export interface NumberOwner {
  number: number | null;
  name: string | null;
}

type PlayerResult = { ok: true; fields: PlayerFields } | { ok: false; errors: PlayerErrors };

/** Returns a message if one of `owners` has `number`. */
export function findNumberConflict(number: number, owners: NumberOwner[]): string | undefined {
  const owner = owners.find((candidate) => candidate.number === number);
  return owner && `Number ${number} is already used by ${owner.name ?? 'another player'}`;
}

export function validatePlayerDraft(draft: PlayerDraft, teammates: NumberOwner[]): PlayerResult {
  const numberResult = parseJerseyNumber(draft.numberText);
  const nameResult = parsePlayerName(draft.name);
  const errors: PlayerErrors = {
    number: numberResult.ok
      ? findNumberConflict(numberResult.number, teammates)
      : numberResult.message,
    name: nameResult.ok ? undefined : nameResult.message,
  };
  if (!numberResult.ok || !nameResult.ok || errors.number) return { ok: false, errors };

  const { position, merit } = draft;
  return {
    ok: true,
    fields: { number: numberResult.number, name: nameResult.name, position, merit },
  };
}
