import { fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PlayCard } from '@/components/playbook/PlayCard';
import { createScriptedPlay } from '@/domain/starterPlays/scriptedPlay';
import { advanceTime, pressButton, pressControl } from '@/tests/support/appActions';
import { buildNamedPlays, getListedNames } from '@/tests/support/playbookActions';
import { renderApp } from '@/tests/support/renderApp';

jest.mock('@/components/playbook/PlayCard', () => ({
  PlayCard: jest.fn(jest.requireActual('@/components/playbook/PlayCard').PlayCard),
}));
jest.mock('@/domain/starterPlays/scriptedPlay', () => ({
  createScriptedPlay: jest.fn(
    jest.requireActual('@/domain/starterPlays/scriptedPlay').createScriptedPlay,
  ),
}));

const CARD_HEIGHT = 100;
const VISIBLE_CARD_COUNT = 6;
const plays = buildNamedPlays(
  Array.from({ length: 600 }, (_, index) => `${index < 300 ? 'Horns' : 'Zipper'} ${index}`),
);

/** Jest has no layout engine, and a FlatList fills its window only once it has the sizes. */
async function renderLaidOutList() {
  await renderApp({ plays });
  const list = screen.getByTestId('play-list');
  // Testing Library does not bubble the search field's focus event.
  await fireEventAsync(screen.getByTestId('search-header'), 'focus');
  const height = VISIBLE_CARD_COUNT * CARD_HEIGHT;
  await fireEventAsync(list, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  await fireEventAsync(list, 'contentSizeChange', 390, height);
  for (const [index, card] of screen.getAllByTestId('play-card').entries()) {
    let cell = card;
    while (cell.props.cellKey === undefined) cell = cell.parent;
    const layout = { x: 0, y: index * CARD_HEIGHT, width: 390, height: CARD_HEIGHT };
    await fireEventAsync(cell.findByType('View'), 'layout', { nativeEvent: { layout } });
  }
  await advanceTime(1000);
}

/** Unlike `fillField`, it leaves the focus in the field. */
async function typeQuery(query) {
  await fireEventAsync.changeText(screen.getByLabelText('Search plays'), query);
}

const getBuiltNames = () => createScriptedPlay.mock.calls.map(([script]) => script.name);

it('leaves no gap between cells, in which the render window could end', async () => {
  await renderApp({ plays: plays.slice(0, 2) });

  const style = StyleSheet.flatten(screen.getByTestId('play-list').props.contentContainerStyle);

  expect(Object.keys(style).filter((name) => /gap/i.test(name))).toEqual([]);
});

describe('starter plays', () => {
  beforeEach(() => createScriptedPlay.mockClear());

  it('are not built at launch for a coach who has plays', async () => {
    await renderApp({ plays: plays.slice(0, 1) });

    expect(getBuiltNames()).toEqual([]);
  });

  it('are built on a fresh install only for the illustration and the tiles', async () => {
    await renderApp();

    expect(new Set(getBuiltNames())).toEqual(
      new Set(['Horns', ...getListedNames('starter-play-tile')]),
    );
  });

  it('are built in their grid only for the first rows', async () => {
    await renderApp({ plays: plays.slice(0, 1) });

    await pressControl('tab', 'Starter plays');

    expect(getBuiltNames().length).toBeLessThanOrEqual(12);
  });
});

describe('with 600 plays', () => {
  it('a keystroke renders only the cards in view', async () => {
    await renderLaidOutList();
    PlayCard.mockClear();

    await typeQuery('z');
    await advanceTime(1000);

    expect(PlayCard).toHaveBeenCalledTimes(VISIBLE_CARD_COUNT);
  });

  it('a keystroke that keeps the results renders no card', async () => {
    await renderLaidOutList();
    await typeQuery('z');
    PlayCard.mockClear();

    await typeQuery('zi');
    await advanceTime(1000);

    expect(PlayCard).not.toHaveBeenCalled();
  });

  it('selecting a play renders one card', async () => {
    await renderLaidOutList();
    await pressButton('Select');
    PlayCard.mockClear();

    await pressControl('checkbox', 'Horns 1');

    expect(PlayCard).toHaveBeenCalledTimes(1);
  });
});
