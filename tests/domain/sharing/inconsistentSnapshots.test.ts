import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { resolvePlay } from '@/domain/actions/resolvePlay';
import { describeScene } from '@/domain/captions/sceneCaption';
import { createCourtView } from '@/domain/court/courtView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { createId } from '@/domain/ids';
import { setDefence } from '@/domain/play/defenceEdits';
import { addOption } from '@/domain/play/optionEdits';
import { flipPlay } from '@/domain/play/transformPlay';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { playSchema, type PlaySnapshot, playSnapshotSchema } from '@/domain/schemas/play';
import { createPlayFromSnapshot, createPlaySnapshot } from '@/domain/sharing/playSnapshot';
import { drawSet } from '@/tests/support/basketballSets';
import { playEditArbitrary } from '@/tests/support/playArbitraries';

describe.each<[string, (snapshot: PlaySnapshot) => unknown]>([
  ['an unknown actor', ({ scenes }) => (scenes[0].drawings[0].action.actorId = createId())],
  ['an unknown target', ({ scenes }) => (scenes[0].drawings[0].action.targetId = createId())],
  [
    'a ball that holds itself',
    ({ scenes: [{ tokens }] }) => (tokens.at(-1).holderId = tokens.at(-1).id),
  ],
  ['a repeated token id', ({ scenes: [{ tokens }] }) => (tokens[1].id = tokens[0].id)],
  ['a token far off the court', ({ scenes }) => (scenes[0].tokens[1].y = 33)],
  ['5v5 positions on a 3x3 court', (snapshot) => (snapshot.format = 'THREE')],
  ['an option with no scenes', ({ options }) => options.push({ id: createId(), name: 'Empty' })],
  ['a repeated option id', ({ options }) => options.push({ ...options[0] })],
  ['a scene of an unknown option', ({ scenes }) => (scenes[1].optionId = createId())],
])('a valid snapshot with %s', (_description, mutateSnapshot) => {
  const play = addOption(setDefence(drawSet('Spain'), 'man'), 0);
  const draft = structuredClone(createPlaySnapshot(play));
  mutateSnapshot(draft);
  const snapshot = playSnapshotSchema.parse(draft);

  it('plays', () => {
    expect(buildTimeline(snapshot).durationMs).toBeGreaterThan(0);
  });

  it('has a caption', () => {
    expect(describeScene(snapshot, 0)).not.toHaveLength(0);
  });

  it('has diagrams with finite coordinates', () => {
    const view = createCourtView(snapshot);

    const diagrams = resolvePlay(snapshot).map((resolved) => buildSceneDiagram(resolved, view));

    expect(JSON.stringify(diagrams)).not.toMatch(/NaN|Infinity/);
  });

  it('is copied with exactly the options that its scenes have', () => {
    const { scenes, options } = createPlayFromSnapshot(snapshot);

    expect(scenes.map(({ optionId }) => optionId).filter(Boolean)).toEqual(
      options.map(({ id }) => id),
    );
  });

  it('stays storable when its copy is edited and flipped', () => {
    const property = fc.property(fc.array(playEditArbitrary, { maxLength: 6 }), (edits) => {
      const copy = edits.reduce(
        (result, applyEdit) => applyEdit(result),
        createPlayFromSnapshot(snapshot),
      );

      expect(playSchema.safeParse(flipPlay(copy)).error).toBeUndefined();
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
