import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '@/tests/support/appActions';
import { buildCollection, buildPlay } from '@/tests/support/builders';
import { buildNamedPlays, getListedNames } from '@/tests/support/playbookActions';
import { renderApp } from '@/tests/support/renderApp';
import { dragRow } from '@/tests/support/reorderActions';

const plays = buildNamedPlays(['Horns', 'Chicago', 'Flex', 'Box']);
const [horns, chicago, flex] = plays;
const collection = buildCollection([flex, horns, chicago], { name: 'Saturday' });
const getCollectionPlayNames = () => getListedNames('collection-play');

async function showCollection() {
  await pressControl('tab', 'Collections');
  await pressButton('Saturday');
}

async function openCollection(seed = { plays, collections: [collection] }) {
  const app = await renderApp(seed);
  await showCollection();
  return app;
}

describe('the Collections section', () => {
  async function submitNewCollection(name) {
    await renderApp({ plays });
    await pressControl('tab', 'Collections');
    await pressButton('New collection');
    await fillField('Collection name', name);
    await pressButton('Create collection');
  }

  it('lists collections by name', async () => {
    await renderApp({
      plays,
      collections: [collection, buildCollection([], { name: 'Inbounds' })],
    });

    await pressControl('tab', 'Collections');

    expect(getListedNames('collection-card')).toEqual(['Inbounds', 'Saturday']);
  });

  it('opens a new collection', async () => {
    await submitNewCollection('  Riverside  U14 ');

    expect(screen.getByRole('heading', { name: 'Riverside U14' })).toBeOnTheScreen();
  });

  it.each([
    ['a blank name', ' ', 'Enter a name'],
    ['a long name', 'a'.repeat(61), 'Shorten the name to 60 characters'],
  ])('refuses %s', async (_description, name, message) => {
    await submitNewCollection(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a collection', () => {
  it('lists its plays in its own order', async () => {
    await openCollection();

    expect(getCollectionPlayNames()).toEqual(['Flex', 'Horns', 'Chicago']);
  });

  it('keeps a dragged order after a relaunch', async () => {
    const app = await openCollection();
    await dragRow('Flex', 2);

    await app.relaunchApp();
    await showCollection();

    expect(getCollectionPlayNames()).toEqual(['Horns', 'Chicago', 'Flex']);
  });

  it.each([
    ['appends a play that is ticked', 'Box', ['Flex', 'Horns', 'Chicago', 'Box']],
    ['drops a play that is unticked', 'Horns', ['Flex', 'Chicago']],
  ])('%s', async (_behaviour, playName, expectedNames) => {
    await openCollection();
    await pressButton('Add plays');
    await pressControl('checkbox', playName);

    await pressButton('Done');

    expect(getCollectionPlayNames()).toEqual(expectedNames);
  });

  it('refuses a play past its limit', async () => {
    const oldPlays = Array.from({ length: 60 }, () =>
      buildPlay({ updatedAt: '2020-01-01T12:00:00.000Z' }),
    );
    const { services } = await openCollection({
      plays: [flex, ...oldPlays],
      collections: [buildCollection(oldPlays, { name: 'Saturday' })],
    });
    await pressButton('Add plays');

    await pressControl('checkbox', 'Flex');

    expect(services.notifications.notices.at(-1).title).toBe('A collection holds up to 60 plays');
  });

  it("removes a play by its row's action", async () => {
    await openCollection();

    await runAccessibilityAction('Horns', 'remove');

    expect(getCollectionPlayNames()).toEqual(['Flex', 'Chicago']);
  });

  it('shows an edit on returning from the Board', async () => {
    await openCollection();
    await pressButton('Horns');
    await pressButton('Rename Horns');
    await fillField('Play name', 'Horns flare');

    await pressButton('Back');

    expect(getCollectionPlayNames()).toEqual(['Flex', 'Horns flare', 'Chicago']);
  });

  it('loses a play that is deleted', async () => {
    await renderApp({ plays, collections: [collection] });
    await runAccessibilityAction('Horns', 'delete');
    await pressButton('Delete');

    await showCollection();

    expect(getCollectionPlayNames()).toEqual(['Flex', 'Chicago']);
  });

  it('can be renamed', async () => {
    await openCollection();
    await pressButton('Collection options');
    await pressButton('Rename');
    await fillField('Collection name', 'Sunday');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Sunday' })).toBeOnTheScreen();
  });
});

describe('deleting a collection', () => {
  async function deleteCollection() {
    await openCollection();
    await pressButton('Collection options');
    await pressButton('Delete collection');
    await pressButton('Delete');
  }

  it('returns to the list without it', async () => {
    await deleteCollection();

    expect(screen.getByText('No collections yet')).toBeOnTheScreen();
  });

  it('deletes no play', async () => {
    await deleteCollection();

    await pressControl('tab', 'My plays');

    expect(getListedNames()).toEqual(['Horns', 'Chicago', 'Flex', 'Box']);
  });
});

describe('Huddle', () => {
  it("opens from a play's card", async () => {
    await renderApp({ plays });

    await pressButton('Huddle Flex');

    expect(screen.getByRole('button', { name: 'Next action' })).toBeOnTheScreen();
  });

  it("opens on the first play from a collection's card", async () => {
    await renderApp({ plays, collections: [collection] });
    await pressControl('tab', 'Collections');

    await pressButton('Huddle Saturday');

    expect(screen.getByRole('radio', { name: 'Flex' })).toBeChecked();
  });

  it("opens on the first play from a collection's screen", async () => {
    await openCollection();

    await pressButton('Huddle');

    expect(screen.getByRole('radio', { name: 'Flex' })).toBeChecked();
  });
});
