import { useFocusEffect } from '@react-navigation/native';
import { isToday, startOfToday } from 'date-fns';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the start of today. It is checked again when the screen or the app comes to the front. */
export function useToday(): Date {
  const [today, setToday] = useState(startOfToday);

  useFocusEffect(
    useCallback(() => {
      const refreshToday = (): void => setToday((day) => (isToday(day) ? day : startOfToday()));
      refreshToday();
      const subscription = AppState.addEventListener('change', refreshToday);
      return (): void => subscription.remove();
    }, []),
  );

  return today;
}
