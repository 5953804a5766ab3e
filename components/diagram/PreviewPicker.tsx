import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_SHEET_WIDTH, SCREEN_PADDING } from '@/constants/layout';
import type { Play } from '@/domain/schemas/play';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { PlayThumbnail } from './PlayThumbnail';

const LARGE_TEXT_COLUMN_COUNT = 2;
const HALF_COURT_ASPECT_RATIO = 1.06;
/** The border and padding on both sides of a thumbnail, in points. */
const TILE_INSET = 10;

export interface Preview<Id extends string> {
  id: Id;
  label: string;
  play: Play;
}

interface PreviewPickerProps<Id extends string> {
  /** What a screen reader announces for the group. */
  label: string;
  previews: Preview<Id>[];
  columnCount: number;
  /** The width of a thumbnail's box divided by its height. */
  aspectRatio?: number;
  value: Id;
  onChange: (id: Id) => void;
}

/** A grid of court pictures, as wide as a sheet, of which one is chosen. */
export function PreviewPicker<Id extends string>({
  label,
  previews,
  columnCount,
  aspectRatio = HALF_COURT_ASPECT_RATIO,
  value,
  onChange,
}: PreviewPickerProps<Id>): ReactElement {
  const gridWidth = Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) - 2 * SCREEN_PADDING;
  const isLargeText = useIsLargeText();
  const tileWidth = Math.floor(gridWidth / (isLargeText ? LARGE_TEXT_COLUMN_COUNT : columnCount));
  const thumbnailHeight = Math.round((gridWidth / columnCount - TILE_INSET) / aspectRatio);

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-1">
      {previews.map((preview) => {
        const isSelected = preview.id === value;
        const stateClassName = isSelected ? 'border-brand bg-brand-soft' : 'border-transparent';
        return (
          <Pressable
            key={preview.id}
            role="radio"
            aria-label={preview.label}
            aria-checked={isSelected}
            onPress={() => onChange(preview.id)}
            className={`items-center gap-1 rounded-[10px] border-2 py-[3px] active:opacity-60 ${stateClassName}`}
            style={{ width: tileWidth }}
          >
            <PlayThumbnail
              play={preview.play}
              width={tileWidth - TILE_INSET}
              height={thumbnailHeight}
            />
            <Text variant="footnote" weight="semibold" numberOfLines={2} className="text-center">
              {preview.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
