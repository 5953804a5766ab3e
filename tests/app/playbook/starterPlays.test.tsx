import { screen, userEvent } from '@testing-library/react-native';

import { listStarterPlays } from '@/domain/starterPlays/starterPlays';
import { BUY_LABEL, fillField, pressButton, pressControl } from '@/tests/support/appActions';
import { buildPlay } from '@/tests/support/builders';
import { getListedNames } from '@/tests/support/playbookActions';
import { renderApp } from '@/tests/support/renderApp';

const findStarterPlay = (isMatch) =>
  listStarterPlays().find((starterPlay) => isMatch(starterPlay.createPlay()));
const oneScenePlay = findStarterPlay((play) => play.scenes.length === 1);
const multiScenePlay = findStarterPlay((play) => play.scenes.length > 1);
const getTileNames = () => getListedNames('starter-play-tile');
const getStoredNames = (app) => Object.values(app.getState().plays).map((play) => play.name);

async function searchStarterPlays(query, seed = {}) {
  const app = await renderApp(seed);
  await pressControl('tab', 'Starter plays');
  await fillField('Search starter plays', query);
  return app;
}

async function openStarterPlay({ name }, seed = {}) {
  const app = await searchStarterPlays(name, seed);
  await pressButton(name);
  return app;
}

describe('a fresh install', () => {
  it('plays a starter play after one tap', async () => {
    await renderApp();

    await userEvent.press(screen.getAllByTestId('starter-play-tile')[0]);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('leads to all starter plays', async () => {
    await renderApp();

    await pressButton('See all starter plays');

    expect(screen.getByRole('tab', { name: 'Starter plays' })).toBeSelected();
  });
});

describe('finding a starter play', () => {
  it('corrects a typo', async () => {
    await searchStarterPlays('hrons');

    expect(getTileNames()).toContain('Horns');
  });

  it('leaves out the other categories', async () => {
    await searchStarterPlays('horns');

    await pressButton('3x3');

    expect(getTileNames()).not.toContain('Horns');
  });

  it('offers to show them all when nothing matches', async () => {
    await searchStarterPlays('xylophone');

    await pressButton('Show all starter plays');

    expect(getTileNames()[0]).toBe(listStarterPlays()[0].name);
  });

  it('continues a search of My plays', async () => {
    await renderApp({ plays: [buildPlay({ name: 'Box' })] });
    await fillField('Search plays', 'horns');

    await pressButton(/matching starter play/);

    expect(screen.getByLabelText('Search starter plays')).toHaveDisplayValue('horns');
  });
});

describe('a starter play', () => {
  it('shows its coaching points', async () => {
    await openStarterPlay(oneScenePlay);

    expect(screen.getByText(oneScenePlay.coachingPoints[0])).toBeOnTheScreen();
  });

  it('is not stored by being watched', async () => {
    const app = await openStarterPlay(multiScenePlay);

    expect(getStoredNames(app)).toEqual([]);
  });

  it('plays the option that is chosen', async () => {
    const starterPlay = findStarterPlay((play) => play.options.length > 1);
    await openStarterPlay(starterPlay);
    await pressButton('Pause');

    await pressButton(starterPlay.createPlay().options[1].name);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('opens in Huddle without Pro', async () => {
    await openStarterPlay(multiScenePlay);

    await pressButton(`Huddle ${multiScenePlay.name}`);

    expect(screen.getByRole('button', { name: 'Next action' })).toBeOnTheScreen();
  });
});

describe('Add to my plays', () => {
  it('is free for a play of one scene', async () => {
    const app = await openStarterPlay(oneScenePlay);

    await pressButton('Add to my plays');

    expect(getStoredNames(app)).toEqual([oneScenePlay.name]);
  });

  it('adds no play of several scenes without Pro', async () => {
    const app = await openStarterPlay(multiScenePlay);

    await pressButton('Add to my plays');

    expect(getStoredNames(app)).toEqual([]);
  });

  it('adds a play of several scenes after the purchase', async () => {
    const app = await openStarterPlay(multiScenePlay);
    await pressButton('Add to my plays');

    await pressButton(BUY_LABEL);

    expect(getStoredNames(app)).toEqual([multiScenePlay.name]);
  });

  it('makes a copy that opens on the Board under a name of its own', async () => {
    const { name } = oneScenePlay;
    await openStarterPlay(oneScenePlay, { plays: [buildPlay({ name })] });
    await pressButton('Add to my plays');

    await pressButton('Open my copy');

    expect(screen.getByRole('button', { name: `Rename ${name} 2` })).toBeOnTheScreen();
  });

  it('clears a search of My plays that would hide the copy', async () => {
    await renderApp({ plays: [buildPlay({ name: 'Zipper' })] });
    await fillField('Search plays', 'zipper');
    await pressControl('tab', 'Starter plays');
    await fillField('Search starter plays', oneScenePlay.name);
    await pressButton(oneScenePlay.name);
    await pressButton('Add to my plays');
    await pressButton('Back');

    await pressControl('tab', 'My plays');

    expect(getListedNames()).toContain(oneScenePlay.name);
  });
});
