import { describe, expect, it } from 'vitest';

import { formatCaption } from '@/domain/captions/caption';
import { describeJob } from '@/domain/captions/jobCaption';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import { setDefence, setSwitching } from '@/domain/play/defenceEdits';
import type { Play } from '@/domain/schemas/play';
import { drawSet, type SetName } from '@/tests/support/basketballSets';
import { buildHornsPlay } from '@/tests/support/teachingPlays';

function getJobText(play: Play, symbol: string, sceneIndex = 0) {
  const tokenIndex = play.scenes[0].tokens.findIndex((token) => getTokenSymbol(token) === symbol);
  return formatCaption(describeJob(play, sceneIndex, tokenIndex));
}

describe('an attacker', () => {
  it.each<[SetName, string, string]>([
    ['Spain', '4', 'Set a back screen for 5. Then pop to the top and catch from 1. Shoot a three.'],
    ['Spain', '5', "Set a ball screen for 1. Then use 4's screen and roll to the basket."],
    [
      'Chicago',
      '2',
      "Use 1's screen and cut to the right wing. Then take the hand-off from 5 and drive into the key.",
    ],
    [
      'elevator',
      '2',
      'Use the screens from 4 and 5 and cut to the top. Then catch from 1 and shoot a three.',
    ],
    ['elevator', '4', 'Screen for 2 at the high post.'],
    [
      'pass, cut and fill',
      '1',
      'Pass to 2. Then cut to the basket and continue to the left corner.',
    ],
    ['give-and-go', '2', 'Stay on the right wing and catch from 1. Then pass to 1.'],
  ])('in %s, %s is given only their own part', (name, symbol, expected) => {
    expect(getJobText(drawSet(name), symbol)).toBe(expected);
  });

  it('is told where to stay if they have no action', () => {
    expect(getJobText(drawSet('Spain'), '2')).toBe('Stay in the left corner.');
  });

  const twoScenePlay = buildHornsPlay({
    scenes: [{ actions: [[5, 'screens for', 1]] }, { actions: [[1, 'dribbles to', 'right wing']] }],
  });

  it('waits for a screen that they do not use in the scene', () => {
    expect(getJobText(twoScenePlay, '1')).toBe("Hold the ball at the top and wait for 5's screen.");
  });

  it('uses a screen that was set in the previous scene', () => {
    expect(getJobText(twoScenePlay, '1', 1)).toBe("Use 5's screen and dribble to the right wing.");
  });
});

describe('a defender', () => {
  const manPlay = setDefence(drawSet('pin-down'), 'man');

  it('is told whom to guard', () => {
    expect(getJobText(manPlay, 'x3')).toBe('Guard 3.');
  });

  it('helps once their attacker has passed', () => {
    expect(getJobText(manPlay, 'x1')).toBe(
      'Guard 1, who has the ball. Then drop off to help after the pass.',
    );
  });

  it('fights through a screen and closes out', () => {
    expect(getJobText(manPlay, 'x2')).toBe(
      "Guard 2. Then fight through 4's screen. Close out as 2 catches.",
    );
  });

  it('switches on a screen if the defence does', () => {
    expect(getJobText(setSwitching(manPlay, true), 'x2')).toBe('Guard 2. Then switch onto 4.');
  });

  const zonePlay = setDefence(
    buildHornsPlay({ scenes: [{ actions: [[1, 'passes to', 3]] }] }),
    '2-3',
  );

  it('is told their part of a zone, and how it shifts', () => {
    expect(getJobText(zonePlay, 'x5')).toBe(
      'Cover the basket. Then shift to the right block as 3 catches.',
    );
  });

  it('takes the ball when it comes into their part of a zone', () => {
    expect(getJobText(zonePlay, 'x4')).toMatch(/Then guard the ball as 3 catches\.$/);
  });
});
