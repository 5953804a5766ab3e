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

  it('opens the next invalid row after one is removed', async () => {
    await previewList('Coach Kim\nAna');
    await pressButton('Fix 2 rows');
    await fillField('Name', 'Kim');

    await pressButton('Remove row');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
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
