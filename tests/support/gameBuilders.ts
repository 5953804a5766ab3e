import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

import { buildGame } from './builders';

export function getPlayerIds(squad: SquadRecord, numbers: number[]) {
  return numbers.map((number) => squad.players.find((player) => player.number === number).id);
}

/** Builds a game with one column for each of `lineups`, which hold jersey numbers. */
export function buildPlannedGame(
  squad: SquadRecord,
  lineups: number[][],
  overrides: Partial<GameRecord> = {},
) {
  return buildGame(squad, {
    periods: lineups.length / (overrides.blockCount ?? 1),
    lineups: lineups.map((numbers) => getPlayerIds(squad, numbers)),
    ...overrides,
  });
}
