import { getItem, getLastItem } from '@/domain/arrays';
import { createId } from '@/domain/ids';
import type { Drawing, DrawingSnapshot, Play } from '@/domain/schemas/play';

import { isBallArrowType } from './drawingTypes';
import { replaceScene } from './replaceScene';

function setDrawings(play: Play, sceneIndex: number, drawings: Drawing[]): Play {
  return replaceScene(play, sceneIndex, { ...getItem(play.scenes, sceneIndex), drawings });
}

export function addDrawing(play: Play, sceneIndex: number, drawing: DrawingSnapshot): Play {
  const { drawings } = getItem(play.scenes, sceneIndex);
  return setDrawings(play, sceneIndex, [...drawings, { id: createId(), ...drawing }]);
}

export function removeDrawings(
  play: Play,
  sceneIndex: number,
  shouldRemove: (drawing: Drawing) => boolean,
): Play {
  const { drawings } = getItem(play.scenes, sceneIndex);
  const keptDrawings = drawings.filter((drawing) => !shouldRemove(drawing));
  return keptDrawings.length === drawings.length
    ? play
    : setDrawings(play, sceneIndex, keptDrawings);
}

export function restyleDrawing(
  play: Play,
  sceneIndex: number,
  drawingId: string,
  style: Partial<Pick<Drawing, 'type' | 'colour' | 'width'>>,
): Play {
  const { drawings } = getItem(play.scenes, sceneIndex);
  const original = drawings.find((drawing) => drawing.id === drawingId);
  if (!original) return play;
  const { type, colour, width } = { ...original, ...style };
  if (type === original.type && colour === original.colour && width === original.width) return play;

  const points = isBallArrowType(type)
    ? [getItem(original.points, 0), getLastItem(original.points)]
    : original.points;
  const restyled = { ...original, type, colour, width, points };
  return setDrawings(
    play,
    sceneIndex,
    drawings.map((drawing) => (drawing === original ? restyled : drawing)),
  );
}
