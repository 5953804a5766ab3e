import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const ZONE_PLAYS: StarterPlayScript[] = [
  {
    id: 'zone-overload', name: 'Zone overload',
    format: 'FIVE', category: 'zone', level: 'beginner',
    summary: 'Puts four attackers on the side of a 2-3 zone that has three defenders.',
    coachingPoints: [
      '3 runs the baseline behind the zone.',
      'Pass faster than the zone can slide.',
      'If the low defender goes out to the corner, 5 is open.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left elbow', 5: 'right block' },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [3, 'cuts to', 'right corner', { via: [[1.6, -2.6], [0.9, 2.6]] }],
        [4, 'cuts to', 'right elbow'],
        [2, 'passes to', 3],
      ] },
    ],
    options: [
      { name: 'Corner three', scenes: [{ actions: [
        [3, 'shoots', 'the ball'],
      ] }] },
      { name: 'Post', scenes: [{ actions: [
        [3, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'zone-high-low', name: 'Zone high-low',
    format: 'FIVE', category: 'zone', level: 'beginner',
    summary: 'Draws the middle defender of a 2-3 zone up to the foul line and passes behind them.',
    coachingPoints: [
      '4 flashes into the gap from behind the zone.',
      '4 turns to face the basket on the catch.',
      '5 steps in as the middle defender steps up.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left block', 5: 'right short corner' },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'cuts to', [5.7, 0.6]],
        [2, 'passes to', 4],
      ] },
      { actions: [
        [5, 'cuts to', [1.7, 1.2]],
        [4, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'short-corner', name: 'Short corner',
    format: 'FIVE', category: 'zone', level: 'intermediate',
    summary: 'Gets the ball behind a 2-3 zone, so every defender has to turn round.',
    coachingPoints: [
      '5 catches with heels near the baseline, facing the court.',
      '4 dives the moment that 5 catches.',
      '3 slides into the view of 5 for the long pass.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'high post', 5: 'right block' },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [5, 'cuts to', 'right short corner'],
        [2, 'passes to', 5],
      ] },
    ],
    options: [
      { name: 'Dive', scenes: [{ actions: [
        [4, 'cuts to', [2.8, 0.8]],
        [5, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
      { name: 'Skip', scenes: [{ actions: [
        [4, 'cuts to', [2.8, 0.8]],
        [3, 'cuts to', [8, -4]],
        [5, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'zone-ball-screen', name: 'Screen the top of the zone',
    format: 'FIVE', category: 'zone', level: 'intermediate',
    summary: 'Takes one top defender out with a screen, leaving two attackers against one.',
    coachingPoints: [
      '4 screens the outside of the top defender.',
      '1 drives at the gap until the other top defender stops the ball.',
      '3 is ready to shoot, or to pass on if the low defender comes up.',
    ],
    players: { 1: [8.4, 4], 2: 'right corner', 3: 'left wing', 4: 'high post', 5: 'left short corner' },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [4, 'screens for', 1, { at: [7.8, 2.3] }],
        [1, 'dribbles to', [6.6, -1], { via: [[9.2, 2.2], [8.5, 0.2]] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'zone-skip-pass', name: 'Pin-in and skip',
    format: 'FIVE', category: 'zone', level: 'intermediate',
    summary: 'Pulls the zone to one side, then screens its back defender for a shot on the other.',
    coachingPoints: [
      '2 holds the ball long enough for the zone to shift.',
      '4 screens the last defender on the far side.',
      'Throw the skip pass overhead with two hands.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left elbow', 5: 'right block' },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'screens for', 3, { at: [3.2, -4.8] }],
        [3, 'cuts to', 'left corner', { via: [[3.6, -6.5]] }],
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'gaps-against-1-3-1', name: '2-1-2 against a 1-3-1',
    format: 'FIVE', category: 'zone', level: 'intermediate',
    summary: 'Stands in the gaps of a 1-3-1 zone and attacks from the corner.',
    coachingPoints: [
      'Two guards split the one defender at the top.',
      'The corner pass pulls the baseline defender away from the basket.',
      '5 dives into the space that this leaves.',
    ],
    players: { 1: 'right slot', 2: 'left slot', 3: 'right corner', 4: 'left corner', 5: [5.9, -1.2] },
    ballHolders: [2],
    defence: '1-3-1',
    scenes: [
      { actions: [
        [2, 'passes to', 1],
        [1, 'passes to', 3],
        [5, 'cuts to', [2.4, 1.4]],
        [3, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'baseline-runner', name: 'Baseline runner',
    format: 'FIVE', category: 'zone', level: 'beginner',
    summary: 'Sends a shooter from corner to corner, where a 3-2 zone is thinnest.',
    coachingPoints: [
      '2 starts running as the ball is swung.',
      '5 screens the low defender who would chase to the corner.',
    ],
    players: { 1: 'top', 2: 'left corner', 3: 'right wing', 4: 'left wing', 5: 'right mid post' },
    ballHolders: [4],
    defence: '3-2',
    scenes: [
      { actions: [
        [4, 'passes to', 1],
        [5, 'screens for', 2, { at: [2.3, 3.4] }],
        [2, 'cuts to', 'right corner', { via: [[0.8, -2.4], [0.9, 3.2]] }],
        [1, 'passes to', 3],
      ] },
      { actions: [
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
