import { describe, expect, it } from 'vitest';

import { toggleLineupCell } from '@/domain/game/planEdits';
import { balanceGame, planGameByMerit } from '@/domain/game/planLineups';
import { selectCanUndoGameEdit } from '@/store/games/gameSelectors';
import { editGame, undoGameEdit } from '@/store/games/gameThunks';
import { playerRemoved, playersAdded, squadRemoved } from '@/store/squads/squadsSlice';
import { MAX_UNDO_STEP_COUNT } from '@/store/undoHistory';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { buildPlannedGame, getPlayerIds } from '@/tests/support/gameBuilders';

const squad = buildSquad();
const game = buildGame(squad);
const otherSquad = buildSquad();
const library = { squads: [squad, otherSquad], games: [game] };

describe('balanceGame', () => {
  it.each([
    [false, [1, 2, 3, 4, 5]],
    [true, [6, 7, 8, 1, 2]],
  ])('with isSeasonBalanced %s, starts the numbers %j', async (isSeasonBalanced, expected) => {
    const earlierGame = buildPlannedGame(squad, [[1, 2, 3, 4, 5]], { date: '2027-01-02' });
    const { store } = await createTestStore({
      squads: [{ ...squad, isSeasonBalanced }],
      games: [earlierGame, game],
    });

    store.dispatch(editGame(game.id, balanceGame));

    expect(store.getState().games[game.id].lineups[0]).toEqual(getPlayerIds(squad, expected));
  });
});

describe('undo history', () => {
  it.each([
    ['balancing', editGame(game.id, balanceGame)],
    ['picking by merit', editGame(game.id, planGameByMerit)],
  ])('reverts %s in one step', async (_description, thunk) => {
    const { store } = await createTestStore(library);
    store.dispatch(thunk);

    store.dispatch(undoGameEdit(game.id));

    expect(store.getState().games[game.id]).toEqual(game);
  });

  it('records no step for an edit that changes nothing', async () => {
    const { store } = await createTestStore(library);
    store.dispatch(editGame(game.id, balanceGame));

    store.dispatch(editGame(game.id, balanceGame));

    expect(store.getState().gameHistory[game.id].undoStack).toHaveLength(1);
  });

  it('bounds the undo stack', async () => {
    const { store } = await createTestStore(library);

    for (let editCount = 0; editCount <= MAX_UNDO_STEP_COUNT; editCount += 1) {
      store.dispatch(
        editGame(game.id, (current) => toggleLineupCell(current, 0, squad.players[0].id)),
      );
    }

    expect(store.getState().gameHistory[game.id].undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
  });

  it.each([
    ['gains a player', playersAdded({ squadId: otherSquad.id, players: buildSquad().players })],
    [
      'loses a player',
      playerRemoved({ squadId: otherSquad.id, playerId: otherSquad.players[0].id }),
    ],
    ['is deleted', squadRemoved(otherSquad.id)],
  ])('is kept when another squad %s', async (_description, action) => {
    const { store } = await createTestStore(library);
    store.dispatch(editGame(game.id, balanceGame));

    store.dispatch(action);

    expect(selectCanUndoGameEdit(store.getState(), game.id)).toBe(true);
  });

  it('is cleared when a player is deleted', async () => {
    const { store } = await createTestStore(library);
    store.dispatch(editGame(game.id, balanceGame));

    store.dispatch(playerRemoved({ squadId: squad.id, playerId: squad.players[0].id }));

    expect(selectCanUndoGameEdit(store.getState(), game.id)).toBe(false);
  });
});
