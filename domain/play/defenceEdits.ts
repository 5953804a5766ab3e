import { canAct, getTokenPosition } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { getBasket, getCourtBounds } from '@/domain/court/dimensions';
import { LINEUP_SIZES } from '@/domain/format';
import { isInsideBounds } from '@/domain/geometry/points';
import type { Defence, Play, Scene, Token } from '@/domain/schemas/play';

import { inferAttackedHalf } from './attackedHalf';
import { createNextPlayer } from './createToken';
import { type DefenceId, DEFENCES, getAssignment, getAssignmentKey } from './defences';
import {
  listOpeningTokens,
  listRoles,
  matchByDistance,
  matchInOrder,
  type MatchUps,
} from './matchUps';
import { setScenes } from './sceneStarts';

function mapSceneTokens(play: Play, mapTokens: (scene: Scene) => Token[]): Play {
  return { ...play, scenes: play.scenes.map((scene) => ({ ...scene, tokens: mapTokens(scene) })) };
}

/**
 * Gives each defender in `matchUps` their assignment, and discards where they were dragged to. A
 * duplicated scene stores its own match-ups, so it restarts from the opening ones.
 */
function applyMatchUps(play: Play, matchUps: MatchUps): Play {
  const { scenes } = mapSceneTokens(play, ({ tokens, startsWithFade }) =>
    tokens.map((token) => {
      if (token.kind !== 'DEFENCE') return token;
      const assignment = matchUps.get(token.id);
      if (assignment === undefined) return { ...token, assignment: getAssignment(play, token.id) };
      return { ...token, assignment, hasPositionOverride: startsWithFade && assignment === null };
    }),
  );
  return setScenes(play, scenes);
}

function isInAnyAction({ scenes }: Play, tokenId: string): boolean {
  return scenes.some(
    ({ tokens, drawings }) =>
      tokens.some(({ holderId }) => holderId === tokenId) ||
      drawings.some(({ action }) => action?.actorId === tokenId || action?.targetId === tokenId),
  );
}

/** Removes the reacting defenders. One who has an arrow or the ball stays, and no longer reacts. */
function removeDefence(play: Play): Play {
  if (!play.defence) return play;
  const defenderIds = listOpeningTokens(play, 'DEFENCE')
    .filter(({ assignment }) => assignment !== null)
    .map(({ id }) => id);
  const removedIds = defenderIds.filter((id) => !isInAnyAction(play, id));
  const remainingPlay = mapSceneTokens({ ...play, defence: null }, ({ tokens }) =>
    tokens.filter(({ id }) => !removedIds.includes(id)),
  );
  return applyMatchUps(remainingPlay, new Map(defenderIds.map((id) => [id, null])));
}

function createDefence(play: Play, defenceId: Defence['defenceId']): Defence {
  const isPress = DEFENCES.FIVE.some((choice) => choice.id === defenceId && choice.isPress);
  return {
    defenceId,
    basketSide: inferAttackedHalf(play, isPress),
    isSwitchingEnabled: play.defence?.isSwitchingEnabled ?? false,
  };
}

/** A full lineup defends, except that man-to-man needs no more defenders than there are attackers. */
function createMissingDefenders(play: Play, defence: Defence): Token[] {
  const lineupSize = LINEUP_SIZES[play.format];
  const defenderCount = Math.min(listRoles(play, defence).main.length || lineupSize, lineupSize);
  const defenders = listOpeningTokens(play, 'DEFENCE');
  const basket = getBasket(defence.basketSide, play.format);
  const newDefenders: Token[] = [];
  while (defenders.length + newDefenders.length < defenderCount) {
    newDefenders.push(createNextPlayer([...defenders, ...newDefenders], 'DEFENCE', basket));
  }
  return newDefenders;
}

/** Changes to the full court if a reacting defender starts outside the half in view. */
function showAllDefenders(play: Play): Play {
  const bounds = getCourtBounds(play.format, play.courtSide);
  const isAnyHidden = listOpeningTokens(play, 'DEFENCE').some(
    (defender) => defender.assignment && !isInsideBounds(getTokenPosition(defender), bounds),
  );
  return isAnyHidden ? { ...play, courtSide: 'FULL' } : play;
}

