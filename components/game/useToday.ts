import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { serializeGameDate } from '@/domain/game/gameDate';

/** Returns the local date as `yyyy-MM-dd`, read again whenever the app returns to the foreground. */
export function useToday(): string {
  const [today, setToday] = useState(() => serializeGameDate(new Date()));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setToday(serializeGameDate(new Date())),
    );
    return (): void => subscription.remove();
  }, []);

  return today;
}
