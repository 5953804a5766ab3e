import { getResolvedScene } from '@/domain/actions/resolvePlay';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay, selectShownSceneIndices } from './boardSelectors';
import { playbackPaused, playbackStarted } from './boardSlice';

/** Pauses, resumes, or starts at the current scene. From the last scene it starts at the first. */
export function togglePlayback(): AppThunk {
  return (dispatch, getState, { notifications }) => {
    const play = selectOpenPlay(getState());
    if (!play) return;
    const { playbackStatus, sceneIndex } = getState().board;
    const isLastScene = sceneIndex === selectShownSceneIndices(getState()).at(-1);
    const hasMotion =
      play.scenes.length > 1 ||
      getResolvedScene(play, 0).actions.some((action) => !action.isBlocked);

    if (playbackStatus === 'playing') {
      dispatch(playbackPaused());
    } else if (playbackStatus === 'paused' || !isLastScene) {
      dispatch(playbackStarted({ sceneIndex }));
    } else if (hasMotion) {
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
