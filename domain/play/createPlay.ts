import { getItem } from '@/domain/arrays';
import { COURT_LENGTHS } from '@/domain/court/dimensions';
import { createId } from '@/domain/ids';
import { DEFAULT_PACE_MS, MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import { positionSchema, type Format } from '@/domain/schemas/common';
import type { CourtSide, Play, Point, Token } from '@/domain/schemas/play';
import type { Player } from '@/domain/schemas/squad';

import { createHeldBall, createToken } from './createToken';
import { setDefence } from './defenceEdits';
import type { DefenceId } from './defences';
import { type Formation, type FormationPoint, FORMATIONS } from './formations';

const POSITION_ORDER = positionSchema.options;
/** Formations whose points run from the point guard's to the centre's. */
const LINEUP_FORMATION_IDS: Record<Format, string> = { FIVE: '4-out-1-in', THREE: 'low-post' };

function getFormation(format: Format, formationId: string): Formation {
  const formation = FORMATIONS[format].find(({ id }) => id === formationId);
  if (!formation) {
    throw new RangeError(`formationId "${formationId}" is not defined for format ${format}`);
  }
  return formation;
}

function convertFormationPoint([depth, sidelineDistance]: FormationPoint, format: Format): Point {
  return [COURT_LENGTHS[format] - depth, sidelineDistance];
}

/** Returns the attackers, then the ball. */
function createFormationTokens(format: Format, formation: Formation): Token[] {
  const attackers = formation.points.map((point, index) =>
    createToken('OFFENCE', convertFormationPoint(point, format), index + 1),
  );
  const holder = attackers[formation.holderIndex];
  return holder ? [...attackers, createHeldBall(holder)] : attackers;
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
  const tokens = createFormationTokens(format, formation);
  return setDefence(createOneScenePlay(name, format, formation.courtSide, tokens), defenceId);
}

interface LineupPlayOptions {
  name: string;
  format: Format;
  colour: string;
  players: Pick<Player, 'number' | 'name' | 'position'>[];
}

/** Returns the point of a player beyond the lineup size, in rows behind the formation. */
function getReservePoint(reserveIndex: number): FormationPoint {
  return [10.5 - 2.5 * Math.floor(reserveIndex / 6), 1.25 + 2.5 * (reserveIndex % 6)];
}

/** Places `players` by position. The point guard has the ball, or else the first player. */
export function createLineupPlay({ name, format, colour, players }: LineupPlayOptions): Play {
  const { points } = getFormation(format, LINEUP_FORMATION_IDS[format]);
  const tokens = [...players]
    .sort(
      (first, second) =>
        POSITION_ORDER.indexOf(first.position) - POSITION_ORDER.indexOf(second.position),
    )
    .map((player, index): Token => {
      const point = points[index] ?? getReservePoint(index - points.length);
      const token = createToken('OFFENCE', convertFormationPoint(point, format), player.number);
      return { ...token, colour, label: player.name, position: player.position };
    });
  const ball = tokens[0]
    ? createHeldBall(tokens[0])
    : createToken('BALL', convertFormationPoint(getItem(points, 0), format), null);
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
