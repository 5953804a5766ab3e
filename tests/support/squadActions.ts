import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

import { openTab, pressButton } from './appActions';
import { renderApp } from './renderApp';
import type { SeedOptions } from './seedServices';

export async function renderSquadEdit(squad: SquadRecord, options: SeedOptions = {}) {
  const app = await renderApp({ squads: [squad], ...options });
  await openTab('Squads');
  await pressButton(squad.name);
  return { app, getSquad: () => app.getState().squads[squad.id] };
}

export async function renderGamePlan(
  squad: SquadRecord,
  game: GameRecord,
  options: SeedOptions = {},
) {
  const app = await renderApp({ squads: [squad], games: [game], ...options });
  await openTab('Games');
  await pressButton(new RegExp(`^vs ${game.opponent},`));
  return { app, getGame: () => app.getState().games[game.id] };
}
