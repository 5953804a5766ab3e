import { listIndices, removeDuplicates, indexById } from '@/domain/arrays';
import { MAX_JERSEY_NUMBER } from '@/domain/limits';
import type { GameRecord } from '@/domain/schemas/game';
import type { Library } from '@/domain/schemas/library';
import type { SquadRecord } from '@/domain/schemas/squad';

/**
 * Makes `library` follow the rules that a schema cannot express, and removes no record or player.
 * `repairs` describes the changes that the coach would notice.
 */
export function repairLibrary(library: Library): { library: Library; repairs: string[] } {
  const squads = Object.values(library.squads).map(renumberPlayers);
  const games = Object.values(library.games).map(repairGame);
  const collections = Object.values(library.collections).map((collection) => ({
    ...collection,
    playIds: removeDuplicates(collection.playIds),
  }));
  return {
    library: {
      ...library,
      squads: indexById(squads.map(({ squad }) => squad)),
      games: indexById(games.map(({ game }) => game)),
      collections: indexById(collections),
    },
    repairs: [...squads, ...games].flatMap(({ repairs }) => repairs),
  };
}

/** Gives each player who repeats an earlier player's number the highest free one, while any is. */
function renumberPlayers(squad: SquadRecord): { squad: SquadRecord; repairs: string[] } {
  const numbers = squad.players.map((player) => player.number);
  const freeNumbers = listIndices(MAX_JERSEY_NUMBER + 1).filter(
    (number) => !numbers.includes(number),
  );
  const repairs: string[] = [];
  const players = squad.players.map((player, index) => {
    const number = numbers.indexOf(player.number) < index ? freeNumbers.pop() : undefined;
    if (number === undefined) return player;
    repairs.push(
      `Two players in ${squad.name} have number ${player.number}, so ${player.name} becomes ${number}.`,
    );
    return { ...player, number };
  });
  return { squad: { ...squad, players }, repairs };
}

/** Lists each player once, and makes every starter and on-court player available. */
function repairGame(game: GameRecord): { game: GameRecord; repairs: string[] } {
  const starterIds = removeDuplicates(game.starterIds);
  const lineups = game.lineups.map(removeDuplicates);
  const availableIds = removeDuplicates([...game.availableIds, ...starterIds, ...lineups.flat()]);
  const hasAddedPlayers = availableIds.some((id) => !game.availableIds.includes(id));
  return {
    game: { ...game, availableIds, starterIds, lineups },
    repairs: hasAddedPlayers
      ? [`Everyone in the plan against ${game.opponent} is marked as available.`]
      : [],
  };
}
