import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { serializeGameDate } from '@/domain/game/gameDate';
import { createGame, DEFAULT_PERIOD_SETTINGS, type GameSettings } from '@/domain/game/gameSettings';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useToday } from '@/hooks/useToday';
import { selectDefaultGameFormat } from '@/store/games/gameSelectors';
import { gameAdded } from '@/store/games/gamesSlice';

import { GameFormSheet } from './GameFormSheet';

interface NewGameSheetProps {
  initialSquad: SquadRecord;
  onClose: () => void;
}

/** Creates a game and opens its plan. */
export function NewGameSheet({ initialSquad, onClose }: NewGameSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const format = useAppSelector((state) => selectDefaultGameFormat(state, initialSquad.id));
  const today = serializeGameDate(useToday());

  function handleSubmit(squad: SquadRecord, settings: GameSettings): void {
    const game = createGame(squad, settings);
    dispatch(gameAdded(game));
    navigation.navigate('GamePlan', { gameId: game.id });
  }

  return (
    <GameFormSheet
      initialSquad={initialSquad}
      initialSettings={{ opponent: '', date: today, format, ...DEFAULT_PERIOD_SETTINGS[format] }}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
