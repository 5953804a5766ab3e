import { useMemo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { Text } from '@/components/ui/Text';
import { MAX_SHEET_WIDTH, SCREEN_PADDING } from '@/constants/layout';
import { createPlay } from '@/domain/play/createPlay';
import { type DefenceId } from '@/domain/play/defences';
import { FORMATIONS, type Formation } from '@/domain/play/formations';
import type { Format } from '@/domain/schemas/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface FormationPickerProps {
  format: Format;
  /** Each preview shows its formation against this defence. */
  defenceId: DefenceId;
  value: Formation;
  onChange: (formation: Formation) => void;
}

/** Both formats fill the same rows, so the sheet keeps its height when the format changes. */
const ROW_COUNT = 2;
const LARGE_TEXT_COLUMN_COUNT = 2;
/** The border and padding on both sides of a thumbnail, in points. */
const TILE_INSET = 10;
/** Relative to the width of the grid. A half court of this height fills one of four columns. */
const THUMBNAIL_HEIGHT_RATIO = 0.21;

export function FormationPicker({
  format,
  defenceId,
  value,
  onChange,
}: FormationPickerProps): ReactElement {
  const previews = useMemo(
    () =>
      FORMATIONS[format].map((formation) => ({
        formation,
        play: createPlay({ name: formation.label, format, formationId: formation.id, defenceId }),
      })),
    [format, defenceId],
  );

  const gridWidth = Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) - 2 * SCREEN_PADDING;
  const columnCount = useIsLargeText()
    ? LARGE_TEXT_COLUMN_COUNT
    : Math.ceil(previews.length / ROW_COUNT);
  const tileWidth = Math.floor(gridWidth / columnCount);
  const thumbnailHeight = Math.round(gridWidth * THUMBNAIL_HEIGHT_RATIO);

  return (
    <View role="radiogroup" aria-label="Formation" className="flex-row flex-wrap gap-y-1">
      {previews.map(({ formation, play }) => {
        const isSelected = formation.id === value.id;
        const stateClassName = isSelected ? 'border-brand bg-brand-soft' : 'border-transparent';
        return (
          <Pressable
            key={formation.id}
            role="radio"
            aria-label={formation.label}
            aria-checked={isSelected}
            onPress={() => onChange(formation)}
            className={`items-center gap-1 rounded-[10px] border-2 py-[3px] active:opacity-60 ${stateClassName}`}
            style={{ width: tileWidth }}
          >
            <PlayThumbnail play={play} width={tileWidth - TILE_INSET} height={thumbnailHeight} />
            <Text variant="footnote" weight="semibold" className="text-center">
              {formation.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
