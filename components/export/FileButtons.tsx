import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import type { FileFormat } from '@/domain/export/exportRequest';

import { listFormatChoices } from './exportText';

interface FileButtonsProps {
  playCount: number;
  onSelect: (format: FileFormat) => void;
}

/** The link sheet's row of file formats. */
export function FileButtons({ playCount, onSelect }: FileButtonsProps): ReactElement {
  return (
    <>
      <SectionTitle title="Or send a file" />
      <View className="flex-row gap-2">
        {listFormatChoices(playCount).map(({ value, label, icon }) => (
          <Pressable
            key={value}
            role="button"
            aria-label={label}
            onPress={() => onSelect(value)}
            className="min-h-16 flex-1 items-center justify-center gap-0.5 rounded-card border border-divider py-2 active:opacity-60"
          >
            <Icon name={icon} colour="brand" />
            <Text weight="semibold" colour="brand" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
