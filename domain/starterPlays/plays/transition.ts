import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const TRANSITION_PLAYS: StarterPlayScript[] = [
  {
    id: 'one-four-press-break', name: '1-4 press break',
    format: 'FIVE', category: 'transition', level: 'beginner',
    summary: 'Gives the inbounder four targets against a full-court press, then attacks through the middle.',
    coachingPoints: [
      'Catch away from the corner, and look up before you dribble.',
      'The inbounder steps in behind the ball as the safe pass.',
      'The ball in the middle beats the press.',
    ],
    players: { 1: [22.2, 2], 2: [22.2, 6], 3: [22.2, -6], 4: [28.5, 2.8], 5: [22.2, -2] },
    ballHolders: [4],
    defence: '1-2-1-1',
    scenes: [
      { actions: [
        [2, 'cuts to', [14.6, 6.4]],
        [3, 'cuts to', [14.6, -6.4]],
        [1, 'cuts to', [24.4, 5.2], { via: [[21.4, 3.8]] }],
        [4, 'passes to', 1],
      ] },
      { note: 'As the trap comes, 1 has a pass back and a pass to the middle.', durationMs: 1100, actions: [
        [4, 'cuts to', [26, -1]],
        [5, 'cuts to', [17, -0.4]],
        [2, 'cuts to', [5, 5.8]],
        [3, 'cuts to', [6, -4.6]],
      ] },
      { note: 'Two attackers are behind the press, against one defender.', actions: [
        [1, 'passes to', 5],
        [5, 'passes to', 2],
        [3, 'cuts to', [2, -1.3]],
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'press-break-reversal', name: 'Reversal against a 2-2-1',
    format: 'FIVE', category: 'transition', level: 'intermediate',
    summary: 'Draws a 2-2-1 press to one sideline and goes up the other.',
    coachingPoints: [
      'Always offer three passes: sideline, middle and back.',
      'Do not dribble into the trap at half court.',
      'Attack at once after the ball changes sides.',
    ],
    players: { 1: [24, 1.6], 2: [13, 6.4], 3: [14, -6.6], 4: [28.5, 2.8], 5: [17, 0.6] },
    ballHolders: [4],
    defence: '2-2-1',
    scenes: [
      { note: '1 dribbles just far enough to pull the press to that side.', actions: [
        [1, 'cuts to', [25, 5.4]],
        [4, 'passes to', 1],
        [4, 'cuts to', [24.6, -2.6]],
        [1, 'dribbles to', [21.6, 6.2]],
      ] },
      { note: 'Three quick passes take the ball over half court.', actions: [
        [1, 'passes to', 4],
        [3, 'cuts to', [18, -6.6]],
        [4, 'passes to', 3],
        [5, 'cuts to', [12.4, -2]],
        [3, 'passes to', 5],
      ] },
    ],
  },
  {
    id: 'man-press-break', name: 'Screen and clear',
    format: 'FIVE', category: 'transition', level: 'beginner',
    summary: 'Frees your best dribbler against a man-to-man press, then leaves them room.',
    coachingPoints: [
      '2 screens, then turns to the ball in case of a switch.',
      'Once 1 has the ball, everyone runs ahead, so no second defender can trap.',
    ],
    players: { 1: [22.4, -2.6], 2: [22.4, 2.6], 3: [13, -6], 4: [28.5, 2.8], 5: [13, 6] },
    ballHolders: [4],
    defence: 'man',
    scenes: [
      { actions: [
        [2, 'screens for', 1, { at: [21.9, -1.1] }],
        [1, 'cuts to', [24.4, 4.4], { via: [[23.3, -1]] }],
        [4, 'passes to', 1],
      ] },
      { actions: [
        [2, 'cuts to', 'left wing'],
        [3, 'cuts to', 'left corner'],
        [5, 'cuts to', 'right corner'],
        [4, 'cuts to', [11, -1.6]],
        [1, 'dribbles to', [9.6, 2.7]],
      ] },
    ],
  },
  {
    id: 'primary-break', name: 'Primary break',
    format: 'FIVE', category: 'transition', level: 'beginner',
    summary: 'Turns a rebound into a lay-up by filling three lanes.',
    coachingPoints: [
      '5 turns to the outside and passes at once.',
      '2 and 3 run wide, and cut in at the foul line.',
      '1 takes the middle and stops at the foul line.',
    ],
    players: { 1: [21, 1.6], 2: [19.4, 3], 3: [22, -3.4], 4: [25, -2.4], 5: [25.4, 1.6] },
    ballHolders: [5],
    scenes: [
      { actions: [
        [2, 'cuts to', [17, 6.4]],
        [3, 'cuts to', [18.6, -6.4]],
        [1, 'cuts to', [21, 6]],
        [5, 'passes to', 1],
      ] },
      { note: '4 trails the ball, and 5 stays last in case it is lost.', actions: [
        [1, 'dribbles to', [6.6, 0], { via: [[15, 1.2]] }],
        [2, 'cuts to', [2.8, 1.8], { via: [[7, 5.8]] }],
        [3, 'cuts to', [2.8, -1.8], { via: [[7, -5.8]] }],
        [4, 'cuts to', 'left slot'],
        [5, 'cuts to', [12.4, -0.8], { via: [[20, -0.6]] }],
      ] },
    ],
    options: [
      { name: 'Lay-up', scenes: [{ actions: [
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] }] },
      { name: 'Trailer', scenes: [{ actions: [
        [1, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'secondary-break', name: 'Secondary break',
    format: 'FIVE', category: 'transition', level: 'advanced',
    summary: 'Keeps attacking when the lay-up is not there, by swinging the ball through the trailer.',
    coachingPoints: [
      '5 runs to the block and follows the ball across the key.',
      'Every catch looks inside before passing on.',
      '2 back screens for 4 as soon as 4 has passed.',
    ],
    players: { 1: [12.6, 4.6], 2: [8.4, 6.8], 3: [11.4, -6.2], 4: [13.4, -1], 5: [9, 1] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [2, 'cuts to', [2.6, 7.05]],
        [5, 'cuts to', 'right block'],
        [1, 'dribbles to', [7.4, 5.2]],
        [3, 'cuts to', 'left wing'],
        [4, 'cuts to', 'top'],
      ] },
      { actions: [
        [1, 'passes to', 4],
        [5, 'cuts to', 'left block'],
        [4, 'passes to', 3],
        [2, 'screens for', 4, { at: [7.6, 0.4] }],
      ] },
      { actions: [
        [4, 'cuts to', 'right of the basket', { via: [[7.6, -0.9], [5, -0.4]] }],
        [3, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'double-drag', name: 'Double drag',
    format: 'FIVE', category: 'transition', level: 'intermediate',
    summary: 'Has both trailing bigs screen for the ball before the defence is organised.',
    coachingPoints: [
      'The first screener pops and the second rolls.',
      '2 and 3 run to the corners first.',
      '1 comes off both screens looking to turn the corner.',
    ],
    players: { 1: [9.4, 5.6], 2: 'right corner', 3: 'left corner', 4: [12.6, 2.6], 5: [12.6, 0] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [4, 'screens for', 1, { at: [8.4, 3.8] }],
        [5, 'screens for', 1, { at: [8.6, 1.4] }],
        [1, 'dribbles to', [5.4, -3.2], { via: [[9.8, 2.6], [9.4, -0.4]] }],
        [5, 'cuts to', 'right of the basket'],
        [4, 'cuts to', 'right wing'],
      ] },
    ],
    options: [
      { name: 'Roll', scenes: [{ actions: [
        [1, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
      { name: 'Pop', scenes: [{ actions: [
        [1, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
    ],
  },
];
