import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Banner } from '@/components/shared/Banner';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { formatRowErrors, type RosterRow } from '@/domain/roster/rosterRow';
import { DEFAULT_MERIT, getLeastUsedPosition } from '@/domain/squad/players';

import { PlayerFormFields } from './PlayerFormFields';
import { usePlayerForm } from './usePlayerForm';

interface RosterRowSheetProps {
  row: RosterRow;
  /** Counted from 1. */
  rowNumber: number;
  /** The squad's players and the other rows that own a number. */
  teammates: Omit<RosterRow, 'errors'>[];
  onSave: (row: RosterRow) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function RosterRowSheet({
  row,
  rowNumber,
  teammates,
  onSave,
  onRemove,
  onClose,
}: RosterRowSheetProps): ReactElement {
  const initialDraft = {
    name: row.name ?? '',
    numberText: String(row.number ?? ''),
    position: row.position ?? getLeastUsedPosition(teammates),
    merit: DEFAULT_MERIT,
  };
  const form = usePlayerForm(initialDraft, teammates);
  const invalidField = row.errors[0]?.field;

  function handleSave(): void {
    form.submitDraft(({ number, name, position }) =>
      onSave({ number, name, position, errors: [] }),
    );
  }

  return (
    <FormSheet
      title={`Row ${rowNumber}`}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Remove row"
            variant="danger-secondary"
            onPress={onRemove}
            className="grow"
          />
          <Button label="Save" onPress={handleSave} className="grow-[4]" />
        </ButtonRow>
      }
    >
      {row.errors.length > 0 && <Banner message={formatRowErrors(row)} />}
      <PlayerFormFields
        form={form}
        onSubmit={handleSave}
        autoFocusField={invalidField === 'position' ? undefined : invalidField}
      />
    </FormSheet>
  );
}
