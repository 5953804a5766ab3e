import { createUniqueName } from '@/domain/play/createPlay';
import type { Play } from '@/domain/schemas/play';
import { playAdded } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

/** Adds `play`, numbering its name if another play has it, and returns the play as added. */
export function addPlayWithUniqueName(play: Play): AppThunk<Play> {
  return (dispatch, getState) => {
    const existingNames = Object.values(getState().plays).map(({ name }) => name);
    const namedPlay = { ...play, name: createUniqueName(play.name, existingNames) };
    dispatch(playAdded(namedPlay));
    return namedPlay;
  };
}
