import { MAX_LINK_BYTES } from '@/domain/limits';
import type { LinkKind } from '@/domain/schemas/link';
import { describeApiFailure } from '@/services/api/apiFailureText';
import type { LinkFailure } from '@/store/sharing/linkRequests';

const SIZE_LIMIT_MESSAGES: Record<LinkKind, string> = {
  play: 'Erase some freehand drawings.',
  collection: 'Move some plays to a second collection.',
};

/** Describes the cause of a failed update to the coach. The caller's title names the action. */
export function describeLinkFailure(failure: LinkFailure, kind: LinkKind): string {
  switch (failure.kind) {
    case 'linkNotSaved':
      return "This phone can't save the link. Free up some storage, then try again.";
    case 'updateInProgress':
      return 'The link is being updated. Try again in a moment.';
    case 'unauthorized':
      return 'This phone can no longer change this link. Stop sharing, then share again.';
    case 'notFound':
      return 'The link was stopped. Share again to get a new one.';
    case 'tooLarge':
      return `A shared ${kind} can be up to ${MAX_LINK_BYTES[kind] / 1_000_000} MB. ${SIZE_LIMIT_MESSAGES[kind]}`;
    case 'damaged':
      return "The link's copy is damaged. Stop sharing, then share again.";
    case 'newerVersion':
      return 'A newer version of Pindown updated this link. Update the app first.';
    default:
      return describeApiFailure(failure);
  }
}
