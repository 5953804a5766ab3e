import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildDrawing, buildPlay } from '@/tests/support/builders';
import {
  buildSetPlay,
  FORWARD_INDEX,
  getDrawingTypes,
  getPosition,
} from '@/tests/support/sceneBuilders';

describe('renaming', () => {
  it('saves the name as it is typed', async () => {
    const app = await openBoard({ plays: [buildPlay({ name: 'Horns' })] });
    await pressButton('Rename Horns');

    await userEvent.type(screen.getByLabelText('Play name'), ' flare', { skipBlur: true });

    expect(app.getPlay().name).toBe('Horns flare');
  });

  it('is one undo step', async () => {
    const app = await openBoard({ plays: [buildPlay({ name: 'Horns' })] });
    await pressButton('Rename Horns');
    await userEvent.type(screen.getByLabelText('Play name'), ' flare');

    await pressButton('Undo');

    expect(app.getPlay().name).toBe('Horns');
  });

  it('keeps the old name when the field is left empty', async () => {
    const app = await openBoard({ plays: [buildPlay({ name: 'Horns' })] });
    await pressButton('Rename Horns');

    await fillField('Play name', ' ');

    expect(app.getPlay().name).toBe('Horns');
  });

  it('names the limit of 60 characters', async () => {
    await openBoard({ plays: [buildPlay({ name: 'Horns' })] });
    await pressButton('Rename Horns');

    await fillField('Play name', 'x'.repeat(61));

    expect(screen.getByText('Use up to 60 characters')).toBeOnTheScreen();
  });
});

describe('the play menu', () => {
  it('adds the typed tags', async () => {
    const app = await openBoard({ plays: [buildPlay()] });
    await pressPlayOption('Tags');
    await fillField('New tag', 'Zone, Late game');

    await pressButton('Done');

    expect(app.getPlay().tags).toEqual(['Zone', 'Late game']);
  });

  it('offers the tags of other plays', async () => {
    const app = await openBoard({
      plays: [buildPlay(), buildPlay({ name: 'Box', tags: ['Inbound'] })],
    });
    await pressPlayOption('Tags');
    await pressButton('Inbound');

    await pressButton('Done');

    expect(app.getPlay().tags).toEqual(['Inbound']);
  });

  it('flips the play to the other side', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });

    await pressPlayOption('Flip to the other side');

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([21, 2]);
  });

  it('clears the drawings', async () => {
    const app = await openBoard({ plays: [buildPlay({ drawings: [buildDrawing()] })] });

    await pressPlayOption('Clear drawings in this scene');

    expect(getDrawingTypes(app.getPlay())).toEqual([]);
  });

  it('opens the copy after Duplicate', async () => {
    await openBoard({ plays: [buildPlay({ name: 'Horns' })] });

    await pressPlayOption('Duplicate play');

    expect(screen.getByRole('button', { name: 'Rename Horns copy' })).toBeOnTheScreen();
  });

  it('returns to the Playbook after Delete', async () => {
    await openBoard({ plays: [buildPlay()] });
    await pressPlayOption('Delete play');

    await pressButton('Delete');

    expect(screen.getByText('No plays yet')).toBeOnTheScreen();
  });
});
