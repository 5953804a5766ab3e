import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { RosterInput } from '@/components/roster/RosterInput';
import { RosterPreview } from '@/components/roster/RosterPreview';
import { DiscardChangesDialog } from '@/components/shared/DiscardChangesDialog';
import { useBlockTouches } from '@/components/ui/TouchBlocker';
import { readPastedRoster } from '@/domain/roster/parseRoster';
import type { RosterDraft } from '@/domain/roster/rosterPreview';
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
  const blockTouches = useBlockTouches();
  const squad = useAppSelector((state) => state.squads[squadId]);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [preview, setPreview] = useState<{ draft: RosterDraft; isEdited: boolean } | null>(null);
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

  function showPreview(): void {
    blockTouches();
    const result = readPastedRoster(text);
    if (result.ok) setPreview({ draft: result.value, isEdited: false });
    else setError(result.failure);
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
      <DetailHeader title={preview ? 'Check the list' : 'Paste a list'} />
      {!preview && (
        <RosterInput
          text={text}
          error={error}
          onChangeText={handleChangeText}
          onSubmit={showPreview}
        />
      )}
      {/* Once saved, every row would show as a duplicate during the exit transition. */}
      {preview && !isSaved && (
        <RosterPreview
          squad={squad}
          draft={preview.draft}
          onChangeDraft={(draft) => setPreview({ draft, isEdited: true })}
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
