import { useWindowDimensions } from 'react-native';

/** In points at the default font size. */
const NARROW_WINDOW_WIDTH = 350;

/** Whether a row has too little width, for its text size, to keep its details beside its title. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
