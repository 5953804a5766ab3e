import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fillField, pressAndroidBack, pressButton, pressControl } from '@/tests/support/appActions';
import { buildCollection, buildPlay } from '@/tests/support/builders';
import { buildNamedPlays, getListedNames, selectPlays } from '@/tests/support/playbookActions';
import { renderApp } from '@/tests/support/renderApp';

const NAMES = ['Horns', 'Chicago', 'Flex', 'Box', 'Spain', 'Elevator', 'Floppy'];
const plays = buildNamedPlays(NAMES);

function getCollections(app) {
  const state = app.getState();
  return Object.values(state.collections).map(({ name, playIds }) => ({
    name,
    playNames: playIds.map((playId) => state.plays[playId].name),
  }));
}

function getTagsByName(app) {
  return Object.fromEntries(
    Object.values(app.getState().plays).map(({ name, tags }) => [name, tags]),
  );
}

describe('selection mode', () => {
  it('starts with a long press on a play', async () => {
    await renderApp({ plays });

    await userEvent.longPress(screen.getByRole('button', { name: 'Flex' }));

    expect(screen.getByRole('checkbox', { name: 'Flex' })).toBeChecked();
  });

  it('keeps the plays that a later search hides', async () => {
    await renderApp({ plays });
    await selectPlays(['Horns']);
    await fillField('Search plays', 'flex');

    await pressControl('checkbox', 'Flex');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('selects all of the matching plays', async () => {
    await renderApp({ plays });
    await fillField('Search plays', 'fl');
    await pressButton('Select');

    await pressButton('Select all');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('disables its actions while nothing is selected', async () => {
    await renderApp({ plays });

    await pressButton('Select');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it.each([
    ['Done', () => pressButton('Done')],
    ['another section', () => pressControl('tab', 'Collections')],
    ...(Platform.OS === 'android' ? [["Android's Back", pressAndroidBack]] : []),
  ])('ends with %s', async (_action, endSelection) => {
    await renderApp({ plays });
    await selectPlays(['Horns']);

    await endSelection();

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('deletes the selected plays after one confirmation', async () => {
    await renderApp({ plays: plays.slice(0, 3) });
    await selectPlays(['Horns', 'Flex']);
    await pressButton('Delete');

    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Chicago']);
  });
});

describe('adding the selection to a collection', () => {
  it('puts six plays in a new collection in ten taps and its name', async () => {
    const app = await renderApp({ plays, collections: [buildCollection([])] });
    const playNames = ['Flex', 'Horns', 'Chicago', 'Box', 'Elevator', 'Spain'];

    await selectPlays(playNames);
    await pressButton('Collection');
    await pressButton('New collection');
    await fillField('Collection name', 'Riverside U14');
    await pressButton('Create collection');

    expect(getCollections(app)).toContainEqual({ name: 'Riverside U14', playNames });
  });

  it('appends only the plays that the collection lacks', async () => {
    const app = await renderApp({
      plays,
      collections: [buildCollection([plays[2]], { name: 'Saturday' })],
    });
    await selectPlays(['Horns', 'Flex']);
    await pressButton('Collection');

    await pressButton('Saturday');

    expect(getCollections(app)).toEqual([{ name: 'Saturday', playNames: ['Flex', 'Horns'] }]);
  });

  it('refuses more plays than a collection holds', async () => {
    const { services } = await renderApp({ plays: Array.from({ length: 61 }, () => buildPlay()) });
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Collection');

    expect(services.notifications.notices.at(-1).title).toBe('A collection holds up to 60 plays');
  });
});

describe('tagging the selection', () => {
  async function addTag(names, tag) {
    await selectPlays(names);
    await pressButton('Tag');
    await fillField('New tag', tag);
  }

  it('adds the tag beside the tags of each selected play', async () => {
    const app = await renderApp({ plays: [{ ...plays[0], tags: ['Man'] }, plays[1], plays[2]] });
    await addTag(['Horns', 'Flex'], 'Late game');

    await pressButton('Done');

    expect(getTagsByName(app)).toEqual({
      Horns: ['Man', 'Late game'],
      Chicago: [],
      Flex: ['Late game'],
    });
  });

  it('removes a tag that they all have', async () => {
    const app = await renderApp({
      plays: [
        { ...plays[0], tags: ['Man', 'Zone'] },
        { ...plays[1], tags: ['Zone'] },
      ],
    });
    await selectPlays(['Horns', 'Chicago']);
    await pressButton('Tag');
    await pressButton('Zone');

    await pressButton('Done');

    expect(getTagsByName(app)).toEqual({ Horns: ['Man'], Chicago: [] });
  });

  it("changes nothing else, such as a play's date", async () => {
    const app = await renderApp({ plays });
    await addTag(['Flex'], 'Zone');

    await pressButton('Done');

    expect(app.getState().plays[plays[2].id]).toEqual({ ...plays[2], tags: ['Zone'] });
  });

  it('names a play that would have too many tags', async () => {
    await renderApp({ plays: [plays[0], { ...plays[1], tags: ['A', 'B', 'C', 'D', 'E'] }] });

    await addTag(['Horns', 'Chicago'], 'Zone');

    expect(screen.getByText('“Chicago” would have more than 5 tags.')).toBeOnTheScreen();
  });
});

it('hides the tab bar during a selection', async () => {
  await renderApp({ plays });

  await pressButton('Select');

  expect(screen.queryByTestId('tab-Games')).toBeNull();
});

it('shows the tab bar again after a selection', async () => {
  await renderApp({ plays });
  await pressButton('Select');

  await pressButton('Done');

  expect(screen.getByTestId('tab-Games')).toBeOnTheScreen();
});
