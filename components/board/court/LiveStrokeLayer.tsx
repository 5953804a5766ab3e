import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { SvgLayer } from '@/components/court/ShapeLayer';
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
    <SvgLayer view={view} scale={scale}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        {...strokeProps}
      />
    </SvgLayer>
  );
});
