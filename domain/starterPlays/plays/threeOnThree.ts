import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const THREE_ON_THREE_PLAYS: StarterPlayScript[] = [
  {
    id: 'check-ball-give-and-go', name: 'Check-ball give-and-go',
    format: 'THREE', category: 'threeOnThree', level: 'beginner',
    summary: 'Scores straight from the check when your defender turns to watch the pass.',
    coachingPoints: [
      '1 steps away from the ball, then cuts hard in front of the defender.',
      '3 fills the top, which takes the help away from the basket.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing' },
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
    id: 'check-ball-pick-and-roll', name: 'Check-ball pick-and-roll',
    format: 'THREE', category: 'threeOnThree', level: 'beginner',
    summary: 'Plays two against two with only one defender left to help.',
    coachingPoints: [
      '2 stays in the far corner, so the help has a long way to come.',
      'If that defender does help, 2 has an open shot.',
    ],
    players: { 1: 'top', 2: 'left corner', 3: 'right elbow' },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { actions: [
        [3, 'screens for', 1, { at: [8.3, 1.2] }],
        [1, 'dribbles to', [4.4, 3.8], { via: [[9.4, 2.2], [7, 4.1]] }],
        [3, 'cuts to', [2.6, -0.5]],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'slip', name: 'Slip the screen',
    format: 'THREE', category: 'threeOnThree', level: 'intermediate',
    summary: 'Beats a switching defence by leaving before the screen is set.',
    coachingPoints: [
      '3 runs up as if to screen, and calls it loudly.',
      'Go as soon as your defender steps up to switch.',
      '1 passes early, without a dribble.',
    ],
    players: { 1: 'top', 2: 'left wing', 3: 'right wing' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [3, 'cuts to', [8.2, 1.8]],
        [3, 'cuts to', [2.5, 1.2], { via: [[5.2, 2.4]] }],
        [1, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'check-ball-flare', name: 'Check-ball flare',
    format: 'THREE', category: 'threeOnThree', level: 'intermediate',
    summary: 'Gets the passer a two-point shot from the far wing.',
    coachingPoints: [
      '3 screens as the defender of 1 jumps towards the pass.',
      '3 then dives, for the pass against a switch or for the rebound.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: [5.4, -3] },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [3, 'screens for', 1, { at: [8.1, -1.6] }],
        [1, 'cuts to', [7, -5.4], { via: [[9.4, -2.4]] }],
        [3, 'cuts to', [2.8, 0.4]],
      ] },
    ],
    options: [
      { name: 'Shot', scenes: [{ actions: [
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] }] },
      { name: 'Dive', scenes: [{ actions: [
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'dribble-hand-off', name: 'Dribble hand-off',
    format: 'THREE', category: 'threeOnThree', level: 'beginner',
    summary: 'Gets a driver the ball on the move, with a screen built in.',
    coachingPoints: [
      '1 dribbles at the defender of 2.',
      '2 takes the ball on the outside and turns towards the basket.',
      '1 rolls after handing off.',
    ],
    players: { 1: [9, -1.6], 2: [4.4, 6.7], 3: 'left corner' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [2, 'cuts to', [7.9, 4.9]],
        [1, 'hands off to', 2, { via: [[7.7, 1.8]] }],
        [2, 'dribbles to', [2.7, -0.7], { via: [[9.2, 3.9], [9, 1.9], [6.6, 0.3]] }],
        [1, 'cuts to', 'right block'],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'screen-away-curl', name: 'Screen away and curl',
    format: 'THREE', category: 'threeOnThree', level: 'intermediate',
    summary: 'Sends one player to the basket and the other to the arc from the same screen.',
    coachingPoints: [
      '3 curls when the defender follows behind.',
      'The screener always goes the other way from the cutter.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [1, 'screens for', 3, { at: [6.4, -4] }],
        [3, 'cuts to', [2.9, 0.2], { via: [[7.7, -4.2], [6.6, -1.6]] }],
      ] },
    ],
    options: [
      { name: 'Curl', scenes: [{ actions: [
        [2, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] }] },
      { name: 'Pop', scenes: [{ note: 'If the defender of 1 helps on the curl, 1 is open.', actions: [
        [1, 'cuts to', [9.1, -1.6]],
        [3, 'cuts to', 'right corner'],
        [2, 'passes to', 1],
        [1, 'shoots', 'the ball'],
      ] }] },
    ],
  },
  {
    id: 'elbow-backdoor', name: 'Elbow backdoor',
    format: 'THREE', category: 'threeOnThree', level: 'intermediate',
    summary: 'Uses a pass to the elbow to beat a defender who denies the wing.',
    coachingPoints: [
      '2 cuts as the ball reaches 3, not before.',
      '3 drops a bounce pass without turning round.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left block' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [3, 'cuts to', 'right elbow'],
        [1, 'passes to', 3],
        [2, 'cuts to', 'right of the basket', { via: [[3.8, 4.2]] }],
        [3, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'clear-and-cut', name: 'Clear and cut',
    format: 'THREE', category: 'threeOnThree', level: 'beginner',
    summary: 'Scores within seconds of a defensive rebound.',
    coachingPoints: [
      'The ball must go behind the arc first, so 1 sprints there on the rebound.',
      '2 cuts while the other team is still finding its players.',
    ],
    players: { 1: [3.4, 5.2], 2: [7.6, -4.4], 3: [2.6, -2.6] },
    ballHolders: [3],
    scenes: [
      { actions: [
        [1, 'cuts to', [7.6, 4.8]],
        [3, 'passes to', 1],
        [2, 'cuts to', [2.4, 1.2]],
        [1, 'passes to', 2],
        [2, 'shoots', 'the ball'],
      ] },
    ],
  },
];
