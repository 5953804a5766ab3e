import { useEffect, useState } from 'react';

import type { PublishedLink } from '@/domain/sharing/links';
import type { LiveCopyComparison } from '@/domain/sharing/liveCopy';
import { useAppDispatch } from '@/hooks/storeHooks';
import { checkLink, type DownloadFailure } from '@/store/sharing/linkRequests';

export type LinkStatus =
  | { kind: 'checking' }
  | { kind: 'updating' }
  | { kind: 'checked'; comparison: LiveCopyComparison }
  | { kind: 'checkFailed'; failure: DownloadFailure };

const CHECKING: LinkStatus = { kind: 'checking' };

/**
 * Downloads `link` now, and again after each update. An update that failed can have reached the
 * server all the same, so only a download tells what the link shows.
 */
export function useLinkStatus(
  link: PublishedLink,
  isUpdating: boolean,
): { status: LinkStatus; checkAgain: () => void } {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LinkStatus>(CHECKING);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (isUpdating) return undefined;
    let isCurrent = true;
    void dispatch(checkLink(link)).then((result) => {
      if (!isCurrent) return;
      setStatus(
        result.ok
          ? { kind: 'checked', comparison: result.value }
          : { kind: 'checkFailed', failure: result.failure },
      );
    });
    return (): void => {
      isCurrent = false;
      setStatus(CHECKING);
    };
  }, [dispatch, isUpdating, link, retryCount]);

  return {
    status: isUpdating ? { kind: 'updating' } : status,
    checkAgain: () => setRetryCount((count) => count + 1),
  };
}
