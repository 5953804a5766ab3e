import { buildRotationInput, getAvailablePlayers } from '@/domain/game/planEdits';
import { createLineupPlay } from '@/domain/play/createPlay';
import { getColumnLabel } from '@/domain/rotation/columns';
import {
  balanceMinutes,
  selectLineupsByMerit,
  type RotationInput,
} from '@/domain/rotation/lineups';
import type { GameRecord } from '@/domain/schemas/game';
import type { PlayerId, SquadRecord } from '@/domain/schemas/squad';
import { addPlayWithUniqueName } from '@/store/playbook/addPlayWithUniqueName';
import type { AppThunk } from '@/store/store';

import { selectAllGames } from './gameSelectors';
import { gameEdited, gameEditUndone } from './gamesSlice';

/** Applies `update` as one undo step. An update that changes nothing adds no step. */
export function editGame(gameId: string, update: (game: GameRecord) => GameRecord): AppThunk {
  return (dispatch, getState) => {
    const before = getState().games[gameId];
    if (!before) return;
    const after = update(before);
    if (JSON.stringify(after) !== JSON.stringify(before)) dispatch(gameEdited({ before, after }));
  };
}

export function undoGameEdit(gameId: string): AppThunk {
  return (dispatch, getState) => {
    const step = getState().gameHistory[gameId]?.undoStack.at(-1);
    if (step) dispatch(gameEditUndone(step));
  };
}

function replaceLineups(
  game: GameRecord,
  createLineups: (input: RotationInput) => PlayerId[][],
): AppThunk {
  return (dispatch, getState) => {
    const squad = getState().squads[game.squadId];
    if (!squad) return;
    const lineups = createLineups(buildRotationInput(game, squad, selectAllGames(getState())));
    dispatch(editGame(game.id, () => ({ ...game, lineups })));
  };
}

/** Saves `game` with balanced lineups, as one undo step. */
export function balanceGame(game: GameRecord): AppThunk {
  return replaceLineups(game, balanceMinutes);
}

/** Saves `game` with lineups by merit, as one undo step. */
export function planGameByMerit(game: GameRecord): AppThunk {
  return replaceLineups(game, selectLineupsByMerit);
}

/** Adds a play whose tokens are the players of one grid column, and returns its id. */
export function addLineupPlay(
  game: GameRecord,
  squad: SquadRecord,
  columnIndex: number,
): AppThunk<string> {
  return (dispatch) => {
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
