import type { Play, PlaySnapshot } from '@/domain/schemas/play';

/** Lists each published field by name, so that a field added to `Play` stays on the device. */
export function createPlaySnapshot(play: Play, showPlayerNames: boolean): PlaySnapshot {
  return {
    name: play.name,
    format: play.format,
    courtSide: play.courtSide,
    scenes: play.scenes.map((scene) => ({
      order: scene.order,
      durationMs: scene.durationMs,
      note: scene.note,
      tokens: scene.tokens.map(({ kind, x, y, colour, number, label, position }) => ({
        kind,
        x,
        y,
        colour,
        number,
        label: showPlayerNames ? label : '',
        position,
      })),
      drawings: scene.drawings.map(({ type, points, colour, width }) => ({
        type,
        points,
        colour,
        width,
      })),
    })),
  };
}

/** True if the coach must choose whether to show names before `play` is published. */
export function needsNamesChoice(play: Play): boolean {
  return play.showPlayerNames === null && hasPlayerNames(play);
}

function hasPlayerNames(play: Play): boolean {
  return play.scenes.some((scene) => scene.tokens.some((token) => token.label !== ''));
}
