import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { layOutNames, layOutTexts } from '@/domain/diagram/labels';
import { getPaintOrder } from '@/domain/diagram/sceneDiagram';
import { type Focus, getTokenOpacity, NO_FOCUS } from '@/domain/playback/emphasis';

import { getLabelProps, NameLabel, TextLabel } from './CourtLabel';
import { ShapeLayer } from './ShapeLayer';
import { type TokenAction, TokenHalo, TokenView } from './TokenView';
import type { TokenMotion } from './useTokenMotionStyle';

export interface CourtProps extends Pick<TokenMotion, 'frame' | 'view' | 'scale'> {
  resolved: ResolvedScene;
  focus?: Focus;
  /** Must keep its identity between renders. */
  tokenAction?: TokenAction;
  /** Returns what a screen reader says after a token's name. */
  getTokenHint?: (tokenIndex: number) => string | undefined;
  /** The layers above the names and beneath the tokens, such as the arrows. */
  children: ReactNode;
  /** The layers above the tokens. */
  overlay?: ReactNode;
}

/** The floor, the text and the tokens of one scene. `frame` positions the tokens. */
export function Court({
  resolved,
  frame,
  view,
  scale,
  focus = NO_FOCUS,
  tokenAction,
  getTokenHint,
  children,
  overlay,
}: CourtProps): ReactElement {
  const { tokens, drawings } = resolved.scene;
  const courtShapes = useMemo(() => buildCourtShapes(view), [view]);
  const names = useMemo(() => layOutNames(resolved, view), [resolved, view]);
  const motions = getPaintOrder(tokens)
    .map((tokenIndex): TokenMotion => {
      const token = getItem(tokens, tokenIndex);
      const opacity = getTokenOpacity(token, tokenIndex, focus);
      return { frame, tokenIndex, kind: token.kind, opacity, view, scale };
    })
    .filter(({ opacity }) => opacity > 0);
  const followedMotion = motions.find(({ tokenIndex }) => tokenIndex === focus.followedIndex);

  return (
    <View
      testID="court"
      className="overflow-hidden"
      style={{ width: view.width * scale, height: view.height * scale }}
    >
      <ShapeLayer shapes={courtShapes} view={view} scale={scale} />
      {followedMotion && <TokenHalo {...followedMotion} />}
      {motions.map((motion) => {
        const name = names[motion.tokenIndex];
        const { id } = getItem(tokens, motion.tokenIndex);
        return name && <NameLabel key={id} {...motion} {...getLabelProps(name, scale)} />;
      })}
      {layOutTexts(drawings, view).map((label, index) => (
        <TextLabel key={index} {...getLabelProps(label, scale)} />
      ))}
      {children}
      {motions.map((motion) => {
        const { id, colour, number, label } = getItem(tokens, motion.tokenIndex);
        return (
          <TokenView
            key={id}
            {...motion}
            id={id}
            colour={colour}
            number={number}
            label={label}
            action={tokenAction}
            hint={getTokenHint?.(motion.tokenIndex)}
          />
        );
      })}
      {overlay}
    </View>
  );
}
