import { screen } from '@testing-library/react-native';

import { Board } from '@/components/board/Board';
import { pressButton } from '@/tests/support/appActions';
import { buildPlay } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';

jest.mock('@/components/board/Board', () => ({ Board: jest.fn() }));

async function openFailingBoard() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(Board).mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp({ plays: [buildPlay({ name: 'Horns' })] });
  await pressButton('Horns');
}

describe('a screen that throws while rendering', () => {
  it('is replaced by a message', async () => {
    await openFailingBoard();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('can be left with Go back', async () => {
    await openFailingBoard();

    await pressButton('Go back');

    expect(screen.getByRole('heading', { name: 'Playbook' })).toBeOnTheScreen();
  });

  it('renders again on Try again', async () => {
    await openFailingBoard();
    jest.mocked(Board).mockImplementation(jest.requireActual('@/components/board/Board').Board);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Rename Horns' })).toBeOnTheScreen();
  });
});
