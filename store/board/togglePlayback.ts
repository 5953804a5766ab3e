import { buildTimeline } from '@/domain/playback/buildTimeline';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay } from './boardSelectors';
import { playbackPaused, playbackStarted } from './boardSlice';

/** Pauses, resumes, or starts at the current scene. From the last scene it starts at the first. */
export function togglePlayback(): AppThunk {
  return (dispatch, getState, { notifications }) => {
    const play = selectOpenPlay(getState());
    if (!play) return;
    const { playbackStatus, sceneIndex } = getState().board;
    if (playbackStatus === 'playing') {
      dispatch(playbackPaused());
    } else if (playbackStatus === 'paused' || sceneIndex < play.scenes.length - 1) {
      dispatch(playbackStarted({ sceneIndex }));
    } else if (play.scenes.length > 1 || buildTimeline(play).durationMs > 0) {
      dispatch(playbackStarted({ sceneIndex: 0 }));
    } else {
      notifications.showNotice({
        kind: 'info',
        title: 'Nothing to play yet',
        message: 'Draw an arrow from a player, then tap Play.',
      });
    }
  };
}
