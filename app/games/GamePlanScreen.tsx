import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

export function GamePlanScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Game plan" />
    </Screen>
  );
}
