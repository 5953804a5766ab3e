import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { CompactFontScale } from '@/components/ui/Text';
import { isUpcomingGame, serializeGameDate } from '@/domain/game/gameDate';
import { applyGameSettings, getGameSettings } from '@/domain/game/gameSettings';
import { getAvailablePlayers } from '@/domain/game/planEdits';
import { balanceGame, findPlanFix, shouldOfferSeasonBalance } from '@/domain/game/planLineups';
import { BLOCKED_PLAN_MESSAGE, isPlanBlocked } from '@/domain/rotation/planState';
import { getPlanWarning } from '@/domain/rotation/planWarning';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useToday } from '@/hooks/useToday';
import { selectAllGames, selectSeasonTable } from '@/store/games/gameSelectors';
import { editGame, enableSeasonBalance } from '@/store/games/gameThunks';
import type { AppThunk } from '@/store/store';

interface PlanNoticeProps {
  gameId: string;
  squad: SquadRecord;
  /** Called after the notice's action has changed the plan. */
  onPlanned: () => void;
}

/** A plan's highest-priority notice, with the action that resolves it. */
export function PlanNotice({ gameId, squad, onPlanned }: PlanNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const game = useAppSelector((state) => state.games[gameId]);
  const allGames = useAppSelector(selectAllGames);
  const { spreadMinutes } = useAppSelector((state) => selectSeasonTable(state, squad));
  const today = useToday();

  if (!game) return null;

  function createAction(label: string, thunk: AppThunk): ComponentProps<typeof Banner>['action'] {
    return {
      label,
      onPress(): void {
        dispatch(thunk);
        onPlanned();
      },
    };
  }

  if (isPlanBlocked(game)) return <Notice message={BLOCKED_PLAN_MESSAGE} />;

  const warning = getPlanWarning(game, getAvailablePlayers(game, squad));
  if (warning?.suggestedBlockCount) {
    const settings = { ...getGameSettings(game), blockCount: warning.suggestedBlockCount };
    const thunk = editGame(gameId, (current, context) =>
      balanceGame(applyGameSettings(current, squad, settings), context),
    );
    return (
      <Notice
        message={warning.message}
        action={createAction(`Use ${settings.blockCount} blocks`, thunk)}
      />
    );
  }
  if (warning) return <Notice message={warning.message} />;

  const fix = findPlanFix(game, { squad, allGames });
  if (fix) {
    const thunk = editGame(gameId, () => fix.fixedGame);
    return <Notice message={fix.message} action={createAction('Fix', thunk)} />;
  }

  if (
    shouldOfferSeasonBalance(game, squad, spreadMinutes) &&
    isUpcomingGame(game, serializeGameDate(today))
  ) {
    return (
      <Notice
        tone="info"
        message={`Players are ${Math.round(spreadMinutes)} min apart`}
        action={{
          label: 'Even out the season',
          onPress: () => dispatch(enableSeasonBalance(game)),
        }}
      />
    );
  }
  return null;
}

/** The opaque background hides the rows that scroll behind the banner. */
function Notice(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View className="bg-background px-4 py-1.5">
      <CompactFontScale>
        <Banner isCompact {...props} />
      </CompactFontScale>
    </View>
  );
}
