import { describe, expect, it } from 'vitest';

import { formatRotationText } from '@/domain/game/rotationText';
import { formatMinutes } from '@/domain/rotation/minutes';
import { buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, buildPlayerRanges } from '@/tests/support/gameBuilders';

const squad = buildSquad({ playerNames: ['Sam Lee', 'Sam Cole', 'Zoë Laurent', '李明'] });

describe('formatRotationText', () => {
  it('lists the game, each lineup and the minutes', () => {
    const lineups = [
      [3, 2, 1],
      [4, 1, 2],
    ];
    const game = buildPlannedGame(squad, lineups, { format: 'THREE', blockCount: 2 });

    expect(formatRotationText(game, squad).split('\n')).toEqual([
      'Riverside U14 vs Northside Hawks',
      'Sat 9 Jan · 3x3 · 1 × 10 min',
      'Subs every 5 min',
      '',
      'P1a: Sam L (1), Sam C (2), Zoë (3)',
      'P1b: Sam L (1), Sam C (2), 李明 (4)',
      '',
      '10 min: Sam L (1), Sam C (2)',
      '5 min: Zoë (3), 李明 (4)',
    ]);
  });

  it.each([
    [[3, 4], 'P1: Zoë (3), 李明 (4) – 1 player short'],
    [[1, 2, 3, 4], '李明 (4) – 1 player too many'],
  ])('marks the wrong count of the lineup %j', (lineup, expected) => {
    const game = buildPlannedGame(squad, [lineup], { format: 'THREE' });

    expect(formatRotationText(game, squad)).toContain(expected);
  });

  it.each([
    [[1, 3], 'from P2'],
    [[0, 1], 'until P2'],
    [[1, 2], 'from P2 until P3'],
    [[2, 2], 'P3 only'],
  ])('describes the range %j as "%s"', (range, expected) => {
    const playerRanges = buildPlayerRanges(squad, { 3: range });
    const game = buildPlannedGame(squad, Array(4).fill([1, 2, 4]), { playerRanges });

    expect(formatRotationText(game, squad).split('\n').at(-1)).toBe(`Zoë (3): ${expected}`);
  });

  it('marks an empty period', () => {
    const game = buildPlannedGame(squad, [[1, 2, 3], []], { format: 'THREE' });

    expect(formatRotationText(game, squad)).toContain('P2: not planned');
  });
});

it.each([
  [20, '20'],
  [7.5, '7:30'],
  [10 / 3, '3:20'],
  [200 / 11, '18:11'],
  [9.999, '10'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
