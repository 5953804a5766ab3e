import { useIsFocused } from '@react-navigation/native';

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
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || isEqual(previous, next));
}
