import { FORMAT_LABELS } from '@/domain/format';
import { formatGameDate } from '@/domain/game/gameDate';
import { formatPeriods } from '@/domain/game/gameSettings';
import { getAvailablePlayers } from '@/domain/game/planEdits';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { getShortName } from '@/domain/squad/players';

import { getColumnLabel } from './columns';
import { formatMinutes, getPlayerMinutes } from './minutes';

/** Formats the plan as plain text for a team chat. It holds no merit ratings. */
export function formatRotationText(game: GameRecord, squad: SquadRecord): string {
  const players = getAvailablePlayers(game, squad);

  function formatPlayers(isIncluded: (player: Player) => boolean): string {
    const names = players
      .filter(isIncluded)
      .map((player) => `${getShortName(player, players)} (${player.number})`);
    return names.length > 0 ? names.join(', ') : 'not planned';
  }

  const headerLines = [
    `${squad.name} vs ${game.opponent}`,
    `${formatGameDate(game.date)} · ${FORMAT_LABELS[game.format]} · ${formatPeriods(game)}`,
  ];
  if (game.blockCount > 1) {
    headerLines.push(`Subs every ${formatMinutes(game.periodMinutes / game.blockCount)} min`);
  }

  const lineupLines = game.lineups.map(
    (lineup, columnIndex) =>
      `${getColumnLabel(game, columnIndex)}: ${formatPlayers(({ id }) => lineup.includes(id))}`,
  );

  const minutesById = new Map(players.map(({ id }) => [id, getPlayerMinutes(game, id)]));
  const minuteLines = [...new Set(minutesById.values())]
    .sort((first, second) => second - first)
    .map(
      (minutes) =>
        `${formatMinutes(minutes)} min: ${formatPlayers(({ id }) => minutesById.get(id) === minutes)}`,
    );

  return [headerLines, lineupLines, minuteLines].map((lines) => lines.join('\n')).join('\n\n');
}
