import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { deletePlays } from '@/store/plays/deleteThunks';

interface DeletePlayDialogProps {
  /** The dialog is open while this is not null. */
  play: Play | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePlayDialog({
  play,
  onClose,
  onDeleted,
}: DeletePlayDialogProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!play) return null;

  const linkWarning = play.publicId ? ', and its shared link will stop working' : '';
  return (
    <ConfirmDialog
      isOpen
      title="Delete play?"
      message={`“${play.name}” will be deleted${linkWarning}. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      onCancel={onClose}
      onConfirm={() => {
        void dispatch(deletePlays([play.id]));
        onClose();
        onDeleted?.();
      }}
    />
  );
}
