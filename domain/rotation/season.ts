import { sumValues, getItem } from '@/domain/arrays';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player, PlayerId, SquadRecord } from '@/domain/schemas/squad';
import { getShortNames } from '@/domain/squad/players';
import { formatCount } from '@/domain/text';

import { isInRange } from './columns';
import { countPresentPlayers, formatMinutes } from './minutes';

/** Deltas are rounded to a millionth of a minute, so floating-point error never breaks a tie. */
const DELTA_SCALE = 1e6;

interface SeasonTotals {
  /** The games in which the player was available. */
  gameCount: number;
  minutes: number;
  /** `minutes` minus the player's fair share. */
  deltaMinutes: number;
}

export interface SeasonRow extends SeasonTotals {
  player: Player;
}

interface SeasonTable {
  gameCount: number;
  /** Furthest ahead first. */
  rows: SeasonRow[];
  /** The highest delta minus the lowest. */
  spreadMinutes: number;
}

const EMPTY_TOTALS: SeasonTotals = { gameCount: 0, minutes: 0, deltaMinutes: 0 };

/** A short lineup still counts, so that a deleted player or a no-show drops no game. */
function listSeasonGames(squadId: string, allGames: GameRecord[]): GameRecord[] {
  return allGames.filter(
    (game) => game.squadId === squadId && game.lineups.every((lineup) => lineup.length > 0),
  );
}

function roundDelta(deltaMinutes: number): number {
  return Math.round(deltaMinutes * DELTA_SCALE) / DELTA_SCALE;
}

/** In each column, a present player's fair share is the filled minutes over the players present. */
function addGameTotals(totalsById: Map<PlayerId, SeasonTotals>, game: GameRecord): void {
  const columnMinutes = game.periodMinutes / game.blockCount;
  const presentCounts = countPresentPlayers(game);
  const shares = game.lineups.map(
    (lineup, columnIndex) => (lineup.length * columnMinutes) / getItem(presentCounts, columnIndex),
  );
  const wholeGameShare = sumValues(shares);
  const minutesById = new Map<PlayerId, number>();
  for (const id of game.lineups.flat()) {
    minutesById.set(id, (minutesById.get(id) ?? 0) + columnMinutes);
  }

  for (const id of game.availableIds) {
    const range = game.playerRanges?.[id];
    const share = range
      ? sumValues(shares.filter((_share, index) => isInRange(range, index)))
      : wholeGameShare;
    const minutes = minutesById.get(id) ?? 0;
    const totals = totalsById.get(id) ?? EMPTY_TOTALS;
    totalsById.set(id, {
      gameCount: totals.gameCount + 1,
      minutes: totals.minutes + minutes,
      deltaMinutes: totals.deltaMinutes + minutes - share,
    });
  }
}

function getSeasonTotals(games: GameRecord[]): Map<PlayerId, SeasonTotals> {
  const totalsById = new Map<PlayerId, SeasonTotals>();
  for (const game of games) addGameTotals(totalsById, game);
  for (const totals of totalsById.values()) totals.deltaMinutes = roundDelta(totals.deltaMinutes);
  return totalsById;
}

/**
 * Returns each player's delta over the season before `game`. Games have no time of day, so another
 * game on the same date counts as earlier.
 */
export function getSeasonMinuteDeltas(
  game: Pick<GameRecord, 'id' | 'squadId' | 'date'>,
  allGames: GameRecord[],
): Record<PlayerId, number> {
  const earlierGames = listSeasonGames(game.squadId, allGames).filter(
    (other) => other.id !== game.id && other.date <= game.date,
  );
  return Object.fromEntries(
    Array.from(getSeasonTotals(earlierGames), ([id, totals]) => [id, totals.deltaMinutes]),
  );
}

/** Totals every planned game of `squad`, past or upcoming. */
export function buildSeasonTable(squad: SquadRecord, allGames: GameRecord[]): SeasonTable {
  const games = listSeasonGames(squad.id, allGames);
  const totalsById = getSeasonTotals(games);
  const rows = squad.players
    .map((player) => ({ player, ...(totalsById.get(player.id) ?? EMPTY_TOTALS) }))
    .sort(
      (first, second) =>
        second.deltaMinutes - first.deltaMinutes || first.player.number - second.player.number,
    );
  const spreadMinutes = roundDelta((rows[0]?.deltaMinutes ?? 0) - (rows.at(-1)?.deltaMinutes ?? 0));
  return { gameCount: games.length, rows, spreadMinutes };
}

export function describeSeasonDelta(deltaMinutes: number): string {
  const magnitude = Math.round(Math.abs(deltaMinutes));
  if (magnitude === 0) return 'Even so far';
  return `${magnitude} min ${deltaMinutes > 0 ? 'ahead' : 'behind'}`;
}

export function describeSeasonTotals({ gameCount, minutes }: SeasonTotals): string {
  return `${formatCount(gameCount, 'game')} · ${formatMinutes(minutes)} min`;
}

/** Formats `table` as plain text for a team chat. */
export function formatSeasonText(squad: SquadRecord, table: SeasonTable): string {
  const shortNames = getShortNames(squad.players);
  const playerLines = table.rows.map((row) => {
    const { id, number } = row.player;
    return `${shortNames.get(id)} (${number}): ${describeSeasonTotals(row)} · ${describeSeasonDelta(row.deltaMinutes)}`;
  });
  return [
    `${squad.name}: season minutes`,
    `${formatCount(table.gameCount, 'game')}, against a fair share`,
    '',
    ...playerLines,
  ].join('\n');
}
