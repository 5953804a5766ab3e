import { screen } from '@testing-library/react-native';

import { addOption } from '@/domain/play/optionEdits';
import { drawScenes, drawStrokes } from '@/domain/tools/drawScenes';
import { advanceTime, BUY_LABEL, fillField, pressButton } from '@/tests/support/appActions';
import { dragOnCourt, dragScene, getDrawnPosition, openBoard } from '@/tests/support/boardActions';
import {
  buildSetPlay,
  CENTRE_INDEX,
  getPosition,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const CORNER = [26.5, 1];
const ELBOW = [22, 5];

const twoScenePlay = drawScenes(buildSetPlay(), [
  { strokes: [['AUTO', TOP, WING]] },
  { strokes: [['AUTO', POST, CORNER]] },
]);
/** After the shared pass, 3 cuts to the corner in the first option and to the elbow in the second. */
const twoOptionPlay = drawStrokes(addOption(twoScenePlay, 0), 2, [['AUTO', POST, ELBOW]]);

async function openOptions(play = twoOptionPlay) {
  const app = await openBoard({ plays: [play], isPro: true });
  return { app, getNames: () => app.getPlay().options.map(({ name }) => name) };
}

async function deleteFirstOption() {
  await pressButton('Edit Option 1');
  await pressButton('Delete option');
  await pressButton('Delete');
}

describe('adding an option', () => {
  it('shows the new option, after the scenes that became the first', async () => {
    await openOptions(twoScenePlay);
    await pressButton('Scene 1');

    await pressButton('Add an option after this scene');

    expect(screen.getByRole('button', { name: 'Edit Option 2' })).toBeSelected();
  });

  it.each([
    [twoScenePlay, ['Scene 1', 'Add an option after this scene']],
    [twoOptionPlay, ['Add option']],
  ])('opens the Paywall without Pro (%#)', async (play, labels) => {
    await openBoard({ plays: [play] });

    for (const label of labels) await pressButton(label);

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });

  it('names the limit at the fifth', async () => {
    const { app } = await openOptions(addOption(addOption(twoOptionPlay, 0), 0));

    await pressButton('Add option');

    expect(app.services.notifications.notices).toMatchObject([
      { message: 'A play holds up to 4 options.' },
    ]);
  });
});

describe('a play with options', () => {
  it("shows the shared scenes and the tapped option's", async () => {
    await openOptions();

    await pressButton('Option 2');

    expect(screen.getByRole('button', { name: /^Scene 2 of 2: 3 .*elbow/ })).toBeOnTheScreen();
  });

  it('plays the option in view from the first shared scene', async () => {
    await openOptions();
    await pressButton('Option 2');

    await pressButton('Play');

    await advanceTime(2600);
    expect(getDrawnPosition('Attacker 3')).toEqual(ELBOW);
  });

  it('adds a scene to the option in view', async () => {
    const { app } = await openOptions();
    await pressButton('Option 2');

    await pressButton('Add scene');

    const { scenes, options } = app.getPlay();
    expect(scenes.filter(({ optionId }) => optionId === options[1].id)).toHaveLength(2);
  });

  it('carries a move in a shared scene into every option', async () => {
    const { app } = await openOptions(addOption(twoOptionPlay, 0));

    await dragOnCourt(POST, [24, 3]);

    const starts = [1, 2, 3].map((sceneIndex) =>
      getPosition(app.getPlay(), sceneIndex, CENTRE_INDEX),
    );
    expect(starts).toEqual(Array(3).fill([24, 3]));
  });

  it('keeps a shared scene that is dragged along the strip out of the options', async () => {
    const { app } = await openOptions();

    await dragScene(0, 300);

    expect(app.getPlay()).toEqual(twoOptionPlay);
  });

  it('says that deleting the only scene of an option deletes the option', async () => {
    await openOptions();
    await pressButton('Option 2');
    await pressButton('Scene 2');

    await pressButton('Delete scene');

    expect(screen.getByText(/only scene of Option 2/)).toBeOnTheScreen();
  });
});

describe('an option', () => {
  it.each([
    [' Hit  the roll ', 'Hit the roll'],
    [' ', 'Option 1'],
  ])('that is renamed "%s" is called "%s"', async (text, expectedName) => {
    const { getNames } = await openOptions();
    await pressButton('Edit Option 1');
    await fillField('Name', text);

    await pressButton('Done');

    expect(getNames()).toEqual([expectedName, 'Option 2']);
  });

  it('moves later', async () => {
    const { getNames } = await openOptions();
    await pressButton('Edit Option 1');
    await pressButton('Move later');

    await pressButton('Done');

    expect(getNames()).toEqual(['Option 2', 'Option 1']);
  });

  it('stays in view when it moves', async () => {
    await openOptions();
    await pressButton('Option 2');
    await pressButton('Edit Option 2');
    await pressButton('Move earlier');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Scene 2 of 2: 3 .*elbow/ })).toBeOnTheScreen();
  });

  it('leaves a plain play when it is one of two and is deleted', async () => {
    const { getNames } = await openOptions();

    await deleteFirstOption();

    expect(getNames()).toEqual([]);
  });

  it('returns with Undo after it is deleted', async () => {
    const { app } = await openOptions();
    await deleteFirstOption();

    await pressButton('Undo');

    expect(app.getPlay()).toEqual({ ...twoOptionPlay, updatedAt: expect.any(String) });
  });
});
