import { resolvePlay } from '@/domain/actions/resolvePlay';
import { canAct, getTokenPosition } from '@/domain/actions/sceneState';
import { isReactingDefender } from '@/domain/defence/simulateDefenders';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import { getDistance } from '@/domain/geometry/points';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import type { Play, Point } from '@/domain/schemas/play';

// A `symbol` is what a token shows: "2" for an attacker, and "x2" for a defender.

export function getTokenIndex(play: Play, symbol: string) {
  return play.scenes[0].tokens.findIndex((token) => getTokenSymbol(token) === symbol);
}

export function getToken(play: Play, symbol: string, sceneIndex = 0) {
  return play.scenes[sceneIndex].tokens[getTokenIndex(play, symbol)];
}

export function getStart(play: Play, symbol: string, sceneIndex = 0) {
  return getTokenPosition(getToken(play, symbol, sceneIndex));
}

export function listDefenders(play: Play, sceneIndex = 0) {
  return play.scenes[sceneIndex].tokens.filter(({ kind }) => kind === 'DEFENCE');
}

/** Returns the distance from `point` to each defender's start, the nearest first. */
export function listDefenderDistances(play: Play, point: Point, sceneIndex = 0) {
  return listDefenders(play, sceneIndex)
    .map((defender) => getDistance(getTokenPosition(defender), point))
    .sort((first, second) => first - second);
}

/** Returns, for each defender, the number that they guard, "slot n", or null. */
export function listMatchUps(play: Play, sceneIndex = 0) {
  const { tokens } = play.scenes[sceneIndex];
  return listDefenders(play, sceneIndex).map(({ assignment }) => {
    if (!assignment) return null;
    if ('slotIndex' in assignment) return `slot ${assignment.slotIndex}`;
    return tokens.find(({ id }) => id === assignment.attackerId)?.number;
  });
}

export function getPositionAt(play: Play, symbol: string, timeMs: number) {
  return sampleTimeline(buildTimeline(play), timeMs)[getTokenIndex(play, symbol)];
}

export function getDistanceAt(play: Play, first: string, second: string, timeMs: number) {
  return getDistance(getPositionAt(play, first, timeMs), getPositionAt(play, second, timeMs));
}

/** Returns the keyframes of each reacting defender in each scene, with the other players' tracks. */
export function listDefenderMotions(play: Play) {
  const resolvedScenes = resolvePlay(play);
  return buildTimeline(play).scenes.flatMap(({ sceneIndex, tokenTracks, actions, cutMs }) => {
    const resolved = resolvedScenes[sceneIndex];
    return tokenTracks.flatMap(({ timesMs, xValues, yValues }, tokenIndex) => {
      if (!isReactingDefender(resolved, tokenIndex)) return [];
      const visibleTimesMs = timesMs.filter((timeMs) => timeMs !== cutMs);
      return {
        timesMs: visibleTimesMs,
        points: visibleTimesMs.map((_, index): Point => [xValues[index], yValues[index]]),
        actionsEndMs: Math.max(0, ...actions.map(({ endMs }) => endMs)),
        otherTracks: tokenTracks.filter(
          (_, index) => index !== tokenIndex && canAct(resolved.start.tokens[index]),
        ),
      };
    });
  });
}
