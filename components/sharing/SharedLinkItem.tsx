import type { ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { Link } from '@/domain/schemas/link';
import { removeUrlScheme } from '@/domain/sharing/linkAddress';
import { hasPublicId } from '@/domain/sharing/links';
import { useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';

interface SharedLinkItemProps {
  link: Link;
  onStop: () => void;
}

export function SharedLinkItem({ link, onStop }: SharedLinkItemProps): ReactElement {
  const { api } = useServices();
  const hasSubject = useAppSelector(
    (state) => link.subjectId in (link.kind === 'play' ? state.plays : state.collections),
  );

  function describeLink(): string {
    if (link.isStopPending) return 'Stops as soon as the server confirms it';
    if (!hasPublicId(link)) return "Sharing didn't finish. The server may hold a copy.";
    const address = removeUrlScheme(api.getLinkUrl(link));
    return hasSubject ? address : `${address}\nThe ${link.kind} isn't on this phone`;
  }

  return (
    <Card>
      <ListItem
        icon={link.kind === 'play' ? 'link-variant' : 'folder-outline'}
        title={link.title}
        subtitle={describeLink()}
        trailing={
          !link.isStopPending && (
            <Button
              label="Stop"
              accessibilityLabel={`Stop sharing ${link.title}`}
              variant="danger-text"
              onPress={onStop}
            />
          )
        }
      />
    </Card>
  );
}
