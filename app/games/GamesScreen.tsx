import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Screen } from '@/components/layout/Screen';

export function GamesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Games" />
    </Screen>
  );
}
