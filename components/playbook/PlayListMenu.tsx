import { useState, type ReactElement } from 'react';

import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import { usePdfExport } from '@/hooks/usePdfExport';

interface PlayListMenuProps {
  /** The plays that the filter leaves, and the title of their PDF. */
  plays: Play[];
  title: string;
}

export function PlayListMenu({ plays, title }: PlayListMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { exportPdf, isExporting } = usePdfExport();
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Playbook options"
        isLoading={isExporting}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        isOpen={isOpen}
        title="My plays"
        onClose={() => setIsOpen(false)}
        options={[
          {
            icon: 'file-pdf-box',
            label: 'Export PDF',
            description: `${formatCount(plays.length, 'play')} in this list`,
            isDisabled: plays.length === 0,
            onPress: () => exportPdf(plays, title),
          },
        ]}
      />
    </>
  );
}
