import {
  MAX_DRAWING_COUNT,
  MAX_DRAWING_POINT_COUNT,
  MAX_OPTION_COUNT,
  MAX_PLAY_BYTES,
  MAX_SCENE_COUNT,
  MAX_TOKEN_COUNT,
} from '@/domain/limits';
import type { Play } from '@/domain/schemas/play';

/** Token and drawing lists are immutable, so an edit measures only those that it changed. */
const byteCountByList = new WeakMap<object[], number>();

function countJsonBytes(value: object): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns how much longer `list` is, as JSON, than an empty list. */
function countItemBytes(list: object[]): number {
  const byteCount = byteCountByList.get(list) ?? countJsonBytes(list) - '[]'.length;
  byteCountByList.set(list, byteCount);
  return byteCount;
}

/** Returns the UTF-8 length of `play` as JSON. */
function countPlayBytes(play: Play): number {
  const emptyScenes = play.scenes.map((scene) => ({ ...scene, tokens: [], drawings: [] }));
  return play.scenes.reduce(
    (total, { tokens, drawings }) => total + countItemBytes(tokens) + countItemBytes(drawings),
    countJsonBytes({ ...play, scenes: emptyScenes }),
  );
}

/** Returns a message for the coach that names the limit that `play` exceeds, or null. */
export function findExceededLimit(play: Play): string | null {
  const { scenes, options } = play;
  if (scenes.length > MAX_SCENE_COUNT) return `A play holds up to ${MAX_SCENE_COUNT} scenes.`;
  if (options.length > MAX_OPTION_COUNT) return `A play holds up to ${MAX_OPTION_COUNT} options.`;
  if (scenes.some((scene) => scene.tokens.length > MAX_TOKEN_COUNT)) {
    return `A play holds up to ${MAX_TOKEN_COUNT} tokens.`;
  }
  if (scenes.some((scene) => scene.drawings.length > MAX_DRAWING_COUNT)) {
    return `A scene holds up to ${MAX_DRAWING_COUNT} drawings.`;
  }
  if (
    scenes.some((scene) =>
      scene.drawings.some((drawing) => drawing.points.length > MAX_DRAWING_POINT_COUNT),
    )
  ) {
    return `A drawing holds up to ${MAX_DRAWING_POINT_COUNT} points. Use shorter strokes.`;
  }
  if (countPlayBytes(play) > MAX_PLAY_BYTES) {
    return `A play holds up to ${MAX_PLAY_BYTES / 1_000_000} MB. Erase some drawings first.`;
  }
  return null;
}
