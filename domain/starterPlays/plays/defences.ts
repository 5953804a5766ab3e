import type { SceneScript, StarterPlayScript } from '../playScript';

/** One pass a scene, so that each diagram shows the zone for one position of the ball. */
const BALL_REVERSAL: SceneScript[] = [
  { actions: [[1, 'passes to', 2]] },
  { actions: [[2, 'passes to', 5]] },
  { actions: [[5, 'passes to', 2]] },
  { actions: [[2, 'passes to', 1]] },
  { actions: [[1, 'passes to', 3]] },
  { actions: [[3, 'passes to', 4]] },
];

// prettier-ignore
export const DEFENCE_PLAYS: StarterPlayScript[] = [
  {
    id: 'shell-drill', name: 'Shell drill',
    format: 'FIVE', category: 'defence', level: 'beginner',
    summary: 'Teaches where each defender stands when the ball is one or two passes away.',
    coachingPoints: [
      'Move while the ball is in the air.',
      'Two passes away, sink to the key and see both your player and the ball.',
      'Close out with short steps and a hand up.',
    ],
    players: { 1: 'right slot', 2: 'left slot', 3: [4, 6.8], 4: [4, -6.8] },
    ballHolders: [1],
    defence: 'man',
    scenes: [
      { note: 'The far defenders sink towards the key.', actions: [
        [1, 'passes to', 3],
      ] },
      { actions: [
        [3, 'passes to', 1],
        [1, 'passes to', 2],
      ] },
      { actions: [
        [2, 'passes to', 4],
      ] },
      { note: 'On the skip pass, x3 has the longest close-out.', actions: [
        [4, 'passes to', 3],
      ] },
    ],
  },
  {
    id: 'switching-screens', name: 'Switching screens',
    format: 'FIVE', category: 'defence', level: 'intermediate',
    summary: 'Stops a screen from freeing anyone, by swapping players as it is used.',
    coachingPoints: [
      "The screener's defender calls the switch, early and loudly.",
      'Come together before you swap, so there is no gap to split.',
      'Get between your new player and the basket at once.',
    ],
    players: { 1: 'top', 2: 'right corner', 3: 'left wing', 4: 'left block', 5: 'right elbow' },
    ballHolders: [1],
    defence: 'man', isSwitchingEnabled: true,
    scenes: [
      { note: 'x5 takes the ball and x1 takes the roller.', actions: [
        [5, 'screens for', 1, { at: [8.3, 1.2] }],
        [1, 'dribbles to', [7, 5], { via: [[9.4, 2.3]] }],
        [5, 'cuts to', 'right block', { via: [[5.4, 1.2]] }],
      ] },
      { note: 'Off the ball it is the same: x3 and x4 swap.', actions: [
        [3, 'screens for', 4, { at: [3.9, -3.5] }],
        [4, 'cuts to', 'left slot', { via: [[4.2, -2.1]] }],
        [1, 'passes to', 4],
      ] },
    ],
  },
  {
    id: 'two-three-zone', name: '2-3 zone shifts',
    format: 'FIVE', category: 'defence', level: 'beginner',
    summary: 'Shows how a 2-3 zone slides to protect the key as the ball goes round.',
    coachingPoints: [
      'All five move on every pass.',
      'The top pair take the top and the wings, and the outside low pair take the corners.',
      'The middle defender stays between the ball and the basket.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    defence: '2-3',
    scenes: BALL_REVERSAL,
  },
  {
    id: 'three-two-zone', name: '3-2 zone shifts',
    format: 'FIVE', category: 'defence', level: 'intermediate',
    summary: 'Shows how a 3-2 zone covers outside shooters.',
    coachingPoints: [
      'The top three keep their hands in the passing lanes.',
      'When a low defender goes to the corner, the other crosses to the near block.',
      'The far wing drops to guard the basket.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    defence: '3-2',
    scenes: BALL_REVERSAL,
  },
  {
    id: 'one-three-one-zone', name: '1-3-1 zone shifts',
    format: 'FIVE', category: 'defence', level: 'advanced',
    summary: 'Shows how a 1-3-1 zone forces slow, high passes.',
    coachingPoints: [
      'The top defender keeps the ball on one side.',
      'Your quickest player runs the baseline from corner to corner.',
      'The far wing drops to guard the basket.',
    ],
    players: { 1: 'top', 2: 'right wing', 3: 'left wing', 4: 'left corner', 5: 'right corner' },
    ballHolders: [1],
    defence: '1-3-1',
    scenes: BALL_REVERSAL,
  },
  {
    id: 'two-two-one-press', name: '2-2-1 press',
    format: 'FIVE', category: 'defence', level: 'intermediate',
    summary: 'Steers the dribbler up the sideline into a trap near half court.',
    coachingPoints: [
      'Let the first pass in, then take away the middle.',
      'Trap with your feet, not by reaching.',
      'When the ball gets past you, sprint back to the key.',
    ],
    players: { 1: [24, 2.6], 2: [22, -5], 3: [10, 6], 4: [28.5, 2.8], 5: [8, -4] },
    ballHolders: [4],
    defence: '2-2-1',
    scenes: [
      { actions: [
        [1, 'cuts to', [25, 5]],
        [4, 'passes to', 1],
        [4, 'cuts to', [26, -1]],
      ] },
      { note: 'The front defender turns the ball up the sideline, where the second line meets it.', actions: [
        [1, 'dribbles to', [17, 6.2]],
      ] },
      { note: 'The press is beaten, so everyone runs back.', actions: [
        [1, 'passes to', 3],
      ] },
    ],
  },
];
