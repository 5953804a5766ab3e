import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { Autosave } from './persistence/autosave';
import { saveFinished } from './persistence/persistenceSlice';
import { rootReducer, type RootState } from './rootReducer';

type ThunkDependencies = Services & { autosave: Autosave };

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const autosave = new Autosave({
    storage: services.storage,
    getState: (): RootState => store.getState(),
    onSaveFinished: (isSaved): void => {
      store.dispatch(saveFinished({ isSaved }));
    },
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, autosave } },
        // Both development checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.subscribe(() => autosave.scheduleSave());
  return store;
}
