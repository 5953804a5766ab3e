import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { PreviewLine } from '@/domain/roster/rosterPreview';
import { formatCount } from '@/domain/text';

interface LeftOutLinesProps {
  lines: PreviewLine[];
  onAdd: (lineIndex: number) => void;
}

export function LeftOutLines({ lines, onAdd }: LeftOutLinesProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle title="Left out" detail={formatCount(lines.length, 'line')} />
      <Card hasDividers>
        {lines.map(({ lineIndex, text, isInSquad }) => (
          <View key={lineIndex} className="flex-row flex-wrap items-center justify-end pl-3 pr-1">
            <View className="shrink grow basis-32 py-1.5">
              <Text colour="foreground-secondary" numberOfLines={2}>
                {text}
              </Text>
              {isInSquad && (
                <Text variant="footnote" weight="medium" colour="foreground-secondary">
                  Already in the squad
                </Text>
              )}
            </View>
            <Button
              label="Add as a player"
              accessibilityLabel={`Add as a player: ${text}`}
              variant="text"
              onPress={() => onAdd(lineIndex)}
            />
          </View>
        ))}
      </Card>
    </>
  );
}
