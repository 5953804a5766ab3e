import { expect, it } from 'vitest';

import { getDistance } from '@/domain/geometry/points';
import { getNearestApproach } from '@/domain/geometry/polylines';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import {
  getFinalHolder,
  getScheduledAction,
  listActionSummaries,
} from '@/tests/support/actionQueries';
import { BASKETBALL_SETS, drawSet, type SetName } from '@/tests/support/basketballSets';

const PICK_AND_ROLL = '5 screen 1, 1 dribble, 5 cut, 1 pass 5';
const PIN_DOWN = '4 screen 2, 2 cut, 1 pass 2';
const FLEX = '1 pass 2, 5 screen 3, 3 cut, 1 screen 5, 5 cut, 2 pass 5';

// prettier-ignore
const EXPECTATIONS: [name: SetName, actions: string, finalHolder: string | null][] = [
  ['give-and-go', '1 pass 2, 1 cut, 2 pass 1, 1 shot', null],
  ['pass, cut and fill', '1 pass 2, 1 cut, 3 cut, 4 cut, 1 cut', '2'],
  ['backdoor', '2 cut, 2 cut, 1 pass 2, 2 shot', null],
  ['pick-and-roll', PICK_AND_ROLL, '5'],
  ['pick-and-roll, roll drawn first', PICK_AND_ROLL, '5'],
  ['pin-down', PIN_DOWN, '2'],
  ['pin-down, cut drawn first', PIN_DOWN, '2'],
  ['Spain', '5 screen 1, 1 dribble, 4 screen 5, 5 cut, 4 cut, 1 pass 4, 4 shot', null],
  ['Chicago', '1 screen 2, 2 cut, 5 hand-off 2, 2 dribble, 5 cut', '2'],
  ['elevator', '4 screen 2, 5 screen 2, 2 cut, 1 pass 2, 2 shot', null],
  ['stagger', '4 screen 2, 5 screen 2, 2 cut, 1 pass 2', '2'],
  ['screen-the-screener', '2 screen 5, 5 cut, 4 screen 2, 2 cut, 1 pass 2', '2'],
  ['Flex from the right', FLEX, '5'],
  ['Flex from the left', FLEX, '5'],
  ['three-man weave', '2 cut, 1 pass 2, 1 cut, 3 cut, 2 pass 3, 2 cut, 1 cut, 3 pass 1, 1 shot', null],
  ['shot and rebound', '1 shot, 5 cut ball, 5 pass 2', '2'],
];

it.each(EXPECTATIONS)('reads who does what in %s', (name, expectedActions) => {
  expect(listActionSummaries(drawSet(name)).join(', ')).toBe(expectedActions);
});

it.each(EXPECTATIONS)(
  'leaves the ball with the right player after %s',
  (name, _actions, expectedHolder) => {
    expect(getFinalHolder(drawSet(name))).toBe(expectedHolder);
  },
);

it.each<[SetName, string, string]>([
  ['pick-and-roll', '1 dribble', '5 screen 1'],
  ['pick-and-roll, roll drawn first', '1 dribble', '5 screen 1'],
  ['pin-down', '2 cut', '4 screen 2'],
  ['pin-down, cut drawn first', '2 cut', '4 screen 2'],
  ['Spain', '5 cut', '4 screen 5'],
  ['Chicago', '2 cut', '1 screen 2'],
  ['Chicago', '2 dribble', '5 hand-off 2'],
  ['elevator', '2 cut', '4 screen 2'],
  ['elevator', '2 cut', '5 screen 2'],
  ['stagger', '2 cut', '4 screen 2'],
  ['stagger', '2 cut', '5 screen 2'],
  ['screen-the-screener', '2 cut', '4 screen 2'],
  ['Flex from the right', '5 cut', '1 screen 5'],
  ['Flex from the left', '3 cut', '5 screen 3'],
])('in %s, starts "%s" just as "%s" ends', (name, laterSummary, earlierSummary) => {
  const play = drawSet(name);

  expect(getScheduledAction(play, laterSummary).startMs).toBe(
    getScheduledAction(play, earlierSummary).endMs,
  );
});

it.each<[SetName, string, string]>([
  ['pick-and-roll', '5 cut', '1 dribble'],
  ['pick-and-roll, roll drawn first', '5 cut', '1 dribble'],
  ['Spain', '5 cut', '1 dribble'],
  ['Spain', '4 cut', '5 cut'],
  ['Chicago', '5 cut', '2 dribble'],
  ['screen-the-screener', '2 cut', '5 cut'],
  ['Flex from the right', '5 cut', '3 cut'],
  ['Flex from the left', '5 cut', '3 cut'],
])(
  'in %s, holds the screen before "%s" until "%s" is past it',
  (name, departureSummary, runSummary) => {
    const play = drawSet(name);
    const departure = getScheduledAction(play, departureSummary);
    const { path, actorIndex } = getScheduledAction(play, runSummary).action;

    const runner = sampleTimeline(buildTimeline(play), departure.startMs)[actorIndex];

    const screenPathLength = getNearestApproach(path, departure.action.path[0]).pathLength;
    expect(getNearestApproach(path, runner).pathLength - screenPathLength).toBeGreaterThan(0.49);
  },
);

it.each<[SetName, string]>([
  ['give-and-go', '2 pass 1'],
  ['backdoor', '1 pass 2'],
  ['pick-and-roll', '1 pass 5'],
  ['stagger', '1 pass 2'],
  ['three-man weave', '2 pass 3'],
  ['three-man weave', '3 pass 1'],
])('in %s, throws "%s" while the receiver is still running', (name, passSummary) => {
  const play = drawSet(name);
  const { action, startMs } = getScheduledAction(play, passSummary);

  const receiver = sampleTimeline(buildTimeline(play), startMs)[action.receiverIndex];

  expect(getDistance(receiver, action.aim)).toBeGreaterThan(0.3);
});

it('in pass, cut and fill, starts the cut 0.1 s after the release', () => {
  expect(getScheduledAction(drawSet('pass, cut and fill'), '1 cut').startMs).toBe(100);
});

it('in shot and rebound, collects the ball after it has reached the ring', () => {
  const play = drawSet('shot and rebound');

  expect(getScheduledAction(play, '5 cut ball').endMs).toBeGreaterThanOrEqual(
    getScheduledAction(play, '1 shot').endMs,
  );
});

it.each<SetName>(['Spain', 'Chicago'])('draws %s in at most 7 gestures with Auto', (name) => {
  const { strokes } = BASKETBALL_SETS[name];
  const correctionCount = strokes.filter(([toolId]) => toolId !== 'AUTO').length;

  expect(strokes.length + correctionCount).toBeLessThanOrEqual(7);
});
