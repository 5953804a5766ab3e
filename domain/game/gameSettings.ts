import { LINEUP_SIZES } from '@/domain/format';
import { createId } from '@/domain/ids';
import {
  createEmptyLineups,
  getColumnLabel,
  resampleLineups,
  resampleRange,
} from '@/domain/rotation/columns';
import { hasLineups } from '@/domain/rotation/planState';
import type { Format } from '@/domain/schemas/common';
import type { Game, GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';
import { formatList } from '@/domain/text';

import { setPlayerRange } from './planEdits';

export type PeriodSettings = Pick<Game, 'periods' | 'periodMinutes' | 'blockCount'>;
export type GameSettings = PeriodSettings & Pick<Game, 'opponent' | 'date' | 'format'>;

export const DEFAULT_PERIOD_SETTINGS: Record<Format, PeriodSettings> = {
  FIVE: { periods: 4, periodMinutes: 10, blockCount: 1 },
  THREE: { periods: 1, periodMinutes: 10, blockCount: 1 },
};

export function formatPeriods({ periods, periodMinutes }: PeriodSettings): string {
  return `${periods} × ${periodMinutes} min`;
}

export function getGameSettings(game: Game): GameSettings {
  const { opponent, date, format, periods, periodMinutes, blockCount } = game;
  return { opponent, date, format, periods, periodMinutes, blockCount };
}

/** Creates an unplanned game in which every player of `squad` is available. */
export function createGame(squad: SquadRecord, settings: GameSettings): GameRecord {
  return {
    ...settings,
    id: createId(),
    squadId: squad.id,
    availableIds: squad.players.map((player) => player.id),
    starterIds: [],
    lineups: createEmptyLineups(settings),
  };
}

/** Keeps as much of the plan as still applies. Another squad or format clears the lineups. */
export function applyGameSettings(
  game: GameRecord,
  squad: SquadRecord,
  settings: GameSettings,
): GameRecord {
  if (squad.id !== game.squadId) return { ...createGame(squad, settings), id: game.id };
  const isSameFormat = settings.format === game.format;
  if (
    isSameFormat &&
    settings.periods === game.periods &&
    settings.blockCount === game.blockCount
  ) {
    return { ...game, ...settings };
  }

  const resizedGame: GameRecord = {
    ...game,
    ...settings,
    starterIds: game.starterIds.slice(0, LINEUP_SIZES[settings.format]),
    lineups: isSameFormat
      ? resampleLineups(game.lineups, game, settings)
      : createEmptyLineups(settings),
    firstBalancedColumnIndex: undefined,
  };
  return game.availableIds.reduce((result, playerId) => {
    const range = game.playerRanges?.[playerId];
    return range ? setPlayerRange(result, playerId, resampleRange(range, game, settings)) : result;
  }, resizedGame);
}

/** Names the lineups that `applyGameSettings` would lose, or returns null if it keeps them all. */
export function describeLostLineups(
  game: GameRecord,
  squad: SquadRecord,
  settings: GameSettings,
): string | null {
  if (!hasLineups(game)) return null;
  if (squad.id !== game.squadId || settings.format !== game.format) {
    return 'Another squad or format clears the lineups.';
  }
  const keptLineups = resampleLineups(game.lineups, game, settings);
  const lostLabels = game.lineups.flatMap((lineup, columnIndex) =>
    lineup.length === 0 || keptLineups.includes(lineup) ? [] : getColumnLabel(game, columnIndex),
  );
  return lostLabels.length > 0 ? `This removes the plan for ${formatList(lostLabels)}.` : null;
}
