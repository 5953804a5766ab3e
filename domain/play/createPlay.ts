import { getItem } from '@/domain/arrays';
import { BASKET_DEPTH, CENTRE_Y, COURT_LENGTHS } from '@/domain/court/dimensions';
import { getDirection, translatePoint } from '@/domain/geometry/points';
import { createId } from '@/domain/ids';
import { DEFAULT_PACE_MS, MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import type { Format, Position } from '@/domain/schemas/common';
import type { CourtSide, Play, Point, Token } from '@/domain/schemas/play';
import type { Player } from '@/domain/schemas/squad';

import { createHeldBall, createToken } from './createToken';
import {
  type DefenceId,
  type Formation,
  FORMATIONS,
  type FormationSpot,
  ZONE_SPOTS,
} from './formations';

/** How far a man-to-man defender stands from their attacker, towards the basket, in metres. */
const MARKING_DISTANCE = 1.5;
const POSITION_ORDER: Position[] = ['PG', 'SG', 'SF', 'PF', 'C'];
/** Formations whose spots run from the point guard's to the centre's. */
const LINEUP_FORMATION_IDS: Record<Format, string> = { FIVE: '4-out-1-in', THREE: 'low-post' };

function getFormation(format: Format, formationId: string): Formation {
  const formation = FORMATIONS[format].find(({ id }) => id === formationId);
  if (!formation) {
    throw new RangeError(`formationId "${formationId}" is not defined for format ${format}`);
  }
  return formation;
}

export function getSpotPosition([depth, across]: FormationSpot, format: Format): Point {
  return [COURT_LENGTHS[format] - depth, across];
}

function getDefenderPositions(format: Format, formation: Formation, defenceId: DefenceId): Point[] {
  if (defenceId === 'none') return [];
  if (defenceId !== 'man') {
    return ZONE_SPOTS[defenceId].map((spot) => getSpotPosition(spot, format));
  }
  const basket = getSpotPosition([BASKET_DEPTH, CENTRE_Y], format);
  // On an empty court, the defenders line up against the default formation.
  const markedSpots = formation.spots.length > 0 ? formation.spots : FORMATIONS[format][0].spots;
  return markedSpots.map((spot) => {
    const attacker = getSpotPosition(spot, format);
    return translatePoint(attacker, getDirection(attacker, basket), MARKING_DISTANCE);
  });
}

/** Returns the attackers, then the defenders, then the ball. */
function createFormationTokens(
  format: Format,
  formation: Formation,
  defenceId: DefenceId,
): Token[] {
  const attackers = formation.spots.map((spot, index) =>
    createToken('OFFENCE', getSpotPosition(spot, format), index + 1),
  );
  const holder = attackers[formation.holderIndex];
  return [
    ...attackers,
    ...getDefenderPositions(format, formation, defenceId).map((position, index) =>
      createToken('DEFENCE', position, index + 1),
    ),
    ...(holder ? [createHeldBall(holder)] : []),
  ];
}

function createUnpublishedIdentity(): Pick<Play, 'id' | 'publicId' | 'publishedAt' | 'updatedAt'> {
  return {
    id: createId(),
    publicId: null,
    publishedAt: null,
    updatedAt: new Date().toISOString(),
  };
}

function createOneScenePlay(
  name: string,
  format: Format,
  courtSide: CourtSide,
  tokens: Token[],
): Play {
  const scene = {
    id: createId(),
    order: 0,
    durationMs: DEFAULT_PACE_MS,
    note: '',
    optionId: null,
    startsWithFade: false,
    tokens,
    drawings: [],
  };
  return {
    ...createUnpublishedIdentity(),
    name,
    format,
    courtSide,
    defence: null,
    options: [],
    tags: [],
    scenes: [scene],
  };
}

interface NewPlayOptions {
  name: string;
  format: Format;
  formationId: string;
  defenceId: DefenceId;
}

export function createPlay({ name, format, formationId, defenceId }: NewPlayOptions): Play {
  const formation = getFormation(format, formationId);
  return createOneScenePlay(
    name,
    format,
    formation.courtSide,
    createFormationTokens(format, formation, defenceId),
  );
}

interface LineupPlayOptions {
  name: string;
  format: Format;
  colour: string;
  players: Pick<Player, 'number' | 'name' | 'position'>[];
}

/** Returns the spot of a player beyond the lineup size, in rows behind the formation. */
function getReserveSpot(reserveIndex: number): FormationSpot {
  return [10.5 - 2.5 * Math.floor(reserveIndex / 6), 1.25 + 2.5 * (reserveIndex % 6)];
}

/** Places `players` by position. The point guard has the ball, or else the first player. */
export function createLineupPlay({ name, format, colour, players }: LineupPlayOptions): Play {
  const { spots } = getFormation(format, LINEUP_FORMATION_IDS[format]);
  const tokens = [...players]
    .sort(
      (first, second) =>
        POSITION_ORDER.indexOf(first.position) - POSITION_ORDER.indexOf(second.position),
    )
    .map((player, index): Token => {
      const spot = spots[index] ?? getReserveSpot(index - spots.length);
      const token = createToken('OFFENCE', getSpotPosition(spot, format), player.number);
      return { ...token, colour, label: player.name, position: player.position };
    });
  const ball = tokens[0]
    ? createHeldBall(tokens[0])
    : createToken('BALL', getSpotPosition(getItem(spots, 0), format), null);
  return createOneScenePlay(name, format, format === 'FIVE' ? 'FULL' : 'RIGHT', [...tokens, ball]);
}

/** Joins `name` and `suffix`, dropping whole characters from `name` to fit the length limit. */
function appendToName(name: string, suffix: string): string {
  const characters = Array.from(name);
  while (characters.join('').length + suffix.length > MAX_PLAY_NAME_LENGTH) characters.pop();
  return characters.join('').trimEnd() + suffix;
}

/** Returns `baseName`, with the lowest number that sets it apart from `existingNames`. */
export function createUniqueName(baseName: string, existingNames: string[]): string {
  let name = appendToName(baseName, '');
  for (let number = 2; existingNames.includes(name); number += 1) {
    name = appendToName(baseName, ` ${number}`);
  }
  return name;
}

/** Returns an unpublished copy. Scene, token and drawing ids need to be unique only in one play. */
export function duplicatePlay(play: Play): Play {
  return { ...play, ...createUnpublishedIdentity(), name: appendToName(play.name, ' copy') };
}
