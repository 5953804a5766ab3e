import { useCallback, useMemo, useState } from 'react';

import { type Playback, usePlayback } from '@/components/court/usePlayback';
import { getOptionalItem, getItem } from '@/domain/arrays';
import { mirrorPlay } from '@/domain/play/mirrorPlay';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { seekClock, switchOption } from '@/domain/playback/clock';
import { type Focus, NO_FOCUS } from '@/domain/playback/emphasis';
import { getSceneStartMs } from '@/domain/playback/timePoints';
import type { Play, Token } from '@/domain/schemas/play';

/** Where in the first play Huddle opens. */
export interface HuddleStart {
  optionId?: string | null;
  sceneIndex?: number;
}

export interface HuddleState {
  /** As it is shown, and so mirrored if `isMirrored`. */
  play: Play;
  optionId: string | undefined;
  isMirrored: boolean;
  focus: Focus;
  selectPlay: (play: Play) => void;
  selectOption: (optionId: string) => void;
  /** Stops following if `tokenIndex` is null or is already followed. */
  toggleFollowing: (tokenIndex: number | null) => void;
  toggleDefence: () => void;
  toggleMirror: () => void;
}

export function getFollowedToken(play: Play, { followedIndex }: Focus): Token | undefined {
  return getOptionalItem(getItem(play.scenes, 0).tokens, followedIndex);
}

/** Returns the index in `play` of the player with the side and number of `token`. */
function findSamePlayer(play: Play, token: Token | undefined): number | null {
  const index = getItem(play.scenes, 0).tokens.findIndex(
    ({ kind, number }) => kind === token?.kind && number === token.number,
  );
  return index === -1 ? null : index;
}

export function useHuddle(
  firstPlay: Play,
  start: HuddleStart,
): { huddle: HuddleState; playback: Playback } {
  const [storedPlay, setStoredPlay] = useState(firstPlay);
  const [chosenOptionId, setChosenOptionId] = useState(start.optionId);
  const [isMirrored, setIsMirrored] = useState(false);
  const [focus, setFocus] = useState(NO_FOCUS);

  const play = useMemo(
    () => (isMirrored ? mirrorPlay(storedPlay) : storedPlay),
    [isMirrored, storedPlay],
  );
  const optionId = chosenOptionId ?? play.options[0]?.id;
  const timeline = useMemo(() => buildTimeline(play, optionId), [optionId, play]);
  const playback = usePlayback(timeline, {
    timeMs: getSceneStartMs(timeline, start.sceneIndex ?? 0),
  });

  const toggleFollowing = useCallback((tokenIndex: number | null) => {
    setFocus((current) => ({
      ...current,
      followedIndex: tokenIndex === current.followedIndex ? null : tokenIndex,
    }));
  }, []);

  // This keeps its identity during playback, so that the header and the chips do not render.
  const { updateClock } = playback;
  const huddle = useMemo(
    (): HuddleState => ({
      play,
      optionId,
      isMirrored,
      focus,
      toggleFollowing,
      selectPlay(nextPlay): void {
        setStoredPlay(nextPlay);
        setChosenOptionId(null);
        setFocus({
          ...focus,
          followedIndex: findSamePlayer(nextPlay, getFollowedToken(play, focus)),
        });
        updateClock((clock) => seekClock(clock, 0));
      },
      selectOption(nextOptionId): void {
        setChosenOptionId(nextOptionId);
        updateClock((clock) => switchOption(clock, play, timeline, nextOptionId));
      },
      toggleDefence(): void {
        const isDefenderFollowed = getFollowedToken(play, focus)?.kind === 'DEFENCE';
        setFocus({
          followedIndex: isDefenderFollowed ? null : focus.followedIndex,
          isDefenceHidden: !focus.isDefenceHidden,
        });
      },
      toggleMirror: (): void => setIsMirrored(!isMirrored),
    }),
    [focus, isMirrored, optionId, play, timeline, toggleFollowing, updateClock],
  );
  return { huddle, playback };
}
