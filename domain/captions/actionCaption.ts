import { findAction, type ResolvedAction } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import type { PlayContent } from '@/domain/schemas/play';

import { getActionPhrase } from './actionPhrases';
import { buildSegments, conjugatePhrase, formatCaption, getPlayerName } from './caption';
import { createCaptionContext } from './captionContext';

/** Returns a line such as "5 sets a ball screen for 1", or "" for a drawing that moves nobody. */
export function describeAction(
  play: PlayContent,
  sceneIndex: number,
  drawingIndex: number,
): string {
  const context = createCaptionContext(play, sceneIndex);
  const action = findAction(context.resolved, drawingIndex);
  if (!action) return '';
  const phrase = conjugatePhrase(getActionPhrase(action, context));
  return formatCaption(
    buildSegments([action.actorIndex, ' ', ...phrase], action.before.tokens, []),
  );
}

/** Describes why a blocked action cannot happen. */
export function describeBlockedReason({ actorIndex, before }: ResolvedAction): string {
  const actor = getItem(before.tokens, actorIndex);
  return actor.kind === 'BALL'
    ? "The ball isn't loose here"
    : `${getPlayerName(actor)} doesn't have the ball here`;
}
