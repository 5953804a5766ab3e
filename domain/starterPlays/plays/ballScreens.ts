import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const BALL_SCREEN_PLAYS: StarterPlayScript[] = [
  {
    id: 'horns', name: 'Horns', format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Gives your point guard a ball screen with one big rolling and the other lifting.',
    coachingPoints: [
      '1 waits until the screen is set, then goes shoulder to shoulder.',
      '5 rolls as 4 lifts, so one defender cannot guard both.',
      '2 and 3 stay deep in the corners.',
    ],
    players: { 1: 'top', 2: 'left corner', 3: 'right corner', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [1],
    scenes: [{ actions: [
      [5, 'screens for', 1, { at: [8.4, 1.2] }],
      [1, 'dribbles to', [6.6, 4.4], { via: [[9.3, 2.2]] }],
      [5, 'cuts to', 'right of the basket'],
      [4, 'cuts to', [9.2, -1]],
    ] }],
    options: [
      { name: 'Hit the roll', scenes: [{ actions: [[1, 'passes to', 5], [5, 'shoots', 'the ball']] }] },
      { name: 'Throw back', scenes: [{ actions: [[1, 'passes to', 4], [4, 'shoots', 'the ball']] }] },
    ],
  },
];
