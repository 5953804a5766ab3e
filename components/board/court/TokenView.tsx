import { memo, type ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DiagramView } from '@/components/diagram/DiagramView';
import type { CourtView } from '@/domain/court/courtView';
import type { Diagram } from '@/domain/diagram/shapes';
import { getTokenRadius, isTokenVisible } from '@/domain/diagram/tokenLayout';
import { buildTokenShapes, getTokenExtent } from '@/domain/diagram/tokenShapes';
import { clampPoint, translatePoint } from '@/domain/geometry/points';
import type { Point, Token, TokenKind } from '@/domain/schemas/play';
import { getStrokeOffset } from '@/domain/tools/previewOutline';

import type { LiveDrag } from './useCourtInput';

const KIND_LABELS: Record<TokenKind, string> = {
  OFFENCE: 'Attacker',
  DEFENCE: 'Defender',
  BALL: 'Ball',
  COACH: 'Coach',
  CONE: 'Cone',
};
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Edit' }];

interface TokenViewProps extends LiveDrag {
  token: Token;
  tokenIndex: number;
  view: CourtView;
  scale: number;
  /** In view units and token order. */
  tokenPositions: SharedValue<Point[]>;
  onEdit: (tokenId: string) => void;
}

/** One token, drawn once and then moved by transform on the UI thread. */
export const TokenView = memo(function TokenView({
  token,
  tokenIndex,
  view,
  scale,
  tokenPositions,
  stroke,
  preview,
  onEdit,
}: TokenViewProps): ReactElement {
  const { kind } = token;
  const extent = getTokenExtent(token, view);
  const origin: Point = [extent, extent];
  const [halfWidth, halfHeight] = origin;
  const diagram: Diagram = {
    width: 2 * halfWidth,
    height: 2 * halfHeight,
    shapes: [{ kind: 'group', origin, shapes: buildTokenShapes(token, view) }],
  };

  const animatedStyle = useAnimatedStyle(() => {
    const restPosition = tokenPositions.get()[tokenIndex];
    const dragPreview = preview.get();
    // A token that was just added has no position until the effect that follows this render.
    const isVisible = restPosition !== undefined && isTokenVisible(kind, restPosition, view);
    let position: Point = restPosition ?? [0, 0];
    if (dragPreview.kind === 'tokens' && dragPreview.tokenIndices.includes(tokenIndex)) {
      const radius = getTokenRadius(kind, view);
      const bounds = {
        minX: radius,
        maxX: view.width - radius,
        minY: radius,
        maxY: view.height - radius,
      };
      position = clampPoint(translatePoint(position, getStrokeOffset(stroke.get())), bounds);
    }
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: position[0] * scale }, { translateY: position[1] * scale }],
    };
  });

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={[KIND_LABELS[kind], token.number ?? '', token.label].join(' ').trim()}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onEdit(token.id)}
      style={[
        { position: 'absolute', left: -halfWidth * scale, top: -halfHeight * scale },
        animatedStyle,
      ]}
    >
      <DiagramView
        diagram={diagram}
        width={diagram.width * scale}
        height={diagram.height * scale}
      />
    </Animated.View>
  );
});
