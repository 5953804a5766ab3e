import { useNavigation } from '@react-navigation/native';

import { MAX_TOKEN_COUNT } from '@/domain/limits';
import type { GameRecord } from '@/domain/schemas/game';
import { useAppDispatch } from '@/hooks/storeHooks';
import { addLineupPlay } from '@/store/games/gameThunks';

/** The ball is one of the play's tokens. */
export function canSendToBoard(game: GameRecord, columnIndex: number): boolean {
  const playerCount = game.lineups[columnIndex]?.length ?? 0;
  return playerCount > 0 && playerCount < MAX_TOKEN_COUNT;
}

/** Returns a function that creates a play from one grid column and opens it. */
export function useSendToBoard(gameId: string, columnIndex: number): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return function sendToBoard(): void {
    // A second tap during the transition would create a second play.
    if (!navigation.isFocused()) return;
    const playId = dispatch(addLineupPlay(gameId, columnIndex));
    if (playId) navigation.navigate('Board', { playId });
  };
}
