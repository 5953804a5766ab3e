import { canAct, isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/schemas/play';

import { getDefenderTargets } from './defenderTargets';
import { findClearPoint, getDefenderBounds } from './spacing';

/**
 * Returns, in token order, where each assigned defender rests in `state`. It is null for one who was
 * dragged or who holds a ball, and for every other token.
 */
export function getDefenderPositions(state: SceneState): (Point | null)[] {
  const { tokens, positions, format } = state;
  const targets = getDefenderTargets(state);
  tokens.forEach((token, index) => {
    if (token.hasPositionOverride || isHolder(state, index)) targets.delete(index);
  });
  const bounds = getDefenderBounds(format);
  const players = positions.filter(
    (_, index) => canAct(getItem(tokens, index)) && !targets.has(index),
  );
  return tokens.map((_, index) => {
    const target = targets.get(index);
    if (!target) return null;
    const position = findClearPoint(target, players, bounds);
    players.push(position);
    return position;
  });
}
