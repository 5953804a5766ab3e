import { renderApp } from './renderApp';
import type { SeedOptions } from './seedServices';
import { pressButton } from './settingsActions';

export { pressButton };

/** Launches the app and opens the first of `seed.plays`. */
export async function openBoard(seed: SeedOptions) {
  const app = await renderApp(seed);
  await pressButton(seed.plays?.[0]?.name ?? '');
  return app;
}

export async function pressPlayOption(label: string) {
  await pressButton('Play options');
  await pressButton(label);
}
