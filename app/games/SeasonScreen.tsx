import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { SeasonListItem } from '@/components/game/SeasonListItem';
import { useCopyText } from '@/components/game/useCopyText';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { MessageCard } from '@/components/shared/MessageCard';
import { SeasonSwitch } from '@/components/squad/SeasonSwitch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatSeasonText } from '@/domain/rotation/season';
import { getShortNames } from '@/domain/squad/players';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSeasonTable } from '@/store/games/gameSelectors';

/** Keeps a difference of a few minutes from filling the bar. */
const MIN_SCALE_MINUTES = 12;

export function SeasonScreen({ route }: RootScreenProps<'Season'>): ReactElement | null {
  const squad = useAppSelector((state) => state.squads[route.params.squadId]);
  const table = useAppSelector((state) => squad && selectSeasonTable(state, squad));
  const copyText = useCopyText('Season table');

  if (!squad || !table) return null;
  const shortNames = getShortNames(squad.players);
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...table.rows.map((row) => Math.abs(row.deltaMinutes)),
  );
  return (
    <Screen>
      <DetailHeader title="Season minutes" />
      <ScreenScrollView>
        <Text colour="foreground-secondary">
          {squad.name} · {formatCount(table.gameCount, 'game')} · against a fair share
        </Text>
        {table.gameCount === 0 ? (
          <MessageCard
            icon="calendar-month"
            title="No planned games yet"
            message="A game counts here once every period has a lineup."
          />
        ) : (
          <Card hasDividers>
            {table.rows.map((row) => (
              <SeasonListItem
                key={row.player.id}
                row={row}
                shortName={shortNames.get(row.player.id) ?? row.player.name}
                colour={squad.colour}
                scaleMinutes={scaleMinutes}
              />
            ))}
          </Card>
        )}
        <SeasonSwitch squad={squad} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Copy as text"
          icon="content-copy"
          isDisabled={table.gameCount === 0}
          onPress={() => void copyText(formatSeasonText(squad, table))}
        />
      </ScreenFooter>
    </Screen>
  );
}
