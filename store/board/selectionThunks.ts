import { isArrowType } from '@/domain/actions/drawingTypes';
import { getItem } from '@/domain/arrays';
import { createCourtView } from '@/domain/court/courtView';
import { removeDrawings } from '@/domain/play/drawingEdits';
import type { Play, Point } from '@/domain/schemas/play';
import {
  type ArrowChoice,
  convertArrow,
  listArrowChoices,
  redrawArrow,
} from '@/domain/tools/arrowChoices';
import { DEFAULT_DRAWING_STYLE, getScene, type ToolContext } from '@/domain/tools/tool';
import type { AppThunk } from '@/store/store';

import type { ArrowDrag, Selection } from './editActions';
import { editPlay } from './editThunks';

/** Returns the index of the last drawing that `editedPlay` adds to the scene, or -1. */
function findAddedDrawingIndex(context: ToolContext, editedPlay: Play): number {
  const previousIds = new Set(getScene(context).drawings.map(({ id }) => id));
  const { drawings } = getItem(editedPlay.scenes, context.sceneIndex);
  return drawings.findLastIndex(({ id }) => !previousIds.has(id));
}

/** Returns the selection of the arrow that `stroke` added, or undefined if it added none. */
export function createArrowSelection(
  context: ToolContext,
  stroke: Point[],
  editedPlay: Play,
): Selection | undefined {
  const editedContext = { ...context, play: editedPlay };
  const drawingIndex = findAddedDrawingIndex(context, editedPlay);
  const drawing = getScene(editedContext).drawings[drawingIndex];
  if (!drawing || !isArrowType(drawing.type)) return undefined;

  const choices = listArrowChoices(editedContext, drawingIndex);
  return {
    drawingId: drawing.id,
    drag: { context, stroke, drawnType: drawing.type, choices, currentChoice: getItem(choices, 0) },
  };
}

/** A selected arrow is read from its own points, so its context needs nothing from the screen. */
export function createArrowContext(play: Play, sceneIndex: number): ToolContext {
  return {
    play,
    sceneIndex,
    view: createCourtView(play),
    style: DEFAULT_DRAWING_STYLE,
    selectedDrawingId: null,
    touchRadius: 0,
  };
}

/** Reads a drag again as `choice`. Returns false if that draws nothing, as a tap does as a sketch. */
function redrawDrag(drag: ArrowDrag, choice: ArrowChoice): AppThunk<boolean> {
  return (dispatch) => {
    const { context, stroke, drawnType } = drag;
    const redrawnPlay = redrawArrow(context, stroke, drawnType, choice);
    const { scenes } = redrawnPlay;
    const { drawings } = getItem(scenes, context.sceneIndex);
    const arrow = drawings[findAddedDrawingIndex(context, redrawnPlay)];
    if (!arrow) return false;
    const selection = { drawingId: arrow.id, drag: { ...drag, currentChoice: choice } };
    dispatch(editPlay((play) => ({ ...play, scenes }), { selection }));
    return true;
  };
}

/** Changes the selected arrow. One that has just been drawn is read again from its drag. */
export function chooseArrowType(choice: ArrowChoice): AppThunk {
  return (dispatch, getState) => {
    const { selection } = getState().board;
    if (!selection) return;
    if (selection.drag && dispatch(redrawDrag(selection.drag, choice))) return;
    dispatch(
      editPlay((play, sceneIndex) => {
        const context = createArrowContext(play, sceneIndex);
        const index = getScene(context).drawings.findIndex(({ id }) => id === selection.drawingId);
        return convertArrow(context, index, choice);
      }),
    );
  };
}

export function deleteSelectedDrawing(): AppThunk {
  return (dispatch, getState) => {
    const drawingId = getState().board.selection?.drawingId;
    dispatch(
      editPlay((play, sceneIndex) =>
        removeDrawings(play, sceneIndex, ({ id }) => id === drawingId),
      ),
    );
  };
}
