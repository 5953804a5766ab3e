import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const BALL_SCREEN_PLAYS: StarterPlayScript[] = [
  {
    id: 'pick-and-roll', name: 'Pick-and-roll',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Makes two defenders guard the ball, so the screener is free at the basket.',
    coachingPoints: [
      '1 waits until 5 is standing still.',
      '1 goes shoulder to shoulder and takes two dribbles past the screen.',
      '5 rolls with a hand up and eyes on the ball.',
    ],
    players: { 1: 'top', 2: 'right corner', 3: 'left wing', 4: 'left corner', 5: 'right elbow' },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [8.3, 1.2] }],
        [1, 'dribbles to', [4.4, 3.8], { via: [[9.4, 2.2], [7, 4.1]] }],
        [5, 'cuts to', [2.6, -0.5]],
        [1, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'pick-and-pop', name: 'Pick-and-pop',
    format: 'FIVE', category: 'man', level: 'beginner',
    summary: 'Gives a screener who can shoot an open three when their defender stays inside.',
    coachingPoints: [
      '1 attacks far enough to take both defenders away.',
      '4 opens to the ball and has their feet set before the catch.',
    ],
    players: { 1: 'right wing', 2: 'left wing', 3: 'left corner', 4: [5.8, 2.2], 5: 'left block' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [4, 'screens for', 1, { at: [6.4, 4.5] }],
        [1, 'dribbles to', [5, 0.2], { via: [[7.8, 4.6], [7.6, 1.8]] }],
        [4, 'cuts to', [3.4, 6.95]],
        [1, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'horns', name: 'Horns',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Gives your point guard a ball screen with one big rolling and the other lifting.',
    coachingPoints: [
      '1 can go off either elbow; the other big then lifts.',
      '5 rolls as 4 lifts, so one defender cannot guard both.',
      '2 and 3 stay deep in the corners.',
    ],
    players: { 1: 'top', 2: 'left corner', 3: 'right corner', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [8.3, 1.2] }],
        [1, 'dribbles to', [5.8, 4.7], { via: [[9.4, 2.3]] }],
        [5, 'cuts to', [3, 0.4]],
        [4, 'cuts to', [9.1, -1.6], { timing: 'WITH_PREVIOUS' }],
      ] },
    ],
    options: [
      { name: 'Hit the roll', scenes: [{ actions: [
        [1, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
      { name: 'Throw back', scenes: [{ actions: [
        [1, 'passes to', 4],
        [4, 'shoots', 'the ball'],
      ] }] },
      { name: 'Corner', scenes: [{ actions: [
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'horns-flare', name: 'Horns flare',
    format: 'FIVE', category: 'man', level: 'advanced',
    summary: 'Turns the ball screener into a shooter, with a second screen from the other big.',
    coachingPoints: [
      '1 attacks far enough to pull the defender of 5 across.',
      '4 screens that defender on the way back.',
      'If they switch, 4 dives to the basket.',
    ],
    players: { 1: [10.4, 0], 2: 'left corner', 3: 'right corner', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [9.1, 1.2] }],
        [1, 'dribbles to', [8.4, 4.8], { via: [[10.3, 2.2]] }],
        [4, 'screens for', 5, { at: [7.6, -0.8] }],
        [5, 'cuts to', [8.2, -4.2], { via: [[9, -1.2]] }],
      ] },
      { actions: [
        [1, 'passes to', 5],
        [4, 'cuts to', 'right of the basket'],
        [5, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'horns-pin-down', name: 'Horns pin-down',
    format: 'FIVE', category: 'man', level: 'intermediate',
    summary: 'Pairs a ball screen on one side with a pin-down on the other, so the help is busy.',
    coachingPoints: [
      '1 and 2 wait until both screens are set, then go together.',
      '1 looks at the roll first, then across to 2.',
    ],
    players: { 1: 'top', 2: 'left corner', 3: 'right corner', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [8.3, 1.2] }],
        [4, 'screens for', 2, { at: [3.2, -5.3] }],
      ] },
      { note: 'The pin-down keeps two defenders away from the roll.', actions: [
        [1, 'dribbles to', [6.6, 4.4], { via: [[9.4, 2.3]] }],
        [5, 'cuts to', [2.6, 0.6]],
        [2, 'cuts to', [8.2, -3.9], { via: [[4.2, -6.5]] }],
      ] },
      { note: 'If the roll is covered, skip to 2 for the three.', actions: [
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'spain-pick-and-roll', name: 'Spain pick-and-roll',
    format: 'FIVE', category: 'man', level: 'advanced',
    summary: "Adds a back screen on the roller's defender, so either the roll or a three is open.",
    coachingPoints: [
      '2 screens the defender of 5 just as 5 starts to roll.',
      '2 then sprints to the top without waiting to see the result.',
      '1 watches the defender of 2: if they help on the roll, throw back.',
    ],
    players: { 1: 'top', 2: [3.2, -1.4], 3: 'right corner', 4: 'left corner', 5: [5.9, 2.9] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [8.3, 1.2] }],
        [1, 'dribbles to', [5.8, 5], { via: [[9.4, 2.3]] }],
        [2, 'screens for', 5, { at: [6.3, -0.1] }],
        [5, 'cuts to', 'right of the basket'],
        [2, 'cuts to', 'left slot'],
      ] },
    ],
    options: [
      { name: 'Lob', scenes: [{ actions: [
        [1, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
      { name: 'Pop', scenes: [{ actions: [
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'pistol', name: 'Pistol',
    format: 'FIVE', category: 'man', level: 'advanced',
    summary: 'Attacks down the sideline with a hand-off and a flare screen before the defence is set.',
    coachingPoints: [
      '1 passes ahead and chases the ball on the sideline side.',
      '5 trails the play and screens for 2 as the hand-off ends.',
      '3 and 4 stay wide on the far side.',
    ],
    players: { 1: [12.8, 4.8], 2: 'right corner', 3: [6.4, -6.8], 4: [11.6, -4.4], 5: [13.2, 0.5] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [2, 'cuts to', [7.2, 5.1]],
        [3, 'cuts to', 'left corner'],
        [4, 'cuts to', 'left wing'],
        [5, 'cuts to', [7.8, 1.4]],
        [1, 'passes to', 2],
      ] },
      { actions: [
        [1, 'cuts to', [7, 6.3], { via: [[10, 6.6]] }],
        [2, 'hands off to', 1],
        [5, 'screens for', 2, { at: [7.4, 3.6], timing: 'WITH_PREVIOUS' }],
        [1, 'dribbles to', [2.4, 2], { via: [[4.2, 5.2]] }],
        [2, 'cuts to', [9.3, -0.4], { via: [[8.8, 3.8]] }],
      ] },
    ],
    options: [
      { name: 'Lay-up', scenes: [{ actions: [
        [1, 'shoots', 'the ball'],
      ] }] },
      { name: 'Flare', scenes: [{ note: 'If the drive is stopped, 2 is open behind it.', actions: [
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'hammer', name: 'Hammer',
    format: 'FIVE', category: 'man', level: 'advanced',
    summary: 'Hides a back screen on the far side of a baseline drive, for a corner three.',
    coachingPoints: [
      '1 gets all the way to the baseline before passing.',
      '4 screens as the defender of 2 turns to watch the drive.',
      '2 drifts to the corner with feet ready.',
    ],
    players: { 1: 'right wing', 2: 'left wing', 3: 'top', 4: [3.6, -2.7], 5: 'right elbow' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [4, 'screens for', 2, { at: [4.6, -5.3] }],
        [2, 'cuts to', 'left corner', { via: [[4.4, -6.7]] }],
        [1, 'dribbles to', [1.4, 2.6], { via: [[3, 5.2]], timing: 'WITH_PREVIOUS' }],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
