import { createArrowTool } from './arrowTool';
import { eraserTool } from './eraserTool';
import { freehandTool } from './freehandTool';
import { moveTool } from './moveTool';
import { createShapeTool } from './shapeTool';
import type { Tool, ToolId } from './tool';

export const TOOLS: Record<ToolId, Tool> = {
  MOVE: moveTool,
  AUTO: createArrowTool('AUTO'),
  ARROW_SOLID: createArrowTool('ARROW_SOLID'),
  ARROW_DASHED: createArrowTool('ARROW_DASHED'),
  ARROW_DOTTED: createArrowTool('ARROW_DOTTED'),
  DRIBBLE: createArrowTool('DRIBBLE'),
  SCREEN: createArrowTool('SCREEN'),
  HANDOFF: createArrowTool('HANDOFF'),
  FREEHAND: freehandTool,
  RECT: createShapeTool('RECT'),
  CIRCLE: createShapeTool('CIRCLE'),
  ERASER: eraserTool,
};
