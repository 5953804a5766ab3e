import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { refreshEntitlement, watchPurchases } from '@/store/entitlement/entitlementThunks';
import { flushAutosave } from '@/store/persistence/autosave';
import { loadStoredData } from '@/store/persistence/loadStoredData';
import { retryPendingStops } from '@/store/sharing/stopLinks';

/** Dispatches the work that belongs to launch, to the foreground and to the background. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector((state) => state.persistence.loadStatus === 'loaded');

  useEffect(() => {
    void dispatch(loadStoredData());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoaded) return undefined;

    function syncRemoteState(): void {
      void dispatch(refreshEntitlement());
      void dispatch(retryPendingStops());
    }

    const stopWatchingPurchases = dispatch(watchPurchases());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncRemoteState();
      else void dispatch(flushAutosave());
    });
    syncRemoteState();

    return (): void => {
      subscription.remove();
      stopWatchingPurchases();
    };
  }, [dispatch, isLoaded]);
}
