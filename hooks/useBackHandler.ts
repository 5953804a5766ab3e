import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/**
 * Unless `onBack` is null, Android's Back calls it and stays on the screen. `onBack` must keep its
 * identity: the latest listener is asked first, and a new one would come before an open sheet's.
 */
export function useBackHandler(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return (): void => subscription.remove();
    }, [onBack]),
  );
}
