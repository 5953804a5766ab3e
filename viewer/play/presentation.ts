import { resolvePlay } from '@/domain/actions/resolvePlay';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { createFittedView } from '@/domain/diagram/fittedView';
import { mirrorPlay } from '@/domain/play/mirrorPlay';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import {
  type Focus,
  type FollowablePlayer,
  listFollowablePlayers,
} from '@/domain/playback/emphasis';
import type { Timeline } from '@/domain/playback/timeline';
import { listBoundaries } from '@/domain/playback/timePoints';
import type { PlayContent } from '@/domain/schemas/play';

import { getParameter } from '../address';

export const portraitQuery = matchMedia('(orientation: portrait)');

interface Player extends FollowablePlayer {
  /** The player in the address, and in a collection's other plays: "4", "x4", or a second "4-2". */
  key: string;
}

/** A play as the address and the screen's orientation ask for it. */
export interface Presentation {
  play: PlayContent;
  optionIndex: number;
  resolvedScenes: ResolvedScene[];
  timeline: Timeline;
  boundariesMs: number[];
  view: CourtView;
  players: Player[];
  focus: Focus;
}

function listPlayers(play: PlayContent, isDefenceHidden: boolean): Player[] {
  const players = listFollowablePlayers(getItem(play.scenes, 0).tokens, isDefenceHidden);
  return players.map((player) => {
    const { symbol } = player;
    const repeatIndex = players.filter((other) => other.symbol === symbol).indexOf(player);
    return {
      ...player,
      key: symbol && repeatIndex === 0 ? symbol : `${symbol}-${repeatIndex + 1}`,
    };
  });
}

export function createPresentation(publishedPlay: PlayContent): Presentation {
  const play = getParameter('mirror') ? mirrorPlay(publishedPlay) : publishedPlay;
  const requestedOptionIndex = Number(getParameter('option')) - 1;
  const optionIndex = play.options[requestedOptionIndex] ? requestedOptionIndex : 0;
  const resolvedScenes = resolvePlay(play);
  const timeline = buildTimeline(play, play.options[optionIndex]?.id);
  const isDefenceHidden = getParameter('hideDefence') !== '';
  const players = listPlayers(play, isDefenceHidden);
  const followedPlayer = players.find(({ key }) => key === getParameter('player'));
  const orientation = portraitQuery.matches ? 'portrait' : 'landscape';
  return {
    play,
    optionIndex,
    resolvedScenes,
    timeline,
    boundariesMs: listBoundaries(timeline),
    view: createFittedView(play, resolvedScenes, { orientation, isCropped: true }),
    players,
    focus: { followedIndex: followedPlayer?.tokenIndex ?? null, isDefenceHidden },
  };
}
