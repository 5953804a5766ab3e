import type { SceneScript, StarterPlayScript } from '../playScript';

/** Half speed, so that there is time to watch every defender. */
const SHIFT_PACE_MS = 3000;

/** One pass a scene, so that each diagram shows the zone for one position of the ball. */
function buildZoneShifts(
  notes: Record<'wing' | 'corner' | 'return' | 'skip', string>,
): SceneScript[] {
  const scenes: SceneScript[] = [
    { note: notes.wing, actions: [[1, 'passes to', 2]] },
    { note: notes.corner, actions: [[2, 'passes to', 5]] },
    { note: notes.return, actions: [[5, 'passes to', 2]] },
    { note: notes.skip, actions: [[2, 'passes to', 3]] },
  ];
  return scenes.map((scene) => ({ ...scene, durationMs: SHIFT_PACE_MS }));
}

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
    // A reacting defender stays within 3.5 m of their attacker, which is short of the help position.
    defenders: [[7.6, 2.2], [7.4, -1.2], [4.6, 4.9], [3.6, -1.8]],
    scenes: [
      { note: 'x2 and x4 are now two passes away, so they sink into the key.', durationMs: SHIFT_PACE_MS, actions: [
        [1, 'passes to', 3],
        ['x3', 'cuts to', [3.4, 5.6]],
        ['x1', 'cuts to', [6.6, 3.4]],
        ['x2', 'cuts to', [5.2, 0]],
        ['x4', 'cuts to', [2.8, 0]],
      ] },
      { note: 'x2 and x3 are one pass away, with a hand in the passing lane.', durationMs: SHIFT_PACE_MS, actions: [
        [3, 'passes to', 1],
        ['x1', 'cuts to', [7.6, 2.2]],
        ['x3', 'cuts to', [4.6, 4.9]],
        ['x2', 'cuts to', [7.4, -1.2]],
        ['x4', 'cuts to', [3.6, -1.8]],
      ] },
      { note: 'The ball changes sides, so x3 and x4 swap jobs.', durationMs: SHIFT_PACE_MS, actions: [
        [1, 'passes to', 2],
        ['x2', 'cuts to', [7.6, -2.2]],
        ['x1', 'cuts to', [7.4, 1.2]],
        ['x4', 'cuts to', [4.6, -4.9]],
        ['x3', 'cuts to', [3.6, 1.8]],
      ] },
      { note: 'Now x1 and x3 are the help in the key.', durationMs: SHIFT_PACE_MS, actions: [
        [2, 'passes to', 4],
        ['x4', 'cuts to', [3.4, -5.6]],
        ['x2', 'cuts to', [6.6, -3.4]],
        ['x1', 'cuts to', [5.2, 0]],
        ['x3', 'cuts to', [2.8, 0]],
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
        [3, 'screens for', 4, { at: [3.9, -1.9] }],
        [4, 'cuts to', [9.1, -1.2], { via: [[4.6, -3.2]] }],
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
    scenes: buildZoneShifts({
      wing: 'x2 takes the ball, and x1 covers the high post.',
      corner: 'x4 goes out to the corner, x5 takes the block and x3 the basket.',
      return: 'x2 takes the ball again, and the back three slide home.',
      skip: 'x1 sprints to the ball, and x2 covers the high post.',
    }),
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
    scenes: buildZoneShifts({
      wing: 'x2 takes the ball, x1 covers the high post and x3 drops.',
      corner: 'x5 goes out to the corner, and x4 crosses to the block.',
      return: 'x2 takes the ball again, and x4 returns to the basket.',
      skip: 'x3 sprints to the ball, and x2 drops.',
    }),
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
    scenes: buildZoneShifts({
      wing: 'x2 takes the ball, x1 blocks the pass back and x3 drops.',
      corner: 'x4 runs to the corner, and x5 takes the block.',
      return: 'x2 takes the ball again, and x5 stays between it and the basket.',
      skip: 'x3 sprints to the ball, x4 crosses the key and x2 drops.',
    }),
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
    players: { 1: [24, 1.2], 2: [22, -5], 3: [10, 6], 4: [28.5, 2.8], 5: [8, -4] },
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
        [4, 'cuts to', [23, 3.4]],
      ] },
      { note: 'x1 has the middle and x5 the sideline, so the only safe pass is backwards.', actions: [
        [1, 'passes to', 4],
      ] },
    ],
  },
];
