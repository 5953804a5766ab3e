import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const CONTINUITY_PLAYS: StarterPlayScript[] = [
  {
    id: 'five-out-pass-and-cut', name: '5-out pass and cut',
    format: 'FIVE', category: 'continuity', level: 'beginner',
    summary: 'Gives a new team one rule that keeps everyone moving: pass, cut, fill.',
    coachingPoints: [
      'Cut all the way to the basket after every pass.',
      'Leave on the side away from your pass.',
      'Fill the empty position next to the ball.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [1, 'cuts to', 'basket', { via: [[6, 0.8]] }],
        [3, 'cuts to', 'top', { via: ['left slot'] }],
        [4, 'cuts to', 'left wing'],
        [1, 'cuts to', 'left corner'],
      ] },
      { actions: [
        [2, 'passes to', 3],
        [2, 'cuts to', 'right of the basket'],
        [5, 'cuts to', 'right wing'],
        [2, 'cuts to', 'right corner'],
      ] },
      { note: 'Look at every cutter. Sooner or later one is open.', actions: [
        [3, 'passes to', 4],
        [3, 'cuts to', 'left of the basket', { via: [[6, -1.2]] }],
        [5, 'cuts to', 'top', { via: ['right slot'] }],
        [4, 'passes to', 3],
        [3, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'flex', name: 'Flex',
    format: 'FIVE', category: 'continuity', level: 'intermediate',
    summary: 'Repeats a baseline screen and a down screen from side to side until someone is open.',
    coachingPoints: [
      'The pass across the top starts the baseline cut.',
      'Screen, then be screened: the baseline screener always comes up next.',
      'After your down screen, step out to the corner.',
    ],
    players: { 1: 'right slot', 2: 'left slot', 3: 'right corner', 4: 'left corner', 5: 'right block' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 2],
        [5, 'screens for', 3, { at: [2.6, 5] }],
        [3, 'cuts to', 'left block', { via: [[1.2, 4], [2, 0]] }],
        [1, 'screens for', 5, { at: [4.1, 4.9] }],
        [5, 'cuts to', 'right slot', { via: [[3.9, 3.5], [6.2, 2.4]] }],
      ] },
      { note: '2 looks for 3 at the basket first. 5 shoots if open.', actions: [
        [1, 'cuts to', 'right corner'],
        [2, 'passes to', 5],
      ] },
      { note: 'The same action from the other side.', actions: [
        [3, 'screens for', 4, { at: [2.6, -5] }],
        [4, 'cuts to', 'right block', { via: [[1.2, -4], [2, 0]] }],
        [2, 'screens for', 3, { at: [4.1, -4.9] }],
        [3, 'cuts to', 'left slot', { via: [[3.9, -3.5], [6.2, -2.4]] }],
        [2, 'cuts to', 'left corner'],
      ] },
    ],
  },
  {
    id: 'ball-screen-continuity', name: 'Ball-screen continuity',
    format: 'FIVE', category: 'continuity', level: 'advanced',
    summary: 'Flows from a wing ball screen on one side into the same on the other.',
    coachingPoints: [
      'The screener rolls, and the other big lifts to swing the ball.',
      'When a big catches at the top, the near wing cuts backdoor and the corner lifts.',
      'The big follows the pass into the next screen.',
    ],
    players: { 1: 'right wing', 2: 'left wing', 3: 'left corner', 4: 'left elbow', 5: 'right elbow' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [5, 'screens for', 1, { at: [6.3, 4.5] }],
        [1, 'dribbles to', [8.6, 2], { via: [[7.9, 4.8]] }],
        [5, 'cuts to', 'right block'],
        [4, 'cuts to', 'left slot', { timing: 'WITH_PREVIOUS' }],
        [1, 'passes to', 4],
      ] },
      { note: '4 looks for the backdoor cut before passing to the wing.', actions: [
        [2, 'cuts to', 'right corner', { via: [[3, -1.6], [1.3, 2.4]] }],
        [3, 'cuts to', 'left wing'],
        [1, 'cuts to', 'right wing'],
        [4, 'passes to', 3],
        [4, 'screens for', 3, { at: [6.3, -4.5], via: [[6.8, -2.6]] }],
      ] },
      { note: 'The same action from the other side.', actions: [
        [3, 'dribbles to', [8.6, -2], { via: [[7.9, -4.8]] }],
        [4, 'cuts to', 'left block'],
        [5, 'cuts to', 'right slot'],
        [3, 'passes to', 5],
      ] },
    ],
  },
  {
    id: 'four-out-motion', name: '4-out 1-in motion',
    format: 'FIVE', category: 'continuity', level: 'beginner',
    summary: 'Keeps four players moving around one post, with room to drive.',
    coachingPoints: [
      'After a pass to the wing, cut to the basket and leave on the far side.',
      'Everyone else moves up one position towards the ball.',
      '5 stays on the far side until the cutter has reached the basket.',
    ],
    players: { 1: 'right slot', 2: 'left slot', 3: [4.6, 6.7], 4: [4.6, -6.7], 5: 'left mid post' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [1, 'passes to', 3],
        [1, 'cuts to', [2.6, 0.4]],
        [2, 'cuts to', 'right slot', { via: ['top'] }],
        [4, 'cuts to', 'left slot', { via: [[7, -5.2]] }],
      ] },
      { note: 'If the cutter is not open, 5 comes across as they leave.', actions: [
        [1, 'cuts to', [4.6, -6.7], { via: [[2.2, -3.4]] }],
        [5, 'cuts to', [3, 1.8], { via: [[4.4, 0]] }],
        [3, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] },
    ],
  },
  {
    id: 'dribble-weave', name: 'Dribble weave',
    format: 'FIVE', category: 'continuity', level: 'intermediate',
    summary: 'Moves the defence from side to side with hand-offs until a driving lane opens.',
    coachingPoints: [
      'The dribbler goes inside and the receiver outside.',
      "Dribble at your teammate's defender.",
      'Turn the corner as soon as a defender is late.',
    ],
    players: { 1: [11.4, 0.4], 2: [4.6, 6.7], 3: [4.6, -6.7], 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    scenes: [
      { actions: [
        [2, 'cuts to', [7.6, 5.8]],
        [1, 'hands off to', 2, { via: [[8, 3]] }],
        [3, 'cuts to', [7.6, -5.8]],
        [2, 'hands off to', 3, { via: [[9.1, 4.8], [9.6, 1.6], [7.8, -3]] }],
        [3, 'dribbles to', [3, -0.6], { via: [[9.2, -4.8], [9.2, -2.6], [6.6, -0.9]] }],
      ] },
    ],
    options: [
      { name: 'Lay-up', scenes: [{ actions: [
        [3, 'shoots', 'the ball'],
      ] }] },
      { name: 'Kick out', scenes: [{ actions: [
        [3, 'passes to', 5],
        [5, 'shoots', 'the ball'],
      ] }] },
    ],
  },
];
