import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/appActions';
import { createPlayOnScreen } from '@/tests/support/boardActions';
import { buildPlay } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';

function countTokens() {
  return [/^Attacker/, /^Defender/, /^Ball/].map(
    (label) => screen.queryAllByLabelText(label).length,
  );
}

describe('New play', () => {
  it.each([
    { choices: [], tokenCounts: [5, 0, 1] },
    { choices: ['Horns', '2-3'], tokenCounts: [5, 5, 1] },
    { choices: ['3x3 · half court', 'Man'], tokenCounts: [3, 3, 1] },
    { choices: ['2-3', '3x3 · half court'], tokenCounts: [3, 0, 1] },
    { choices: ['Empty court'], tokenCounts: [0, 0, 0] },
  ])(
    'with $choices places $tokenCounts attackers, defenders and balls',
    async ({ choices, tokenCounts }) => {
      await renderApp();

      await createPlayOnScreen(...choices);

      expect(countTokens()).toEqual(tokenCounts);
    },
  );

  it('opens the Board on the court of the chosen format', async () => {
    await renderApp();

    await createPlayOnScreen('3x3 · half court');

    expect(screen.getByRole('radio', { name: '3x3' })).toBeChecked();
  });

  it('takes a press from the Defence sheet', async () => {
    const app = await renderApp();
    await pressButton('New play');
    await pressControl('radio', 'Press break');
    await pressButton('More defences');
    await pressControl('radio', '2-2-1');
    await pressButton('Done');

    await pressButton('Open board');

    expect(Object.values(app.getState().plays)).toMatchObject([
      { defence: { defenceId: '2-2-1' } },
    ]);
  });

  it('numbers a default name that is already in use', async () => {
    await renderApp({ plays: [buildPlay({ name: 'Horns' })] });

    await createPlayOnScreen('Horns');

    expect(screen.getByRole('button', { name: 'Rename Horns 2' })).toBeOnTheScreen();
  });

  it('is in the Playbook after the app restarts', async () => {
    const app = await renderApp();
    await createPlayOnScreen('Horns');

    await app.relaunchApp();

    expect(screen.getByRole('button', { name: 'Horns' })).toBeOnTheScreen();
  });
});

it('has no More button when every defence of the format is shown', async () => {
  await renderApp();
  await pressButton('New play');

  await pressControl('radio', '3x3 · half court');

  expect(screen.queryByRole('button', { name: 'More defences' })).toBeNull();
});
