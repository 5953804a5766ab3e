import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TOOLBAR_PADDING } from '@/components/board/boardLayout';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/storeHooks';
import { sheetOpened, toolSelected } from '@/store/board/boardSlice';
import { redoEdit, undoEdit } from '@/store/board/editThunks';

import { ToolButton, type ToolGlyph } from './ToolButton';
import { TOOL_OPTIONS } from './toolOptions';

const UNDO_GLYPH: ToolGlyph = { iconName: 'undo' };
const REDO_GLYPH: ToolGlyph = { iconName: 'redo' };

interface ToolbarProps {
  /** In points. The buttons wrap into as many rows as they need. */
  buttonWidth: number;
}

/** Restyles the drawing that Move has selected, or else sets the style of those that follow. */
function StyleButton({ buttonWidth }: ToolbarProps): ReactElement {
  const store = useAppStore();
  const colour = useAppSelector((state) => state.board.style.colour);

  function openSheet(): void {
    const { toolId, selection } = store.getState().board;
    store.dispatch(sheetOpened({ kind: toolId === 'MOVE' && selection ? 'drawing' : 'style' }));
  }

  return (
    <ToolButton
      label="Colour"
      accessibilityLabel="Colour and width"
      glyph={{ swatchColour: colour }}
      width={buttonWidth}
      onPress={openSheet}
    />
  );
}

function HistoryButtons({ buttonWidth }: ToolbarProps): ReactElement {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => state.board.history.undoStack.length > 0);
  const canRedo = useAppSelector((state) => state.board.history.redoStack.length > 0);
  return (
    <>
      <ToolButton
        label="Undo"
        glyph={UNDO_GLYPH}
        width={buttonWidth}
        isDisabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
      />
      <ToolButton
        label="Redo"
        glyph={REDO_GLYPH}
        width={buttonWidth}
        isDisabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
      />
    </>
  );
}

export const Toolbar = memo(function Toolbar({ buttonWidth }: ToolbarProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentToolId = useAppSelector(({ board }) => (board.placementKind ? null : board.toolId));

  return (
    <View role="toolbar" className="flex-row flex-wrap" style={{ padding: TOOLBAR_PADDING }}>
      {TOOL_OPTIONS.map(({ toolId, ...option }) => (
        <ToolButton
          key={toolId}
          {...option}
          width={buttonWidth}
          isSelected={toolId === currentToolId}
          onPress={() => dispatch(toolSelected(toolId))}
        />
      ))}
      <StyleButton buttonWidth={buttonWidth} />
      <HistoryButtons buttonWidth={buttonWidth} />
    </View>
  );
});
