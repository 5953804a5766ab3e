import type { Format } from '@/domain/schemas/common';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';

import type { ClampCounts } from './clampScenes';
import { hasExtraPlayers, switchFormat } from './switchFormat';

export interface FormatSwitchPlan {
  /** The play on the other court. */
  play: Play;
  /** What the coach must agree to before the switch. */
  warnings: string[];
  /** What the coach is told after it. */
  notices: string[];
}

function describeClamping(counts: ClampCounts): string | null {
  const { clampedTokenCount, clampedPlayerCount, clampedDrawingCount } = counts;
  const otherTokenCount = clampedTokenCount - clampedPlayerCount;
  const items = [
    clampedPlayerCount > 0 && formatCount(clampedPlayerCount, 'player'),
    clampedDrawingCount > 0 && formatCount(clampedDrawingCount, 'drawing'),
    // Beside the players, a ball that goes with its holder is not worth a mention.
    clampedPlayerCount === 0 && otherTokenCount > 0 && formatCount(otherTokenCount, 'token'),
  ].filter(Boolean);
  if (items.length === 0) return null;
  return `The 3x3 court is smaller, so ${items.join(' and ')} will move to its edge.`;
}

export function planFormatSwitch(originalPlay: Play, format: Format): FormatSwitchPlan {
  const { play, ...counts } = switchFormat(originalPlay, format);

  const clampingWarning = describeClamping(counts);
  const warnings = clampingWarning ? [clampingWarning] : [];
  if (play.defence?.defenceId !== originalPlay.defence?.defenceId) {
    warnings.push('The defence will become man-to-man.');
  }

  const notices = format === 'THREE' && hasExtraPlayers(play) ? ['3x3 uses 3 players a side'] : [];
  if (counts.clampedTokenCount > 0) {
    notices.push(
      `${formatCount(counts.clampedTokenCount, 'token')} moved to the edge of the court`,
    );
  }
  return { play, warnings, notices };
}
