import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { AddPlayerSheet } from '@/components/squad/AddPlayerSheet';
import { PlayerList } from '@/components/squad/PlayerList';
import { SeasonSwitch } from '@/components/squad/SeasonSwitch';
import { SquadMenu } from '@/components/squad/SquadMenu';
import { SquadNameField } from '@/components/squad/SquadNameField';
import { Button } from '@/components/ui/Button';
import { ColourPicker } from '@/components/ui/ColourPicker';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { squadChanged } from '@/store/squads/squadsSlice';

export function SquadEditScreen({
  navigation,
  route,
}: RootScreenProps<'SquadEdit'>): ReactElement | null {
  const { squadId } = route.params;
  const dispatch = useAppDispatch();
  const squad = useAppSelector((state) => state.squads[squadId]);
  const [isAddingPlayer, setIsAddingPlayer] = useState(false);

  // A deleted squad's screen stays mounted until its exit transition ends.
  if (!squad) return null;
  return (
    <Screen>
      <DetailHeader title="Edit squad">
        <SquadMenu squad={squad} />
      </DetailHeader>
      <ScreenScrollView>
        <SquadNameField squad={squad} />
        <ColourPicker
          label="Team colour"
          value={squad.colour}
          onChange={(colour) => dispatch(squadChanged({ squadId, colour }))}
        />
        <SectionTitle title="Players" detail={formatCount(squad.players.length, 'player')} />
        <PlayerList squad={squad} />
        {squad.players.length > 0 && <SeasonSwitch squad={squad} />}
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Paste a list"
            variant="secondary"
            onPress={() => navigation.navigate('RosterPaste', { squadId })}
            className="grow"
          />
          <Button
            label="Add player"
            icon="plus"
            onPress={() => setIsAddingPlayer(true)}
            className="grow"
          />
        </ButtonRow>
      </ScreenFooter>
      {isAddingPlayer && <AddPlayerSheet squad={squad} onClose={() => setIsAddingPlayer(false)} />}
    </Screen>
  );
}
