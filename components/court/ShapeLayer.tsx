import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { DiagramView, renderShape } from '@/components/diagram/DiagramView';
import type { CourtView } from '@/domain/court/courtView';
import type { Shape } from '@/domain/diagram/shapes';

interface LayerProps {
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

/** Android redraws a whole `<Svg>` on any change, so each part that changes has its own layer. */
export function SvgLayer({
  view: { width, height },
  scale,
  children,
}: PropsWithChildren<LayerProps>): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  ...layer
}: LayerProps & { shapes: Shape[] }): ReactElement {
  return <SvgLayer {...layer}>{shapes.map(renderShape)}</SvgLayer>;
});

interface CentredShapesProps {
  shapes: Shape[];
  /** Half the side of the square, in view units. */
  extent: number;
  scale: number;
}

/** Draws shapes that are centred on the origin, in a square. */
export function CentredShapes({ shapes, extent, scale }: CentredShapesProps): ReactElement {
  const size = 2 * extent;
  return (
    <DiagramView
      diagram={{
        width: size,
        height: size,
        shapes: [{ kind: 'group', origin: [extent, extent], shapes }],
      }}
      width={size * scale}
      height={size * scale}
    />
  );
}
