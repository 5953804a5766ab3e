import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { FormatBadge } from '@/components/shared/FormatBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CATEGORY_LABELS, LEVEL_LABELS } from '@/domain/starterPlays/playScript';
import type { StarterPlay } from '@/domain/starterPlays/starterPlays';

export function StarterPlayDetails({ starterPlay }: { starterPlay: StarterPlay }): ReactElement {
  const { format, category, level, summary, coachingPoints } = starterPlay;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <FormatBadge format={format} />
        {category !== 'threeOnThree' && <Badge label={CATEGORY_LABELS[category]} />}
        <Badge label={LEVEL_LABELS[level]} tone="neutral" />
      </View>
      <Text variant="body">{summary}</Text>
      <SectionTitle title="Coaching points" />
      <Card hasDividers>
        {coachingPoints.map((coachingPoint) => (
          <Text key={coachingPoint} variant="label" weight="regular" className="px-3 py-2.5">
            {coachingPoint}
          </Text>
        ))}
      </Card>
    </View>
  );
}
