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
    players: { 1: [8.3, 1.2], 2: [8.3, 5.1], 3: 'right sideline inbound', 4: [8.3, 3.8], 5: [8.3, 2.5] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [2, 'cuts to', 'right corner'],
        [4, 'cuts to', 'right of the basket'],
        [5, 'screens for', 1, { at: [8.5, 2.4] }],
        [1, 'cuts to', [11.6, 4.6], { via: [[9.8, 1.8]] }],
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
      '3 steps in to the corner.',
    ],
    players: { 1: 'right block', 2: 'left corner', 3: 'right sideline inbound', 4: 'left elbow', 5: [6.2, 3] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [4.1, 3] }],
        [1, 'cuts to', [9.4, 1.4], { via: [[4, 1.7]] }],
        [3, 'passes to', 1],
        [3, 'cuts to', 'right corner', { via: [[5.4, 7]] }],
      ] },
      { actions: [
        [4, 'screens for', 1, { at: [8.4, 0.2] }],
        [1, 'dribbles to', [6.6, -3.8], { via: [[9.5, -0.9]] }],
        [4, 'cuts to', 'left of the basket'],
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
    players: { 1: 'high post', 2: 'left corner', 3: 'right sideline inbound', 4: 'left wing', 5: 'right mid post' },
    ballHolders: [3],
    scenes: [
      { actions: [
        [1, 'cuts to', [10, 2]],
        [3, 'passes to', 1],
        [5, 'screens for', 3, { at: [6.8, 5.2] }],
      ] },
      { actions: [
        [3, 'cuts to', 'right of the basket', { via: [[6, 6.3], [3.6, 3.8]] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'last-shot-three', name: 'Last-shot three',
    format: 'FIVE', category: 'inbounds', level: 'advanced',
    summary: 'Gets the inbounder a three with about four seconds left.',
    coachingPoints: [
      'Make your best shooter the inbounder.',
      '5 meets the pass and holds the ball out for the hand-off.',
      '2 takes one dribble and shoots behind 5.',
    ],
    players: { 1: 'left wing', 2: 'right sideline inbound', 3: 'left corner', 4: 'left block', 5: 'right mid post' },
    ballHolders: [2],
    scenes: [
      { actions: [
        [5, 'cuts to', [7.4, 4.4]],
        [2, 'passes to', 5],
        [2, 'cuts to', [8.4, 4.9]],
        [5, 'hands off to', 2],
      ] },
      { actions: [
        [2, 'dribbles to', [8.8, 2.8]],
        [4, 'cuts to', 'left of the basket'],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
