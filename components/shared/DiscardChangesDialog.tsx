import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before a form with unsaved input closes. */
export function DiscardChangesDialog({
  isOpen,
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
