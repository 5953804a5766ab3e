import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { FORMAT_LABELS } from '@/domain/format';
import type { Format } from '@/domain/schemas/common';

/** The tone follows the court's colour: maple for 5v5, blue for 3x3. */
export function FormatBadge({ format }: { format: Format }): ReactElement {
  return <Badge label={FORMAT_LABELS[format]} tone={format === 'FIVE' ? 'warning' : 'brand'} />;
}
