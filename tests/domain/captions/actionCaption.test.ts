import { expect, it } from 'vitest';

import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { describeAction, describeBlockedReason } from '@/domain/captions/actionCaption';
import type { CourtPosition } from '@/domain/starterPlays/courtPositions';
import { buildHornsPlay, buildPressBreak } from '@/tests/support/teachingPlays';

it.each<[CourtPosition, string]>([
  ['basket', '2 cuts to the basket'],
  ['key', '2 cuts into the key'],
  ['right block', '2 cuts to the right block'],
  ['right short corner', '2 cuts to the right short corner'],
  ['right corner', '2 cuts to the right corner'],
  ['left wing', '2 cuts to the left wing'],
  ['left elbow', '2 cuts to the left elbow'],
  ['high post', '2 cuts to the high post'],
  ['left slot', '2 cuts to the top left'],
  ['half court', '2 runs to half court'],
  ['left sideline inbound', '2 runs out of bounds'],
])('names the area of a cut to %s', (position, expected) => {
  const play = buildHornsPlay({
    players: { 1: 'top', 2: 'left corner' },
    scenes: [{ actions: [[2, 'cuts to', position]] }],
  });

  expect(describeAction(play, 0, 0)).toBe(expected);
});

it.each<[CourtPosition, string]>([
  ['left of the basket', '1 shoots a lay-up'],
  ['right elbow', '1 shoots from the right elbow'],
  [[1.5, 6.7], '1 shoots a three'],
  ['top', '1 shoots a three'],
])('names a shot from %s', (position, expected) => {
  const play = buildHornsPlay({
    players: { 1: position },
    scenes: [{ actions: [[1, 'shoots', 'the ball']] }],
  });

  expect(describeAction(play, 0, 0)).toBe(expected);
});

it('calls a screen a flare when the cutter goes away from the ball along the arc', () => {
  const play = buildHornsPlay({
    players: { 1: 'right wing', 2: 'top', 3: 'left elbow' },
    scenes: [
      {
        actions: [
          [3, 'screens for', 2],
          [2, 'cuts to', 'left wing'],
        ],
      },
    ],
  });

  expect(describeAction(play, 0, 0)).toBe('3 sets a flare screen for 2');
});

it('calls a pass from out of bounds an inbound', () => {
  expect(describeAction(buildPressBreak(), 0, 1)).toBe('4 inbounds to 1');
});

it('names the half that a full-court play starts in as the back court', () => {
  expect(describeAction(buildPressBreak(), 0, 0)).toBe(
    '1 runs to the right side of the back court',
  );
});

const blockedPlay = buildHornsPlay({ scenes: [{ actions: [[2, 'passes to', 3]] }] });

it('describes a blocked action as it was drawn', () => {
  expect(describeAction(blockedPlay, 0, 0)).toBe('2 passes to 3');
});

it('says why an action is blocked', () => {
  const [action] = getResolvedScene(blockedPlay, 0).actions;

  expect(describeBlockedReason(action)).toBe("2 doesn't have the ball here");
});
