import { LINEUP_SIZES } from '@/domain/format';
import { createId } from '@/domain/ids';
import { createEmptyLineups, resampleLineups } from '@/domain/rotation/columns';
import type { Format } from '@/domain/schemas/common';
import type { Game, GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

export type PeriodSettings = Pick<Game, 'periods' | 'periodMinutes' | 'blockCount'>;
export type GameSettings = PeriodSettings & Pick<Game, 'opponent' | 'date' | 'format'>;

export const DEFAULT_PERIOD_SETTINGS: Record<Format, PeriodSettings> = {
  FIVE: { periods: 4, periodMinutes: 10, blockCount: 1 },
  THREE: { periods: 1, periodMinutes: 10, blockCount: 1 },
};

export function formatPeriods({ periods, periodMinutes }: PeriodSettings): string {
  return `${periods} × ${periodMinutes} min`;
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
  return {
    ...game,
    ...settings,
    starterIds: game.starterIds.slice(0, LINEUP_SIZES[settings.format]),
    lineups:
      settings.format === game.format
        ? resampleLineups(game.lineups, game, settings)
        : createEmptyLineups(settings),
  };
}
