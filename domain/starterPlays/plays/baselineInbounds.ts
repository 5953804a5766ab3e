import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const BASELINE_INBOUNDS: StarterPlayScript[] = [
  {
    id: 'box-inbound', name: 'Box inbound',
    format: 'FIVE', category: 'inbounds', level: 'beginner',
    summary: 'Gives the inbounder three looks from one set of screens.',
    coachingPoints: [
      'Everyone moves when the inbounder slaps the ball.',
      'Look at the basket first, then the corner, then the safe pass.',
      'Screeners turn to face the ball afterwards.',
    ],
    players: { 1: [2.4, -2.7], 2: [2.4, 2.7], 3: 'right baseline inbound', 4: [6.2, -2.7], 5: [6.2, 2.7] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [1, 'screens for', 4, { at: [4.8, -2.5] }],
        [4, 'cuts to', [2.8, 0.8], { via: [[5.4, -1]] }],
        [5, 'screens for', 2, { at: [3.1, 4] }],
        [2, 'cuts to', 'right corner', { via: [[1.7, 4.4]] }],
        [1, 'cuts to', [8.8, 0.6]],
      ] },
    ],
    options: [
      { name: 'Lay-up', scenes: [{ actions: [
        [3, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
      { name: 'Corner', scenes: [{ actions: [
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
      { name: 'Safety', scenes: [{ actions: [
        [3, 'passes to', 1],
        [3, 'cuts to', 'left short corner', { via: [[0.9, 0]] }],
      ] }] },
    ],
  },
  {
    id: 'box-cross', name: 'Box cross',
    format: 'FIVE', category: 'inbounds', level: 'beginner',
    summary: 'Uses a screen across the key to get a big the ball beside the basket.',
    coachingPoints: [
      '5 waits for the screen, then cuts over it to the front of the ring.',
      'If the defenders switch, 4 turns and is open under the basket.',
      '1 gets out high as the safe pass.',
    ],
    players: { 1: 'right elbow', 2: 'left elbow', 3: 'right baseline inbound', 4: [2.6, 2.9], 5: 'left block' },
    ballHolders: [3],
    scenes: [
      { actions: [
        [4, 'screens for', 5, { at: [2.6, -1.3] }],
        [1, 'cuts to', [8.8, 4.4]],
        [2, 'cuts to', 'left wing'],
        [5, 'cuts to', [3.4, 1], { via: [[4, -1.5]] }],
        [3, 'passes to', 5],
      ] },
    ],
  },
  {
    id: 'stack-inbound', name: 'Stack inbound',
    format: 'FIVE', category: 'inbounds', level: 'beginner',
    summary: 'Gets the ball in safely by breaking four ways from one line.',
    coachingPoints: [
      'Stand close, so no defender fits in the line.',
      'The first two go opposite ways, and the third steps into the gap.',
      '1 goes back as the safe pass.',
    ],
    players: { 1: [7.2, 2.8], 2: [3.3, 2.8], 3: 'right baseline inbound', 4: [4.6, 2.8], 5: [5.9, 2.8] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [2, 'cuts to', 'right corner'],
        [4, 'cuts to', 'left block'],
        [1, 'cuts to', [10.4, 4]],
        [5, 'cuts to', [2.2, 1.4], { via: [[4.8, 1.4]], timing: 'AFTER_PREVIOUS' }],
        [3, 'passes to', 5],
      ] },
    ],
  },
  {
    id: 'line-inbound', name: 'Line inbound',
    format: 'FIVE', category: 'inbounds', level: 'beginner',
    summary: 'Starts four players across the foul line, so the whole key is free to cut into.',
    coachingPoints: [
      'The outside players sprint to the corners and take their defenders along.',
      '4 curls tightly round 5.',
    ],
    players: { 1: [5.9, -5.2], 2: [5.9, 5.2], 3: 'right baseline inbound', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [3],
    scenes: [
      { actions: [
        [2, 'cuts to', 'right corner'],
        [1, 'cuts to', 'left corner'],
        [5, 'screens for', 4, { at: [5.7, -1.1] }],
        [4, 'cuts to', [2.3, 1.3], { via: [[7.1, -1.2], [6.2, 0.6]] }],
        [3, 'passes to', 4],
      ] },
    ],
  },
  {
    id: 'four-low-inbound', name: '4-low inbound',
    format: 'FIVE', category: 'inbounds', level: 'intermediate',
    summary: 'Enters the ball high, then brings the inbounder off a screen for a three on the far side.',
    coachingPoints: [
      '5 backs out for a high pass that only they can reach.',
      'The inbounder is often forgotten, so 3 steps in at once.',
      '4 screens the defender of 3 at the edge of the key.',
    ],
    players: { 1: 'left corner', 2: 'right corner', 3: 'right baseline inbound', 4: [2.2, -3.4], 5: [2.2, 2.6] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [1, 'cuts to', [8, -4], { via: [[5, -6.2]] }],
        [4, 'screens for', 3, { at: [2, -2.5] }],
        [5, 'cuts to', [8.2, 3.2], { via: [[5.4, 2]] }],
        [3, 'passes to', 5],
      ] },
      { actions: [
        [5, 'passes to', 1],
        [3, 'cuts to', [3.4, -6.95], { via: [[0.6, 0.6], [0.8, -3.4]] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'flex-inbound', name: 'Flex inbound',
    format: 'FIVE', category: 'inbounds', level: 'intermediate',
    summary: 'Flows from the throw-in into a baseline screen for the inbounder.',
    coachingPoints: [
      'Swing the ball quickly, without a dribble.',
      '3 steps in wide, then cuts off 5 as the ball crosses the top.',
    ],
    players: { 1: [6.2, -2.7], 2: 'right block', 3: 'right baseline inbound', 4: 'left block', 5: [6.2, 2.7] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [5, 'screens for', 2, { at: [4, 3.3] }],
        [2, 'cuts to', [5.4, 6.4], { via: [[3, 4.2]] }],
        [4, 'cuts to', 'left corner'],
        [1, 'cuts to', [9, -1]],
        [3, 'passes to', 2],
      ] },
      { actions: [
        [3, 'cuts to', [1.4, 6.2]],
        [2, 'passes to', 1],
        [5, 'screens for', 3, { at: [2.2, 4.3] }],
      ] },
      { actions: [
        [3, 'cuts to', [2.8, 0.6], { via: [[0.9, 3.8]] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'screen-the-screener-inbound', name: 'Screen-the-screener inbound',
    format: 'FIVE', category: 'inbounds', level: 'intermediate',
    summary: 'Frees a shooter whose defender has just helped at the basket.',
    coachingPoints: [
      '2 sets a real screen: that is what gets 2 open.',
      '5 arrives as 4 goes past.',
      '3 looks at 4 first.',
    ],
    players: { 1: [8.6, -3.6], 2: 'right block', 3: 'right baseline inbound', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [3],
    scenes: [
      { durationMs: 1200, actions: [
        [2, 'screens for', 4, { at: [4.8, -1.3] }],
        [4, 'cuts to', [2.8, -0.6], { via: [[4.2, -2.6]] }],
        [5, 'screens for', 2, { at: [5.9, 0] }],
        [2, 'cuts to', [7.4, 5], { via: [[6.6, -1.2], [7.5, 1]] }],
      ] },
    ],
    options: [
      { name: 'Lay-up', scenes: [{ actions: [
        [3, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
      { name: 'Three', scenes: [{ actions: [
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'elevator-inbound', name: 'Elevator inbound',
    format: 'FIVE', category: 'inbounds', level: 'advanced',
    summary: 'Gets a three from the wing straight from a baseline throw-in.',
    coachingPoints: [
      '2 walks the defender under the basket, then sprints between the screeners.',
      '4 and 5 must be still before the defender arrives.',
    ],
    players: { 1: 'left slot', 2: 'left block', 3: 'right baseline inbound', 4: [2, 4.6], 5: [6.6, 1.6] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [3.7, 3.6] }],
        [5, 'screens for', 2, { at: [5.5, 2.5] }],
        [2, 'cuts to', 'right wing', { via: [[3, 0.4]] }],
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
