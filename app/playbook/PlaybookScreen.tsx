import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CollectionList } from '@/components/collection/CollectionList';
import { Screen } from '@/components/layout/Screen';
import { EmptyPlaybook } from '@/components/playbook/EmptyPlaybook';
import { MyPlays } from '@/components/playbook/MyPlays';
import { NewPlaySheet } from '@/components/playbook/NewPlaySheet';
import {
  PlaybookHeader,
  PlaybookTabs,
  type PlaybookSection,
} from '@/components/playbook/PlaybookHeader';
import { SelectionHeader } from '@/components/playbook/selection/SelectionHeader';
import { usePlaySelection } from '@/components/playbook/selection/usePlaySelection';
import { usePlayList } from '@/components/playbook/usePlayList';
import { StarterPlayGrid } from '@/components/starterPlays/StarterPlayGrid';
import { EMPTY_STARTER_FILTER } from '@/domain/playbook/starterPlayFilter';
import type { Play } from '@/domain/schemas/play';

export function PlaybookScreen(): ReactElement {
  const navigation = useNavigation();
  const list = usePlayList();
  const selection = usePlaySelection();
  const { selectedIds, setSelectedIds } = selection;
  const [section, setSection] = useState<PlaybookSection>('myPlays');
  const [starterFilter, setStarterFilter] = useState(EMPTY_STARTER_FILTER);
  const [isNewPlayOpen, setIsNewPlayOpen] = useState(false);
  const isEmptyStateShown = section === 'myPlays' && list.allPlays.length === 0;

  const openNewPlay = useCallback(() => setIsNewPlayOpen(true), []);
  const openPlay = useCallback(
    (play: Play) => {
      Keyboard.dismiss();
      navigation.navigate('Board', { playId: play.id });
    },
    [navigation],
  );
  const showSection = useCallback(
    (nextSection: PlaybookSection) => {
      setSelectedIds(null);
      setSection(nextSection);
    },
    [setSelectedIds],
  );

  function showStarterPlays(query = ''): void {
    setStarterFilter({ ...EMPTY_STARTER_FILTER, query });
    showSection('starterPlays');
  }

  function handleCreated(play: Play): void {
    setIsNewPlayOpen(false);
    showSection('myPlays');
    openPlay(play);
  }

  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          selectedIds={selectedIds}
          listedPlays={list.matchingPlays}
          onChange={setSelectedIds}
        />
      ) : (
        <PlaybookHeader onCreatePlay={isEmptyStateShown ? undefined : openNewPlay} />
      )}
      <PlaybookTabs section={section} onChange={showSection} />
      {isEmptyStateShown && (
        <EmptyPlaybook onCreatePlay={openNewPlay} onShowStarterPlays={showStarterPlays} />
      )}
      {section === 'myPlays' && !isEmptyStateShown && (
        <MyPlays
          list={list}
          selection={selection}
          onOpenPlay={openPlay}
          onShowStarterPlays={showStarterPlays}
        />
      )}
      {section === 'collections' && <CollectionList />}
      {section === 'starterPlays' && (
        <StarterPlayGrid filter={starterFilter} onChangeFilter={setStarterFilter} />
      )}
      {isNewPlayOpen && (
        <NewPlaySheet
          initialFormat={list.filter.format ?? list.allPlays[0]?.format ?? 'FIVE'}
          onClose={() => setIsNewPlayOpen(false)}
          onCreated={handleCreated}
        />
      )}
    </Screen>
  );
}
