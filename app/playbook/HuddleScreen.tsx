import { type ReactElement, useEffect, useState } from 'react';

import type { RootScreenProps, RootStackParamList } from '@/app/navigation/routes';
import { Huddle } from '@/components/huddle/Huddle';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import type { Play } from '@/domain/schemas/play';
import { getStarterPlay } from '@/domain/starterPlays/starterPlays';
import { useAppStore } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import type { RootState } from '@/store/rootReducer';

function listPlays(state: RootState, params: RootStackParamList['Huddle']): Play[] {
  if ('starterPlayId' in params) return [getStarterPlay(params.starterPlayId).createPlay()];
  const playIds =
    'playId' in params ? [params.playId] : (state.collections[params.collectionId]?.playIds ?? []);
  return playIds.flatMap((playId) => state.plays[playId] ?? []);
}

/** Reads its plays once and dispatches nothing, so nothing here can change a stored play. */
export function HuddleScreen({
  route: { params },
  navigation,
}: RootScreenProps<'Huddle'>): ReactElement {
  const store = useAppStore();
  const { device } = useServices();
  const [plays] = useState(() => listPlays(store.getState(), params));
  useEffect(() => device.keepScreenAwake(), [device]);

  if (plays.length === 0) {
    return (
      <Screen>
        <DetailHeader title="Huddle" />
        <EmptyPlaceholder
          icon="basketball"
          title="No plays to show"
          message="Go back and add a play to the collection."
        />
      </Screen>
    );
  }
  return (
    <Huddle plays={plays} start={'playId' in params ? params : {}} onClose={navigation.goBack} />
  );
}
