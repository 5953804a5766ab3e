import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/appActions';
import { buildCollection, buildPlay } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import type { SeedOptions } from '@/tests/support/seedServices';
import { buildPublishedCollectionSeed, buildPublishedPlay } from '@/tests/support/sharingBuilders';

const plays = [buildPlay({ name: 'Horns' }), buildPlay({ name: 'Flex' })];
const unsharedSeed = { plays, collections: [buildCollection(plays)] };

async function openCollection(seed: SeedOptions) {
  const app = await renderApp(seed);
  await pressControl('tab', 'Collections');
  await pressButton('Zone offence');
  return app;
}

it('gives all the plays one link', async () => {
  const { services } = await openCollection({ ...unsharedSeed, isPro: true });

  await pressButton('Share all 2');

  const [publicId] = services.api.links.keys();
  expect(screen.getByText(`pindown.example/c/${publicId}`)).toBeOnTheScreen();
});

it('marks the collection as shared', async () => {
  await openCollection({ ...unsharedSeed, isPro: true });
  await pressButton('Share all 2');

  await pressButton('Close');

  expect(screen.getByText('Shared')).toBeOnTheScreen();
});

it('opens the Paywall without Pro', async () => {
  await openCollection(unsharedSeed);

  await pressButton('Share all 2');

  expect(screen.getByRole('heading', { name: 'Pindown Pro' })).toBeOnTheScreen();
});

it("names a collection's size limit", async () => {
  const { services } = await openCollection({ ...unsharedSeed, isPro: true });
  services.api.failure = { kind: 'tooLarge' };

  await pressButton('Share all 2');

  expect(services.notifications.notices[0].message).toMatch(/collection can be up to 2 MB/);
});

it('opens an existing link from the menu without Pro', async () => {
  await openCollection(buildPublishedCollectionSeed(buildPublishedPlay()));
  await pressButton('Collection options');

  await pressButton('Shared link');

  expect(screen.getByText('Link is up to date')).toBeOnTheScreen();
});
