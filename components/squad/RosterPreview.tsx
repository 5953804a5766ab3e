import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { PastedRoster } from '@/domain/roster/pastedRoster';
import {
  fillMissingFields,
  getValidPlayers,
  isFieldMissing,
  markDuplicateNumbers,
} from '@/domain/roster/rosterPreview';
import type { RosterRow } from '@/domain/roster/rosterRow';
import type { SquadRecord } from '@/domain/schemas/squad';
import type { PlayerFields } from '@/domain/squad/playerDraft';
import { formatCount } from '@/domain/text';

import { RosterListItem } from './RosterListItem';
import { RosterRowSheet } from './RosterRowSheet';

interface RosterPreviewProps {
  squad: SquadRecord;
  roster: PastedRoster;
  onChangeRows: (rows: RosterRow[]) => void;
  onEditText: () => void;
  onSave: (players: PlayerFields[]) => void;
}

function findInvalidRowIndex(rows: RosterRow[]): number | null {
  const index = rows.findIndex((row) => row.errors.length > 0);
  return index < 0 ? null : index;
}

export function RosterPreview({
  squad,
  roster,
  onChangeRows,
  onEditText,
  onSave,
}: RosterPreviewProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const rows = markDuplicateNumbers(roster.rows, squad.players);
  const editedRow = editedIndex === null ? undefined : rows[editedIndex];
  const validPlayers = getValidPlayers(rows);
  const invalidRowCount = rows.length - validPlayers.length;
  const hasMissingFields = rows.some(
    (row) => isFieldMissing(row, 'number') || isFieldMissing(row, 'position'),
  );
  const otherOwnerRows = rows.filter(
    (row) => row !== editedRow && row.errors.every((error) => error.type !== 'duplicate'),
  );

  /** Correcting or removing an invalid row opens the next invalid one. */
  function finishRowEdit(nextRows: RosterRow[]): void {
    const nextIndex = findInvalidRowIndex(markDuplicateNumbers(nextRows, squad.players));
    setEditedIndex(editedRow?.errors.length === 0 ? null : nextIndex);
    onChangeRows(nextRows);
  }

  return (
    <>
      <ScreenScrollView>
        {roster.skippedNames.length > 0 && (
          <Banner tone="info" message={`Already in the squad: ${roster.skippedNames.join(', ')}`} />
        )}
        {hasMissingFields && (
          <Banner
            tone="info"
            message="Some numbers or positions are missing."
            action={{
              label: 'Auto-fill',
              onPress: () => onChangeRows(fillMissingFields(rows, squad.players)),
            }}
          />
        )}
        <SectionTitle title="Preview" detail={`${validPlayers.length} of ${rows.length} ready`} />
        <Card hasDividers>
          {rows.map((row, index) => (
            <RosterListItem
              key={index}
              row={row}
              rowNumber={index + 1}
              colour={squad.colour}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button label="Edit text" variant="secondary" onPress={onEditText} className="grow" />
          {invalidRowCount > 0 ? (
            <Button
              label={`Fix ${formatCount(invalidRowCount, 'row')}`}
              onPress={() => setEditedIndex(findInvalidRowIndex(rows))}
              className="grow"
            />
          ) : (
            <Button
              label={`Add ${formatCount(rows.length, 'player')}`}
              onPress={() => onSave(validPlayers)}
              className="grow"
            />
          )}
        </ButtonRow>
      </ScreenFooter>
      {editedIndex !== null && editedRow && (
        <RosterRowSheet
          // After a removal the next row has the same index, and must not inherit the form's state.
          key={`${editedIndex} of ${rows.length}`}
          row={editedRow}
          rowNumber={editedIndex + 1}
          teammates={[...squad.players, ...otherOwnerRows]}
          onSave={(savedRow) =>
            finishRowEdit(rows.map((row) => (row === editedRow ? savedRow : row)))
          }
          onRemove={() => finishRowEdit(rows.filter((row) => row !== editedRow))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
