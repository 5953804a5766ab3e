import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { chooseNumberColumn } from '@/domain/roster/draftEdits';
import { listPreviewColumns, type RosterDraft } from '@/domain/roster/rosterPreview';

interface NumberColumnSheetProps {
  draft: RosterDraft;
  onChangeDraft: (draft: RosterDraft) => void;
  onClose: () => void;
}

/** Asks which of the columns that could be the jersey numbers holds them. */
export function NumberColumnSheet({
  draft,
  onChangeDraft,
  onClose,
}: NumberColumnSheetProps): ReactElement {
  const candidates = listPreviewColumns(draft).filter(({ role }) => role === null);

  function handleSelect(columnIndex: number | null): void {
    onClose();
    onChangeDraft(chooseNumberColumn(draft, columnIndex));
  }

  return (
    <BottomSheet isOpen title="Which are the jersey numbers?" onClose={onClose}>
      <Card hasDividers>
        {candidates.map(({ index, title, sampleText }) => (
          <ListItem
            key={index}
            title={title}
            subtitle={sampleText}
            onPress={() => handleSelect(index)}
          />
        ))}
        <ListItem title="None of these" onPress={() => handleSelect(null)} />
      </Card>
    </BottomSheet>
  );
}
