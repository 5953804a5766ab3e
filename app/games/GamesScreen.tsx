import { useState, type ReactElement } from 'react';

import { GameList } from '@/components/game/GameList';
import { NewGameSheet } from '@/components/game/NewGameSheet';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { NewSquadSheet } from '@/components/squad/NewSquadSheet';
import { Button } from '@/components/ui/Button';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectAllGames, selectDefaultGameSquad } from '@/store/games/gameSelectors';

export function GamesScreen(): ReactElement {
  const games = useFocusedSelector(selectAllGames);
  const defaultSquad = useFocusedSelector(selectDefaultGameSquad);
  const [sheet, setSheet] = useState<'newGame' | 'newSquad' | null>(null);
  const createAction = {
    label: defaultSquad ? 'New game' : 'Create your squad',
    icon: 'plus',
    onPress: (): void => setSheet(defaultSquad ? 'newGame' : 'newSquad'),
  } as const;

  return (
    <Screen>
      <ScreenHeader title="Games">{games.length > 0 && <Button {...createAction} />}</ScreenHeader>
      {games.length > 0 ? (
        <GameList games={games} />
      ) : (
        <EmptyPlaceholder
          icon="calendar-month"
          title="No games yet"
          message={
            defaultSquad
              ? 'Add a game, tick who is coming, and share the minutes fairly in one tap.'
              : 'A game plan shares the minutes between your players, so start with a squad.'
          }
          action={createAction}
        />
      )}
      {sheet === 'newSquad' && <NewSquadSheet onClose={() => setSheet(null)} />}
      {sheet === 'newGame' && defaultSquad && (
        <NewGameSheet initialSquad={defaultSquad} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
