import { LINEUP_SIZES } from '@/domain/format';
import type { GameRecord } from '@/domain/schemas/game';
import type { PlayerId } from '@/domain/schemas/squad';

import { isInRange } from './columns';

export function getPlayerMinutes(game: GameRecord, playerId: PlayerId): number {
  const columnCount = game.lineups.filter((lineup) => lineup.includes(playerId)).length;
  return (columnCount * game.periodMinutes) / game.blockCount;
}

/** Counts, for each column, the available players whose range holds it. */
export function countPresentPlayers(game: GameRecord): number[] {
  const ranges = game.availableIds.flatMap((playerId) => game.playerRanges?.[playerId] ?? []);
  return game.lineups.map(
    (_lineup, columnIndex) =>
      game.availableIds.length - ranges.filter((range) => !isInRange(range, columnIndex)).length,
  );
}

/** The fair share, with every column full, of a player who is present for the whole game. */
export function getFairShareMinutes(game: GameRecord): number {
  const lineupSize = LINEUP_SIZES[game.format];
  const columnShare = countPresentPlayers(game).reduce(
    (total, playerCount) => total + Math.min(1, lineupSize / playerCount),
    0,
  );
  return (columnShare * game.periodMinutes) / game.blockCount;
}

/** Formats non-negative `minutes` to the second: 20 is "20" and 7.5 is "7:30". */
export function formatMinutes(minutes: number): string {
  const totalSeconds = Math.round(minutes * 60);
  const wholeMinutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return seconds === 0 ? `${wholeMinutes}` : `${wholeMinutes}:${String(seconds).padStart(2, '0')}`;
}

/** Formats the fewest and most minutes of the available players: "20–30", or "25" if equal. */
export function formatMinuteRange(game: GameRecord): string {
  const minutes = game.availableIds.map((playerId) => getPlayerMinutes(game, playerId));
  const minimum = formatMinutes(Math.min(...minutes));
  const maximum = formatMinutes(Math.max(...minutes));
  return minimum === maximum ? minimum : `${minimum}–${maximum}`;
}
