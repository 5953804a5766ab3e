import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Banner } from '@/components/shared/Banner';
import { FormSheet } from '@/components/shared/FormSheet';
import { PlayerFormFields } from '@/components/squad/PlayerFormFields';
import { usePlayerForm } from '@/components/squad/usePlayerForm';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PreviewLine } from '@/domain/roster/rosterPreview';
import { formatRowErrors, type RosterRow } from '@/domain/roster/rosterRow';
import type { PlayerFields } from '@/domain/squad/playerDraft';
import { DEFAULT_MERIT, getLeastUsedPosition } from '@/domain/squad/players';

interface RosterRowSheetProps {
  line: PreviewLine;
  title: string;
  /** The squad's players and the other rows that own a number. */
  teammates: Omit<RosterRow, 'errors'>[];
  onSave: (fields: PlayerFields) => void;
  /** Absent for a line that is left out. */
  onRemove?: () => void;
  onClose: () => void;
}

export function RosterRowSheet({
  line: { row, text },
  title,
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
  const invalidField = row.errors.find(({ kind }) => kind !== 'unconfirmed')?.field;

  function handleSave(): void {
    form.submitDraft(onSave);
  }

  return (
    <FormSheet
      title={title}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onRemove && (
            <Button
              label="Remove row"
              variant="danger-secondary"
              onPress={onRemove}
              className="grow"
            />
          )}
          <Button label="Save" onPress={handleSave} className="grow-[4]" />
        </ButtonRow>
      }
    >
      <Text colour="foreground-secondary" numberOfLines={3}>
        You pasted: {text}
      </Text>
      {onRemove && row.errors.length > 0 && <Banner message={formatRowErrors(row)} />}
      <PlayerFormFields
        form={form}
        onSubmit={handleSave}
        autoFocusField={invalidField === 'position' ? undefined : invalidField}
      />
    </FormSheet>
  );
}
