import { fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { advanceTime } from './appActions';
import { fireGesture } from './boardActions';

const ROW_HEIGHT = 60;

/** Drags the row of a `ReorderableList` down by `rowCount` rows, or up if it is negative. */
export async function dragRow(label: string, rowCount: number, endState: State = State.END) {
  for (const row of screen.getAllByTestId('reorderable-row')) {
    await fireEventAsync(row, 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
  }
  await advanceTime(20);
  const translationY = rowCount * ROW_HEIGHT;
  await fireGesture(`reorder-${label}`, [
    { state: State.BEGAN, translationY: 0 },
    { state: State.ACTIVE, translationY: 0 },
    { state: State.ACTIVE, translationY },
    { state: endState, translationY },
  ]);
}
