import { useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { getItem } from '@/domain/arrays';
import { convertToCourt, type CourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { getTokenRadius, getViewPositions } from '@/domain/diagram/tokenLayout';
import { clampPoint, isSamePoint, translatePoint } from '@/domain/geometry/points';
import type { Frame } from '@/domain/playback/sampleTimeline';
import type { Point } from '@/domain/schemas/play';
import { getStrokeOffset } from '@/domain/tools/previewOutline';
import type { DragPreview } from '@/domain/tools/tool';
import { useAppSelector, useAppStore } from '@/hooks/storeHooks';
import { useBackGestureGuard } from '@/hooks/useBackGestureGuard';
import { selectCurrentResolvedScene } from '@/store/board/boardSelectors';
import { beginStroke, finishStroke, longPressCourt, tapCourt } from '@/store/board/gestureThunks';
import type { RootState } from '@/store/rootReducer';

import { type CourtGestureHandlers, useCourtGesture } from './useCourtGesture';

/** The drag in progress, as the UI thread paints it. */
export interface LiveDrag {
  /** The pointer's path, in view units. */
  stroke: SharedValue<Point[]>;
  preview: SharedValue<DragPreview>;
}

interface CourtInput extends LiveDrag {
  gesture: ComposedGesture;
  /** The tokens at the start of the scene, apart from those that are being dragged. */
  frame: DerivedValue<Frame>;
}

function selectStartPositions(state: RootState, view: CourtView): Point[] {
  const resolved = selectCurrentResolvedScene(state);
  return resolved ? getViewPositions(resolved, view) : [];
}

function areSamePositions(first: Point[], second: Point[]): boolean {
  return (
    first.length === second.length &&
    first.every((position, index) => isSamePoint(position, getItem(second, index)))
  );
}

function createStartFrame(positions: Point[]): Frame {
  return { positions, scales: positions.map(() => 1), opacity: 1 };
}

function dragTokens(frame: Frame, tokenIndices: number[], offset: Point, view: CourtView): Frame {
  'worklet';
  const radius = getTokenRadius('OFFENCE', view);
  const bounds = {
    minX: radius,
    maxX: view.width - radius,
    minY: radius,
    maxY: view.height - radius,
  };
  const positions = frame.positions.map((position, index) =>
    tokenIndices.includes(index) ? clampPoint(translatePoint(position, offset), bounds) : position,
  );
  return { ...frame, positions };
}

/** Connects touches on the court to the current tool. `scale` is points per view unit. */
export function useCourtInput(view: CourtView, scale: number): CourtInput {
  const store = useAppStore();
  const backGuard = useBackGestureGuard();
  const stroke = useSharedValue<Point[]>([]);
  const preview = useSharedValue<DragPreview>({ kind: 'none' });
  const boardAtTouchDown = useRef<RootState['board'] | null>(null);
  const isDraggingTokens = useRef(false);

  // A new frame updates the view of every token, and most edits move none.
  const positions = useAppSelector((state) => selectStartPositions(state, view), areSamePositions);
  const startFrame = useSharedValue(createStartFrame(positions));
  useEffect(() => startFrame.set(createStartFrame(positions)), [positions, startFrame]);
  const frame = useDerivedValue(() => {
    const dragPreview = preview.get();
    if (dragPreview.kind !== 'tokens') return startFrame.get();
    return dragTokens(
      startFrame.get(),
      dragPreview.tokenIndices,
      getStrokeOffset(stroke.get()),
      view,
    );
  });

  const handlers = useMemo((): CourtGestureHandlers => {
    const viewport = { view, touchRadius: MIN_TOUCH_TARGET / 2 / scale / UNITS_PER_METRE };
    const getCourtPoint = (point: Point): Point => convertToCourt(point, view);
    return {
      onTouchDown: (point): void => {
        Keyboard.dismiss();
        backGuard.reportTouchStart();
        boardAtTouchDown.current = store.getState().board;
        const dragPreview = store.dispatch(beginStroke(viewport, getCourtPoint(point)));
        isDraggingTokens.current = dragPreview.kind === 'tokens';
        preview.set(dragPreview);
      },
      onTouchUp: (points): void => {
        backGuard.reportTouchEnd();
        // Another hand can change the scene, the tool or the play during a drag.
        if (points.length > 1 && store.getState().board === boardAtTouchDown.current) {
          backGuard.reportTouchCompleted();
          store.dispatch(finishStroke(viewport, points.map(getCourtPoint)));
          // Set together with `preview`, so that a dropped token never shows at its old position.
          if (isDraggingTokens.current) {
            startFrame.set(createStartFrame(selectStartPositions(store.getState(), view)));
          }
        }
        preview.set({ kind: 'none' });
      },
      onTap: (point): void => {
        backGuard.reportTouchCompleted();
        store.dispatch(tapCourt(viewport, getCourtPoint(point)));
      },
      onLongPress: (point): void => {
        backGuard.reportTouchCompleted();
        store.dispatch(longPressCourt(viewport, getCourtPoint(point)));
      },
    };
  }, [backGuard, preview, scale, startFrame, store, view]);

  return { gesture: useCourtGesture(stroke, scale, handlers), frame, stroke, preview };
}
