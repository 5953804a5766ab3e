import fc from 'fast-check';
import { expect, it } from 'vitest';

import { moveOption } from '@/domain/play/optionEdits';
import { addScene, duplicateScene } from '@/domain/play/sceneEdits';
import {
  selectOpenPlay,
  selectShownSceneIndices,
  selectStripIndex,
} from '@/store/board/boardSelectors';
import { boardOpened } from '@/store/board/boardSlice';
import { editPlay, redoEdit, undoEdit } from '@/store/board/editThunks';
import {
  deleteCurrentScene,
  deleteOption,
  insertNextScene,
  moveShownScene,
  pressScene,
  showOption,
  startOption,
} from '@/store/board/sceneThunks';
import type { RootState } from '@/store/rootReducer';
import { createTestStore } from '@/tests/support/createTestStore';
import { buildSetPlay } from '@/tests/support/sceneBuilders';

/** Returns every scene and option command that the Board offers in `state`. */
function listCommands(state: RootState) {
  return [
    insertNextScene(addScene),
    insertNextScene(duplicateScene),
    deleteCurrentScene(),
    startOption(),
    undoEdit(),
    redoEdit(),
    ...selectShownSceneIndices(state).flatMap((_, stripIndex) => [
      pressScene(stripIndex),
      moveShownScene(selectStripIndex(state), stripIndex),
    ]),
    ...selectOpenPlay(state).options.flatMap(({ id }, optionIndex) => [
      showOption(id),
      deleteOption(id),
      editPlay((play) => moveOption(play, optionIndex, 0)),
    ]),
  ];
}

it('keeps the current scene in the strip through any scene and option commands', async () => {
  const choicesArbitrary = fc.array(fc.nat(), { minLength: 30, maxLength: 60 });
  const property = fc.asyncProperty(choicesArbitrary, async (choices) => {
    const play = buildSetPlay();
    const { store } = await createTestStore({ plays: [play] });
    store.dispatch(boardOpened(play.id));

    for (const choice of choices) {
      const commands = listCommands(store.getState());
      store.dispatch(commands[choice % commands.length]);

      const state = store.getState();
      expect(selectShownSceneIndices(state)).toContain(state.board.sceneIndex);
    }
  });

  await fc.assert(property, { seed: 1 });
});
