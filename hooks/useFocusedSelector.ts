import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';

import type { RootState } from '@/store/rootReducer';

import { useAppSelector } from './storeHooks';

/**
 * Selects from the store, but keeps the last result while another screen covers this one. A list
 * stays mounted under the Board, and would otherwise add to the cost of each edit.
 */
export function useFocusedSelector<Selected>(
  selector: (state: RootState) => Selected,
  isEqual: (previous: Selected, next: Selected) => boolean = Object.is,
): Selected {
  const navigation = useNavigation();
  // `useIsFocused` would also render the screen as it is covered, while the next one is opening.
  const [, countFocus] = useReducer((focusCount: number) => focusCount + 1, 0);
  useEffect(() => navigation.addListener('focus', () => countFocus()), [navigation]);
  return useAppSelector(
    selector,
    (previous, next) => !navigation.isFocused() || isEqual(previous, next),
  );
}
