import { LINEUP_SIZES } from '@/domain/format';
import { MAX_BLOCK_COUNT } from '@/domain/limits';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player } from '@/domain/schemas/squad';
import { getShortNames } from '@/domain/squad/players';
import { formatList, formatCount } from '@/domain/text';

import { getColumnLabel } from './columns';
import { getPlayerMinutes } from './minutes';
import { getPlanState } from './planState';

interface PlanWarning {
  message: string;
  /** What to check, for a badge: "P2", "starters" or "minutes". */
  subject: string;
  /** A block count at which Balance minutes gives every available player time on court. */
  suggestedBlockCount?: number;
}

/**
 * When the grid has fewer slots than players, returns the lowest block count that gives equal
 * minutes, or else the one with the shortest blocks.
 */
function suggestBlockCount(game: GameRecord): number | undefined {
  const playerCount = game.availableIds.length;
  const slotsPerBlock = game.periods * LINEUP_SIZES[game.format];
  if (slotsPerBlock * game.blockCount >= playerCount) return undefined;
  if (slotsPerBlock * MAX_BLOCK_COUNT < playerCount) return undefined;

  for (let blockCount = game.blockCount + 1; blockCount < MAX_BLOCK_COUNT; blockCount += 1) {
    if ((slotsPerBlock * blockCount) % playerCount === 0) return blockCount;
  }
  return MAX_BLOCK_COUNT;
}

function describeInvalidColumns(game: GameRecord, columnIndices: number[]): string {
  const lineupSize = LINEUP_SIZES[game.format];
  const labels = formatList(columnIndices.map((columnIndex) => getColumnLabel(game, columnIndex)));
  if (columnIndices.length > 1) return `${labels} need ${lineupSize} players each`;

  const playerCount = columnIndices.flatMap((index) => game.lineups[index] ?? []).length;
  return `${labels} has ${formatCount(playerCount, 'player')} and needs ${lineupSize}`;
}

/** Returns the most important problem of a started plan. `players` are the available players. */
export function getPlanWarning(game: GameRecord, players: Player[]): PlanWarning | null {
  const state = getPlanState(game);
  if (state.type === 'invalid') {
    return {
      message: describeInvalidColumns(game, state.columnIndices),
      subject: getColumnLabel(game, Math.min(...state.columnIndices)),
    };
  }
  if (state.type !== 'complete') return null;

  function formatPlayerNames(subset: Player[]): string {
    const shortNames = getShortNames(players);
    return formatList(subset.map(({ id, name }) => shortNames.get(id) ?? name));
  }

  const omittedStarters = players.filter(
    ({ id }) => game.starterIds.includes(id) && !game.lineups[0]?.includes(id),
  );
  if (omittedStarters.length > 0) {
    return {
      message: `Pinned but not starting: ${formatPlayerNames(omittedStarters)}`,
      subject: 'starters',
    };
  }

  const omittedPlayers = players.filter(({ id }) => getPlayerMinutes(game, id) === 0);
  if (omittedPlayers.length === 0) return null;
  return {
    message: `No minutes for ${formatPlayerNames(omittedPlayers)}`,
    subject: 'minutes',
    suggestedBlockCount: suggestBlockCount(game),
  };
}
