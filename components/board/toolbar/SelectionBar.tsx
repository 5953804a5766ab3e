import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { removeDrawings } from '@/domain/play/drawingEdits';
import type { Drawing } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { drawingSelected } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';

import { LineStyleSheet } from './LineStyleSheet';
import { TOOL_OPTIONS } from './toolOptions';

export function SelectionBar({ drawing }: { drawing: Drawing }): ReactElement {
  const dispatch = useAppDispatch();
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);

  function deleteDrawing(): void {
    dispatch(
      editPlay((play, sceneIndex) =>
        removeDrawings(play, sceneIndex, ({ id }) => id === drawing.id),
      ),
    );
  }

  return (
    <Card className="flex-1 flex-row items-center pl-3">
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1"
      >
        {TOOL_OPTIONS.find(({ toolId }) => toolId === drawing.type)?.label}
      </Text>
      <IconButton
        icon="palette-outline"
        label="Edit drawing"
        colour="brand"
        onPress={() => setIsStyleSheetOpen(true)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete drawing"
        colour="danger"
        onPress={deleteDrawing}
      />
      <IconButton icon="close" label="Deselect" onPress={() => dispatch(drawingSelected(null))} />
      {isStyleSheetOpen && <LineStyleSheet onClose={() => setIsStyleSheetOpen(false)} />}
    </Card>
  );
}
