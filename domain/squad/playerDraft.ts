import type { Result } from '@/domain/result';
import type { Player } from '@/domain/schemas/squad';

import { parseJerseyNumber } from './jerseyNumber';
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

/** Returns a message if one of `owners` has `number`. */
export function findNumberConflict(number: number, owners: NumberOwner[]): string | undefined {
  const owner = owners.find((candidate) => candidate.number === number);
  return owner && `Number ${number} is already used by ${owner.name ?? 'another player'}`;
}

export function validatePlayerDraft(
  draft: PlayerDraft,
  teammates: NumberOwner[],
): Result<PlayerFields, PlayerErrors> {
  const numberResult = parseJerseyNumber(draft.numberText);
  const nameResult = parsePlayerName(draft.name);
  const errors: PlayerErrors = {
    number: numberResult.ok
      ? findNumberConflict(numberResult.value, teammates)
      : numberResult.failure,
    name: nameResult.ok ? undefined : nameResult.failure,
  };
  if (!numberResult.ok || !nameResult.ok || errors.number) return { ok: false, failure: errors };

  const { position, merit } = draft;
  return {
    ok: true,
    value: { number: numberResult.value, name: nameResult.value, position, merit },
  };
}
