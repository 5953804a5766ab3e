import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/tests/support/appActions';
import { buildSquad } from '@/tests/support/builders';
import { renderSquadEdit } from '@/tests/support/squadActions';

const LIST_LABEL = 'One player a line';

/** Previews `text` for a squad whose only player has number 1. */
async function previewList(text: string) {
  const { getSquad } = await renderSquadEdit(buildSquad({ playerCount: 1 }));
  await pressButton('Paste a list');
  await fillField(LIST_LABEL, text);
  await pressButton('Preview players');
  return { getAddedPlayers: () => getSquad().players.slice(1) };
}

describe('Paste a list', () => {
  it('saves nothing while the preview is open', async () => {
    const { getAddedPlayers } = await previewList('#7 Sam Lee PG');

    expect(getAddedPlayers()).toEqual([]);
  });

  it('returns to the squad with the added players', async () => {
    await previewList('#7 Sam Lee PG\nAna, 9, C');

    await pressButton('Add 2 players');

    expect(screen.getByText('3 players')).toBeOnTheScreen();
  });

  it('names the row and the cause of an error', async () => {
    await previewList('7 Sam PG\n1 Ana C');

    expect(screen.getByText('Row 2 · Number 1 is already used by Player 1')).toBeOnTheScreen();
  });

  it('offers no way to add the players while a row has an error', async () => {
    await previewList('7 Sam PG\n00 Ana C');

    expect(screen.queryByRole('button', { name: /^Add/ })).not.toBeOnTheScreen();
  });

  it('saves a row as it was corrected in the preview', async () => {
    const { getAddedPlayers } = await previewList('00 Ana PG');
    await pressButton('Fix 1 row');
    await fillField('Number', '0');
    await pressButton('Save');

    await pressButton('Add 1 player');

    expect(getAddedPlayers()).toMatchObject([{ number: 0, name: 'Ana', position: 'PG' }]);
  });

  it('opens the next invalid row after one is saved', async () => {
    await previewList('Sam\nAna');
    await pressButton('Fix 2 rows');
    await fillField('Number', '7');

    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  it('leaves no Remove row for a second tap after a row is removed', async () => {
    await previewList('Sam\nAna');
    await pressButton('Fix 2 rows');

    await pressButton('Remove row');

    expect(screen.queryByRole('button', { name: 'Remove row' })).not.toBeOnTheScreen();
  });

  it('adds a line that was left out', async () => {
    const { getAddedPlayers } = await previewList('7 Sam PG\nSunday Okoro');
    await pressButton('Add as a player: Sunday Okoro');
    await fillField('Number', '9');
    await pressButton('Save');

    await pressButton('Add 2 players');

    expect(getAddedPlayers()[1]).toMatchObject({ number: 9, name: 'Sunday Okoro' });
  });

  it('takes the numbers from the column that the coach chooses', async () => {
    const { getAddedPlayers } = await previewList(
      'Name,Home #,Away #,Pos\nSam,4,5,PG\nAna,10,11,C',
    );
    await pressButton('Choose numbers');
    await pressButton('Away #');

    await pressButton('Add 2 players');

    expect(getAddedPlayers()).toMatchObject([{ number: 5 }, { number: 11 }]);
  });

  it('reads a table again when the role of a column changes', async () => {
    await previewList('7\tLee\tSam\tPG\n9\tSilva\tAna\tC');
    await pressButton('Column 2: First name');

    await pressButton('Last name');

    expect(screen.getByText('Sam Lee')).toBeOnTheScreen();
  });

  it('fills in the numbers and positions of a list of names', async () => {
    const { getAddedPlayers } = await previewList('Sam\nAna');
    await pressButton('Auto-fill');

    await pressButton('Add 2 players');

    expect(getAddedPlayers()).toMatchObject([
      { number: 2, position: 'SG' },
      { number: 3, position: 'SF' },
    ]);
  });

  describe('with 201 rows', () => {
    const text = Array(201).fill('Sam').join('\n');

    it('names the limit', async () => {
      await previewList(text);

      expect(screen.getByRole('alert')).toHaveTextContent(/Paste up to 200 rows/);
    });

    it('keeps the text', async () => {
      await previewList(text);

      expect(screen.getByLabelText(LIST_LABEL)).toHaveProp('value', text);
    });
  });

  it('leaves with an unsaved list only after a confirmation', async () => {
    await previewList('Sam');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('Edit squad')).toBeOnTheScreen();
  });
});
