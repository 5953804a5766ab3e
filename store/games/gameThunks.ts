import { getAvailablePlayers } from '@/domain/game/planEdits';
import { balanceGame, type PlanContext } from '@/domain/game/planLineups';
import { createLineupPlay } from '@/domain/play/createPlay';
import { getColumnLabel } from '@/domain/rotation/columns';
import type { GameRecord } from '@/domain/schemas/game';
import { addPlayWithUniqueName } from '@/store/plays/playThunks';
import { squadChanged } from '@/store/squads/squadsSlice';
import type { AppThunk } from '@/store/store';

import { selectAllGames } from './gameSelectors';
import { gameEdited, gameEditUndone } from './gamesSlice';

/** Applies `update` as one undo step. An update that changes nothing adds no step. */
export function editGame(
  gameId: string,
  update: (game: GameRecord, context: PlanContext) => GameRecord,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const before = state.games[gameId];
    const squad = before && state.squads[before.squadId];
    if (!before || !squad) return;
    const after = update(before, { squad, allGames: selectAllGames(state) });
    if (JSON.stringify(after) !== JSON.stringify(before)) dispatch(gameEdited({ before, after }));
  };
}

export function undoGameEdit(gameId: string): AppThunk {
  return (dispatch, getState) => {
    const step = getState().gameHistory[gameId]?.undoStack.at(-1);
    if (step) dispatch(gameEditUndone(step));
  };
}

/** Turns on the squad's "Even out the season", and repeats the last Balance of `game` with it. */
export function enableSeasonBalance({
  id,
  squadId,
  firstBalancedColumnIndex,
}: GameRecord): AppThunk {
  return (dispatch) => {
    dispatch(squadChanged({ squadId, isSeasonBalanced: true }));
    if (firstBalancedColumnIndex === undefined) return;
    dispatch(editGame(id, (game, context) => balanceGame(game, context, firstBalancedColumnIndex)));
  };
}

/** Adds a play whose tokens are the players of one grid column, and returns its id. */
export function addLineupPlay(gameId: string, columnIndex: number): AppThunk<string | null> {
  return (dispatch, getState) => {
    const game = getState().games[gameId];
    const squad = game && getState().squads[game.squadId];
    if (!game || !squad) return null;
    const lineup = game.lineups[columnIndex] ?? [];
    const play = createLineupPlay({
      name: `${getColumnLabel(game, columnIndex)} vs ${game.opponent}`,
      format: game.format,
      colour: squad.colour,
      players: getAvailablePlayers(game, squad).filter(({ id }) => lineup.includes(id)),
    });
    return dispatch(addPlayWithUniqueName(play)).id;
  };
}
