import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { advanceTime, fillField, pressButton, pressControl } from '@/tests/support/appActions';
import {
  dragOnCourt,
  fireGesture,
  getDrawnPosition,
  layOutCourt,
  openBoard,
  selectTool,
} from '@/tests/support/boardActions';
import { buildDrawing, buildPlay, buildScene } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { buildSetPlay, getDrawingTypes, WING } from '@/tests/support/sceneBuilders';

async function openThreeScenes() {
  const scenes = ['A', 'B', 'C'].map((note, order) => buildScene({ note, order }));
  const app = await openBoard({ plays: [buildPlay({ scenes })], isPro: true });
  return { app, getNotes: () => app.getPlay().scenes.map((scene) => scene.note) };
}

async function openSceneMenu(sceneNumber: number) {
  await pressButton(`Scene ${sceneNumber}`);
  await pressButton(`Scene ${sceneNumber}`);
}

async function addScene() {
  await pressButton('Add scene');
  // The tokens move on the next frame.
  await advanceTime(50);
}

it('draws a three-scene pick-and-roll in 7 gestures', async () => {
  const app = await renderApp({ isPro: true });
  await pressButton('New play');
  await pressControl('radio', 'Horns');
  await pressButton('Open board');
  await layOutCourt();

  await selectTool('Auto');
  await dragOnCourt(getDrawnPosition('Attacker 5'), getDrawnPosition('Attacker 1'));
  await addScene();
  await dragOnCourt(getDrawnPosition('Attacker 1'), [18.5, 11], [21, 13]);
  await dragOnCourt(getDrawnPosition('Attacker 5'), [25, 8.5]);
  await addScene();
  await dragOnCourt(getDrawnPosition('Attacker 1'), getDrawnPosition('Attacker 5'));

  const [play] = Object.values(app.getState().plays);
  expect(play.scenes.map((_, sceneIndex) => getDrawingTypes(play, sceneIndex))).toEqual([
    ['SCREEN'],
    ['DRIBBLE', 'ARROW_SOLID'],
    ['ARROW_DASHED'],
  ]);
});

describe('the scene strip', () => {
  it('adds a scene that starts where the movements end', async () => {
    const drawings = [buildDrawing({ points: [WING, [25, 10]] })];
    await openBoard({ plays: [buildSetPlay({ drawings })], isPro: true });

    await addScene();

    expect(getDrawnPosition('Attacker 2')).toEqual([25, 10]);
  });

  it('shows the note of a tapped scene', async () => {
    await openThreeScenes();

    await pressButton('Scene 2');

    expect(screen.getByRole('button', { name: 'Scene note: B' })).toBeOnTheScreen();
  });

  it('reorders a scene that is dragged past the last one', async () => {
    const { getNotes } = await openThreeScenes();

    await fireGesture('reorder-0', [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: 300 },
    ]);

    expect(getNotes()).toEqual(['B', 'C', 'A']);
  });
});

describe('the scene menu', () => {
  const MENU_ACTIONS = [
    { label: 'Duplicate scene', expectedNotes: ['A', 'B', 'B', 'C'] },
    { label: 'Delete scene', expectedNotes: ['A', 'C'] },
    { label: 'Move earlier', expectedNotes: ['B', 'A', 'C'] },
    { label: 'Move later', expectedNotes: ['A', 'C', 'B'] },
  ];

  it.each(MENU_ACTIONS)('$label gives $expectedNotes', async ({ label, expectedNotes }) => {
    const { getNotes } = await openThreeScenes();
    await openSceneMenu(2);

    await pressButton(label);

    expect(getNotes()).toEqual(expectedNotes);
  });

  it.each(MENU_ACTIONS)('$label can be undone', async ({ label }) => {
    const { getNotes } = await openThreeScenes();
    await openSceneMenu(2);
    await pressButton(label);

    await pressButton('Undo');

    expect(getNotes()).toEqual(['A', 'B', 'C']);
  });

  it('cannot delete the only scene', async () => {
    await openBoard({ plays: [buildPlay()] });

    await pressButton('Scene 1');

    expect(screen.getByRole('button', { name: 'Delete scene' })).toBeDisabled();
  });

  it('sets the note', async () => {
    const { getNotes } = await openThreeScenes();
    await openSceneMenu(2);
    await fillField('Note', '5 rolls hard');

    await pressButton('Done');

    expect(getNotes()).toEqual(['A', '5 rolls hard', 'C']);
  });

  it('names the limit of a note', async () => {
    await openThreeScenes();
    await openSceneMenu(2);

    await fillField('Note', 'x'.repeat(281));

    expect(screen.getByText(/^A note holds up to 280 characters/)).toBeOnTheScreen();
  });

  it('sets the time per step', async () => {
    const { app } = await openThreeScenes();
    await openSceneMenu(2);
    await pressButton('Increase Time per step');

    await pressButton('Done');

    expect(app.getPlay().scenes.map((scene) => scene.durationMs)).toEqual([1500, 1750, 1500]);
  });
});

describe('the hint about Auto', () => {
  it('shows on a play with no drawings', async () => {
    await openBoard({ plays: [buildSetPlay()] });

    expect(screen.getByText(/^Tap Auto/)).toBeOnTheScreen();
  });

  it('is gone once the play has a drawing', async () => {
    await openBoard({ plays: [buildSetPlay({ drawings: [buildDrawing()] })] });

    expect(screen.queryByText(/^Tap Auto/)).toBeNull();
  });
});
