import { screen } from '@testing-library/react-native';

import { openTab } from '@/tests/support/appActions';
import { renderApp } from '@/tests/support/renderApp';

describe('tabs', () => {
  it('opens on the Playbook', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Playbook' })).toBeOnTheScreen();
  });

  it.each(['Squads', 'Games', 'Settings'] as const)('opens %s from its tab', async (tabName) => {
    await renderApp();

    await openTab(tabName);

    expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
  });

  it('plays a haptic when the tab changes', async () => {
    const { services } = await renderApp();

    await openTab('Games');

    expect(services.device.hapticCount).toBe(1);
  });

  it('plays no haptic for the tab that is already open', async () => {
    const { services } = await renderApp();

    await openTab('Playbook');

    expect(services.device.hapticCount).toBe(0);
  });
});
