import { getItem } from '@/domain/arrays';
import { positionSchema } from '@/domain/schemas/common';
import type { Play, Token } from '@/domain/schemas/play';
import type { Player } from '@/domain/schemas/squad';

import { updateTokens } from './sceneStarts';

/** From the point guard to the centre, which coaches number 1 to 5. */
const POSITIONS = positionSchema.options;

/** An attacker, and the index in `POSITIONS` of the position that they play. */
interface Role {
  tokenId: string;
  positionIndex: number;
}

function getPositionIndex({ position }: Player): number {
  return POSITIONS.indexOf(position);
}

/** An attacker with no position plays the one that their number stands for. */
function listRoles(tokens: Token[]): Role[] {
  return tokens
    .filter(({ kind }) => kind === 'OFFENCE')
    .map(({ id, position, number }, index) => {
      const rolePosition = position ?? POSITIONS[(number ?? 0) - 1];
      const positionIndex = rolePosition ? POSITIONS.indexOf(rolePosition) : index;
      return { tokenId: id, positionIndex: positionIndex % POSITIONS.length };
    })
    .sort((first, second) => first.positionIndex - second.positionIndex);
}

/** Gives each role the best player of its position, and then of ever more distant positions. */
function selectPlayers(roles: Role[], players: readonly Player[]): Map<Role, Player> {
  const candidates = [...players].sort(
    (first, second) => second.merit - first.merit || first.number - second.number,
  );
  const playerByRole = new Map<Role, Player>();
  for (let distance = 0; distance < POSITIONS.length; distance += 1) {
    for (const role of roles.filter((other) => !playerByRole.has(other))) {
      const player = candidates.find(
        (candidate) => Math.abs(getPositionIndex(candidate) - role.positionIndex) === distance,
      );
      if (!player) continue;
      playerByRole.set(role, player);
      candidates.splice(candidates.indexOf(player), 1);
    }
  }
  return playerByRole;
}

/**
 * Puts `players` on the attackers by position. Each attacker keeps the position of their role, so
 * that the next lineup is matched to the same roles.
 */
export function applyLineup(play: Play, players: readonly Player[], colour: string): Play {
  const roles = listRoles(getItem(play.scenes, 0).tokens);
  const playerByRole = selectPlayers(roles, players);
  if (playerByRole.size === 0) return play;

  // Pairing both in order moves several players by one position, and not a guard to centre.
  const filledRoles = roles.filter((role) => playerByRole.has(role));
  const lineup = [...playerByRole.values()].sort(
    (first, second) => getPositionIndex(first) - getPositionIndex(second),
  );
  return updateTokens(play, (tokens) =>
    tokens.map((token) => {
      const roleIndex = filledRoles.findIndex(({ tokenId }) => tokenId === token.id);
      const player = lineup[roleIndex];
      if (!player) return token;
      const position = getItem(POSITIONS, getItem(filledRoles, roleIndex).positionIndex);
      return { ...token, colour, number: player.number, label: player.name, position };
    }),
  );
}
