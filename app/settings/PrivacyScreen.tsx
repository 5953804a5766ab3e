import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Privacy" />
    </Screen>
  );
}
