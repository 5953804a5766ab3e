import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';
import { colours } from '@/constants/theme';

import type { LinkStatus } from './useLinkStatus';

interface PlayerNamesSwitchProps {
  status: LinkStatus;
  onChange: (isShowingNames: boolean) => void;
}

const LABEL = 'Show player names';

function describeNames(status: LinkStatus): string {
  if (status.kind === 'checkFailed') return 'The link may show names';
  if (status.kind !== 'checked') return 'One moment…';
  const { isShowingNames, canShowNames } = status.comparison;
  if (isShowingNames) return 'Turn off to share numbers only';
  return canShowNames ? 'The link shows numbers only' : 'There are no names to show';
}

/** Has a switch only once the live copy has been seen, because either position would be a claim. */
export function PlayerNamesSwitch({ status, onChange }: PlayerNamesSwitchProps): ReactElement {
  function renderControl(): ReactElement | null {
    if (status.kind === 'checkFailed') return null;
    if (status.kind !== 'checked') return <ActivityIndicator aria-hidden color={colours.brand} />;
    const { isShowingNames, canShowNames } = status.comparison;
    return (
      <Switch
        label={LABEL}
        value={isShowingNames}
        isDisabled={!isShowingNames && !canShowNames}
        onChange={onChange}
      />
    );
  }

  return (
    <Card>
      <ListItem
        icon="account-outline"
        title={LABEL}
        subtitle={describeNames(status)}
        trailing={renderControl()}
      />
    </Card>
  );
}
