import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { PublishedLink } from '@/domain/sharing/links';
import type { NamesChoice } from '@/domain/sharing/liveCopy';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { hideLinkNames } from '@/store/sharing/rewriteLinks';

import { LinkButtons } from './LinkButtons';
import { describeLinkFailure } from './linkFailureText';
import { LinkSummary } from './LinkSummary';
import { PlayerNamesSwitch } from './PlayerNamesSwitch';
import { useLinkStatus } from './useLinkStatus';

interface LinkDetailsProps {
  link: PublishedLink;
  isUpdating: boolean;
  onPublish: (namesChoice?: NamesChoice) => void;
}

/** The part of the link sheet that shows a link, and what the server says about it. */
export function LinkDetails({ link, isUpdating, onPublish }: LinkDetailsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { api, notifications } = useServices();
  const { status, checkAgain } = useLinkStatus(link, isUpdating);
  const comparison = status.kind === 'checked' ? status.comparison : null;
  const url = api.getLinkUrl(link);

  /** A notice reports the failure, because the sheet can have closed by then. */
  async function hideNames(): Promise<void> {
    const result = await dispatch(hideLinkNames(link));
    if (result.ok || result.failure.kind === 'notFound') return;
    notifications.showNotice({
      kind: 'error',
      title: "Can't hide the names",
      message: `“${link.title}” may still show them. ${describeLinkFailure(result.failure, link.kind)}`,
    });
  }

  return (
    <>
      <LinkSummary url={url} kind={link.kind} status={status} />
      {comparison && !comparison.isUpToDate && (
        <Button
          label="Update link"
          icon="cloud-upload-outline"
          variant="secondary"
          onPress={() => onPublish()}
        />
      )}
      {status.kind === 'checkFailed' && (
        <Button label="Check again" icon="refresh" variant="secondary" onPress={checkAgain} />
      )}
      <LinkButtons url={url} title={comparison?.liveTitle} />
      <PlayerNamesSwitch
        status={status}
        onChange={(isShowingNames) => (isShowingNames ? onPublish('showNames') : void hideNames())}
      />
    </>
  );
}
