import fc from 'fast-check';

import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { COURT_LENGTHS } from '@/domain/court/dimensions';
import { createPlay } from '@/domain/play/createPlay';
import { DEFENCES } from '@/domain/play/defences';
import { moveAction } from '@/domain/play/drawingEdits';
import { FORMATIONS } from '@/domain/play/formations';
import { addOption, canAddOption, removeOption } from '@/domain/play/optionEdits';
import { addScene, duplicateScene, moveScene, removeScene } from '@/domain/play/sceneEdits';
import { switchFormat } from '@/domain/play/switchFormat';
import { addToken, removeToken } from '@/domain/play/tokenEdits';
import { flipPlay } from '@/domain/play/transformPlay';
import type { Play, Point } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import type { ToolId } from '@/domain/tools/tool';
import { TOOLS } from '@/domain/tools/toolRegistry';

const formatArbitrary = fc.constantFrom('FIVE' as const, 'THREE' as const);

/** A touch on a token's latest position, or anywhere in the last 11 m of the court. */
const touchArbitrary = fc.noBias(
  fc.record({
    tokenSeed: fc.option(fc.nat(), { freq: 3 }),
    depthCm: fc.integer({ min: -80, max: 1100 }),
    yCm: fc.integer({ min: -80, max: 1580 }),
  }),
);

const strokeEditArbitrary = fc
  .record({
    toolId: fc.oneof(
      fc.constant<ToolId>('AUTO'),
      fc.constantFrom(...(Object.keys(TOOLS) as ToolId[])),
    ),
    touches: fc.array(touchArbitrary, { minLength: 2, maxLength: 3 }),
    sceneSeed: fc.nat(),
  })
  .map(({ toolId, touches, sceneSeed }) => (play: Play) => {
    const sceneIndex = sceneSeed % play.scenes.length;
    const { positions } = getResolvedScene(play, sceneIndex).end;
    const points = touches.map(({ tokenSeed, depthCm, yCm }): Point =>
      tokenSeed === null || positions.length === 0
        ? [COURT_LENGTHS[play.format] - depthCm / 100, yCm / 100]
        : positions[tokenSeed % positions.length],
    );
    return drawStrokes(play, sceneIndex, [[toolId, ...points]]);
  });

const STRUCTURE_EDITS: ((play: Play, sceneIndex: number) => Play)[] = [
  addScene,
  addScene,
  duplicateScene,
  removeScene,
  flipPlay,
  (play, sceneIndex) => (canAddOption(play, sceneIndex) ? addOption(play, sceneIndex) : play),
  (play) => removeOption(play, play.options[0]?.id),
  (play, sceneIndex) =>
    moveAction(
      play,
      sceneIndex,
      0,
      Math.max(getResolvedScene(play, sceneIndex).actions.length - 1, 0),
    ),
  (play, sceneIndex) => addToken(play, sceneIndex, 'COACH', [6, 12]),
  (play, sceneIndex) => addToken(play, sceneIndex, 'CONE', [7, 3]),
  (play, sceneIndex) => moveScene(play, sceneIndex, 0),
  (play, sceneIndex) => addToken(play, sceneIndex, 'DEFENCE', [5, 5]),
  (play, sceneIndex) =>
    addToken(
      play,
      sceneIndex,
      'BALL',
      getResolvedScene(play, sceneIndex).start.positions[1] ?? [8, 9],
    ),
  (play) => removeToken(play, play.scenes[0].tokens[0]?.id),
  (play) => switchFormat(play, play.format === 'FIVE' ? 'THREE' : 'FIVE').play,
];

const structureEditArbitrary = fc.tuple(fc.constantFrom(...STRUCTURE_EDITS), fc.nat()).map(
  ([applyEdit, sceneSeed]) =>
    (play: Play) =>
      applyEdit(play, sceneSeed % play.scenes.length),
);

/** Any one edit that the Board can make. */
export const playEditArbitrary = fc.oneof(
  { arbitrary: strokeEditArbitrary, weight: 3 },
  { arbitrary: structureEditArbitrary, weight: 1 },
);

export const newPlayArbitrary = formatArbitrary.chain((format) =>
  fc
    .record({
      name: fc.constantFrom('Horns', 'Écran haut', 'ピック&ロール', '<b>Zone</b> 🏀'),
      formationId: fc.constantFrom(...FORMATIONS[format].map(({ id }) => id)),
      defenceId: fc.constantFrom(...DEFENCES[format].map(({ id }) => id)),
    })
    .map((options) => createPlay({ ...options, format })),
);

/** A play made by a sequence of Board edits. */
export const playArbitrary = fc
  .tuple(newPlayArbitrary, fc.array(playEditArbitrary, { maxLength: 18, size: 'max' }))
  .map(([newPlay, edits]) => edits.reduce((play, applyEdit) => applyEdit(play), newPlay));
