import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface MetricCardProps {
  label: string;
  value: string;
  caption?: string;
}

/** Takes an equal share of the row that it is in. */
export function MetricCard({ label, value, caption }: MetricCardProps): ReactElement {
  return (
    <Card className="flex-1">
      <View accessible className="px-3 py-2.5">
        <Text variant="footnote" weight="medium" colour="foreground-secondary">
          {label}
        </Text>
        <Text variant="heading-md">{value}</Text>
        {caption ? (
          <Text variant="footnote" colour="foreground-secondary" className="mt-0.5">
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
