import { openTab } from './appActions';
import { createBackedUpPhone } from './backupPhones';
import { renderApp } from './renderApp';
import type { SeedOptions } from './seedServices';

export async function renderSettings(seed: SeedOptions = {}) {
  const app = await renderApp(seed);
  await openTab('Settings');
  return app;
}

/** Opens Settings on a phone that backed up `seed` before this launch. */
export async function renderBackedUpSettings(seed: SeedOptions) {
  const { services, api, backupCode } = await createBackedUpPhone(seed);
  return { app: await renderSettings({ services }), api, backupCode };
}
