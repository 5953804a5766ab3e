import type { ReactElement } from 'react';

import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { MAX_COLLECTION_PLAY_COUNT, MAX_PLAY_BYTES, MAX_SCENE_COUNT } from '@/domain/limits';
import { describeApiFailure } from '@/services/api/apiFailureText';
import type { CopyFailure } from '@/store/sharing/saveCopy';

interface CopyFailurePlaceholderProps {
  failure: CopyFailure;
  onRetry: () => void;
}

function describeFailure(failure: CopyFailure): {
  title: string;
  message: string;
  canRetry?: true;
} {
  switch (failure.kind) {
    case 'notFound':
      return {
        title: "This link doesn't work",
        message: 'It was stopped, or not copied whole. Ask the coach for a new one.',
      };
    case 'damaged':
      return { title: 'This link is damaged', message: 'Ask the coach for a new one.' };
    case 'newerVersion':
      return {
        title: 'Update Pindown first',
        message: 'This link was shared from a newer version of Pindown.',
      };
    case 'tooLarge':
      return {
        title: 'Too large to add',
        message: `A play holds up to ${MAX_SCENE_COUNT} scenes and ${MAX_PLAY_BYTES / 1_000_000} MB, and a collection up to ${MAX_COLLECTION_PLAY_COUNT} plays.`,
      };
    case 'emptyCollection':
      return {
        title: 'This collection is empty',
        message: 'The coach has removed all of its plays.',
      };
    default:
      return { title: "Can't open the link", message: describeApiFailure(failure), canRetry: true };
  }
}

export function CopyFailurePlaceholder({
  failure,
  onRetry,
}: CopyFailurePlaceholderProps): ReactElement {
  const { canRetry, ...texts } = describeFailure(failure);
  return (
    <EmptyPlaceholder
      icon="link-variant-off"
      {...texts}
      action={canRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
