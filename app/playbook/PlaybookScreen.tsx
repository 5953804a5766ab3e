import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Screen } from '@/components/layout/Screen';

export function PlaybookScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Playbook" />
    </Screen>
  );
}
