import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@/tests/support/appActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { selectPickerOption } from '@/tests/support/selectPickerOption';
import { renderSquadEdit } from '@/tests/support/squadActions';

const squad = buildSquad({ playerCount: 2 });

async function enterNewPlayer(name: string, number: string) {
  const result = await renderSquadEdit(squad);
  await pressButton('Add player');
  await fillField('Name', name);
  await fillField('Number', number);
  return result;
}

describe('adding a player', () => {
  it('saves the number, name and position', async () => {
    const { getSquad } = await enterNewPlayer('Дарья Ли', '07');
    await selectPickerOption('Position', 'C');

    await pressButton('Save');

    expect(getSquad().players[2]).toMatchObject({ number: 7, name: 'Дарья Ли', position: 'C' });
  });

  it('defaults the merit to 3', async () => {
    const { getSquad } = await enterNewPlayer('Sam', '7');

    await pressButton('Save');

    expect(getSquad().players[2].merit).toBe(3);
  });

  describe('with a number that is already used', () => {
    it('shows a validation error', async () => {
      await enterNewPlayer('Sam', '2');

      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent('Number 2 is already used by Player 2');
    });

    it('blocks the save', async () => {
      const { getSquad } = await enterNewPlayer('Sam', '2');

      await pressButton('Save');

      expect(getSquad().players).toEqual(squad.players);
    });
  });

  it('clears the error once the number is corrected', async () => {
    await enterNewPlayer('Sam', '00');
    await pressButton('Save');

    await fillField('Number', '0');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('empties the form for the next player', async () => {
    await enterNewPlayer('Sam', '7');

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('');
  });

  it('asks before it discards typed text', async () => {
    await enterNewPlayer('Sam', '7');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('editing a player', () => {
  it('saves a new merit under the same number', async () => {
    const { getSquad } = await renderSquadEdit(squad);
    await pressButton(/^Player 1,/);
    await pressControl('radio', 'Merit 5 of 5');

    await pressButton('Save');

    expect(getSquad().players[0]).toEqual({ ...squad.players[0], merit: 5 });
  });

  it('says how many games deleting the player changes', async () => {
    await renderSquadEdit(squad, { games: [buildGame(squad)] });
    await pressButton(/^Player 1,/);

    await pressButton('Delete player');

    expect(screen.getByText(/This removes them from 1 game\./)).toBeOnTheScreen();
  });

  it('keeps the player when the deletion is cancelled', async () => {
    const { getSquad } = await renderSquadEdit(squad);
    await pressButton(/^Player 1,/);
    await pressButton('Delete player');

    await pressButton('Cancel');

    expect(getSquad().players).toEqual(squad.players);
  });
});
