import { screen } from '@testing-library/react-native';

import { drawScenes } from '@/domain/tools/drawScenes';
import { fillField, pressButton, pressControl } from '@/tests/support/appActions';
import {
  createPlayOnScreen,
  dragOnCourt,
  getDrawnPosition,
  layOutCourt,
  openBoard,
  pressPlayOption,
} from '@/tests/support/boardActions';
import { renderApp } from '@/tests/support/renderApp';
import { buildSetPlay, getDrawingTypes, WING } from '@/tests/support/sceneBuilders';

const CORNER = [27, 14];
const FIVE_OUT_WING = [21.2, 13];
const HORNS_ELBOW = [22, 10.1];

/** Saves the second scene of a play, which attacker 2 starts in the corner, and leaves the Board. */
async function saveFormation(name: string) {
  const play = drawScenes(buildSetPlay(), [{ strokes: [['AUTO', WING, CORNER]] }, { strokes: [] }]);
  const app = await openBoard({ plays: [play] });
  await pressButton('Scene 2');
  await pressPlayOption('Save as formation');
  await fillField('Name', name);
  await pressButton('Save formation');
  await pressButton('Back');
  return app;
}

async function deleteFormation(name: string) {
  await pressButton('New play');
  await pressControl('radio', name);
  await pressButton('Delete this formation');
  await pressButton('Delete');
}

async function openQuickBoard() {
  await pressButton('Quick board');
  await layOutCourt();
}

describe('a saved formation', () => {
  it("starts a new play from the scene's starting positions, also after a restart", async () => {
    const app = await saveFormation('Overload');
    await app.relaunchApp();

    await createPlayOnScreen('Overload');

    expect(getDrawnPosition('Attacker 2')).toEqual(CORNER);
  });

  it('is numbered if another formation has its name', async () => {
    await saveFormation('Horns');

    await pressButton('New play');

    expect(screen.getByRole('radio', { name: 'Horns 2' })).toBeOnTheScreen();
  });

  it('is deleted in New play', async () => {
    await saveFormation('Overload');

    await deleteFormation('Overload');

    expect(screen.queryByRole('radio', { name: 'Overload' })).toBeNull();
  });
});

describe('Quick board', () => {
  it('makes the first arrow the second gesture from the Playbook', async () => {
    const app = await renderApp();

    await openQuickBoard();
    await dragOnCourt(getDrawnPosition('Attacker 1'), getDrawnPosition('Attacker 2'));

    const plays = Object.values(app.getState().plays);
    expect(plays.map((play) => getDrawingTypes(play))).toEqual([['ARROW_DASHED']]);
  });

  it('stores no play while only its view has changed', async () => {
    const app = await renderApp();
    await openQuickBoard();
    await pressControl('radio', 'Full');

    await app.relaunchApp();

    expect(app.getState().plays).toEqual({});
  });

  it('opens the last-used formation, also after a restart', async () => {
    const app = await renderApp();
    await createPlayOnScreen('Horns');
    await app.relaunchApp();

    await openQuickBoard();

    expect(getDrawnPosition('Attacker 5')).toEqual(HORNS_ELBOW);
  });

  it('has players after a play was started from an empty court', async () => {
    await renderApp();
    await createPlayOnScreen('Empty court');
    await pressButton('Back');

    await openQuickBoard();

    expect(getDrawnPosition('Attacker 2')).toEqual(FIVE_OUT_WING);
  });

  it('opens the default formation once the last-used one is deleted', async () => {
    await saveFormation('Overload');
    await createPlayOnScreen('Overload');
    await pressButton('Back');
    await deleteFormation('Overload');
    await pressButton('Close');

    await openQuickBoard();

    expect(getDrawnPosition('Attacker 2')).toEqual(FIVE_OUT_WING);
  });
});
