import { hasExtraPlayers, switchFormat } from '@/domain/play/switchFormat';
import type { Format } from '@/domain/schemas/common';
import { formatCount } from '@/domain/text';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay } from './boardSelectors';
import { editPlay } from './editThunks';

export function changeFormat(format: Format): AppThunk {
  return (dispatch, getState, { notifications }) => {
    const openPlay = selectOpenPlay(getState());
    if (!openPlay) return;
    const { play, clampedTokenCount } = switchFormat(openPlay, format);
    dispatch(editPlay(() => play));

    // A new notice replaces the previous one, so both messages go in one.
    const messages = [];
    if (format === 'THREE' && hasExtraPlayers(play)) messages.push('3x3 uses 3 players a side');
    if (clampedTokenCount > 0) {
      messages.push(`${formatCount(clampedTokenCount, 'token')} moved to the edge of the court`);
    }
    const [title, message] = messages;
    if (title) notifications.showNotice({ kind: 'info', title, message });
  };
}
