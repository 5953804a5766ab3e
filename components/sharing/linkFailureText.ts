import { MAX_PLAY_BYTES } from '@/domain/limits';
import type { ApiFailure } from '@/services/api/apiClient';
import { describeApiFailure } from '@/services/api/apiFailureText';
import type { PublishFailure } from '@/store/sharing/publishPlay';

export interface FailureText {
  title: string;
  message: string;
}

export function describePublishFailure(failure: PublishFailure): FailureText {
  const title = failure.kind === 'offline' ? "Can't publish offline" : "Can't publish";
  return { title, message: describeCause(failure) };
}

export function describeUnpublishFailure(failure: ApiFailure): FailureText {
  return { title: "Can't stop sharing", message: describeApiFailure(failure) };
}

function describeCause(failure: PublishFailure): string {
  switch (failure.kind) {
    case 'editSecretNotSaved':
      return "This phone can't save the link. Free up some storage, then try again.";
    case 'unauthorized':
      return 'This phone can no longer change this link. Share a duplicate of the play instead.';
    case 'tooLarge':
      return `A shared play can be up to ${MAX_PLAY_BYTES / 1_000_000} MB. Erase some freehand drawings.`;
    default:
      return describeApiFailure(failure);
  }
}
