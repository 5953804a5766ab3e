import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { setColumnRole } from '@/domain/roster/draftEdits';
import {
  listPreviewColumns,
  type PreviewColumn,
  type RosterDraft,
} from '@/domain/roster/rosterPreview';
import { COLUMN_ROLES, type ColumnRole } from '@/domain/roster/vocabulary';

const ROLE_LABELS: Record<ColumnRole, string> = {
  number: 'Number',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  position: 'Position',
  ignore: 'Ignore',
};

interface RosterColumnsProps {
  draft: RosterDraft;
  onChangeDraft: (draft: RosterDraft) => void;
}

/** The columns of a pasted table, each with the role that it is read in. */
export function RosterColumns({ draft, onChangeDraft }: RosterColumnsProps): ReactElement | null {
  const [editedColumn, setEditedColumn] = useState<PreviewColumn | null>(null);
  const columns = listPreviewColumns(draft);

  function handleSelectRole(columnIndex: number, role: ColumnRole): void {
    setEditedColumn(null);
    onChangeDraft(setColumnRole(draft, columnIndex, role));
  }

  if (columns.length === 0) return null;
  return (
    <>
      <SectionTitle title="Columns" />
      <Card hasDividers>
        {columns.map((column) => (
          <ColumnItem key={column.index} column={column} onPress={() => setEditedColumn(column)} />
        ))}
      </Card>
      {editedColumn && (
        <BottomSheet isOpen title={editedColumn.title} onClose={() => setEditedColumn(null)}>
          <Text colour="foreground-secondary" numberOfLines={2}>
            {editedColumn.sampleText}
          </Text>
          <Card hasDividers>
            {COLUMN_ROLES.map((role) => (
              <ListItem
                key={role}
                title={ROLE_LABELS[role]}
                trailing={role === editedColumn.role ? <Icon name="check" colour="brand" /> : null}
                onPress={() => handleSelectRole(editedColumn.index, role)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}

function ColumnItem({
  column: { title, sampleText, role },
  onPress,
}: {
  column: PreviewColumn;
  onPress: () => void;
}): ReactElement {
  const roleLabel = role ? ROLE_LABELS[role] : 'Number?';
  const roleColour = role === 'ignore' ? 'foreground-secondary' : 'brand';
  const colour = role ? roleColour : 'warning';
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${roleLabel}`}
      aria-valuetext={sampleText}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" colour="foreground-secondary" numberOfLines={1}>
          {sampleText}
        </Text>
      </View>
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full border pl-3 pr-2 ${role ? 'border-input-outline' : 'border-warning bg-warning-soft'}`}
      >
        <Text weight="semibold" colour={colour}>
          {roleLabel}
        </Text>
        <Icon name="chevron-down" size={18} colour={colour} />
      </View>
    </Pressable>
  );
}
