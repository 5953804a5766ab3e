import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const BASIC_PLAYS: StarterPlayScript[] = [
  {
    id: 'give-and-go', name: 'Give-and-go',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Turns one pass into a lay-up when the defender watches the ball.',
    coachingPoints: [
      '1 steps away from the ball, then cuts hard in front of the defender.',
      '2 passes ahead of the cutter, not at them.',
      '3 fills the top, so there is always a pass back.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [1, 'cuts to', 'right of the basket', { via: [[8.1, -0.9], [6.6, 0.6]] }],
        [3, 'cuts to', 'top', { via: ['left slot'] }],
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'backdoor', name: 'Backdoor',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Punishes a defender who stands in the passing lane to the wing.',
    coachingPoints: [
      '2 takes the defender high first, then plants the outside foot and goes.',
      'Once you start a backdoor cut, finish it.',
      '1 uses a bounce pass.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'left elbow' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'dribbles to', 'right slot'],
        [2, 'cuts to', 'right of the basket', { via: [[8, 5.4]] }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'pass-and-screen-away', name: 'Pass and screen away',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Frees a teammate on the far side every time you pass.',
    coachingPoints: [
      '1 screens the defender, not the teammate, and stands still.',
      '3 waits for the screen, then brushes shoulders on the way past.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [1, 'screens for', 3, { at: [6.6, -4.2] }],
        [3, 'cuts to', 'top', { via: [[8.1, -4.6]] }],
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'pin-down', name: 'Pin-down',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Brings a shooter from the block to the wing with the defender left behind.',
    coachingPoints: [
      '4 screens with their back to the wing where 2 will catch.',
      '1 passes as 2 comes past the screen.',
      'If the defender chases, 2 curls into the key instead.',
    ],
    players: { 1: 'top', 2: 'right block', 3: 'left wing', 4: [6.4, 3.6], 5: 'left block' },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [3.9, 3.3] }],
        [2, 'cuts to', 'right wing', { via: [[3.2, 4.6]] }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'flare-screen', name: 'Flare screen',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Gets the passer an open three while the defence leans towards the ball.',
    coachingPoints: [
      '4 screens behind the defender and leaves them a step of room.',
      '1 drifts away facing the ball, hands ready.',
      '2 throws over the top with two hands.',
    ],
    players: { 1: [9.2, -0.8], 2: [8.2, 4], 3: 'right corner', 4: 'left elbow', 5: 'right block' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'screens for', 1, { at: [8, -2.2] }],
        [1, 'cuts to', 'left wing', { via: [[9.2, -3]] }],
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'drive-and-kick', name: 'Drive and kick',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Turns the help on a baseline drive into a corner three.',
    coachingPoints: [
      '1 drives to score, and passes only when a second defender comes.',
      '3 drifts to the corner, where 1 can see them along the baseline.',
      '2 fills behind the drive as the safe pass.',
    ],
    players: { 1: 'right wing', 2: 'top', 3: 'left wing', 4: [8.4, -3.6], 5: 'left elbow' },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { actions: [
        [1, 'dribbles to', [1.4, 2.4], { via: [[3, 5]] }],
        [3, 'cuts to', 'left corner'],
        [2, 'cuts to', 'right wing', { via: ['right slot'] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'high-low', name: 'High-low',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Feeds your centre from the foul line when the defender fronts the post.',
    coachingPoints: [
      '4 flashes as the wing catches.',
      '5 holds the defender on their back until the ball is in the air.',
      '4 passes to the corner of the backboard.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left block', 5: 'right block' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'cuts to', 'high post'],
        [2, 'passes to', 4],
      ] },
      { actions: [
        [5, 'cuts to', 'right of the basket'],
        [4, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'post-split', name: 'Post split',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Two guards screen for each other after a post feed, so nobody can double the post.',
    coachingPoints: [
      '5 catches, looks over the inside shoulder and waits.',
      'If the defenders switch, the screener is the one who is open.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left corner', 4: 'left wing', 5: 'right block' },
    ballHolders: [2],
    scenes: [
      { actions: [
        [2, 'passes to', 5],
        [2, 'screens for', 1, { at: [7.9, 1.9] }],
        [1, 'cuts to', [7, 5.4], { via: [[9.2, 2.6]] }],
      ] },
    ],
    options: [
      { name: 'Shooter', scenes: [{ actions: [
        [5, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] }] },
      { name: 'Screener dives', scenes: [{ actions: [
        [2, 'cuts to', [2.8, -0.4]],
        [5, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
    ],
  },
];
