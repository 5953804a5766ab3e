import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Court, type CourtProps } from '@/components/court/Court';
import type { TokenAction } from '@/components/court/TokenView';
import type { CourtView } from '@/domain/court/courtView';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectCurrentResolvedScene } from '@/store/board/boardSelectors';
import { sheetOpened } from '@/store/board/boardSlice';
import { addNearCentre } from '@/store/board/gestureThunks';

import { DrawingLayer } from './DrawingLayer';
import { LiveStrokeLayer } from './LiveStrokeLayer';
import { type LiveDrag, useCourtInput } from './useCourtInput';

interface EditableCourtProps {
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

type SceneCourtProps = EditableCourtProps & LiveDrag & Pick<CourtProps, 'frame'>;

function SceneCourt({ view, scale, frame, ...liveDrag }: SceneCourtProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const resolved = useAppSelector(selectCurrentResolvedScene);
  const isPlacing = useAppSelector((state) => state.board.placementKind !== null);
  const tokenAction = useMemo(
    (): TokenAction => ({
      label: 'Edit',
      onActivate: (tokenId) => dispatch(sheetOpened({ kind: 'token', tokenId })),
    }),
    [dispatch],
  );
  if (!resolved) return null;

  return (
    <Court resolved={resolved} frame={frame} view={view} scale={scale} tokenAction={tokenAction}>
      <DrawingLayer resolved={resolved} view={view} scale={scale} />
      <LiveStrokeLayer view={view} scale={scale} {...liveDrag} />
      {isPlacing && <AccessibleAddButton view={view} />}
    </Court>
  );
}

/** The start of the current scene with its drawings, which the current tool edits. */
export const EditableCourt = memo(function EditableCourt({
  view,
  scale,
}: EditableCourtProps): ReactElement {
  const { gesture, ...input } = useCourtInput(view, scale);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <SceneCourt view={view} scale={scale} {...input} />
      </View>
    </GestureDetector>
  );
});
