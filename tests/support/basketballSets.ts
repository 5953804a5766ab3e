import { createPlay } from '@/domain/play/createPlay';
import { addToken } from '@/domain/play/tokenEdits';
import type { Play, Point } from '@/domain/schemas/play';
import { drawStrokes, type ScriptedStroke } from '@/domain/tools/drawScenes';

// Standard sets as a coach draws them: in one scene, in the order that they would say them. A stroke
// with 'HANDOFF', which is not in the toolbar, stands for one correction in the action bar.

const RING: Point = [26.4, 7.5];
const TOP: Point = [18.7, 7.5];
const LEFT_SLOT: Point = [19.2, 4.8];
const RIGHT_SLOT: Point = [19.2, 10.2];
const LEFT_WING: Point = [21.6, 1.7];
const RIGHT_WING: Point = [21.6, 13.3];
const LEFT_CORNER: Point = [26.6, 0.45];
const RIGHT_CORNER: Point = [26.6, 14.55];
const LEFT_ELBOW: Point = [22.1, 5];
const RIGHT_ELBOW: Point = [22.1, 10];
const LEFT_BLOCK: Point = [25.3, 4.8];
const RIGHT_BLOCK: Point = [25.3, 10.2];
const LAY_UP: Point = [25.3, 8.2];

interface BasketballSet {
  /** Attackers 1, 2, 3 and so on. */
  players: Point[];
  holderNumber: number;
  strokes: ScriptedStroke[];
}

function mirrorSet({ players, holderNumber, strokes }: BasketballSet): BasketballSet {
  const mirrorPoint = ([x, y]: Point): Point => [x, 15 - y];
  return {
    players: players.map(mirrorPoint),
    holderNumber,
    strokes: strokes.map(([toolId, ...points]) => [toolId, ...points.map(mirrorPoint)]),
  };
}

const FIVE_OUT = [TOP, RIGHT_WING, LEFT_WING, LEFT_CORNER, RIGHT_CORNER];
const HORNS = [TOP, LEFT_CORNER, RIGHT_CORNER, LEFT_ELBOW, RIGHT_ELBOW];
const PIN_DOWN_PLAYERS = [TOP, RIGHT_BLOCK, LEFT_WING, [21.6, 12] as Point, LEFT_BLOCK];

const BALL_SCREEN: ScriptedStroke = ['AUTO', RIGHT_ELBOW, TOP];
const DRIBBLE_OFF_SCREEN: ScriptedStroke = ['AUTO', TOP, [18.5, 9.8], [19.6, 12], RIGHT_WING];
const ROLL: ScriptedStroke = ['AUTO', [19.6, 8.15], [22.5, 8.9], LAY_UP];
const PASS_TO_ROLLER: ScriptedStroke = ['AUTO', RIGHT_WING, LAY_UP];
const CUT_OFF_PIN_DOWN: ScriptedStroke = [
  'AUTO',
  RIGHT_BLOCK,
  [24.8, 12],
  [23.4, 13.1],
  [21.4, 13.6],
];

// prettier-ignore
const FLEX: BasketballSet = {
  players: [RIGHT_SLOT, LEFT_SLOT, RIGHT_CORNER, LEFT_CORNER, RIGHT_BLOCK],
  holderNumber: 1,
  strokes: [
    ['AUTO', RIGHT_SLOT, LEFT_SLOT],
    ['SCREEN', RIGHT_BLOCK, [25.5, 11.4]],
    ['AUTO', RIGHT_CORNER, [26.7, 11], [25.6, 7.5], LEFT_BLOCK],
    ['AUTO', RIGHT_SLOT, [25.5, 11.4]],
    ['AUTO', [25.5, 11.4], [24.8, 9.6], [22, 9.2], RIGHT_SLOT],
    ['AUTO', LEFT_SLOT, RIGHT_SLOT],
  ],
};

