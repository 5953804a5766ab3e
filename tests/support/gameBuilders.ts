import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

import { buildGame, buildSquad } from './builders';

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

/** Builds `playerRanges` from the first and last column index of each jersey number. */
export function buildPlayerRanges(squad: SquadRecord, ranges: Record<number, [number, number]>) {
  return Object.fromEntries(
    Object.entries(ranges).map(([number, [firstColumnIndex, lastColumnIndex]]) => [
      getPlayerIds(squad, [Number(number)])[0],
      { firstColumnIndex, lastColumnIndex },
    ]),
  );
}

/** Builds a squad in which the players with `guardNumbers` are the only guards. */
export function buildSquadWithGuards(playerCount: number, guardNumbers: number[]) {
  const squad = buildSquad({ playerCount });
  const players = squad.players.map((player) => ({
    ...player,
    position: guardNumbers.includes(player.number) ? 'PG' : 'SF',
  }));
  return { ...squad, players };
}
