import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  validatePlayerDraft,
  type NumberOwner,
  type PlayerDraft,
  type PlayerErrors,
  type PlayerFields,
} from '@/domain/squad/playerDraft';

export interface PlayerForm {
  draft: PlayerDraft;
  /** Empty until a submit has failed; from then on it follows the draft. */
  errors: PlayerErrors;
  isDirty: boolean;
  updateDraft: (changes: Partial<PlayerDraft>) => void;
  resetDraft: () => void;
  /** Calls `onValid` if the draft is valid, and shows the errors otherwise. */
  submitDraft: (onValid: (fields: PlayerFields) => void) => void;
}

export function usePlayerForm(initialDraft: PlayerDraft, teammates: NumberOwner[]): PlayerForm {
  const [changes, setChanges] = useState<Partial<PlayerDraft>>({});
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const draft = { ...initialDraft, ...changes };
  const result = validatePlayerDraft(draft, teammates);

  return {
    draft,
    errors: hasFailedSubmit && !result.ok ? result.failure : {},
    isDirty: !shallowEqual(draft, initialDraft),
    updateDraft(newChanges): void {
      setChanges((current) => ({ ...current, ...newChanges }));
    },
    resetDraft(): void {
      setChanges({});
      setHasFailedSubmit(false);
    },
    submitDraft(onValid): void {
      if (result.ok) onValid(result.value);
      else setHasFailedSubmit(true);
    },
  };
}
