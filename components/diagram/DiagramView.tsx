import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { fontFamilies } from '@/constants/theme';
import { formatPoint } from '@/domain/diagram/pathData';
import type { Diagram, Shape } from '@/domain/diagram/shapes';

function renderShape(shape: Shape, index: number): ReactElement {
  switch (shape.kind) {
    case 'group':
      return (
        <G key={index} transform={`translate(${formatPoint(shape.origin)})`}>
          {shape.shapes.map(renderShape)}
        </G>
      );
    case 'text':
      return (
        <Text
          key={index}
          x={shape.x}
          y={shape.y}
          fill={shape.fill}
          fontSize={shape.fontSize}
          fontFamily={fontFamilies.bold}
          textAnchor="middle"
        >
          {shape.text}
        </Text>
      );
    case 'path':
      return (
        <Path
          // On iOS, a mounted Path keeps its dashes when `strokeDasharray` is removed.
          key={shape.dashArray ? `${index}-dashed` : index}
          d={shape.pathData}
          fill={shape.fill ?? 'none'}
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dashArray}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={shape.opacity}
        />
      );
  }
}

interface DiagramViewProps {
  diagram: Diagram;
  /** react-native-svg truncates a number to whole points. */
  width: number | '100%';
  height: number | '100%';
}

/** Draws `diagram`, scaled to fit and centred in `width` × `height` points. */
export const DiagramView = memo(function DiagramView({
  diagram,
  width,
  height,
}: DiagramViewProps): ReactElement {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${diagram.width} ${diagram.height}`}
      pointerEvents="none"
    >
      {diagram.shapes.map(renderShape)}
    </Svg>
  );
});
