import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Court } from '@/components/court/Court';
import type { TokenAction } from '@/components/court/TokenView';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { sheetOpened } from '@/store/board/boardSlice';
import { addNearCentre } from '@/store/board/gestureThunks';

import { DrawingLayer } from './DrawingLayer';
import { LiveStrokeLayer } from './LiveStrokeLayer';
import { useCourtInput } from './useCourtInput';

interface EditableCourtProps {
  play: Play;
  sceneIndex: number;
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

/** A screen reader cannot tap a point of the court, so in Add to court mode it has this button. */
function AccessibleAddButton({ view }: { view: CourtView }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View
      accessible
      role="button"
      aria-label="Add at the centre of the court"
      accessibilityActions={[{ name: 'activate', label: 'Add' }]}
      onAccessibilityAction={() => dispatch(addNearCentre(view))}
      onAccessibilityTap={() => dispatch(addNearCentre(view))}
      className="absolute bottom-0 h-11 w-11"
    />
  );
}

/** The start of one scene with its drawings, which the current tool edits. */
export function EditableCourt({ play, sceneIndex, view, scale }: EditableCourtProps): ReactElement {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector((state) => state.board.selection?.drawingId);
  const isPlacing = useAppSelector((state) => state.board.placementKind !== null);
  const resolved = getResolvedScene(play, sceneIndex);
  const selectedIndex = getItem(play.scenes, sceneIndex).drawings.findIndex(
    ({ id }) => id === selectedId,
  );
  const { gesture, frame, ...liveDrag } = useCourtInput(resolved, view, scale);

  const tokenAction = useMemo(
    (): TokenAction => ({
      label: 'Edit',
      onActivate: (tokenId) => dispatch(sheetOpened({ kind: 'token', tokenId })),
    }),
    [dispatch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Court
          resolved={resolved}
          frame={frame}
          view={view}
          scale={scale}
          tokenAction={tokenAction}
        >
          <DrawingLayer
            resolved={resolved}
            selectedIndex={selectedIndex}
            view={view}
            scale={scale}
          />
          <LiveStrokeLayer view={view} scale={scale} {...liveDrag} />
          {isPlacing && <AccessibleAddButton view={view} />}
        </Court>
      </View>
    </GestureDetector>
  );
}
