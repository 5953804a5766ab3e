import { useNavigation } from '@react-navigation/native';

import { MAX_TOKEN_COUNT } from '@/domain/limits';
import type { PlayerId } from '@/domain/schemas/squad';
import { useAppDispatch } from '@/hooks/storeHooks';
import { addLineupPlay } from '@/store/games/gameThunks';

/** The ball is one of the play's tokens. */
export function canSendToBoard(lineup: PlayerId[]): boolean {
  return lineup.length > 0 && lineup.length < MAX_TOKEN_COUNT;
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
