import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@/tests/support/appActions';
import { renderApp } from '@/tests/support/renderApp';

describe('the second tap of a double tap', () => {
  it.each([
    ['a sheet', 'New play'],
    ['a screen', 'Quick board'],
  ])('is blocked while %s opens', async (_target, buttonName) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('is blocked while a screen closes', async () => {
    await renderApp();
    await pressButton('Quick board');
    await advanceTime(400);

    await pressButton('Back');

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });
});

it('accepts touches once a screen has opened', async () => {
  await renderApp();
  await pressButton('Quick board');

  await advanceTime(400);

  expect(screen.queryByTestId('touch-blocker')).toBeNull();
});
