import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import type { Link } from '@/domain/schemas/link';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { offerCollectionUpdates } from '@/store/sharing/rewriteLinks';
import { stopLinks } from '@/store/sharing/stopLinks';

interface StopSharingDialogProps {
  links: Link[];
  /** Called at once. A notice reports the server's answer. */
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks whether to stop `links`, and stops them. It is open for as long as it is mounted. */
export function StopSharingDialog({
  links,
  onConfirm,
  onCancel,
}: StopSharingDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();

  async function stopSharing(): Promise<void> {
    onConfirm();
    const result = await dispatch(stopLinks(links));
    notifications.showNotice(
      result.ok
        ? { kind: 'success', title: 'Sharing stopped' }
        : {
            kind: 'error',
            title: "Can't stop sharing yet",
            message: 'The link may work until you next open Pindown with a connection.',
          },
    );
    const playIds = links.filter((link) => link.kind === 'play').map((link) => link.subjectId);
    if (playIds.length > 0) await dispatch(offerCollectionUpdates('sharingStopped', playIds));
  }

  return (
    <ConfirmDialog
      isOpen
      title="Stop sharing?"
      message="The link stops working for everyone who has it. Sharing again makes a new link."
      confirmLabel="Stop sharing"
      isDestructive
      onConfirm={() => void stopSharing()}
      onCancel={onCancel}
    />
  );
}
