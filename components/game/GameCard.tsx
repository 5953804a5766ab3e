import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FORMAT_LABELS } from '@/domain/format';
import { formatGameDate, isUpcomingGame } from '@/domain/game/gameDate';
import { getAvailablePlayers } from '@/domain/game/planEdits';
import { getPlanState, hasLineups } from '@/domain/rotation/planState';
import { getPlanWarning } from '@/domain/rotation/planWarning';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppSelector } from '@/hooks/storeHooks';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

function getPlanBadge(
  game: GameRecord,
  squad: SquadRecord,
  today: string,
): ComponentProps<typeof Badge> {
  if (!isUpcomingGame(game, today)) {
    return { label: hasLineups(game) ? 'Planned' : 'No plan', tone: 'neutral' };
  }
  const planType = getPlanState(game).type;
  if (planType === 'blocked') return { label: 'Needs players', tone: 'warning' };
  if (planType === 'empty') return { label: 'No plan yet', tone: 'neutral' };
  const warning = getPlanWarning(game, getAvailablePlayers(game, squad));
  return warning
    ? { label: `Check ${warning.subject}`, tone: 'warning' }
    : { label: 'Ready', tone: 'success' };
}

interface GameCardProps {
  game: GameRecord;
  today: string;
}

export const GameCard = memo(function GameCard({
  game,
  today,
}: GameCardProps): ReactElement | null {
  const navigation = useNavigation();
  const squad = useAppSelector((state) => state.squads[game.squadId]);
  const isNarrow = useIsNarrowLayout();
  if (!squad) return null;

  const badge = getPlanBadge(game, squad, today);
  const details = [squad.name, FORMAT_LABELS[game.format]];
  const year = formatGameDate(game.date, 'yyyy');
  if (!today.startsWith(year)) details.push(year);

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={[
          `vs ${game.opponent}`,
          formatGameDate(game.date),
          ...details,
          badge.label,
        ].join(', ')}
        onPress={() => navigation.navigate('GamePlan', { gameId: game.id })}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <View className="min-w-12 items-center rounded-control bg-brand-soft px-2 pb-1 pt-2">
          <Text variant="footnote" weight="semibold" colour="brand" className="-mb-0.5 uppercase">
            {formatGameDate(game.date, 'MMM')}
          </Text>
          <Text variant="heading-md" colour="brand">
            {formatGameDate(game.date, 'd')}
          </Text>
        </View>
        <View
          className={`flex-1 ${isNarrow ? 'gap-1' : 'flex-row items-center justify-between gap-2'}`}
        >
          <View className="shrink">
            <Text variant="heading-sm" numberOfLines={2}>
              vs {game.opponent}
            </Text>
            <Text colour="foreground-secondary">{details.join(' · ')}</Text>
          </View>
          <View className="flex-row">
            <Badge {...badge} />
          </View>
        </View>
      </Pressable>
    </Card>
  );
});
