import { positionSchema, type Position } from '@/domain/schemas/common';
import type { Player, PlayerId } from '@/domain/schemas/squad';

export const DEFAULT_MERIT = 3;

export const POSITION_NAMES: Record<Position, string> = {
  PG: 'Point guard',
  SG: 'Shooting guard',
  SF: 'Small forward',
  PF: 'Power forward',
  C: 'Centre',
};

export function isGuard({ position }: Pick<Player, 'position'>): boolean {
  return position === 'PG' || position === 'SG';
}

export function sortPlayersByNumber(players: Player[]): Player[] {
  return [...players].sort((first, second) => first.number - second.number);
}

/** Returns the first of the positions that occur least often among `players`. */
export function getLeastUsedPosition(players: { position: Position | null }[]): Position {
  function countPlayers(position: Position): number {
    return players.filter((player) => player.position === position).length;
  }
  return positionSchema.options.reduce((leastUsed, position) =>
    countPlayers(position) < countPlayers(leastUsed) ? position : leastUsed,
  );
}

/** Shortest first: "Sam", "Sam L", "Sam Lee". */
function listShortNames(name: string): string[] {
  const [firstName = '', ...otherNames] = name.split(' ');
  const lastName = otherNames.at(-1);
  if (!lastName) return [firstName];
  return [firstName, `${firstName} ${Array.from(lastName)[0]}`, `${firstName} ${lastName}`];
}

/** Maps each player's id to the shortest form of their name that fits no other of `players`. */
export function getShortNames(players: Player[]): Map<PlayerId, string> {
  const useCounts = new Map<string, number>();
  for (const { name } of players) {
    for (const shortName of new Set(listShortNames(name.toLowerCase()))) {
      useCounts.set(shortName, (useCounts.get(shortName) ?? 0) + 1);
    }
  }
  const isUnique = (shortName: string): boolean => useCounts.get(shortName.toLowerCase()) === 1;
  return new Map(players.map(({ id, name }) => [id, listShortNames(name).find(isUnique) ?? name]));
}
