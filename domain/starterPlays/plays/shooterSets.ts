import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const SHOOTER_SETS: StarterPlayScript[] = [
  {
    id: 'chicago', name: 'Chicago',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Runs a guard off a pin-down and straight into a hand-off, already at full speed.',
    coachingPoints: [
      '5 dribbles at the defender of 2, so the hand-off is a second screen.',
      '2 takes the ball without slowing and turns the corner.',
      '5 rolls as soon as 2 is past.',
    ],
    players: { 1: [6.2, 4.4], 2: 'right corner', 3: 'left wing', 4: 'left corner', 5: [8.8, -1.6] },
    ballHolders: [5],
    scenes: [
      { actions: [
        [1, 'screens for', 2, { at: [3.2, 5.5] }],
        [2, 'cuts to', [8, 4.9], { via: [[4.4, 6.8]] }],
        [5, 'hands off to', 2, { via: [[7.9, 1.6]] }],
        [2, 'dribbles to', [5, -0.8], { via: [[9.4, 4], [9.2, 1.8], [7.2, 0.2]] }],
        [5, 'cuts to', [2.6, 1.4], { via: [[5.6, 2.2]] }],
      ] },
    ],
    options: [
      { name: 'Hit the roll', scenes: [{ actions: [
        [2, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
      { name: 'Kick out', scenes: [{ actions: [
        [2, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'floppy', name: 'Floppy',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Lets your shooter choose between a single screen on one side and a double on the other.',
    coachingPoints: [
      '2 starts under the basket and goes the way the defender is not leaning.',
      'The screeners hold their ground until 2 is past.',
      '1 stays in the middle until 2 has chosen.',
      '3 then goes to the wing that 2 did not take.',
    ],
    players: { 1: 'top', 2: 'basket', 3: 'left wing', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [1],
    scenes: [
      { note: 'The screens are set first. Then 2 chooses a side.', actions: [
        [5, 'screens for', 2, { at: [2.6, 3.1] }],
        [4, 'screens for', 2, { at: [2.4, -2.7] }],
        [3, 'screens for', 2, { at: [3.1, -4.1] }],
      ] },
    ],
    options: [
      { name: 'Single side', scenes: [{ actions: [
        [2, 'cuts to', 'right wing', { via: [[1.4, 2.8], [2.6, 4.8]] }],
        [3, 'cuts to', 'left wing'],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
      { name: 'Double side', scenes: [{ actions: [
        [2, 'cuts to', 'left wing', { via: [[1.1, -2.6], [2.4, -5.3]] }],
        [3, 'cuts to', 'right wing', { via: [[4, -1.5], [4.2, 3.2]] }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'iverson', name: 'Iverson',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Cuts your best driver across both elbows to catch on an empty side.',
    coachingPoints: [
      '2 runs over the top of both screens, close enough to touch them.',
      '3 goes underneath to leave that side empty.',
      '2 looks to drive on the catch.',
    ],
    players: { 1: [10, 0], 2: 'left wing', 3: 'right wing', 4: [6, -2.2], 5: [6, 2.8] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [6.1, -3.1] }],
        [5, 'screens for', 2, { at: [6.1, 1.9] }],
        [2, 'cuts to', 'right wing', { via: [[7.4, -2.8], [7.4, 2.6]] }],
        [3, 'cuts to', 'left corner', { via: [[3.6, 2.4], [2.4, -2.6]], timing: 'WITH_PREVIOUS' }],
        [1, 'passes to', 2],
      ] },
    ],
    options: [
      { name: 'Drive', scenes: [{ actions: [
        [2, 'dribbles to', [2.2, 1.3], { via: [[3.4, 4.4]] }],
        [2, 'shoots', 'the ball'],
      ] }] },
      { name: 'Ball screen', scenes: [{ actions: [
        [5, 'screens for', 2, { at: [6.3, 4.5] }],
        [2, 'dribbles to', [5.4, -0.2], { via: [[7.7, 4.6], [7.6, 1.6]] }],
        [5, 'cuts to', 'right of the basket'],
        [2, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'ucla', name: 'UCLA',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Sends the passer to the block off a back screen at the elbow.',
    coachingPoints: [
      '1 walks the defender into the screen before cutting.',
      '2 looks at the cutter first.',
      'If that pass is not there, 5 goes straight into a ball screen.',
    ],
    players: { 1: [9.4, 2.2], 2: 'right wing', 3: 'left wing', 4: 'left elbow', 5: [5.2, 2.8] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [5, 'screens for', 1, { at: [7.3, 2.4] }],
        [1, 'cuts to', [2.7, 1.6], { via: [[7, 1]] }],
      ] },
    ],
    options: [
      { name: 'Hit the cutter', scenes: [{ actions: [
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] }] },
      { name: 'Ball screen', scenes: [{ actions: [
        [1, 'cuts to', 'left corner', { via: [[2.6, -2]] }],
        [5, 'screens for', 2, { at: [6.4, 4.5] }],
        [2, 'dribbles to', [5.6, -0.2], { via: [[7.8, 4.8], [8.4, 2.2]] }],
        [5, 'cuts to', 'right of the basket'],
        [2, 'passes to', 5],
      ] }] },
    ],
  },
  {
    id: 'elevator', name: 'Elevator',
    format: 'FIVE', category: 'man', level: 'advanced',
    summary: 'Gets your best shooter an open three at the top.',
    coachingPoints: [
      '2 sprints through the gap, hands ready.',
      '4 and 5 narrow the gap and stand still, or it is a foul.',
      "If a screener's defender helps, that screener slips to the basket.",
    ],
    players: { 1: [8.4, 4.4], 2: 'basket', 3: 'right corner', 4: [5.9, -3], 5: [5.9, 3] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [5.9, -1.05] }],
        [5, 'screens for', 2, { at: [5.9, 1.05] }],
        [2, 'cuts to', 'top'],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'stagger', name: 'Stagger',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: "Makes a shooter's defender fight through two screens in a row.",
    coachingPoints: [
      'The screeners stand two or three steps apart.',
      '2 passes close enough to touch each of them.',
    ],
    players: { 1: [9.2, -1.6], 2: 'right corner', 3: 'left corner', 4: [4.8, 3], 5: [7, 1.6] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [2.9, 5.5] }],
        [5, 'screens for', 2, { at: [5.6, 4.9] }],
        [2, 'cuts to', [8.4, 3.7], { via: [[3.6, 6.8], [6.4, 5.9]] }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'screen-the-screener', name: 'Screen the screener',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Opens a post feed and a three at once, with a cross screen and then a down screen.',
    coachingPoints: [
      'The defender of 2 has to help on the cross screen, and is late for the next one.',
      '4 arrives as 5 leaves.',
      '1 looks inside first, then to the top.',
    ],
    players: { 1: 'right wing', 2: 'right block', 3: 'left wing', 4: [6.8, -2.9], 5: [2.7, -3.2] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [2, 'screens for', 5, { at: [2.8, -1.8] }],
        [5, 'cuts to', 'right block', { via: [[1.5, -2], [1.5, 1]] }],
        [4, 'screens for', 2, { at: [4.2, -2.5] }],
        [2, 'cuts to', 'top', { via: [[4.4, -1]] }],
      ] },
    ],
    options: [
      { name: 'Post', scenes: [{ actions: [
        [1, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
      { name: 'Three', scenes: [{ actions: [
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'zipper', name: 'Zipper',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Gets the ball to a guard at the top when the pass to the wing is denied.',
    coachingPoints: [
      'The dribble to the wing is the signal.',
      '2 runs straight up the side of the key.',
      'If the defenders switch, 1 passes inside to 5.',
    ],
    players: { 1: [11.6, 4], 2: 'right block', 3: 'left wing', 4: 'left block', 5: [6.6, 3.2] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'dribbles to', 'right wing'],
        [5, 'screens for', 2, { at: [4.1, 3] }],
        [2, 'cuts to', [9.2, 1.4], { via: [[4, 1.7]] }],
        [1, 'passes to', 2],
      ] },
    ],
  },
];
