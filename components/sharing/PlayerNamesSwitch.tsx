import type { ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';

interface PlayerNamesSwitchProps {
  value: boolean;
  isUpdating: boolean;
  onChange: (value: boolean) => void;
}

const LABEL = 'Show player names';

export function PlayerNamesSwitch({
  value,
  isUpdating,
  onChange,
}: PlayerNamesSwitchProps): ReactElement {
  const hint = value ? 'Turn off to share numbers only' : 'The link shows numbers only';
  return (
    <Card>
      <ListItem
        icon="account-outline"
        title={LABEL}
        subtitle={isUpdating ? 'Updating the link…' : hint}
        trailing={
          <Switch label={LABEL} value={value} isDisabled={isUpdating} onChange={onChange} />
        }
      />
    </Card>
  );
}
