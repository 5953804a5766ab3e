import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { colours } from '@/constants/theme';
import type { CourtView } from '@/domain/court/courtView';
import { getStrokeWidth } from '@/domain/diagram/drawingShapes';
import { formatPolyline } from '@/domain/diagram/pathData';
import { ERASER_SIZE_RATIO } from '@/domain/tools/eraserTool';
import { getPreviewOutline } from '@/domain/tools/previewOutline';
import { useAppSelector } from '@/hooks/storeHooks';

import type { LiveDrag } from './useCourtInput';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH_DATA = 'M0 0';

interface LiveStrokeLayerProps extends LiveDrag {
  view: CourtView;
  scale: number;
}

export const LiveStrokeLayer = memo(function LiveStrokeLayer({
  view,
  scale,
  stroke,
  preview,
}: LiveStrokeLayerProps): ReactElement {
  const toolId = useAppSelector((state) => state.board.toolId);
  const style = useAppSelector((state) => state.board.style);
  const animatedProps = useAnimatedProps(() => {
    const outline = getPreviewOutline(preview.get(), stroke.get());
    return { d: outline.length === 0 ? EMPTY_PATH_DATA : formatPolyline(outline) };
  });

  const strokeProps: PathProps =
    toolId === 'ERASER'
      ? {
          stroke: colours.card,
          strokeOpacity: 0.7,
          strokeWidth: (ERASER_SIZE_RATIO * MIN_TOUCH_TARGET) / scale,
        }
      : {
          stroke: toolId === 'MOVE' ? colours.brand : style.colour,
          strokeOpacity: 1,
          strokeWidth: getStrokeWidth(style.width, view),
        };
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <Svg
        width={view.width * scale}
        height={view.height * scale}
        viewBox={`0 0 ${view.width} ${view.height}`}
      >
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...strokeProps}
        />
      </Svg>
    </View>
  );
});
