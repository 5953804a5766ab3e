import { screen, userEvent } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl } from '@/tests/support/appActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { renderSquadEdit } from '@/tests/support/squadActions';

async function renderSquads() {
  const app = await renderApp();
  await openTab('Squads');
  return app;
}

describe('Squads list', () => {
  it('says "Create your squad" when it is empty', async () => {
    await renderSquads();

    expect(screen.getByText('Create your squad')).toBeOnTheScreen();
  });

  it('keeps a new squad, with its colour, after a relaunch', async () => {
    const app = await renderSquads();
    await pressButton('New squad');
    await fillField('Team name', '東京 Comets');
    await pressControl('radio', 'Green');
    await pressButton('Create squad');

    await app.relaunchApp();

    expect(Object.values(app.getState().squads)).toMatchObject([
      { name: '東京 Comets', colour: '#22734f' },
    ]);
  });

  it('asks for a team name before it creates a squad', async () => {
    await renderSquads();
    await pressButton('New squad');

    await pressButton('Create squad');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a team name');
  });

  it('lists 7 unique numbers after adding 8 players and deleting one', async () => {
    await renderSquads();
    await pressButton('New squad');
    await fillField('Team name', 'Riverside');
    await pressButton('Create squad');
    await pressButton('Add player');
    for (let number = 1; number <= 8; number += 1) {
      await fillField('Name', `Player ${number}`);
      await fillField('Number', `${number}`);
      await pressButton('Save and add another');
    }
    await pressButton('Done');

    await pressButton(/^Player 3,/);
    await pressButton('Delete player');
    await pressButton('Delete');

    const numbers = screen.getAllByText(/^\d+$/).map((element) => element.props.children);
    expect(numbers).toEqual([1, 2, 4, 5, 6, 7, 8]);
  });
});

describe('Squad edit', () => {
  const squad = buildSquad({ playerCount: 2 });

  it('saves the team name as it is typed', async () => {
    const { getSquad } = await renderSquadEdit(squad);

    await fillField('Team name', ' Park  Crew ');

    expect(getSquad().name).toBe('Park Crew');
  });

  it('keeps the team name when it is erased letter by letter', async () => {
    const { getSquad } = await renderSquadEdit({ ...squad, name: 'Owls' });

    await userEvent.type(screen.getByLabelText('Team name'), '{Backspace}'.repeat(4));

    expect(getSquad().name).toBe('Owls');
  });

  it('says how many games deleting the squad deletes', async () => {
    await renderSquadEdit(squad, { games: [buildGame(squad), buildGame(squad)] });
    await pressButton('Squad options');

    await pressButton('Delete squad');

    expect(screen.getByText(/This deletes its 2 players and 2 games/)).toBeOnTheScreen();
  });

  it('returns to the empty list after the last squad is deleted', async () => {
    await renderSquadEdit(squad);
    await pressButton('Squad options');
    await pressButton('Delete squad');

    await pressButton('Delete');

    expect(screen.getByText('Create your squad')).toBeOnTheScreen();
  });
});
