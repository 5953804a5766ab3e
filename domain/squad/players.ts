import { positionSchema, type Position } from '@/domain/schemas/common';
import type { Player } from '@/domain/schemas/squad';

export const DEFAULT_MERIT = 3;

export const POSITION_NAMES: Record<Position, string> = {
  PG: 'Point guard',
  SG: 'Shooting guard',
  SF: 'Small forward',
  PF: 'Power forward',
  C: 'Centre',
};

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

/** Returns the first name, plus the last name's initial if another of `players` shares it. */
export function getShortName(player: Player, players: Player[]): string {
  const [firstName = '', ...otherNames] = player.name.split(' ');
  const [initial] = Array.from(otherNames.at(-1) ?? '');
  const isFirstNameShared = players.some(
    ({ id, name }) => id !== player.id && `${name} `.startsWith(`${firstName} `),
  );
  return isFirstNameShared && initial ? `${firstName} ${initial}` : firstName;
}
