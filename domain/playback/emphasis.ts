import { colours } from '@/constants/theme';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { canAct } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { getPlayerName } from '@/domain/captions/caption';
import type { CourtView } from '@/domain/court/courtView';
import { buildDrawingShapes } from '@/domain/diagram/drawingShapes';
import { formatCircle } from '@/domain/diagram/pathData';
import type { PathShape } from '@/domain/diagram/shapes';
import { getTokenRadius } from '@/domain/diagram/tokenLayout';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import type { Token } from '@/domain/schemas/play';

import { getSceneTimelineAt } from './sampleTimeline';
import type { TimedAction, Timeline } from './timeline';
import { ARROW_FADE_MS } from './timePoints';

const UPCOMING_OPACITY = 0.35;
const FINISHED_OPACITY = 0.18;
/** Of the other players and their arrows, while one player is followed. */
const DIMMED_OPACITY = 0.45;
/** Of the followed player's arrows to come. */
const FOLLOWED_OPACITY = 0.55;
/** As a multiple of a player's radius. */
export const HALO_RADIUS_RATIO = 1.6;

/** What the person watching has chosen to look at. */
export interface Focus {
  /** A token index. */
  followedIndex: number | null;
  isDefenceHidden: boolean;
}

export const NO_FOCUS: Focus = { followedIndex: null, isDefenceHidden: false };

export interface FollowablePlayer {
  tokenIndex: number;
  /** What is written on the token: "4", "x4" or "C". */
  symbol: string;
  /** As captions name the player. */
  name: string;
}

/** Returns the attackers and coaches, then the defenders unless they are hidden. */
export function listFollowablePlayers(
  tokens: readonly Token[],
  isDefenceHidden: boolean,
): FollowablePlayer[] {
  const attackers = tokens.filter((token) => canAct(token) && token.kind !== 'DEFENCE');
  const defenders = tokens.filter(({ kind }) => kind === 'DEFENCE' && !isDefenceHidden);
  return [...attackers, ...defenders].map((token) => ({
    tokenIndex: tokens.indexOf(token),
    symbol: getTokenSymbol(token),
    name: getPlayerName(token),
  }));
}

/** Balls and cones are never dimmed: every player needs to see them. */
export function getTokenOpacity(token: Token, tokenIndex: number, focus: Focus): number {
  if (focus.isDefenceHidden && token.kind === 'DEFENCE') return 0;
  const isOtherPlayer = canAct(token) && tokenIndex !== (focus.followedIndex ?? tokenIndex);
  return isOtherPlayer ? DIMMED_OPACITY : 1;
}

/** Returns the glow beneath the followed player, centred on the origin. */
export function buildHaloShapes(view: CourtView): PathShape[] {
  return [HALO_RADIUS_RATIO, (HALO_RADIUS_RATIO + 1) / 2].map((ratio) => ({
    kind: 'path',
    pathData: formatCircle([0, 0], ratio * getTokenRadius('OFFENCE', view)),
    fill: colours.ball,
    opacity: 0.45,
  }));
}

export function getArrowOpacity({ startMs, endMs }: TimedAction, sceneTimeMs: number): number {
  if (sceneTimeMs < startMs) return UPCOMING_OPACITY;
  if (sceneTimeMs < endMs) return 1;
  return sceneTimeMs < endMs + ARROW_FADE_MS ? FINISHED_OPACITY : 0;
}

/** Returns the drawings of `resolved`, the scene at `timeMs`. They change only at `listBoundaries`. */
export function buildPlaybackShapes(
  resolved: ResolvedScene,
  view: CourtView,
  timeline: Timeline,
  timeMs: number,
  focus = NO_FOCUS,
): PathShape[] {
  const { startMs, actions } = getSceneTimelineAt(timeline, timeMs);
  const sceneTimeMs = Math.min(timeMs, timeline.durationMs) - startMs;
  return buildDrawingShapes(resolved, view, ({ action }) => {
    if (!action) return {};
    const { actorIndex, receiverIndex, drawingIndex } = action;
    const timedAction = actions.find((candidate) => candidate.drawingIndex === drawingIndex);
    // A blocked action is not in the timeline.
    if (!timedAction) return { opacity: 0 };
    const opacity = getArrowOpacity(timedAction, sceneTimeMs);
    if (actorIndex === focus.followedIndex) {
      const isUpcoming = sceneTimeMs < timedAction.startMs;
      return { opacity: isUpcoming ? FOLLOWED_OPACITY : opacity, colour: colours.accent };
    }
    if (receiverIndex !== null && receiverIndex === focus.followedIndex) return { opacity };
    const actor = getItem(resolved.scene.tokens, actorIndex);
    return { opacity: opacity * getTokenOpacity(actor, actorIndex, focus) };
  });
}
