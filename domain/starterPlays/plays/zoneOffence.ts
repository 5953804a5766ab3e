import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const ZONE_PLAYS: StarterPlayScript[] = [
  {
    id: 'zone-overload', name: 'Zone overload',
    format: 'FIVE', category: 'zone', level: 'beginner',
    summary: 'Puts four attackers on the side of a 2-3 zone that has three defenders.',
    coachingPoints: [
      '3 runs the baseline behind the zone.',
      '4 and 5 each keep a defender busy, so nobody is free to go out early.',
      'If the shot is not there, 3 looks at 5, then at 4.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left short corner', 4: 'left elbow', 5: [2.5, 3.9] },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [3, 'cuts to', [2, 7.05], { via: [[0.6, 0], [0.8, 4]] }],
        [4, 'cuts to', 'right elbow'],
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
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
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left mid post', 5: [0.9, 4.2] },
    ballHolders: [2],
    defence: '2-3',
    scenes: [
      { actions: [
        [4, 'cuts to', [5.6, -0.4]],
        [2, 'passes to', 4],
        [5, 'cuts to', [1.6, 1.1]],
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
    players: { 1: [9.2, 1.4], 2: [4.6, 6.7], 3: [4, -6.8], 4: [5.9, -1.2], 5: [0.9, -2.8] },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [5, 'cuts to', [0.9, 3.8]],
        [4, 'cuts to', 'right elbow'],
      ] },
    ],
    options: [
      { name: 'Dive', scenes: [{ actions: [
        [2, 'passes to', 5],
        [4, 'cuts to', [2.6, 0.4]],
        [5, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
      { name: 'Skip', scenes: [{ note: 'The dive pulls the zone into the key.', actions: [
        [2, 'passes to', 5],
        [4, 'cuts to', [2, 0.2]],
        [3, 'cuts to', 'left wing'],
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
      '4 screens the inside of the defender on the ball.',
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
    players: { 1: 'top', 2: 'right wing', 3: [7.4, -5], 4: [1, -5.4], 5: 'right block' },
    ballHolders: [1],
    defence: '2-3',
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'screens for', 3, { at: [2.9, -3.2] }],
        [3, 'cuts to', [3.8, -6.9]],
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'gaps-against-1-3-1', name: '2-1-2 against a 1-3-1',
    format: 'FIVE', category: 'zone', level: 'intermediate',
    summary: 'Stands in the gaps of a 1-3-1 zone, pulls it to one corner and passes over it.',
    coachingPoints: [
      'Two guards split the one defender at the top.',
      '5 dives on the corner pass, so the far wing defender has to drop.',
      '2 slides into the space that this leaves, where 3 can see them.',
    ],
    players: { 1: [9.4, 2.7], 2: [9.4, -2.7], 3: 'right corner', 4: 'left corner', 5: [6.2, 0.6] },
    ballHolders: [2],
    defence: '1-3-1',
    scenes: [
      { note: '1 draws the wing defender up, which opens the corner.', actions: [
        [2, 'passes to', 1],
        [1, 'dribbles to', [7.4, 6]],
      ] },
      { note: '3 looks at the shot, then at 5, then across the court.', actions: [
        [1, 'passes to', 3],
        [5, 'cuts to', [2.4, 1.4]],
        [2, 'cuts to', [7, -5.2]],
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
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
    players: { 1: 'top', 2: 'left corner', 3: [7.4, 5], 4: 'left wing', 5: [4.8, 3.2] },
    ballHolders: [4],
    defence: '3-2',
    scenes: [
      { actions: [
        [4, 'passes to', 1],
        [2, 'cuts to', [0.8, -1.4]],
        [1, 'passes to', 3],
        [5, 'screens for', 2, { at: [2.2, 3.8] }],
      ] },
      { actions: [
        [2, 'cuts to', [2.2, 7.05], { via: [[0.7, 4]] }],
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
