import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Screen } from '@/components/layout/Screen';

export function SquadsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Squads" />
    </Screen>
  );
}
