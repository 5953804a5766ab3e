import { getTokenPosition } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { getSlotPositions } from '@/domain/defence/slotPositions';
import { getDistance } from '@/domain/geometry/points';
import type { Defence, Play, Point, Token } from '@/domain/schemas/play';

import { getAssignmentKey } from './defences';

/** An attacker to guard or a slot to fill, and where that is at the start of the play. */
interface Role {
  assignment: Token['assignment'];
  position: Point;
}

/** Assignments by defender id. */
export type MatchUps = Map<string, Token['assignment']>;

export function listOpeningTokens(play: Play, kind: Token['kind']): Token[] {
  return getItem(play.scenes, 0).tokens.filter((token) => token.kind === kind);
}

/** Returns the roles that `defence` fills first, and those left for any spare defender. */
export function listRoles(play: Play, defence: Defence): { main: Role[]; spare: Role[] } {
  const attackerRoles = listOpeningTokens(play, 'OFFENCE').map((attacker) => ({
    assignment: { attackerId: attacker.id },
    position: getTokenPosition(attacker),
  }));
  const [ball] = listOpeningTokens(play, 'BALL').map(getTokenPosition);
  const slotRoles = getSlotPositions(defence, play.format, ball).map((position, slotIndex) => ({
    assignment: { slotIndex },
    position,
  }));
  return defence.defenceId === 'man'
    ? { main: attackerRoles, spare: slotRoles }
    : { main: slotRoles, spare: attackerRoles };
}

function listOpenRoles(matchUps: MatchUps, roles: Role[]): Role[] {
  const filledKeys = [...matchUps.values()].map(getAssignmentKey);
  return roles.filter(({ assignment }) => !filledKeys.includes(getAssignmentKey(assignment)));
}

/** Extends `matchUps` with pairs of an unmatched defender and an open role, the nearest first. */
export function matchByDistance(matchUps: MatchUps, defenders: Token[], roles: Role[]): MatchUps {
  const openRoles = new Set(listOpenRoles(matchUps, roles));
  const pairs = defenders
    .flatMap((defender) =>
      roles.map((role) => ({
        defenderId: defender.id,
        role,
        distance: getDistance(getTokenPosition(defender), role.position),
      })),
    )
    .sort((first, second) => first.distance - second.distance);
  const extendedMatchUps = new Map(matchUps);
  for (const { defenderId, role } of pairs) {
    if (extendedMatchUps.has(defenderId) || !openRoles.has(role)) continue;
    extendedMatchUps.set(defenderId, role.assignment);
    openRoles.delete(role);
  }
  return extendedMatchUps;
}

/** Extends `matchUps` in list order, so that x1 guards 1 or plays at the top of a zone. */
export function matchInOrder(matchUps: MatchUps, defenders: Token[], roles: Role[]): MatchUps {
  const openRoles = listOpenRoles(matchUps, roles);
  const newEntries = defenders
    .filter(({ id }) => !matchUps.has(id))
    .slice(0, openRoles.length)
    .map(({ id }, index) => [id, getItem(openRoles, index).assignment] as const);
  return new Map([...matchUps, ...newEntries]);
}
