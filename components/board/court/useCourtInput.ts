import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { convertToCourt, type CourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { getViewPositions } from '@/domain/diagram/tokenLayout';
import type { Point } from '@/domain/schemas/play';
import type { DragPreview } from '@/domain/tools/tool';
import { useAppStore } from '@/hooks/storeHooks';
import { selectOpenPlay } from '@/store/board/boardSelectors';
import { beginStroke, findTouchedToken, finishStroke, tapCourt } from '@/store/board/gestureThunks';

import { type CourtGestureHandlers, useCourtGesture } from './useCourtGesture';

/** The drag in progress, as the UI thread paints it. */
export interface LiveDrag {
  /** The finger's path, in view units. */
  stroke: SharedValue<Point[]>;
  preview: SharedValue<DragPreview>;
}

interface CourtInputOptions {
  view: CourtView;
  /** Points per view unit. */
  scale: number;
  tokenPositions: SharedValue<Point[]>;
  onEditToken: (tokenId: string) => void;
}

/** Connects touches on the court to the current tool. */
export function useCourtInput({
  view,
  scale,
  tokenPositions,
  onEditToken,
}: CourtInputOptions): LiveDrag & { gesture: ComposedGesture } {
  const store = useAppStore();
  const stroke = useSharedValue<Point[]>([]);
  const preview = useSharedValue<DragPreview>({ kind: 'none' });

  const handlers = useMemo((): CourtGestureHandlers => {
    const viewport = { view, touchRadius: MIN_TOUCH_TARGET / 2 / scale / UNITS_PER_METRE };
    return {
      onTouchDown: (point): void => {
        Keyboard.dismiss();
        preview.set(store.dispatch(beginStroke(viewport, convertToCourt(point, view))));
      },
      onTouchUp: (points): void => {
        if (points.length > 1) {
          store.dispatch(
            finishStroke(
              viewport,
              points.map((point) => convertToCourt(point, view)),
            ),
          );
        }
        // Both values change together, so a dropped token never shows at its old position.
        const play = selectOpenPlay(store.getState());
        const { sceneIndex } = store.getState().board;
        if (play) {
          tokenPositions.set(getViewPositions(getResolvedScene(play, sceneIndex).start, view));
        }
        preview.set({ kind: 'none' });
      },
      onTap: (point): void => {
        const token = store.dispatch(tapCourt(viewport, convertToCourt(point, view)));
        if (token) onEditToken(token.id);
      },
      onLongPress: (point): void => {
        const token = store.dispatch(findTouchedToken(viewport, convertToCourt(point, view)));
        if (!token) return;
        stroke.set([]);
        onEditToken(token.id);
      },
    };
  }, [onEditToken, preview, scale, store, stroke, tokenPositions, view]);

  return { gesture: useCourtGesture(stroke, scale, handlers), stroke, preview };
}
