import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MessageCard } from '@/components/shared/MessageCard';
import { MetricCard } from '@/components/shared/MetricCard';
import { FORMAT_LABELS, LINEUP_SIZES } from '@/domain/format';
import { formatMinuteRange, formatMinutes, getFairShareMinutes } from '@/domain/rotation/minutes';
import { BLOCKED_PLAN_MESSAGE, getPlanState } from '@/domain/rotation/planState';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';

interface PlanSummaryProps {
  game: GameRecord;
  squad: SquadRecord;
  onShowPlayers: () => void;
}

/** The figures above the grid, or the reason that there is no grid. */
export function PlanSummary({ game, squad, onShowPlayers }: PlanSummaryProps): ReactElement {
  const navigation = useNavigation();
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
      <MetricCard
        label="Fair share"
        value={`${formatMinutes(getFairShareMinutes(game))} min`}
        caption="per available player"
      />
      {planType === 'empty' ? (
        <MetricCard label="Planned" value="No plan yet" caption="balance, or tap cells" />
      ) : (
        <MetricCard
          label="Planned"
          value={`${formatMinuteRange(game)} min`}
          caption="fewest to most"
        />
      )}
    </View>
  );
}
