import { useMemo, useState, type ReactElement } from 'react';

import { PreviewPicker } from '@/components/diagram/PreviewPicker';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { createFormationPlay, type DefenceSettings } from '@/domain/play/startingFormations';
import type { Format } from '@/domain/schemas/common';
import type { SavedFormation } from '@/domain/schemas/formation';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { formationRemoved } from '@/store/formations/formationsSlice';

/** Both formats' built-in formations fill the same two rows, so the sheet keeps its height. */
const GRIDS: Record<Format, { columnCount: number; aspectRatio?: number }> = {
  FIVE: { columnCount: 4 },
  THREE: { columnCount: 2, aspectRatio: 2.25 },
};

interface FormationPickerProps {
  formations: SavedFormation[];
  /** Each preview shows its formation against this defence. */
  defenceSettings: DefenceSettings | null;
  value: SavedFormation;
  onChange: (formationId: string) => void;
}

export function FormationPicker({
  formations,
  defenceSettings,
  value,
  onChange,
}: FormationPickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOwnFormation = useAppSelector((state) => value.id in state.formations);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const previews = useMemo(
    () =>
      formations.map((formation) => ({
        id: formation.id,
        label: formation.name,
        play: createFormationPlay(formation, defenceSettings),
      })),
    [defenceSettings, formations],
  );

  function deleteFormation(): void {
    setIsConfirmingDelete(false);
    dispatch(formationRemoved(value.id));
  }

  return (
    <>
      <PreviewPicker
        label="Formation"
        previews={previews}
        value={value.id}
        onChange={onChange}
        {...GRIDS[value.format]}
      />
      {isOwnFormation && (
        <Button
          label="Delete this formation"
          variant="danger-text"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${value.name}?`}
        message="Plays that started from this formation stay as they are."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteFormation}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
