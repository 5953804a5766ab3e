import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DiagramView } from '@/components/diagram/DiagramView';
import type { CourtView } from '@/domain/court/courtView';
import type { Shape } from '@/domain/diagram/shapes';

interface ShapeLayerProps {
  shapes: Shape[];
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

/** Android redraws a whole `<Svg>` on any change, so each part that changes has its own layer. */
export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  view: { width, height },
  scale,
}: ShapeLayerProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <DiagramView
        diagram={{ width, height, shapes }}
        width={width * scale}
        height={height * scale}
      />
    </View>
  );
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
