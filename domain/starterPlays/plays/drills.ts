import type { StarterPlayScript } from '../playScript';

/** Faster than the default, so that the ball does not rest with a receiver. */
const WEAVE_PACE_MS = 1000;

// prettier-ignore
export const DRILLS: StarterPlayScript[] = [
  {
    id: 'two-line-lay-ups', name: 'Two-line lay-ups',
    format: 'FIVE', category: 'drills', level: 'beginner',
    summary: 'Warms up lay-ups and rebounding, with everyone moving.',
    coachingPoints: [
      'From the right, jump off the left foot and shoot with the right hand.',
      'The rebounder takes the ball before it bounces.',
      'Join the other line after your turn.',
    ],
    players: { 1: [8.6, 5], 2: [10.1, 5], 3: [11.6, 5], 4: [8.6, -5], 5: [10.1, -5], 6: [11.6, -5] },
    ballHolders: [1, 2],
    cones: [[5.2, 4.8], [5.2, -4.8]],
    scenes: [
      { actions: [
        [1, 'dribbles to', [2.4, 1.4], { via: [[5.2, 3.7]] }],
        [1, 'shoots', 'the ball'],
        [4, 'rebounds', 'the ball', { via: [[5.2, -3.7]] }],
        [4, 'passes to', 3],
      ] },
      { note: 'Each joins the back of the other line.', texts: [['Swap lines', [10.4, 0.6]]], actions: [
        [1, 'cuts to', [13.1, -5], { via: [[5, 0], [11.8, -3]] }],
        [4, 'cuts to', [13.1, 5], { via: [[1.2, 3.4], [5, 6.4], [11.8, 6.4]] }],
      ] },
    ],
  },
  {
    id: 'three-man-weave', name: 'Three-man weave',
    format: 'FIVE', category: 'drills', level: 'intermediate',
    summary: 'Practises passing on the run over the whole court, with no dribble.',
    coachingPoints: [
      'Pass, then run behind the player that you passed to.',
      'Call the name of the receiver.',
      'The last pass is a bounce pass for the lay-up.',
    ],
    players: { 1: [26.6, 0], 2: [26.6, 5], 3: [26.6, -5] },
    ballHolders: [1],
    scenes: [
      { durationMs: WEAVE_PACE_MS, actions: [
        [2, 'cuts to', [22.4, 1.8]],
        [3, 'cuts to', [22.4, -5]],
        [1, 'passes to', 2],
      ] },
      { note: '1 follows the pass and runs behind 2.', durationMs: WEAVE_PACE_MS, actions: [
        [1, 'cuts to', [19.4, 4.6], { via: [[23.4, 3.4]] }],
        [3, 'cuts to', [16.6, -1.8]],
        [2, 'passes to', 3],
      ] },
      { durationMs: WEAVE_PACE_MS, actions: [
        [2, 'cuts to', [14.2, -4.4], { via: [[17.8, -3.2]] }],
        [1, 'cuts to', [11.4, 1.8]],
        [3, 'passes to', 1],
      ] },
      { durationMs: WEAVE_PACE_MS, actions: [
        [3, 'cuts to', [9, 4.4], { via: [[12.6, 3.2]] }],
        [2, 'cuts to', [6.6, -1.8]],
        [1, 'passes to', 2],
      ] },
      { durationMs: WEAVE_PACE_MS, actions: [
        [1, 'cuts to', [3.4, -3], { via: [[7.6, -3.2]] }],
        [3, 'cuts to', [2.6, 1.4]],
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'three-on-two', name: '3-on-2',
    format: 'FIVE', category: 'drills', level: 'intermediate',
    summary: 'Teaches attackers to find the free player, and two defenders to buy time.',
    coachingPoints: [
      '1 dribbles until the front defender stops the ball.',
      'The back defender takes the first pass, and the front one drops to the basket.',
      'Shoot within two passes.',
    ],
    players: { 1: [13.2, 0], 2: [10.6, 6.2], 3: [10.6, -6.2] },
    ballHolders: [1],
    defenders: [[6.4, 0], 'basket'],
    scenes: [
      { actions: [
        [1, 'dribbles to', [7.8, 0]],
        [2, 'cuts to', [4, 5.4]],
        [3, 'cuts to', [4, -5.4]],
      ] },
      { actions: [
        [1, 'passes to', 2],
        ['x2', 'cuts to', [3.3, 4.2]],
        ['x1', 'cuts to', [2.8, -1.2]],
        [3, 'cuts to', 'left block'],
      ] },
      { note: 'If x1 is late to drop, pass to 3 for the lay-up instead.', actions: [
        [1, 'cuts to', [5.8, 1.6]],
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'two-on-one', name: '2-on-1',
    format: 'FIVE', category: 'drills', level: 'beginner',
    summary: 'Practises finishing a break against one defender.',
    coachingPoints: [
      'Stay wider than the key, so one defender cannot guard both.',
      'Drive to score, and pass only when the defender commits.',
    ],
    players: { 1: [13, 3.4], 2: [12.4, -3.4] },
    ballHolders: [1],
    defenders: [[8.6, 0]],
    scenes: [
      { actions: [
        [1, 'dribbles to', [4.4, 2.9]],
        ['x1', 'cuts to', [3, 2.2], { via: [[5, 0.4]] }],
        [2, 'cuts to', [3, -1.1], { via: [[6, -3.2]] }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'cone-dribbling', name: 'Cone dribbling',
    format: 'FIVE', category: 'drills', level: 'beginner',
    summary: 'Practises changing hands and direction on the way to a lay-up.',
    coachingPoints: [
      'Cross over low, in front of each cone.',
      'Keep your eyes on the basket.',
      'Speed up out of every turn.',
    ],
    players: { 1: [13.2, 0], 2: [13.2, -2.4], 3: [13.2, -3.9] },
    ballHolders: [1, 2, 3],
    cones: [[10.4, 3.6], [8.2, -2.6], [5.6, 3.6]],
    scenes: [
      { actions: [
        [1, 'dribbles to', 'right of the basket', { via: [[11, 2.8], [8.6, -1.8], [6.2, 2.8]] }],
        [1, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'partner-passing', name: 'Partner passing',
    format: 'FIVE', category: 'drills', level: 'beginner',
    summary: 'Gives every player many chest and bounce passes in a few minutes.',
    coachingPoints: [
      'Step towards your partner as you pass.',
      'Finish with your thumbs pointing down.',
      'Show your hands as a target.',
    ],
    players: { 1: [7, -2.6], 2: [7, 2.6], 3: [10, -2.6], 4: [10, 2.6] },
    ballHolders: [1, 3],
    coach: [4.2, 0],
    scenes: [
      { durationMs: 2500, actions: [
        [1, 'passes to', 2],
        [3, 'passes to', 4],
        [2, 'passes to', 1],
        [4, 'passes to', 3],
      ] },
    ],
  },
  {
    id: 'star-passing', name: 'Star passing',
    format: 'FIVE', category: 'drills', level: 'beginner',
    summary: 'Practises catching, turning and passing quickly, with five players and one ball.',
    coachingPoints: [
      'Never pass to the player next to you.',
      'Call the name before you pass.',
      'Add a second ball when it is easy.',
    ],
    players: { 1: [10.4, 0], 2: [7.4, 4.2], 3: [2.8, 2.6], 4: [2.8, -2.6], 5: [7.4, -4.2] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 3],
        [3, 'passes to', 5],
        [5, 'passes to', 2],
        [2, 'passes to', 4],
        [4, 'passes to', 1],
      ] },
    ],
  },
  {
    id: 'pass-and-cut-lay-ups', name: 'Pass-and-cut lay-ups',
    format: 'FIVE', category: 'drills', level: 'beginner',
    summary: 'Practises the give-and-go with a coach before using it in a game.',
    coachingPoints: [
      'Change direction and speed at the cone.',
      'Catch and finish without a dribble.',
    ],
    players: { 1: 'top', 2: [10.8, 0], 3: [12.3, 0] },
    ballHolders: [1, 2, 3],
    coach: 'right wing', cones: [[7.2, -1.9]],
    scenes: [
      { actions: [
        [1, 'passes to', 'coach'],
        [1, 'cuts to', 'right of the basket', { via: [[7.9, -1.2], [6.4, 0.5]] }],
        ['coach', 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'curl-shooting', name: 'Curl shooting',
    format: 'FIVE', category: 'drills', level: 'intermediate',
    summary: 'Practises the footwork of a shot off a screen, with a cone as the screener.',
    coachingPoints: [
      'Stay low and tight round the cone.',
      'Plant the inside foot as the ball arrives.',
      'Follow your shot.',
    ],
    players: { 1: [1.2, 3.4], 2: [1.2, 5], 3: [1.2, 6.5] },
    ballHolders: ['coach'],
    coach: 'top', cones: [[4.2, 3.4]],
    scenes: [
      { actions: [
        [1, 'cuts to', 'right elbow', { via: [[3.6, 4.5], [5.3, 4]] }],
        ['coach', 'passes to', 1],
        [1, 'shoots', 'the ball'],
        [1, 'rebounds', 'the ball'],
      ] },
    ],
  },
];
