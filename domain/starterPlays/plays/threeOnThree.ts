import type { StarterPlayScript } from '../playScript';

// prettier-ignore
export const THREE_ON_THREE_PLAYS: StarterPlayScript[] = [
  {
    id: 'check-ball-give-and-go', name: 'Check-ball give-and-go', format: 'THREE', category: 'threeOnThree', level: 'beginner',
    summary: 'Scores straight from the check when your defender turns to watch the pass.',
    coachingPoints: [
      '1 steps away from the ball, then cuts hard in front of the defender.',
      '3 fills the top, which takes the help away from the basket.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing' },
    ballHolders: [1],
    scenes: [{ actions: [
      [1, 'passes to', 2],
      [1, 'cuts to', 'right of the basket', { via: [[8.2, -0.9], [6.6, 0.6]] }],
      [3, 'cuts to', 'top', { via: ['left slot'] }],
      [2, 'passes to', 1],
      [1, 'shoots', 'the ball'],
    ] }],
  },
];
