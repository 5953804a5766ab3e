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
    players: { 1: [12, -0.6], 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: [8.6, -3.2] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'dribbles to', [8.8, 1.8]],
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
    summary: 'Brings a shooter from the baseline to the wing with the defender left behind.',
    coachingPoints: [
      '4 screens with their back to the wing where 2 will catch.',
      '1 passes as 2 comes past the screen.',
      'If the defender chases, 2 curls into the key instead.',
    ],
    players: { 1: 'top', 2: [1.7, 3.2], 3: 'left wing', 4: [6.6, 2.9], 5: 'left block' },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [3.3, 2.9] }],
        [2, 'cuts to', [5.6, 6.3], { via: [[2.7, 4.6]] }],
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
    players: { 1: [9.2, -0.8], 2: [8.2, 4], 3: 'right corner', 4: [4.6, -1.9], 5: 'right block' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'screens for', 1, { at: [8, -2.2] }],
        [1, 'cuts to', [5.6, -6.3], { via: [[9.1, -3]] }],
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'drive-and-kick', name: 'Drive and kick',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Draws a second defender with a drive, and passes to the shooter that they leave.',
    coachingPoints: [
      '1 drives to score, and passes only when a second defender comes.',
      '2 drifts to the corner, where 1 can see them.',
      '3 fills behind the drive as the safe pass.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: [1.4, -3] },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { actions: [
        [1, 'dribbles to', [3.4, 1.5], { via: [[7.6, 1.6]] }],
        [2, 'cuts to', 'right corner'],
        [3, 'cuts to', 'top', { via: ['left slot'] }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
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
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left block', 5: [3, 3.4] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [4, 'cuts to', [6.2, -0.4], { timing: 'AFTER_PREVIOUS' }],
        [2, 'passes to', 4],
      ] },
      { note: 'The defender who was in front of 5 is now on the wrong side.', actions: [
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
    players: { 1: 'top', 2: 'right wing', 3: 'left corner', 4: 'left wing', 5: [2.6, 3.2] },
    ballHolders: [2],
    scenes: [
      { actions: [
        [2, 'passes to', 5],
        [2, 'screens for', 1, { at: [7.9, 1.5] }],
        [1, 'cuts to', [8, 4.4], { via: [[9.2, 2.4]] }],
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
