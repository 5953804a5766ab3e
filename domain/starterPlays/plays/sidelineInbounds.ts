import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const SIDELINE_INBOUNDS: StarterPlayScript[] = [
  {
    id: 'sideline-stack', name: 'Sideline stack',
    format: 'FIVE', category: 'inbounds', level: 'beginner',
    summary: 'Gets the ball to your point guard from the sideline against tight defence.',
    coachingPoints: [
      'Break on the slap of the ball, each in a different direction.',
      '1 comes off 5 towards half court, where there is most room.',
    ],
    players: { 1: [8.3, 0.6], 2: [8.3, 5.1], 3: 'right sideline inbound', 4: [8.3, 3.8], 5: [8.3, 2.5] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [2, 'cuts to', 'right corner'],
        [4, 'cuts to', 'right of the basket'],
        [5, 'screens for', 1, { at: [8.5, 2.4] }],
        [1, 'cuts to', [11.6, 4.6], { via: [[9.7, 1.8]] }],
        [3, 'passes to', 1],
      ] },
    ],
  },
  {
    id: 'sideline-zipper', name: 'Sideline zipper',
    format: 'FIVE', category: 'inbounds', level: 'intermediate',
    summary: 'Enters the ball at the top and goes straight into a pick-and-roll.',
    coachingPoints: [
      '1 runs straight up the side of the key.',
      '4 is on the way while the pass is in the air.',
      '3 steps in to the wing for the pass back.',
    ],
    players: { 1: 'right block', 2: 'left corner', 3: 'right sideline inbound', 4: 'left elbow', 5: [6.6, 3.2] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [4.1, 3] }],
        [1, 'cuts to', [9.4, 1.4], { via: [[4, 1.7]] }],
        [3, 'passes to', 1],
        [3, 'cuts to', [5, 6.5]],
        [4, 'screens for', 1, { at: [8.4, 0.2] }],
      ] },
      { actions: [
        [1, 'dribbles to', [5.6, -3.8], { via: [[9.5, -0.9]] }],
        [4, 'cuts to', [2.8, -0.4]],
        [1, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'sideline-back-screen', name: 'Sideline back screen',
    format: 'FIVE', category: 'inbounds', level: 'intermediate',
    summary: 'Scores with the inbounder, whose defender relaxes after the pass.',
    coachingPoints: [
      '3 steps in slowly, then sprints.',
      '2 and 4 stay on the far side, so there is no help at the basket.',
      '1 leads 3 with the pass.',
    ],
    players: { 1: 'high post', 2: 'left corner', 3: 'right sideline inbound', 4: 'left wing', 5: [3.6, 2.8] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [1, 'cuts to', [10, 2]],
        [3, 'passes to', 1],
        [3, 'cuts to', [6.8, 6.2]],
        [5, 'screens for', 3, { at: [5.8, 4.9] }],
      ] },
      { actions: [
        [3, 'cuts to', 'right of the basket', { via: [[4.8, 5.8]] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'last-shot-three', name: 'Last-shot three',
    format: 'FIVE', category: 'inbounds', level: 'advanced',
    summary: 'Gets your best shooter a three straight from the throw-in, with two seconds left.',
    coachingPoints: [
      'The clock starts on the catch, so there is time to wait for both screens.',
      '1 calls for the ball in the corner, and is the second choice.',
      '2 turns to the basket as the pass arrives, and does not dribble.',
    ],
    players: { 1: 'right corner', 2: 'left short corner', 3: 'right sideline inbound', 4: [5, -1], 5: [6.2, 1.8] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [3.4, -3.3] }],
        [5, 'screens for', 2, { at: [6.8, -1.7] }],
        [2, 'cuts to', [9.2, 0.8], { via: [[4, -4.6], [7.6, -2.8]] }],
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
