import {
  MAX_DRAWING_COUNT,
  MAX_DRAWING_POINT_COUNT,
  MAX_PLAY_BYTES,
  MAX_SCENE_COUNT,
  MAX_TOKEN_COUNT,
} from '@/domain/limits';
import type { Play } from '@/domain/schemas/play';

/** Returns a message for the coach that names the limit that `play` exceeds, or null. */
export function findExceededLimit(play: Play): string | null {
  const { scenes } = play;
  if (scenes.length > MAX_SCENE_COUNT) return `A play holds up to ${MAX_SCENE_COUNT} scenes.`;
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
  if (new TextEncoder().encode(JSON.stringify(play)).length > MAX_PLAY_BYTES) {
    return `A play holds up to ${MAX_PLAY_BYTES / 1_000_000} MB. Erase some drawings first.`;
  }
  return null;
}
