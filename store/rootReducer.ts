import { combineSlices } from '@reduxjs/toolkit';

import { backupSlice } from './backup/backupSlice';
import { boardSlice } from './board/boardSlice';
import { collectionsSlice } from './collections/collectionsSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { formationsSlice } from './formations/formationsSlice';
import { lastFormationSlice } from './formations/lastFormationSlice';
import { gameHistorySlice } from './games/gameHistorySlice';
import { gamesSlice } from './games/gamesSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { playsSlice } from './plays/playsSlice';
import { linksSlice } from './sharing/linksSlice';
import { sharingSlice } from './sharing/sharingSlice';
import { squadsSlice } from './squads/squadsSlice';

export const rootReducer = combineSlices(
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

export type RootState = ReturnType<typeof rootReducer>;
