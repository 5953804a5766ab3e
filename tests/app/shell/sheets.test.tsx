import { screen, userEvent } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { advanceTime, pressAndroidBack, pressButton } from '@/tests/support/appActions';
import { fireGesture } from '@/tests/support/boardActions';
import { renderApp } from '@/tests/support/renderApp';

const CLOSE_ACTIONS = [
  ['its Close button', () => pressButton('Close')],
  [
    'a tap on the backdrop',
    () => userEvent.press(screen.getByTestId('backdrop', { hidden: true })),
  ],
  ['a downward drag', () => fireGesture('sheet-drag', [{ translationY: 120 }])],
  ...(Platform.OS === 'android' ? [["Android's Back", pressAndroidBack]] : []),
];

describe('a sheet', () => {
  it.each(CLOSE_ACTIONS)('closes on %s', async (_action, closeSheet) => {
    await renderApp();
    await pressButton('New play');

    await closeSheet();

    expect(screen.queryByRole('button', { name: 'Open board' })).toBeNull();
  });

  it('covers the screen while it closes, so that a second tap reaches nothing', async () => {
    await renderApp();
    await pressButton('New play');

    await pressButton('Close');
    await advanceTime(250);

    expect(screen.getByTestId('touch-blocker')).toHaveStyle(StyleSheet.absoluteFill);
  });

  it('uncovers the screen once it has closed', async () => {
    await renderApp();
    await pressButton('New play');

    await pressButton('Close');
    await advanceTime(400);

    expect(screen.queryByTestId('touch-blocker')).toBeNull();
  });

  it('hides the screen under it from screen readers', async () => {
    await renderApp();

    await pressButton('New play');

    expect(screen.queryByText('No plays yet')).toBeNull();
  });
});
