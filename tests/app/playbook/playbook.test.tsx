import { screen, within } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  runAccessibilityAction,
  setAppState,
} from '@/tests/support/appActions';
import { buildPlay, buildScene } from '@/tests/support/builders';
import { getListedNames } from '@/tests/support/playbookActions';
import { renderApp } from '@/tests/support/renderApp';
import { buildPublishedPlay, buildPublishedSeed, PUBLIC_ID } from '@/tests/support/sharingBuilders';

const plays = [
  buildPlay({ name: 'Horns', tags: ['Man'], updatedAt: '2026-12-01T12:00:00.000Z' }),
  buildPlay({ name: 'Écran haut', format: 'THREE', updatedAt: '2026-12-03T12:00:00.000Z' }),
  buildPlay({ name: 'Box', tags: ['Inbound'], updatedAt: '2026-12-02T12:00:00.000Z' }),
];

describe('a fresh install', () => {
  it('says "No plays yet"', async () => {
    await renderApp();

    expect(screen.getByText('No plays yet')).toBeOnTheScreen();
  });

  it('shows no sign-in prompt', async () => {
    await renderApp();

    expect(screen.queryByText(/sign.?(in|up)|log.?in|account/i)).toBeNull();
  });
});

describe('the list', () => {
  it('holds both formats, newest first', async () => {
    await renderApp({ plays });

    expect(getListedNames()).toEqual(['Écran haut', 'Box', 'Horns']);
  });

  it.each(['3x3', '2 scenes · 19 Dec 2020', 'Shared'])('shows "%s" on a card', async (text) => {
    const play = buildPlay({
      format: 'THREE',
      scenes: [buildScene(), buildScene({ order: 1 })],
      publicId: PUBLIC_ID,
      updatedAt: new Date(2020, 11, 19).toISOString(),
    });

    await renderApp({ plays: [play] });

    expect(within(screen.getByTestId('play-card')).getByText(text)).toBeOnTheScreen();
  });

  it('renders only the first cards of 600 plays', async () => {
    await renderApp({ plays: Array.from({ length: 600 }, () => buildPlay()) });

    expect(getListedNames().length).toBeLessThan(20);
  });

  it('shows an edited play first on returning from the Board', async () => {
    jest.setSystemTime(new Date('2027-01-07T12:00:00.000Z'));
    await renderApp({ plays });
    await pressButton('Horns');
    await pressButton('Rename Horns');
    await fillField('Play name', 'Horns flare');

    await pressButton('Back');

    expect(getListedNames()).toEqual(['Horns flare', 'Écran haut', 'Box']);
  });
});

describe('filters', () => {
  it('searches by name', async () => {
    await renderApp({ plays });

    await fillField('Search plays', 'ecran');

    expect(getListedNames()).toEqual(['Écran haut']);
  });

  it('filters by format', async () => {
    await renderApp({ plays });

    await pressControl('radio', '5v5');

    expect(getListedNames()).toEqual(['Box', 'Horns']);
  });

  it('filters by tag', async () => {
    await renderApp({ plays });

    await pressButton('Tag Inbound');

    expect(getListedNames()).toEqual(['Box']);
  });

  it('has no tag chips until a play has a tag', async () => {
    await renderApp({ plays: [buildPlay()] });

    expect(screen.queryByRole('button', { name: /^Tag/ })).toBeNull();
  });

  it('drops a tag filter when its last play is deleted', async () => {
    await renderApp({ plays });
    await pressButton('Tag Inbound');
    await runAccessibilityAction('Box', 'delete');

    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Écran haut', 'Horns']);
  });

  it('offers to show all plays when nothing matches', async () => {
    await renderApp({ plays });
    await fillField('Search plays', 'triangle');

    await pressButton('Show all plays');

    expect(getListedNames()).toHaveLength(3);
  });
});

describe('card actions', () => {
  it('duplicates a play', async () => {
    await renderApp({ plays });

    await runAccessibilityAction('Box', 'duplicate');

    expect(getListedNames()).toContain('Box copy');
  });

  it('deletes a play after confirmation', async () => {
    await renderApp({ plays });
    await runAccessibilityAction('Box', 'delete');

    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Écran haut', 'Horns']);
  });

  it('keeps the play when the confirmation is cancelled', async () => {
    await renderApp({ plays });
    await runAccessibilityAction('Box', 'delete');

    await pressButton('Cancel');

    expect(getListedNames()).toContain('Box');
  });
});

describe('deleting a shared play', () => {
  const play = buildPublishedPlay();

  it('warns that its link will stop working', async () => {
    await renderApp(buildPublishedSeed(play));

    await runAccessibilityAction(play.name, 'delete');

    expect(screen.getByText(/its shared link will stop working/)).toBeOnTheScreen();
  });

  it('offline stops the link when the app next returns to the foreground', async () => {
    const { services } = await renderApp(buildPublishedSeed(play));
    services.api.failure = { kind: 'offline' };
    await runAccessibilityAction(play.name, 'delete');
    await pressButton('Delete');
    services.api.failure = null;

    await setAppState('active');

    expect(services.api.links.size).toBe(0);
  });
});
