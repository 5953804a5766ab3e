import type { AppThunk } from '@/store/store';

/** Writes every unsaved change now. Resolves to false if a write fails; it is then retried. */
export function flushAutosave(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { autosave }) => autosave.flushChanges();
}
