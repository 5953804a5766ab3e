import { screen } from '@testing-library/react-native';

import { drawStrokes } from '@/domain/tools/drawScenes';
import { advanceTime, pressButton } from '@/tests/support/appActions';
import {
  createPlayOnScreen,
  dragOnCourt,
  dragScene,
  scrollSceneStrip,
  getDrawnPosition,
  openBoard,
  selectTool,
} from '@/tests/support/boardActions';
import { buildPlay, buildScene, buildToken } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { buildSetPlay, getDrawingTypes, WING } from '@/tests/support/sceneBuilders';

const cutPlay = drawStrokes(buildSetPlay(), 0, [['AUTO', WING, [25, 10]]]);

async function openThreeScenes() {
  const tokens = [buildToken()];
  const scenes = ['A', 'B', 'C'].map((note, order) => buildScene({ note, order, tokens }));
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
  await createPlayOnScreen('Horns');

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
    await openBoard({ plays: [cutPlay], isPro: true });

    await addScene();

    expect(getDrawnPosition('Attacker 2')).toEqual([25, 10]);
  });

  it('shows the note of a tapped scene', async () => {
    await openThreeScenes();

    await pressButton('Scene 2');

    expect(screen.getByRole('button', { name: 'Scene 2 of 3: B' })).toBeOnTheScreen();
  });

  it('reorders a scene that is dragged past the last one', async () => {
    const { getNotes } = await openThreeScenes();

    await dragScene(0, 300);

    expect(getNotes()).toEqual(['B', 'C', 'A']);
  });

  it('drags the scene under the pointer after the strip has scrolled', async () => {
    const { getNotes } = await openThreeScenes();
    await scrollSceneStrip(1);

    await dragScene(0, 300);

    expect(getNotes()).toEqual(['A', 'C', 'B']);
  });
});

describe('the scene menu', () => {
  const MENU_ACTIONS = [
    { labels: ['Duplicate scene'], expectedNotes: ['A', 'B', 'B', 'C'] },
    { labels: ['Delete scene', 'Delete'], expectedNotes: ['A', 'C'] },
    { labels: ['Move earlier'], expectedNotes: ['B', 'A', 'C'] },
    { labels: ['Move later'], expectedNotes: ['A', 'C', 'B'] },
  ];

  it.each(MENU_ACTIONS)('$labels gives $expectedNotes', async ({ labels, expectedNotes }) => {
    const { getNotes } = await openThreeScenes();
    await openSceneMenu(2);

    for (const label of labels) await pressButton(label);

    expect(getNotes()).toEqual(expectedNotes);
  });

  it.each(MENU_ACTIONS)('$labels can be undone', async ({ labels }) => {
    const { getNotes } = await openThreeScenes();
    await openSceneMenu(2);
    for (const label of labels) await pressButton(label);

    await pressButton('Undo');

    expect(getNotes()).toEqual(['A', 'B', 'C']);
  });

  it('asks before it deletes', async () => {
    const { getNotes } = await openThreeScenes();
    await openSceneMenu(2);
    await pressButton('Delete scene');

    await pressButton('Cancel');

    expect(getNotes()).toEqual(['A', 'B', 'C']);
  });

  it('cannot delete the only scene', async () => {
    await openBoard({ plays: [buildPlay()] });

    await pressButton('Scene 1');

    expect(screen.getByRole('button', { name: 'Delete scene' })).toBeDisabled();
  });
});

describe('the hint of an empty scene', () => {
  it.each([
    ['Auto', /^Drag from a player/],
    ['Move', /^Tap Auto/],
  ])('with %s selected is %s', async (tool, expectedHint) => {
    await openBoard({ plays: [buildSetPlay()] });

    await selectTool(tool);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('is gone once the scene has an action', async () => {
    await openBoard({ plays: [cutPlay] });

    expect(screen.queryByText(/^Tap Auto/)).toBeNull();
  });
});