// prettier-ignore
export const BASKETBALL_SETS = {
  'give-and-go': { players: FIVE_OUT, holderNumber: 1, strokes: [
    ['AUTO', TOP, RIGHT_WING], ['AUTO', TOP, LAY_UP], ['AUTO', RIGHT_WING, LAY_UP], ['AUTO', LAY_UP, RING],
  ] },
  'pass, cut and fill': { players: FIVE_OUT, holderNumber: 1, strokes: [
    ['AUTO', TOP, RIGHT_WING], ['AUTO', TOP, LAY_UP], ['AUTO', LEFT_WING, LEFT_SLOT, TOP],
    ['AUTO', LEFT_CORNER, LEFT_WING], ['AUTO', LAY_UP, LEFT_CORNER],
  ] },
  'backdoor': { players: FIVE_OUT, holderNumber: 1, strokes: [
    ['AUTO', RIGHT_WING, [20, 13.2]], ['AUTO', [20, 13.2], [25.3, 9]], ['AUTO', TOP, [25.3, 9]], ['AUTO', [25.3, 9], RING],
  ] },
  'pick-and-roll': { players: HORNS, holderNumber: 1, strokes: [BALL_SCREEN, DRIBBLE_OFF_SCREEN, ROLL, PASS_TO_ROLLER] },
  'pick-and-roll, roll drawn first': { players: HORNS, holderNumber: 1, strokes: [BALL_SCREEN, ROLL, DRIBBLE_OFF_SCREEN, PASS_TO_ROLLER] },
  'pin-down': { players: PIN_DOWN_PLAYERS, holderNumber: 1, strokes: [
    ['AUTO', [21.6, 12], RIGHT_BLOCK], CUT_OFF_PIN_DOWN, ['AUTO', TOP, [21.4, 13.6]],
  ] },
  'pin-down, cut drawn first': { players: PIN_DOWN_PLAYERS, holderNumber: 1, strokes: [
    CUT_OFF_PIN_DOWN, ['SCREEN', [21.6, 12], RIGHT_BLOCK], ['AUTO', TOP, [21.4, 13.6]],
  ] },
  'Spain': { players: [TOP, LEFT_CORNER, RIGHT_CORNER, [23.5, 6.2], RIGHT_ELBOW], holderNumber: 1, strokes: [
    BALL_SCREEN, DRIBBLE_OFF_SCREEN, ['AUTO', [23.5, 6.2], [19.6, 8.15]], ['AUTO', [19.6, 8.15], [21.6, 9.2], LAY_UP],
    ['AUTO', [20.6, 7.65], [18.8, 6]], ['AUTO', RIGHT_WING, [18.8, 6]], ['AUTO', [18.8, 6], RING],
  ] },
  'Chicago': { players: [[21.4, 11.6], RIGHT_CORNER, LEFT_WING, LEFT_CORNER, [19.8, 7.5]], holderNumber: 5, strokes: [
    ['AUTO', [21.4, 11.6], [25, 13.2], RIGHT_CORNER], ['AUTO', RIGHT_CORNER, [23.6, 14.9], [21, 14], [19.6, 12.6]],
    ['HANDOFF', [19.8, 7.5], [19.6, 12.6]],
    ['AUTO', [19.6, 12.6], [18.3, 11.2], [18.4, 8], [20.5, 6.2], [24, 6.2]], ['AUTO', [19.65, 11.5], [25.2, 9.2]],
  ] },
  'elevator': { players: [[19.4, 11.6], [25.4, 7.5], LEFT_CORNER, [22, 4.6], [22, 10.4]], holderNumber: 1, strokes: [
    ['AUTO', [25.4, 7.5], TOP], ['SCREEN', [22, 4.6], [22, 6.5]], ['SCREEN', [22, 10.4], [22, 8.5]],
    ['AUTO', [19.4, 11.6], TOP], ['AUTO', TOP, RING],
  ] },
  'stagger': { players: [LEFT_SLOT, RIGHT_CORNER, LEFT_CORNER, RIGHT_BLOCK, RIGHT_ELBOW], holderNumber: 1, strokes: [
    ['AUTO', RIGHT_BLOCK, RIGHT_CORNER], ['SCREEN', RIGHT_ELBOW, [22.6, 12.8]],
    ['AUTO', RIGHT_CORNER, [23, 14.2], [20.5, 12.6], RIGHT_SLOT], ['AUTO', LEFT_SLOT, RIGHT_SLOT],
  ] },
  'screen-the-screener': { players: [RIGHT_WING, RIGHT_BLOCK, LEFT_WING, LEFT_ELBOW, LEFT_BLOCK], holderNumber: 1, strokes: [
    ['AUTO', RIGHT_BLOCK, LEFT_BLOCK], ['AUTO', LEFT_BLOCK, [26.5, 5.8], [26.4, 8.4], RIGHT_BLOCK],
    ['AUTO', LEFT_ELBOW, [25.3, 5.9]], ['AUTO', [25.3, 5.9], [24.3, 7.1], TOP], ['AUTO', RIGHT_WING, TOP],
  ] },
  'Flex from the right': FLEX,
  'Flex from the left': mirrorSet(FLEX),
  'three-man weave': { players: [[14.5, 7.5], [14.5, 12.5], [14.5, 2.5]], holderNumber: 1, strokes: [
    ['AUTO', [14.5, 12.5], [17.5, 9]], ['AUTO', [14.5, 7.5], [17.5, 9]], ['AUTO', [14.5, 7.5], [16, 10.8], [20, 12]],
    ['AUTO', [14.5, 2.5], [21, 6]], ['AUTO', [17.5, 9], [21, 6]], ['AUTO', [17.5, 9], [19.2, 4.8], [23.5, 3.4]],
    ['AUTO', [20, 12], [25.2, 8.8]], ['AUTO', [21, 6], [25.2, 8.8]], ['AUTO', [25.2, 8.8], RING],
  ] },
  'shot and rebound': { players: HORNS, holderNumber: 1, strokes: [
    ['AUTO', TOP, RING], ['AUTO', RIGHT_ELBOW, RING], ['AUTO', RING, LEFT_CORNER],
  ] },
} satisfies Record<string, BasketballSet>;

export type SetName = keyof typeof BASKETBALL_SETS;

/** Returns a set's opening positions. Attacker n has token index n - 1, and the ball comes last. */
export function buildSetFormation(name: SetName): Play {
  const { players, holderNumber }: BasketballSet = BASKETBALL_SETS[name];
  const emptyPlay = createPlay({ name, format: 'FIVE', formationId: 'empty', defenceId: 'none' });
  const play = players.reduce((result, point) => addToken(result, 0, 'OFFENCE', point), emptyPlay);
  return addToken(play, 0, 'BALL', players[holderNumber - 1]);
}

export function drawSet(name: SetName): Play {
  return drawStrokes(buildSetFormation(name), 0, BASKETBALL_SETS[name].strokes);
}
