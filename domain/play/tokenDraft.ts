import { MAX_PLAYER_NAME_LENGTH } from '@/domain/limits';
import type { Result } from '@/domain/result';
import { parseJerseyNumber } from '@/domain/squad/jerseyNumber';
import { normalizeLine } from '@/domain/text';

import type { TokenDetails } from './tokenEdits';

/** A token's details as they are typed. The number and the name may be empty. */
export type TokenDraft = Omit<TokenDetails, 'number'> & { numberText: string };

interface TokenDraftErrors {
  number?: string;
  label?: string;
}

export function createTokenDraft({ colour, number, label, position }: TokenDetails): TokenDraft {
  return { colour, label, position, numberText: String(number ?? '') };
}

export function parseTokenDraft(draft: TokenDraft): Result<TokenDetails, TokenDraftErrors> {
  const errors: TokenDraftErrors = {};
  const label = normalizeLine(draft.label);
  if (label.length > MAX_PLAYER_NAME_LENGTH) {
    errors.label = `Use up to ${MAX_PLAYER_NAME_LENGTH} characters`;
  }

  let number: number | null = null;
  if (normalizeLine(draft.numberText) !== '') {
    const result = parseJerseyNumber(draft.numberText);
    if (result.ok) number = result.value;
    else errors.number = result.failure;
  }

  if (errors.label || errors.number) return { ok: false, failure: errors };
  const details = { colour: draft.colour, position: draft.position, label, number };
  return { ok: true, value: details };
}
