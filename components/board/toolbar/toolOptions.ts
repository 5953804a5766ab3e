import { ARROW_LEGEND } from '@/domain/actions/drawingTypes';
import type { ToolId } from '@/domain/tools/tool';

import type { ToolGlyph } from './ToolButton';

interface ToolOption {
  toolId: ToolId;
  label: string;
  accessibilityLabel?: string;
  glyph: ToolGlyph;
}

/** A hand-off is chosen in the action bar. */
const ARROW_TOOL_OPTIONS = ARROW_LEGEND.filter(({ type }) => type !== 'HANDOFF').map(
  ({ type, label, lineStyle }) => ({
    toolId: type,
    label,
    accessibilityLabel: `${label}, ${lineStyle}`,
    glyph: { arrowType: type },
  }),
);

export const TOOL_OPTIONS: ToolOption[] = [
  {
    toolId: 'MOVE',
    label: 'Move',
    accessibilityLabel: 'Move, select',
    glyph: { iconName: 'cursor-move' },
  },
  {
    toolId: 'AUTO',
    label: 'Auto',
    accessibilityLabel: 'Auto, picks the arrow',
    glyph: { iconName: 'auto-fix' },
  },
  ...ARROW_TOOL_OPTIONS,
  { toolId: 'FREEHAND', label: 'Freehand', glyph: { iconName: 'draw' } },
  { toolId: 'RECT', label: 'Rectangle', glyph: { iconName: 'rectangle-outline' } },
  { toolId: 'CIRCLE', label: 'Circle', glyph: { iconName: 'circle-outline' } },
  { toolId: 'ERASER', label: 'Eraser', glyph: { iconName: 'eraser' } },
];
