import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/tests/support/appActions';
import { renderApp } from '@/tests/support/renderApp';
import type { SeedOptions } from '@/tests/support/seedServices';
import {
  buildLink,
  buildPublishedCollectionSeed,
  buildPublishedPlay,
  buildPublishedSeed,
} from '@/tests/support/sharingBuilders';

async function openSharedLinks(seed: SeedOptions) {
  const app = await renderApp(seed);
  await openTab('Settings');
  await pressButton('Shared links');
  return app;
}

it('says how to share when there are no links', async () => {
  await openSharedLinks({});

  expect(screen.getByText('No shared links')).toBeOnTheScreen();
});

it('lists the links of plays and collections', async () => {
  await openSharedLinks(buildPublishedCollectionSeed(buildPublishedPlay()));

  expect(screen.getAllByText(/^pindown\.example\/[pc]\//)).toHaveLength(2);
});

it('stops a link whose play is gone', async () => {
  const { services } = await openSharedLinks({
    ...buildPublishedSeed(buildPublishedPlay()),
    plays: [],
  });
  await pressButton('Stop sharing Horns');

  await pressButton('Stop sharing');

  expect(services.api.links.size).toBe(0);
});

it('lists a link whose id never arrived', async () => {
  await openSharedLinks({ links: [buildLink({ publicId: null })] });

  expect(screen.getByText(/Sharing didn't finish/)).toBeOnTheScreen();
});

it('keeps a link listed while its stop is pending', async () => {
  const { services } = await openSharedLinks(buildPublishedSeed(buildPublishedPlay()));
  services.api.failure = { kind: 'offline' };
  await pressButton('Stop sharing Horns');

  await pressButton('Stop sharing');

  expect(screen.getByText(/Stops as soon as/)).toBeOnTheScreen();
});
