import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { getTokenRadius } from '@/domain/diagram/tokenLayout';
import { buildTokenBody, buildTokenShapes, getTokenExtent } from '@/domain/diagram/tokenShapes';
import { buildHaloShapes, HALO_RADIUS_RATIO } from '@/domain/playback/emphasis';
import type { Token, TokenKind } from '@/domain/schemas/play';

import { CourtText } from './CourtLabel';
import { CentredShapes } from './ShapeLayer';
import { type TokenMotion, useTokenMotionStyle } from './useTokenMotionStyle';

const KIND_LABELS: Record<TokenKind, string> = {
  OFFENCE: 'Attacker',
  DEFENCE: 'Defender',
  BALL: 'Ball',
  COACH: 'Coach',
  CONE: 'Cone',
};

/** What a screen reader's double tap on a token does. */
export interface TokenAction {
  label: string;
  onActivate: (tokenId: string) => void;
}

// The props hold no position, so a token that only moves is not rendered again.
interface TokenViewProps extends TokenMotion, Pick<Token, 'id' | 'colour' | 'number' | 'label'> {
  action?: TokenAction;
  hint?: string;
}

/** Returns the style of a square that is centred on the court's origin. */
function getSquareStyle(halfSide: number): ViewStyle {
  const side = 2 * halfSide;
  return { position: 'absolute', left: -halfSide, top: -halfSide, width: side, height: side };
}

/** A player is a round view, which mounts faster than an `<Svg>`. */
function getDiscStyle(token: TokenViewProps): ViewStyle {
  const { kind, view, scale } = token;
  const { fill, stroke, strokeWidth = 0 } = buildTokenBody(token, view, [0, 0]);
  const radius = (getTokenRadius(kind, view) + strokeWidth / 2) * scale;
  return {
    ...getSquareStyle(radius),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fill,
    borderColor: stroke,
    borderRadius: radius,
    borderWidth: strokeWidth * scale,
  };
}

export const TokenView = memo(function TokenView(token: TokenViewProps): ReactElement {
  const { id, kind, number, label, view, scale, action, hint } = token;
  const motionStyle = useTokenMotionStyle(token);
  const isDisc = kind === 'OFFENCE' || kind === 'DEFENCE';
  const extent = getTokenExtent(token, view);
  const shapes = buildTokenShapes(token, view);
  const symbol = shapes.find((shape) => shape.kind === 'text');

  return (
    <Animated.View
      accessible
      role={action ? 'button' : 'img'}
      aria-label={[KIND_LABELS[kind], number ?? '', label].join(' ').trim()}
      accessibilityHint={hint}
      accessibilityActions={action && [{ name: 'activate', label: action.label }]}
      onAccessibilityAction={() => action?.onActivate(id)}
      onAccessibilityTap={() => action?.onActivate(id)}
      style={[isDisc ? getDiscStyle(token) : getSquareStyle(extent * scale), motionStyle]}
    >
      {!isDisc && <CentredShapes shapes={shapes} extent={extent} scale={scale} />}
      {isDisc && symbol && (
        <CourtText text={symbol.text} colour={symbol.fill} fontSize={symbol.fontSize * scale} />
      )}
    </Animated.View>
  );
});

/** The glow beneath the followed player. */
export const TokenHalo = memo(function TokenHalo(motion: TokenMotion): ReactElement {
  const { kind, view, scale } = motion;
  const motionStyle = useTokenMotionStyle(motion);
  const extent = HALO_RADIUS_RATIO * getTokenRadius(kind, view);
  return (
    <Animated.View aria-hidden style={[getSquareStyle(extent * scale), motionStyle]}>
      <CentredShapes shapes={buildHaloShapes(view)} extent={extent} scale={scale} />
    </Animated.View>
  );
});
