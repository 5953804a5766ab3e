import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyPlaybook } from '@/components/playbook/EmptyPlaybook';
import { NewPlaySheet } from '@/components/playbook/NewPlaySheet';
import { PlayFilterBar } from '@/components/playbook/PlayFilterBar';
import { PlayList } from '@/components/playbook/PlayList';
import { usePlayList } from '@/components/playbook/usePlayList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { EMPTY_FILTER, getListTitle } from '@/domain/playbook/playFilter';
import type { Play } from '@/domain/schemas/play';
import { usePdfExport } from '@/hooks/usePdfExport';

export function PlaybookScreen(): ReactElement {
  const navigation = useNavigation();
  const { allPlays, matchingPlays, tags, filter, setFilter } = usePlayList();
  const { exportPdf, isExporting } = usePdfExport();
  const [isNewPlayOpen, setIsNewPlayOpen] = useState(false);

  const openPlay = useCallback(
    (play: Play) => {
      Keyboard.dismiss();
      navigation.navigate('Board', { playId: play.id });
    },
    [navigation],
  );

  function handleCreated(play: Play): void {
    setIsNewPlayOpen(false);
    // A search or filter must not hide the new play when the coach comes back.
    setFilter(EMPTY_FILTER);
    openPlay(play);
  }

  return (
    <Screen>
      {allPlays.length === 0 ? (
        <>
          <ScreenHeader title="Playbook" />
          <EmptyPlaybook onCreatePlay={() => setIsNewPlayOpen(true)} />
        </>
      ) : (
        <>
          <ScreenHeader title="Playbook">
            <IconButton
              icon="file-pdf-box"
              label="Export PDF"
              variant="soft"
              isDisabled={matchingPlays.length === 0}
              isLoading={isExporting}
              onPress={() => exportPdf(matchingPlays, getListTitle(filter))}
            />
            <Button label="New play" icon="plus" onPress={() => setIsNewPlayOpen(true)} />
          </ScreenHeader>
          <PlayList
            plays={matchingPlays}
            filterBar={<PlayFilterBar filter={filter} tags={tags} onChange={setFilter} />}
            onOpenPlay={openPlay}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        </>
      )}
      {isNewPlayOpen && (
        <NewPlaySheet
          initialFormat={filter.format ?? allPlays[0]?.format ?? 'FIVE'}
          onClose={() => setIsNewPlayOpen(false)}
          onCreated={handleCreated}
        />
      )}
    </Screen>
  );
}
