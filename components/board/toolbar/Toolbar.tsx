import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectCurrentStyle } from '@/store/board/boardSelectors';
import { toolSelected } from '@/store/board/boardSlice';
import { redoEdit, undoEdit } from '@/store/board/editThunks';

import { LineStyleSheet } from './LineStyleSheet';
import { ToolButton } from './ToolButton';
import { TOOL_OPTIONS } from './toolOptions';

interface ToolbarProps {
  /** In points. The buttons wrap into as many rows as they need. */
  buttonWidth: number;
}

export const Toolbar = memo(function Toolbar({ buttonWidth }: ToolbarProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentToolId = useAppSelector((state) => state.board.toolId);
  const colour = useAppSelector((state) => selectCurrentStyle(state).colour);
  const canUndo = useAppSelector((state) => state.board.history.undoStack.length > 0);
  const canRedo = useAppSelector((state) => state.board.history.redoStack.length > 0);
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);

  return (
    <View role="toolbar" className="flex-row flex-wrap">
      {TOOL_OPTIONS.map(({ toolId, ...option }) => (
        <ToolButton
          key={toolId}
          {...option}
          width={buttonWidth}
          isSelected={toolId === currentToolId}
          onPress={() => dispatch(toolSelected(toolId))}
        />
      ))}
      <ToolButton
        label="Colour"
        accessibilityLabel="Colour and width"
        glyph={{ swatchColour: colour }}
        width={buttonWidth}
        onPress={() => setIsStyleSheetOpen(true)}
      />
      <ToolButton
        label="Undo"
        glyph={{ iconName: 'undo' }}
        width={buttonWidth}
        isDisabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
      />
      <ToolButton
        label="Redo"
        glyph={{ iconName: 'redo' }}
        width={buttonWidth}
        isDisabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
      />
      {isStyleSheetOpen && <LineStyleSheet onClose={() => setIsStyleSheetOpen(false)} />}
    </View>
  );
});
