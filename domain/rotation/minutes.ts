import { LINEUP_SIZES } from '@/domain/format';
import type { Game, GameRecord } from '@/domain/schemas/game';
import type { PlayerId } from '@/domain/schemas/squad';

export function getPlayerMinutes(game: GameRecord, playerId: PlayerId): number {
  const columnCount = game.lineups.filter((lineup) => lineup.includes(playerId)).length;
  return (columnCount * game.periodMinutes) / game.blockCount;
}

/** The game's player minutes divided by its available players, of whom there must be at least one. */
export function getFairShareMinutes(game: Game): number {
  return (game.periods * game.periodMinutes * LINEUP_SIZES[game.format]) / game.availableIds.length;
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
