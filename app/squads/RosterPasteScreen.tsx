import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

export function RosterPasteScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Paste a list" />
    </Screen>
  );
}
