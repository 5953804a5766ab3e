import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ListItem } from '@/components/shared/ListItem';
import { MessageCard } from '@/components/shared/MessageCard';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatGameDate, partitionGamesByDate, serializeGameDate } from '@/domain/game/gameDate';
import { applyLineup } from '@/domain/play/applyLineup';
import { getColumnLabel } from '@/domain/rotation/columns';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';
import { selectAllGames } from '@/store/games/gameSelectors';
import { selectSortedSquads } from '@/store/squads/squadsSlice';

/** A lineup is for a game to come, so of a season of past games only the latest are offered. */
const PAST_GAME_COUNT = 3;

interface GameLineupsProps {
  game: GameRecord;
  squad: SquadRecord;
  onChoose: (players: Player[], colour: string) => void;
}

function GameLineups({ game, squad, onChoose }: GameLineupsProps): ReactElement {
  return (
    <View className="px-3 pb-1 pt-2.5">
      <Text variant="heading-sm">{`vs ${game.opponent}`}</Text>
      <Text colour="foreground-secondary">{`${formatGameDate(game.date)} · ${squad.name}`}</Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {game.lineups.map((playerIds, columnIndex) => {
          const label = getColumnLabel(game, columnIndex);
          const players = squad.players.filter(({ id }) => playerIds.includes(id));
          return (
            players.length > 0 && (
              <Chip
                key={label}
                label={label}
                accessibilityLabel={`${label} vs ${game.opponent}`}
                onPress={() => onChoose(players, squad.colour)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

export function LineupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const squads = useAppSelector(selectSortedSquads).filter(({ players }) => players.length > 0);
  const plannedGames = useAppSelector(selectAllGames).filter(({ lineups }) =>
    lineups.some((lineup) => lineup.length > 0),
  );
  const { upcoming, past } = partitionGamesByDate(plannedGames, serializeGameDate(new Date()));
  const games = [...upcoming, ...past.slice(0, PAST_GAME_COUNT)];

  function chooseLineup(players: Player[], colour: string): void {
    onClose();
    dispatch(editPlay((play) => applyLineup(play, players, colour)));
  }

  return (
    <BottomSheet isOpen title="Use a lineup" onClose={onClose}>
      {squads.length === 0 ? (
        <MessageCard
          icon="account-group-outline"
          title="No players yet"
          message="Add your team in the Squads tab. You can then put their names and numbers on any play."
        />
      ) : (
        <>
          <Text colour="foreground-secondary">
            Puts your players’ numbers, names and colour on the attackers, by position.
          </Text>
          <Card hasDividers>
            {squads.map(({ id, name, players, colour }) => (
              <ListItem
                key={id}
                icon="account-group-outline"
                title={name}
                subtitle="The highest merit at each position"
                trailing={null}
                onPress={() => chooseLineup(players, colour)}
              />
            ))}
          </Card>
        </>
      )}
      {games.length > 0 && (
        <>
          <SectionTitle title="From a game plan" />
          <Card hasDividers>
            {games.map((game) => {
              const squad = squads.find(({ id }) => id === game.squadId);
              return (
                squad && (
                  <GameLineups key={game.id} game={game} squad={squad} onChoose={chooseLineup} />
                )
              );
            })}
          </Card>
        </>
      )}
    </BottomSheet>
  );
}
