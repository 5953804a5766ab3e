import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MessageCard } from '@/components/shared/MessageCard';
import { CompactFontScale, Text } from '@/components/ui/Text';
import { FORMAT_LABELS, LINEUP_SIZES } from '@/domain/format';
import { formatMinuteRange, formatMinutes, getFairShareMinutes } from '@/domain/rotation/minutes';
import { BLOCKED_PLAN_MESSAGE, getPlanState } from '@/domain/rotation/planState';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSeasonTable } from '@/store/games/gameSelectors';

interface PlanSummaryProps {
  gameId: string;
  squad: SquadRecord;
  onShowPlayers: () => void;
}

/** The figures above the grid, or the reason that there is no grid. */
export function PlanSummary({
  gameId,
  squad,
  onShowPlayers,
}: PlanSummaryProps): ReactElement | null {
  const game = useAppSelector((state) => state.games[gameId]);
  const navigation = useNavigation();
  const season = useAppSelector((state) => selectSeasonTable(state, squad));
  if (!game) return null;

  const planType = getPlanState(game).type;
  const lineupSize = LINEUP_SIZES[game.format];

  if (planType === 'blocked') {
    return (
      <MessageCard
        icon="account-alert-outline"
        title={BLOCKED_PLAN_MESSAGE}
        message={`${FORMAT_LABELS[game.format]} needs ${lineupSize} players on court, and you have ${game.availableIds.length}.`}
        action={
          squad.players.length < lineupSize
            ? {
                label: 'Add players',
                onPress: () => navigation.navigate('SquadEdit', { squadId: squad.id }),
              }
            : { label: 'Choose players', onPress: onShowPlayers }
        }
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      {planType === 'empty' ? (
        <MetricCard label="Planned" value="No plan yet" caption="balance, or tap cells" />
      ) : (
        <MetricCard
          label="Planned"
          value={`${formatMinuteRange(game)} min`}
          caption="fewest to most"
        />
      )}
      {season.gameCount > 1 ? (
        <MetricCard
          label="Season"
          value={`${Math.round(season.spreadMinutes)} min apart`}
          caption="See the table"
          onPress={() => navigation.navigate('Season', { squadId: squad.id })}
        />
      ) : (
        <MetricCard
          label="Fair share"
          value={`${formatMinutes(getFairShareMinutes(game))} min`}
          caption="for a whole game"
        />
      )}
    </View>
  );
}

interface MetricCardProps {
  label: string;
  value: string;
  caption: string;
  onPress?: () => void;
}

/** Each text keeps to one line, so a new value never moves the grid below it. */
const MetricCard = memo(function MetricCard({
  label,
  value,
  caption,
  onPress,
}: MetricCardProps): ReactElement {
  const className = 'flex-1 rounded-card border border-divider bg-card px-3 py-2.5';
  const content = (
    <CompactFontScale>
      <Text variant="footnote" weight="medium" colour="foreground-secondary">
        {label}
      </Text>
      <Text variant="heading-md" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text
        variant="footnote"
        weight={onPress ? 'semibold' : 'regular'}
        colour={onPress ? 'brand' : 'foreground-secondary'}
        numberOfLines={1}
        className="mt-0.5"
      >
        {caption}
      </Text>
    </CompactFontScale>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}. ${caption}`}
      onPress={onPress}
      className={`${className} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
});
