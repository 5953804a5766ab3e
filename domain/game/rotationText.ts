import { removeDuplicates } from '@/domain/arrays';
import { FORMAT_LABELS, LINEUP_SIZES } from '@/domain/format';
import { describeRange, getColumnLabel, getPlayerRange } from '@/domain/rotation/columns';
import { formatMinutes, getPlayerMinutes } from '@/domain/rotation/minutes';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { getShortNames } from '@/domain/squad/players';
import { formatCount } from '@/domain/text';

import { formatGameDate } from './gameDate';
import { formatPeriods } from './gameSettings';
import { getAvailablePlayers } from './planEdits';

/** Returns the suffix of a started lineup with the wrong `playerCount`, or ''. */
function formatCountWarning(playerCount: number, lineupSize: number): string {
  if (playerCount === 0 || playerCount === lineupSize) return '';
  const difference = formatCount(Math.abs(playerCount - lineupSize), 'player');
  return ` – ${difference} ${playerCount < lineupSize ? 'short' : 'too many'}`;
}

/** Formats the plan as plain text for a team chat. It holds no merit ratings. */
export function formatRotationText(game: GameRecord, squad: SquadRecord): string {
  const players = getAvailablePlayers(game, squad);
  const shortNames = getShortNames(players);

  function formatPlayer({ id, number }: Player): string {
    return `${shortNames.get(id)} (${number})`;
  }

  function formatPlayers(isIncluded: (player: Player) => boolean): string {
    const names = players.filter(isIncluded).map(formatPlayer);
    return names.length > 0 ? names.join(', ') : 'not planned';
  }

  const headerLines = [
    `${squad.name} vs ${game.opponent}`,
    `${formatGameDate(game.date)} · ${FORMAT_LABELS[game.format]} · ${formatPeriods(game)}`,
  ];
  if (game.blockCount > 1) {
    headerLines.push(`Subs every ${formatMinutes(game.periodMinutes / game.blockCount)} min`);
  }

  const lineupLines = game.lineups.map((lineup, columnIndex) => {
    const names = formatPlayers(({ id }) => lineup.includes(id));
    const warning = formatCountWarning(lineup.length, LINEUP_SIZES[game.format]);
    return `${getColumnLabel(game, columnIndex)}: ${names}${warning}`;
  });

  const minutesById = new Map(players.map(({ id }) => [id, getPlayerMinutes(game, id)]));
  const minuteLines = removeDuplicates(minutesById.values())
    .sort((first, second) => second - first)
    .map(
      (minutes) =>
        `${formatMinutes(minutes)} min: ${formatPlayers(({ id }) => minutesById.get(id) === minutes)}`,
    );

  const rangeLines = players.flatMap((player) => {
    const rangeText = describeRange(game, getPlayerRange(game, player.id));
    return rangeText === '' ? [] : `${formatPlayer(player)}: ${rangeText}`;
  });

  return [headerLines, lineupLines, minuteLines, rangeLines]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
