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
