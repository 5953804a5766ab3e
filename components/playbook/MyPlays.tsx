import { useMemo, useState, type ReactElement } from 'react';

import { BackupOffer } from '@/components/settings/BackupOffers';
import type { RowAction } from '@/components/shared/SwipeableRow';
import { StarterPlayMatches } from '@/components/starterPlays/StarterPlayMatches';
import { Button } from '@/components/ui/Button';
import { EMPTY_FILTER, getListTitle } from '@/domain/playbook/playFilter';
import type { Play } from '@/domain/schemas/play';
import { useDuplicatePlay } from '@/hooks/useDuplicatePlay';

import { DeletePlaysDialog } from './DeletePlaysDialog';
import { PlayFilterBar } from './PlayFilterBar';
import { PlayList } from './PlayList';
import { PlayListMenu } from './PlayListMenu';
import { SelectionActions } from './selection/SelectionActions';
import type { PlaySelection } from './selection/usePlaySelection';
import type { FilteredPlays } from './usePlayList';

interface MyPlaysProps {
  list: FilteredPlays;
  selection: PlaySelection;
  onOpenPlay: (play: Play) => void;
  onShowStarterPlays: (query: string) => void;
}

export function MyPlays({
  list,
  selection,
  onOpenPlay,
  onShowStarterPlays,
}: MyPlaysProps): ReactElement {
  const { playsById, matchingPlays, tags, filter, setFilter } = list;
  const { selectedIds, setSelectedIds, togglePlay } = selection;
  const duplicatePlay = useDuplicatePlay();
  const [playToDelete, setPlayToDelete] = useState<Play | null>(null);
  const actions = useMemo(
    (): RowAction<Play>[] => [
      { name: 'duplicate', label: 'Duplicate', icon: 'content-copy', onPress: duplicatePlay },
      {
        name: 'delete',
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: setPlayToDelete,
      },
    ],
    [duplicatePlay],
  );

  const header = (
    <>
      <BackupOffer />
      <PlayFilterBar filter={filter} tags={tags} setFilter={setFilter}>
        {!selectedIds && (
          <>
            <Button label="Select" variant="text" onPress={() => setSelectedIds([])} />
            <PlayListMenu plays={matchingPlays} title={getListTitle(filter)} />
          </>
        )}
      </PlayFilterBar>
    </>
  );
  const modeProps = selectedIds
    ? { onPress: togglePlay }
    : {
        onPress: onOpenPlay,
        onLongPress: togglePlay,
        actions,
        footer: <StarterPlayMatches query={filter.query} onPress={onShowStarterPlays} />,
      };

  return (
    <>
      <PlayList
        plays={matchingPlays}
        header={header}
        selectedIds={selectedIds}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
        {...modeProps}
      />
      {selectedIds && (
        <SelectionActions
          plays={selectedIds.flatMap((playId) => playsById[playId] ?? [])}
          onFinish={() => setSelectedIds(null)}
        />
      )}
      {playToDelete && (
        <DeletePlaysDialog plays={[playToDelete]} onClose={() => setPlayToDelete(null)} />
      )}
    </>
  );
}
