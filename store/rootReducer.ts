import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { recordFormerPlayers } from '@/domain/sharing/formerPlayers';

import { backupSlice } from './backup/backupSlice';
import { boardSlice } from './board/boardSlice';
import { collectionsSlice } from './collections/collectionsSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { formationsSlice } from './formations/formationsSlice';
import { lastFormationSlice } from './formations/lastFormationSlice';
import { gameHistorySlice } from './games/gameHistorySlice';
import { gamesSlice } from './games/gamesSlice';
import { libraryLoaded } from './loadActions';
import { persistenceSlice } from './persistence/persistenceSlice';
import { playsSlice } from './plays/playsSlice';
import { linksSlice } from './sharing/linksSlice';
import { sharingSlice } from './sharing/sharingSlice';
import { squadsSlice } from './squads/squadsSlice';

const combinedReducer = combineSlices(
  playsSlice,
  collectionsSlice,
  formationsSlice,
  lastFormationSlice,
  boardSlice,
  squadsSlice,
  gamesSlice,
  gameHistorySlice,
  linksSlice,
  sharingSlice,
  entitlementSlice,
  backupSlice,
  persistenceSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Runs the slices' reducers, then the one rule that reads several slices. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = combinedReducer(state, action);
  if (!state || libraryLoaded.match(action)) return nextState;
  if (nextState.plays === state.plays && nextState.squads === state.squads) return nextState;
  return { ...nextState, plays: recordFormerPlayers(state, nextState) };
}
