import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Banner } from '@/components/shared/Banner';
import { MessageCard } from '@/components/shared/MessageCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmLine, fillMissingFields, removeLine } from '@/domain/roster/draftEdits';
import {
  buildRosterPreview,
  getValidPlayers,
  type PreviewLine,
  type RosterDraft,
} from '@/domain/roster/rosterPreview';
import { isFieldMissing } from '@/domain/roster/rosterRow';
import type { SquadRecord } from '@/domain/schemas/squad';
import type { PlayerFields } from '@/domain/squad/playerDraft';
import { formatCount } from '@/domain/text';

import { LeftOutLines } from './LeftOutLines';
import { NumberColumnSheet } from './NumberColumnSheet';
import { RosterColumns } from './RosterColumns';
import { RosterListItem } from './RosterListItem';
import { RosterRowSheet } from './RosterRowSheet';

interface RosterPreviewProps {
  squad: SquadRecord;
  draft: RosterDraft;
  onChangeDraft: (draft: RosterDraft) => void;
  onEditText: () => void;
  onSave: (players: PlayerFields[]) => void;
}

function findInvalidLineIndex(lines: PreviewLine[]): number | null {
  return lines.find(({ row }) => row.errors.length > 0)?.lineIndex ?? null;
}

export function RosterPreview({
  squad,
  draft,
  onChangeDraft,
  onEditText,
  onSave,
}: RosterPreviewProps): ReactElement {
  const [editedLineIndex, setEditedLineIndex] = useState<number | null>(null);
  const [isChoosingNumbers, setIsChoosingNumbers] = useState(false);
  const { playerLines, leftOutLines } = useMemo(
    () => buildRosterPreview(draft, squad.players),
    [draft, squad.players],
  );
  const rows = playerLines.map(({ row }) => row);
  const validPlayers = getValidPlayers(rows);
  const mustChooseNumbers = draft.layout.numberCandidateIndices.length > 0;
  const hasMissingFields = rows.some(
    (row) => isFieldMissing(row, 'number') || isFieldMissing(row, 'position'),
  );

  const editedLine = [...playerLines, ...leftOutLines].find(
    ({ lineIndex }) => lineIndex === editedLineIndex,
  );
  const editedRowIndex = playerLines.findIndex((line) => line === editedLine);
  const otherOwnerRows = rows.filter(
    (row) => row !== editedLine?.row && row.errors.every((error) => error.kind !== 'duplicate'),
  );

  /** Saving an invalid row opens the next invalid one. */
  function handleSaveLine(line: PreviewLine, fields: PlayerFields): void {
    const nextDraft = confirmLine(draft, line, fields);
    const shouldContinue = playerLines.includes(line) && line.row.errors.length > 0;
    setEditedLineIndex(
      shouldContinue
        ? findInvalidLineIndex(buildRosterPreview(nextDraft, squad.players).playerLines)
        : null,
    );
    onChangeDraft(nextDraft);
  }

  /** No other row opens, so a second tap cannot remove it too. */
  function handleRemoveLine(lineIndex: number): void {
    setEditedLineIndex(null);
    onChangeDraft(removeLine(draft, lineIndex));
  }

  function getPrimaryAction(): ComponentProps<typeof Button> {
    if (mustChooseNumbers) {
      return { label: 'Choose numbers', onPress: () => setIsChoosingNumbers(true) };
    }
    if (validPlayers.length < rows.length) {
      return {
        label: `Fix ${formatCount(rows.length - validPlayers.length, 'row')}`,
        onPress: () => setEditedLineIndex(findInvalidLineIndex(playerLines)),
      };
    }
    return {
      label: `Add ${formatCount(rows.length, 'player')}`,
      isDisabled: rows.length === 0,
      onPress: () => onSave(validPlayers),
    };
  }

  return (
    <>
      <ScreenScrollView>
        <RosterColumns draft={draft} onChangeDraft={onChangeDraft} />
        <SectionTitle title="Players" detail={`${validPlayers.length} of ${rows.length} ready`} />
        {hasMissingFields && !mustChooseNumbers && (
          <Banner
            tone="info"
            message="Some numbers or positions are missing."
            action={{
              label: 'Auto-fill',
              onPress: () => onChangeDraft(fillMissingFields(draft, squad.players)),
            }}
          />
        )}
        {rows.length === 0 ? (
          <MessageCard
            icon="account-search-outline"
            title="No new players"
            message="Add a line from below, or edit the text."
          />
        ) : (
          <Card hasDividers>
            {playerLines.map(({ lineIndex, row }, index) => (
              <RosterListItem
                key={lineIndex}
                row={row}
                rowNumber={index + 1}
                colour={squad.colour}
                onPress={() => setEditedLineIndex(lineIndex)}
              />
            ))}
          </Card>
        )}
        <LeftOutLines lines={leftOutLines} onAdd={setEditedLineIndex} />
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button label="Edit text" variant="secondary" onPress={onEditText} className="grow" />
          <Button {...getPrimaryAction()} className="grow" />
        </ButtonRow>
      </ScreenFooter>
      {isChoosingNumbers && (
        <NumberColumnSheet
          draft={draft}
          onChangeDraft={onChangeDraft}
          onClose={() => setIsChoosingNumbers(false)}
        />
      )}
      {editedLine && (
        <RosterRowSheet
          key={editedLine.lineIndex}
          line={editedLine}
          title={editedRowIndex < 0 ? 'Add as a player' : `Row ${editedRowIndex + 1}`}
          teammates={[...squad.players, ...otherOwnerRows]}
          onSave={(fields) => handleSaveLine(editedLine, fields)}
          onRemove={
            editedRowIndex < 0 ? undefined : (): void => handleRemoveLine(editedLine.lineIndex)
          }
          onClose={() => setEditedLineIndex(null)}
        />
      )}
    </>
  );
}
