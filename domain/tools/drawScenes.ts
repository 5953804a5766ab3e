import { createCourtView } from '@/domain/court/courtView';
import { addScene, setSceneDetails } from '@/domain/play/sceneEdits';
import type { Play, Point } from '@/domain/schemas/play';

import { DEFAULT_DRAWING_STYLE, type ToolId } from './tool';
import { TOOLS } from './toolRegistry';

/** A tool, then the points of one drag with it, in metres. */
export type ScriptedStroke = [ToolId, ...Point[]];

interface SceneStrokes {
  note?: string;
  strokes: ScriptedStroke[];
}

/** Applies strokes to one scene, as the Board does with a coach's gestures. */
export function drawStrokes(
  initialPlay: Play,
  sceneIndex: number,
  strokes: ScriptedStroke[],
): Play {
  const context = {
    sceneIndex,
    view: createCourtView(initialPlay),
    style: DEFAULT_DRAWING_STYLE,
    selectedDrawingId: null,
    touchRadius: 1,
  };
  return strokes.reduce(
    (play, [toolId, ...points]) => TOOLS[toolId].applyStroke({ ...context, play }, points),
    initialPlay,
  );
}

/** Draws the first script on a one-scene play, and adds a scene for each further script. */
export function drawScenes(initialPlay: Play, scripts: SceneStrokes[]): Play {
  return scripts.reduce((play, { note = '', strokes }, sceneIndex) => {
    const playWithScene = sceneIndex === 0 ? play : addScene(play, sceneIndex - 1);
    const drawnPlay = drawStrokes(playWithScene, sceneIndex, strokes);
    return setSceneDetails(drawnPlay, sceneIndex, { note });
  }, initialPlay);
}
