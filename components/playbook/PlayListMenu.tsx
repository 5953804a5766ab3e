import { useState, type ReactElement } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { AddFromLinkSheet } from '@/components/sharing/copy/AddFromLinkSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';

interface PlayListMenuProps {
  /** The plays that the filter leaves, and the title of their PDF. */
  plays: Play[];
  title: string;
}

export function PlayListMenu({ plays, title }: PlayListMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'options' | 'addFromLink' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Playbook options"
        onPress={() => setOpenSheet('options')}
      />
      <OptionsSheet
        isOpen={openSheet === 'options'}
        title="My plays"
        onClose={closeSheet}
        options={[
          {
            icon: 'link-variant-plus',
            label: 'Add from a link',
            description: 'Save a copy of what a coach shared',
            onPress: () => setOpenSheet('addFromLink'),
          },
          {
            icon: 'file-pdf-box',
            label: 'Export PDF',
            description: `${formatCount(plays.length, 'play')} in this list`,
            isDisabled: plays.length === 0,
            onPress: () => setOpenSheet('export'),
          },
        ]}
      />
      {openSheet === 'addFromLink' && <AddFromLinkSheet onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet plays={plays} title={title} onClose={closeSheet} />}
    </>
  );
}
