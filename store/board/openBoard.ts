import { getItem } from '@/domain/arrays';
import { createUniqueName } from '@/domain/play/createPlay';
import { createFormationPlay, listFormations } from '@/domain/play/startingFormations';
import { formatSchema } from '@/domain/schemas/common';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay } from './boardSelectors';
import { boardOpened, draftOpened, placementKindSelected, toolSelected } from './boardSlice';

/**
 * A play with no drawings opens ready to draw, and an empty court ready for its players. Any other
 * opens with Move, with which an accidental touch draws nothing.
 */
export function openBoard(playId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(boardOpened(playId));
    const scenes = selectOpenPlay(getState())?.scenes;
    if (!scenes || scenes.some(({ drawings }) => drawings.length > 0)) return;
    dispatch(toolSelected('AUTO'));
    if (getItem(scenes, 0).tokens.length === 0) dispatch(placementKindSelected('OFFENCE'));
  };
}

/** Starts a draft from the last-used formation, or from the default one, and returns its id. */
export function startQuickBoard(): AppThunk<string> {
  return (dispatch, getState) => {
    const { formations: savedFormations, lastFormation, plays } = getState();
    const formations = formatSchema.options.flatMap((format) =>
      listFormations(format, savedFormations),
    );
    const formation = formations.find(({ id }) => id === lastFormation.formationId);
    const play = createFormationPlay(formation ?? getItem(formations, 0), null);
    const existingNames = Object.values(plays).map(({ name }) => name);
    dispatch(draftOpened({ ...play, name: createUniqueName('Quick board', existingNames) }));
    return play.id;
  };
}
