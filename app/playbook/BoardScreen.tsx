import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

export function BoardScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Board" />
    </Screen>
  );
}
