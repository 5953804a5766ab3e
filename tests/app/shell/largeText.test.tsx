import { screen } from '@testing-library/react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { pressButton } from '@/tests/support/appActions';
import { renderApp } from '@/tests/support/renderApp';

it('limits the font scale of a button in a fixed footer', async () => {
  await renderApp();

  await pressButton('New play');

  expect(screen.getByText('Open board')).toHaveProp(
    'maxFontSizeMultiplier',
    MAX_COMPACT_FONT_SCALE,
  );
});

it('does not limit the font scale of a button that scrolls', async () => {
  await renderApp();

  expect(screen.getByText('New play').props.maxFontSizeMultiplier).toBeUndefined();
});
