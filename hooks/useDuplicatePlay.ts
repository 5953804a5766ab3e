import { useCallback } from 'react';

import { duplicatePlay } from '@/domain/play/createPlay';
import type { Play } from '@/domain/schemas/play';
import { addPlayWithUniqueName } from '@/store/plays/playThunks';

import { useAppDispatch } from './storeHooks';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

type DuplicatePlay = (play: Play, onDuplicated?: (copy: Play) => void) => void;

/** Returns a function that adds an unpublished copy of a play, after the Paywall if it needs Pro. */
export function useDuplicatePlay(): DuplicatePlay {
  const dispatch = useAppDispatch();
  const runGatedAction = useProGate();
  const { notifications } = useServices();

  return useCallback(
    (play, onDuplicated) => {
      runGatedAction({ type: 'duplicatePlay', sceneCount: play.scenes.length }, () => {
        const copy = dispatch(addPlayWithUniqueName(duplicatePlay(play)));
        notifications.showNotice({ kind: 'success', title: 'Play duplicated' });
        onDuplicated?.(copy);
      });
    },
    [dispatch, notifications, runGatedAction],
  );
}