/**
 * Sets the defence of the whole play. Existing defenders keep their details and arrows, and those
 * that stood still take the role nearest to where the coach put them.
 */
export function setDefence(play: Play, defenceId: DefenceId): Play {
  if (defenceId === 'none') return removeDefence(play);
  const defence = createDefence(play, defenceId);
  const newDefenders = createMissingDefenders(play, defence);
  const isCurrent =
    play.defence?.defenceId === defenceId && play.defence.basketSide === defence.basketSide;
  if (isCurrent && newDefenders.length === 0) return play;

  const oldDefenders = listOpeningTokens(play, 'DEFENCE');
  const standingDefenders = oldDefenders.filter(({ assignment }) => assignment === null);
  const defenders = [...oldDefenders, ...newDefenders];
  const { main, spare } = listRoles(play, defence);
  const nearestMatchUps = matchByDistance(new Map(), standingDefenders, main);
  const matchUps = matchInOrder(nearestMatchUps, defenders, [...main, ...spare]);

  const insertionIndex = getItem(play.scenes, 0).tokens.findLastIndex(canAct) + 1;
  const defendedPlay = mapSceneTokens({ ...play, defence }, ({ tokens }) => [
    ...tokens.slice(0, insertionIndex),
    ...newDefenders,
    ...tokens.slice(insertionIndex),
  ]);
  return showAllDefenders(applyMatchUps(defendedPlay, matchUps));
}

export function setSwitching(play: Play, isSwitchingEnabled: boolean): Play {
  if (!play.defence || play.defence.isSwitchingEnabled === isSwitchingEnabled) return play;
  return applyMatchUps({ ...play, defence: { ...play.defence, isSwitchingEnabled } }, new Map());
}

/**
 * Sets a defender's assignment at the start of the play. Two can guard one attacker, but taking a
 * teammate's slot exchanges the two. In a play with no defence, it turns man-to-man on.
 */
export function setAssignment(
  play: Play,
  defenderId: string,
  assignment: Token['assignment'],
): Play {
  const key = getAssignmentKey(assignment);
  const oldAssignment = getAssignment(play, defenderId);
  if (key === getAssignmentKey(oldAssignment)) return play;
  const matchUps: MatchUps = new Map([[defenderId, assignment]]);
  const teammate = listOpeningTokens(play, 'DEFENCE').find(
    (defender) => getAssignmentKey(defender.assignment) === key,
  );
  if (teammate && assignment && 'slotIndex' in assignment) matchUps.set(teammate.id, oldAssignment);
  return applyMatchUps({ ...play, defence: play.defence ?? createDefence(play, 'man') }, matchUps);
}

/**
 * Restores the match-ups after a token was added or removed. The new defender, any spare one, and
 * one whose attacker has gone each take the nearest open role.
 */
export function repairMatchUps(play: Play, newTokenId?: string): Play {
  if (!play.defence) return play;
  const { main, spare } = listRoles(play, play.defence);
  const defenders = listOpeningTokens(play, 'DEFENCE').filter(
    ({ id, assignment }) => assignment !== null || id === newTokenId,
  );
  let matchUps: MatchUps = new Map();
  for (const roles of [main, spare]) {
    const roleKeys = roles.map(({ assignment }) => getAssignmentKey(assignment));
    for (const { id, assignment } of defenders) {
      const keepsRole = !matchUps.has(id) && roleKeys.includes(getAssignmentKey(assignment));
      if (keepsRole) matchUps.set(id, assignment);
    }
    matchUps = matchByDistance(matchUps, defenders, roles);
  }

  const changes = defenders
    .filter(({ id, assignment }) => matchUps.get(id) !== assignment)
    .map(({ id }) => [id, matchUps.get(id) ?? null] as const);
  return changes.length === 0 ? play : applyMatchUps(play, new Map(changes));
}
