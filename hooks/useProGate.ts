import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isActionAllowed, type GatedAction } from '@/domain/pro/proGate';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';

import { useAppStore } from './storeHooks';

type RunGatedAction = (action: GatedAction, callback: () => void) => void;

/**
 * Returns a function that calls `callback` if `action` is allowed, and otherwise opens the Paywall.
 * `callback` is then called when the Paywall closes, if Pro is on by that time.
 */
export function useProGate(): RunGatedAction {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    (action, callback) => {
      const isAllowed = (): boolean => isActionAllowed(action, selectIsPro(store.getState()));
      if (isAllowed()) {
        callback();
        return;
      }
      // A second tap while the Paywall opens must not run `callback` twice.
      if (!navigation.isFocused()) return;

      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        if (isAllowed()) callback();
      });
      navigation.navigate('Paywall');
    },
    [navigation, store],
  );
}
