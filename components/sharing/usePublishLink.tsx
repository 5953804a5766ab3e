import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import type { LinkSubject } from '@/domain/schemas/link';
import { findPublishedLink } from '@/domain/sharing/links';
import type { NamesChoice } from '@/domain/sharing/liveCopy';
import { useAppStore } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { publishLink } from '@/store/sharing/publishLink';

import { describeLinkFailure } from './linkFailureText';

interface PublishControls {
  /** Publishes, after the Paywall and the question about names where either is needed. */
  startPublish: (namesChoice?: NamesChoice) => void;
  namesDialog: ReactElement;
}

/** `onFinished` is called after a success, and after a failure has been reported. */
export function usePublishLink(
  subject: LinkSubject,
  onFinished: (outcome: { isLinkReplaced: boolean }) => void,
): PublishControls {
  const store = useAppStore();
  const { notifications } = useServices();
  const runGatedAction = useProGate();
  const [question, setQuestion] = useState<{ previousPublicId?: string } | null>(null);

  async function publishSubject(namesChoice?: NamesChoice): Promise<void> {
    // The attempt that led to the question can have removed the record of a stopped link.
    const previousPublicId = question
      ? question.previousPublicId
      : findPublishedLink(store.getState().links, subject)?.publicId;
    setQuestion(null);
    const result = await store.dispatch(publishLink(subject, namesChoice));
    if (result.ok) {
      const isLinkReplaced =
        previousPublicId !== undefined && previousPublicId !== result.value.publicId;
      onFinished({ isLinkReplaced });
    } else if (result.failure.kind === 'namesChoiceRequired') {
      setQuestion({ previousPublicId });
    } else if (result.failure.kind !== 'cancelled' && result.failure.kind !== 'updateInProgress') {
      notifications.showNotice({
        kind: 'error',
        title: result.failure.kind === 'offline' ? "Can't publish offline" : "Can't publish",
        message: describeLinkFailure(result.failure, subject.kind),
      });
      onFinished({ isLinkReplaced: false });
    }
  }

  return {
    startPublish: (namesChoice) =>
      runGatedAction({ type: 'publishPlay' }, () => void publishSubject(namesChoice)),
    namesDialog: (
      <ConfirmDialog
        isOpen={question !== null}
        title="Show player names?"
        message={`Anyone with the link can see this ${subject.kind}. Numbers only also replaces names in notes and titles. You can change your choice at any time.`}
        confirmLabel="Numbers only"
        onConfirm={() => void publishSubject('numbersOnly')}
        secondaryAction={{ label: 'Show names', onPress: () => void publishSubject('showNames') }}
        onCancel={() => setQuestion(null)}
      />
    ),
  };
}
