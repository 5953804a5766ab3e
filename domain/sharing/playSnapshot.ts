import { createId } from '@/domain/ids';
import { normalizeOptions } from '@/domain/play/optionEdits';
import { type Play, type PlaySnapshot, SNAPSHOT_VERSION } from '@/domain/schemas/play';

/** Lists each published field by name, so that a field added to `Play` stays on the device. */
export function createPlaySnapshot(play: Play): PlaySnapshot {
  return {
    version: SNAPSHOT_VERSION,
    name: play.name,
    format: play.format,
    courtSide: play.courtSide,
    defence: play.defence,
    options: play.options,
    scenes: play.scenes.map((scene) => ({
      order: scene.order,
      durationMs: scene.durationMs,
      note: scene.note,
      optionId: scene.optionId,
      startsWithFade: scene.startsWithFade,
      tokens: scene.tokens,
      drawings: scene.drawings.map(({ id, ...drawing }) => drawing),
    })),
  };
}

/** Returns a new, unshared play with the content of `snapshot`. */
export function createPlayFromSnapshot(snapshot: PlaySnapshot): Play {
  return normalizeOptions({
    id: createId(),
    name: snapshot.name,
    format: snapshot.format,
    courtSide: snapshot.courtSide,
    defence: snapshot.defence,
    options: snapshot.options,
    scenes: snapshot.scenes.map((scene) => ({
      ...scene,
      id: createId(),
      drawings: scene.drawings.map((drawing) => ({ ...drawing, id: createId() })),
    })),
    tags: [],
    publicId: null,
    publishedAt: null,
    updatedAt: new Date().toISOString(),
  });
}
