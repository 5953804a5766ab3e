import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { LIST_SPACING_PROPS } from '@/components/layout/listSpacing';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { NewSquadSheet } from '@/components/squad/NewSquadSheet';
import { SquadCard } from '@/components/squad/SquadCard';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSortedSquads } from '@/store/squads/squadsSlice';

export function SquadsScreen(): ReactElement {
  const squads = useAppSelector(selectSortedSquads);
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: 'New squad',
    icon: 'plus',
    onPress: (): void => setIsCreating(true),
  } as const;

  return (
    <Screen>
      <ScreenHeader title="Squads">
        {squads.length > 0 && <Button {...createAction} />}
      </ScreenHeader>
      {squads.length === 0 ? (
        <EmptyPlaceholder
          icon="account-group"
          title="Create your squad"
          message="Add your players once, then plan fair minutes for every game."
          action={createAction}
        />
      ) : (
        <FlatList
          data={squads}
          renderItem={({ item }) => <SquadCard squad={item} />}
          {...LIST_SPACING_PROPS}
          contentContainerClassName="px-4 pb-4"
        />
      )}
      {isCreating && <NewSquadSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
