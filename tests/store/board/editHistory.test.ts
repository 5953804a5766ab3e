import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDrawing } from '@/domain/play/drawingEdits';
import { addScene, duplicateScene } from '@/domain/play/sceneEdits';
import { addToken } from '@/domain/play/tokenEdits';
import { flipPlay } from '@/domain/play/transformPlay';
import type { Play, Point } from '@/domain/schemas/play';
import { selectOpenPlay } from '@/store/board/boardSelectors';
import { boardOpened, sceneSelected } from '@/store/board/boardSlice';
import { editPlay, redoEdit, undoEdit } from '@/store/board/editThunks';
import { MAX_UNDO_STEP_COUNT } from '@/store/undoHistory';
import { buildDrawing, buildPlay, buildScene, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { newPlayArbitrary, playEditArbitrary } from '@/tests/support/playArbitraries';
import { buildSetPlay } from '@/tests/support/sceneBuilders';

async function openPlay(play = buildSetPlay()) {
  const { store, services } = await createTestStore({ plays: [play] });
  store.dispatch(boardOpened(play.id));
  return { store, services };
}

function buildList<T>(length: number, buildItem: () => T) {
  return Array.from({ length }, () => buildItem());
}

function buildFreehand(pointCount: number) {
  return buildDrawing({
    type: 'FREEHAND',
    points: buildList(pointCount, (): Point => [20.25, 10.25]),
  });
}

it('restores the play when any sequence of edits is undone', async () => {
  const property = fc.asyncProperty(
    newPlayArbitrary,
    fc.array(playEditArbitrary),
    async (play, edits) => {
      const { store } = await openPlay(play);
      edits.forEach((edit) => store.dispatch(editPlay(edit)));

      edits.forEach(() => store.dispatch(undoEdit()));

      expect(selectOpenPlay(store.getState())).toEqual({ ...play, updatedAt: expect.any(String) });
    },
  );

  await fc.assert(property, { seed: 1 });
});

it('restores the edited play when any sequence of undone edits is redone', async () => {
  const property = fc.asyncProperty(
    newPlayArbitrary,
    fc.array(playEditArbitrary),
    async (play, edits) => {
      const { store } = await openPlay(play);
      edits.forEach((edit) => store.dispatch(editPlay(edit)));
      const editedPlay = selectOpenPlay(store.getState());
      edits.forEach(() => store.dispatch(undoEdit()));

      edits.forEach(() => store.dispatch(redoEdit()));

      expect(selectOpenPlay(store.getState())).toEqual({
        ...editedPlay,
        updatedAt: expect.any(String),
      });
    },
  );

  await fc.assert(property, { seed: 1 });
});

it('empties the redo stack on a new edit', async () => {
  const { store } = await openPlay();
  store.dispatch(editPlay(flipPlay));
  store.dispatch(undoEdit());

  store.dispatch(editPlay(addScene));

  expect(store.getState().board.history.redoStack).toEqual([]);
});

it('shows the scene of the edit that it undoes', async () => {
  const { store } = await openPlay(addScene(buildSetPlay(), 0));
  store.dispatch(editPlay((play) => addDrawing(play, 0, buildDrawing())));
  store.dispatch(sceneSelected(1));

  store.dispatch(undoEdit());

  expect(store.getState().board.sceneIndex).toBe(0);
});

it('bounds the undo stack', async () => {
  const { store } = await openPlay();

  for (let count = 0; count < 2 * MAX_UNDO_STEP_COUNT; count += 1) {
    store.dispatch(editPlay(flipPlay));
  }

  expect(store.getState().board.history.undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
});

describe.each<[string, Play, (play: Play, sceneIndex: number) => Play]>([
  ['50 scenes', buildPlay({ scenes: buildList(50, buildScene) }), addScene],
  [
    '40 tokens',
    buildPlay({ tokens: buildList(40, buildToken) }),
    (play) => addToken(play, 0, 'DEFENCE', [20, 3]),
  ],
  [
    '200 drawings',
    buildPlay({ drawings: buildList(200, buildDrawing) }),
    (play) => addDrawing(play, 0, buildDrawing()),
  ],
  ['500 points', buildPlay(), (play) => addDrawing(play, 0, buildFreehand(501))],
  ['1 MB', buildPlay({ drawings: buildList(100, () => buildFreehand(500)) }), duplicateScene],
])('an edit past the limit of %s', (limitText, play, edit) => {
  it('names the limit', async () => {
    const { store, services } = await openPlay(play);

    store.dispatch(editPlay(edit));

    expect(services.notifications.notices[0].message).toContain(limitText);
  });

  it('leaves the play unchanged', async () => {
    const { store } = await openPlay(play);

    store.dispatch(editPlay(edit));

    expect(selectOpenPlay(store.getState())).toEqual(play);
  });
});
