import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { getItem } from '@/domain/arrays';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import { useAppDispatch } from '@/hooks/storeHooks';
import { deletePlays } from '@/store/plays/playThunks';

interface DeletePlaysDialogProps {
  plays: Play[];
  onClose: () => void;
  onDeleted?: () => void;
}

function describeDeletion(plays: Play[]): string {
  const isSingle = plays.length === 1;
  const subject = isSingle ? `“${getItem(plays, 0).name}”` : 'They';
  const linkCount = plays.filter((play) => play.publicId !== null).length;
  const links = isSingle ? 'its shared link' : formatCount(linkCount, 'shared link');
  const linkWarning = linkCount > 0 ? `, and ${links} will stop working` : '';
  return `${subject} will be deleted${linkWarning}. This can't be undone.`;
}

export function DeletePlaysDialog({
  plays,
  onClose,
  onDeleted,
}: DeletePlaysDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      isOpen
      title={plays.length === 1 ? 'Delete play?' : `Delete ${plays.length} plays?`}
      message={describeDeletion(plays)}
      confirmLabel="Delete"
      isDestructive
      onCancel={onClose}
      onConfirm={() => {
        void dispatch(deletePlays(plays.map((play) => play.id)));
        onClose();
        onDeleted?.();
      }}
    />
  );
}
