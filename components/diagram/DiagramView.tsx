import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { fontFamilies } from '@/constants/theme';
import { formatPoint } from '@/domain/diagram/pathData';
import type { Diagram, PathShape, Shape, TextShape } from '@/domain/diagram/shapes';

/** Its props are primitives, so a path that an edit leaves alone, such as the floor, is skipped. */
const PathView = memo(function PathView({
  pathData,
  fill = 'none',
  stroke,
  strokeWidth,
  dashes,
  opacity,
}: Omit<PathShape, 'dashArray'> & { dashes?: string }): ReactElement {
  return (
    <Path
      // On iOS, a mounted Path keeps its dashes when `strokeDasharray` is removed.
      key={dashes ? 'dashed' : 'solid'}
      d={pathData}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={dashes?.split(',').map(Number)}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
});

const TextView = memo(function TextView({ text, x, y, fill, fontSize }: TextShape): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={fill}
      fontSize={fontSize}
      fontFamily={fontFamilies.bold}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
});

export function renderShape(shape: Shape, index: number): ReactElement {
  switch (shape.kind) {
    case 'group':
      return (
        <G key={index} transform={`translate(${formatPoint(shape.origin)})`}>
          {shape.shapes.map(renderShape)}
        </G>
      );
    case 'text':
      return <TextView key={index} {...shape} />;
    case 'path': {
      const { dashArray, ...path } = shape;
      return <PathView key={index} {...path} dashes={dashArray?.join()} />;
    }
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
