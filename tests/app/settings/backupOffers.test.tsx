import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { fillField, pressButton } from '@/tests/support/appActions';
import { createBackedUpDevice } from '@/tests/support/backupDevices';
import { buildPlay } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';

const OFFER_TEXT = '10 plays aren’t backed up';
const plays = Array.from({ length: 10 }, () => buildPlay());

describe("the Playbook's offer of a backup", () => {
  it('leads to Back up now once ten plays are in no backup', async () => {
    await renderApp({ plays });

    await pressButton('Back up');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const app = await renderApp({ plays });
    await pressButton('Not now');

    await app.relaunchApp();

    expect(screen.queryByText(OFFER_TEXT)).not.toBeOnTheScreen();
  });

  it('is absent after a backup', async () => {
    const { services } = await createBackedUpDevice({ plays });

    await renderApp({ services });

    expect(screen.queryByText(OFFER_TEXT)).not.toBeOnTheScreen();
  });

  it('returns after a device transfer, which leaves the code behind', async () => {
    const { services } = await createBackedUpDevice({ plays });
    services.secureStorage.values.clear();

    await renderApp({ services });

    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
  });
});

it('restores a backup from the empty Playbook', async () => {
  const { api, backupCode } = await createBackedUpDevice({
    plays: [buildPlay({ name: 'Zipper' })],
  });
  await renderApp({ services: { ...createFakeServices(), api } });
  await pressButton('New phone? Restore a backup');
  await fillField('Backup code', backupCode);
  await pressButton('Find backup');

  await pressButton('Restore');

  expect(screen.getByText('Zipper')).toBeOnTheScreen();
});
