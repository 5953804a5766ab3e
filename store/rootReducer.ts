import { combineSlices } from '@reduxjs/toolkit';

import { backupSlice } from './backup/backupSlice';
import { boardSlice } from './board/boardSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { gameHistorySlice } from './games/gameHistorySlice';
import { gamesSlice } from './games/gamesSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { playsSlice } from './plays/playsSlice';
import { editSecretsSlice } from './sharing/editSecretsSlice';
import { linkRequestsSlice } from './sharing/linkRequestsSlice';
import { pendingUnpublishesSlice } from './sharing/pendingUnpublishesSlice';
import { squadsSlice } from './squads/squadsSlice';

export const rootReducer = combineSlices(
  playsSlice,
  boardSlice,
  squadsSlice,
  gamesSlice,
  gameHistorySlice,
  editSecretsSlice,
  linkRequestsSlice,
  pendingUnpublishesSlice,
  entitlementSlice,
  backupSlice,
  persistenceSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
