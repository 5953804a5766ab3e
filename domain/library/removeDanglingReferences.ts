import type { GameRecord } from '@/domain/schemas/game';
import type { Library } from '@/domain/schemas/library';
import type { SquadRecord } from '@/domain/schemas/squad';

function removeUnknownPlayers(game: GameRecord, squad: SquadRecord): GameRecord {
  const playerIds = new Set(squad.players.map((player) => player.id));
  const filterIds = (ids: string[]): string[] => ids.filter((id) => playerIds.has(id));
  return {
    ...game,
    availableIds: filterIds(game.availableIds),
    starterIds: filterIds(game.starterIds),
    lineups: game.lineups.map(filterIds),
  };
}

/**
 * Omits games without a squad, player ids without a player, and play ids without a play.
 * Storage holds them after an interrupted multi-record write, or when a record is unreadable.
 */
export function removeDanglingReferences(library: Library): Library {
  const { plays, squads } = library;
  const games: Library['games'] = {};
  for (const game of Object.values(library.games)) {
    const squad = squads[game.squadId];
    if (squad) games[game.id] = removeUnknownPlayers(game, squad);
  }
  const collections: Library['collections'] = {};
  for (const collection of Object.values(library.collections)) {
    const playIds = collection.playIds.filter((id) => id in plays);
    collections[collection.id] = { ...collection, playIds };
  }
  return { ...library, games, collections };
}
