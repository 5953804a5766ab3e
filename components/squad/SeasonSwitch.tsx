import { memo, type ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';
import type { Squad } from '@/domain/schemas/squad';
import { useAppDispatch } from '@/hooks/storeHooks';
import { squadChanged } from '@/store/squads/squadsSlice';

const LABEL = 'Even out the season';

export const SeasonSwitch = memo(function SeasonSwitch({ squad }: { squad: Squad }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Card>
      <ListItem
        icon="scale-balance"
        title={LABEL}
        subtitle="Spare minutes go to whoever is behind"
        trailing={
          <Switch
            label={LABEL}
            value={squad.isSeasonBalanced}
            onChange={(isSeasonBalanced) =>
              dispatch(squadChanged({ squadId: squad.id, isSeasonBalanced }))
            }
          />
        }
      />
    </Card>
  );
});
