import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { JerseyNumber } from '@/components/squad/JerseyNumber';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { getPressableClassName } from '@/components/ui/pressableClassName';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/theme';
import { LINEUP_SIZES } from '@/domain/format';
import { canToggleStarter, toggleAvailability, toggleStarter } from '@/domain/game/planEdits';
import { describeRange, getPlayerRange } from '@/domain/rotation/columns';
import type { Game } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { sortPlayersByNumber } from '@/domain/squad/players';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { editGame } from '@/store/games/gameThunks';

interface AvailabilityListProps {
  game: Game;
  squad: SquadRecord;
  onSelectPlayer: (player: Player) => void;
}

export function AvailabilityList({
  game,
  squad,
  onSelectPlayer,
}: AvailabilityListProps): ReactElement {
  return (
    <>
      <SectionTitle
        title="Available"
        detail={`${game.starterIds.length} of ${LINEUP_SIZES[game.format]} starters pinned`}
      />
      <Card hasDividers>
        {sortPlayersByNumber(squad.players).map((player) => (
          <AvailabilityItem
            key={player.id}
            game={game}
            squad={squad}
            player={player}
            onSelectPlayer={onSelectPlayer}
          />
        ))}
      </Card>
      <Text variant="footnote" colour="foreground-secondary">
        Tap the clock for a player who arrives late, leaves early or fouls out. Unticking a player
        clears all their minutes.
      </Text>
    </>
  );
}

function AvailabilityItem({
  game,
  squad,
  player,
  onSelectPlayer,
}: AvailabilityListProps & { player: Player }): ReactElement {
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const isAvailable = game.availableIds.includes(player.id);
  const isStarter = game.starterIds.includes(player.id);
  const rangeText = describeRange(game, getPlayerRange(game, player.id));
  const isPinDisabled = !canToggleStarter(game, player.id);

  return (
    <View className="flex-row items-center pl-0.5 pr-1.5">
      <Checkbox
        label={`${player.name} available`}
        isChecked={isAvailable}
        onChange={() =>
          dispatch(editGame(game.id, (current) => toggleAvailability(current, player.id)))
        }
        className="flex-1 py-2"
      >
        {!isNarrow && (
          <JerseyNumber
            number={player.number}
            colour={isAvailable ? squad.colour : colours.control}
          />
        )}
        <View className={`flex-1 pr-1 ${isNarrow ? '' : 'pl-3'}`}>
          <Text
            variant="heading-sm"
            colour={isAvailable ? 'foreground' : 'foreground-secondary'}
            numberOfLines={2}
          >
            {player.name}
          </Text>
          <Text variant="footnote" colour="foreground-secondary">
            {isNarrow && `#${player.number} · `}
            {isAvailable ? player.position : 'Not available'}
            {isStarter && ' · Starter'}
            {rangeText !== '' && ` · ${rangeText}`}
          </Text>
        </View>
      </Checkbox>
      <IconButton
        icon="clock-outline"
        iconSize={22}
        label={`Set when ${player.name} is here`}
        variant={rangeText === '' ? 'plain' : 'soft'}
        colour={rangeText === '' ? 'foreground-secondary' : 'brand'}
        onPress={() => onSelectPlayer(player)}
      />
      <Pressable
        role="checkbox"
        aria-label={`Pin ${player.name} as a starter`}
        aria-checked={isStarter}
        disabled={isPinDisabled}
        onPress={() => dispatch(editGame(game.id, (current) => toggleStarter(current, player.id)))}
        className={`h-11 w-11 items-center justify-center rounded-control ${isStarter ? 'bg-warning-soft' : ''} ${getPressableClassName(isPinDisabled)}`}
      >
        <Icon
          name={isStarter ? 'pin' : 'pin-outline'}
          colour={isStarter ? 'warning' : 'foreground-secondary'}
        />
      </Pressable>
    </View>
  );
}
