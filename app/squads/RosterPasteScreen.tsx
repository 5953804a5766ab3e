import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { DiscardChangesDialog } from '@/components/shared/DiscardChangesDialog';
import { RosterInput } from '@/components/squad/RosterInput';
import { RosterPreview } from '@/components/squad/RosterPreview';
import { readPastedRoster, type PastedRoster } from '@/domain/roster/pastedRoster';
import type { RosterRow } from '@/domain/roster/rosterRow';
import type { Player } from '@/domain/schemas/squad';
import { createSquadPlayer } from '@/domain/squad/createSquad';
import type { PlayerFields } from '@/domain/squad/playerDraft';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { playersAdded } from '@/store/squads/squadsSlice';

export function RosterPasteScreen({
  navigation,
  route,
}: RootScreenProps<'RosterPaste'>): ReactElement | null {
  const { squadId } = route.params;
  const dispatch = useAppDispatch();
  const squad = useAppSelector((state) => state.squads[squadId]);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [preview, setPreview] = useState<(PastedRoster & { isEdited: boolean }) | null>(null);
  const [pendingDiscard, setPendingDiscard] = useState<{ onConfirm: () => void } | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(text.trim() !== '' && !isSaved, ({ data }) => {
    setPendingDiscard({ onConfirm: () => navigation.dispatch(data.action) });
  });

  // Leaves only after a render in which `usePreventRemove` has seen `isSaved`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function showPreview(squadPlayers: Player[]): void {
    const result = readPastedRoster(text, squadPlayers);
    if (result.ok) setPreview({ ...result.roster, isEdited: false });
    else setError(result.message);
  }

  function handleChangeRows(rows: RosterRow[]): void {
    setPreview(preview && rows.length > 0 ? { ...preview, rows, isEdited: true } : null);
  }

  function handleEditText(): void {
    if (preview?.isEdited) setPendingDiscard({ onConfirm: () => setPreview(null) });
    else setPreview(null);
  }

  function handleDiscard(): void {
    pendingDiscard?.onConfirm();
    setPendingDiscard(null);
  }

  function handleSave(playerFields: PlayerFields[]): void {
    const players = playerFields.map((fields) => createSquadPlayer(squadId, fields));
    dispatch(playersAdded({ squadId, players }));
    setIsSaved(true);
  }

  if (!squad) return null;
  return (
    <Screen>
      <DetailHeader title="Paste a list" />
      {!preview && (
        <RosterInput
          text={text}
          error={error}
          onChangeText={handleChangeText}
          onSubmit={() => showPreview(squad.players)}
        />
      )}
      {/* Once saved, every row would show as a duplicate during the exit transition. */}
      {preview && !isSaved && (
        <RosterPreview
          squad={squad}
          roster={preview}
          onChangeRows={handleChangeRows}
          onEditText={handleEditText}
          onSave={handleSave}
        />
      )}
      <DiscardChangesDialog
        isOpen={pendingDiscard !== null}
        onDiscard={handleDiscard}
        onCancel={() => setPendingDiscard(null)}
      />
    </Screen>
  );
}
