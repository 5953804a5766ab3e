import { format, parseISO } from 'date-fns';

import type { Game } from '@/domain/schemas/game';

/** Returns the local calendar day of `date` as `yyyy-MM-dd`. */
export function serializeGameDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of `gameDate`. `new Date(gameDate)` would return UTC midnight. */
export function parseGameDate(gameDate: string): Date {
  return parseISO(gameDate);
}

/** Formats `gameDate` with a date-fns `pattern`; the default gives "Sat 9 Jan". */
export function formatGameDate(gameDate: string, pattern = 'EEE d MMM'): string {
  return format(parseGameDate(gameDate), pattern);
}

/** A game stays upcoming for the whole of its day. */
export function isUpcomingGame(game: Game, today: string): boolean {
  return game.date >= today;
}

/** Returns upcoming games soonest first, and past games latest first. */
export function partitionGamesByDate<T extends Game>(
  games: T[],
  today: string,
): { upcoming: T[]; past: T[] } {
  const sortedGames = [...games].sort((first, second) => {
    if (first.date === second.date) return first.opponent.localeCompare(second.opponent);
    return first.date < second.date ? -1 : 1;
  });
  return {
    upcoming: sortedGames.filter((game) => isUpcomingGame(game, today)),
    past: sortedGames.filter((game) => !isUpcomingGame(game, today)).reverse(),
  };
}
