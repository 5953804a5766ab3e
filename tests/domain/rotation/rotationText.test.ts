import { describe, expect, it } from 'vitest';

import { formatMinutes } from '@/domain/rotation/minutes';
import { formatRotationText } from '@/domain/rotation/rotationText';
import { buildSquad } from '@/tests/support/builders';
import { buildPlannedGame } from '@/tests/support/gameBuilders';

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
