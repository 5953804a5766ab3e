import { openTab } from './appActions';
import { createBackedUpDevice } from './backupDevices';
import { renderApp } from './renderApp';
import type { SeedOptions } from './seedServices';

export async function renderSettings(seed: SeedOptions = {}) {
  const app = await renderApp(seed);
  await openTab('Settings');
  return app;
}

/** Opens Settings on a device that backed up `seed` before this launch. */
export async function renderBackedUpSettings(seed: SeedOptions) {
  const { services, api, backupCode } = await createBackedUpDevice(seed);
  return { app: await renderSettings({ services }), api, backupCode };
}
