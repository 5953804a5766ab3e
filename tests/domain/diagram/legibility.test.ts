import { describe, expect, it } from 'vitest';

import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { createCourtView } from '@/domain/court/courtView';
import { layOutDrawings } from '@/domain/diagram/drawingLayout';
import { layOutNames } from '@/domain/diagram/labels';
import { getOrderLetter, layOutOrderLetters } from '@/domain/diagram/orderLetters';
import {
  getDiscRadiusMetres,
  getDrawnPositions,
  getTokenRadius,
  getViewPositions,
} from '@/domain/diagram/tokenLayout';
import { buildEndMarkerShapes } from '@/domain/diagram/tokenShapes';
import { clampPoint, getDistance, translatePoint } from '@/domain/geometry/points';
import { getNearestApproach } from '@/domain/geometry/polylines';
import { addScene } from '@/domain/play/sceneEdits';
import { updateTokens } from '@/domain/play/sceneStarts';
import type { Point, Token } from '@/domain/schemas/play';
import { drawStrokes, type ScriptedStroke } from '@/domain/tools/drawScenes';
import { buildSetFormation } from '@/tests/support/basketballSets';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { BASKET, buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

const view = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' });
const KEY: Point = [24, 7.5];

function resolveStrokes(...strokes: ScriptedStroke[]) {
  return getResolvedScene(drawStrokes(buildSetPlay(), 0, strokes), 0);
}

it.each<[string, ScriptedStroke[]]>([
  [
    'a pass and its return',
    [
      ['AUTO', TOP, WING],
      ['AUTO', WING, TOP],
    ],
  ],
  [
    'a dribble and a shot back along it',
    [
      ['AUTO', TOP, [16, 7.5]],
      ['AUTO', [16, 7.5], BASKET],
    ],
  ],
])('draws %s as two lines', (_description, strokes) => {
  const [first, second] = layOutDrawings(resolveStrokes(...strokes), view);

  expect(getNearestApproach(second.outline, first.outline.at(-1)).distance).toBeGreaterThan(0.4);
});

it('stops two arrows that end on one point short of each other', () => {
  const [cut, pass] = layOutDrawings(
    resolveStrokes(['AUTO', WING, KEY], ['AUTO', TOP, KEY], ['AUTO', KEY, [26, 11]]),
    view,
  );

  expect(getDistance(cut.outline.at(-1), pass.outline.at(-1))).toBeGreaterThan(0.3);
});

it.each<[string, ScriptedStroke]>([
  ['a screen', ['AUTO', POST, TOP]],
  ['a short screen', ['SCREEN', POST, [24.2, 4.5]]],
  ['a standing screen', ['SCREEN', POST, POST]],
])('draws the bar of %s clear of the screener who arrives', (_description, stroke) => {
  const [{ outline, action }] = layOutDrawings(resolveStrokes(stroke), view);

  expect(getDistance(outline.at(-1), action.path.at(-1))).toBeGreaterThan(
    getDiscRadiusMetres(view),
  );
});

it("starts a roll at its screen's bar", () => {
  const screenPoint: Point = [20, 6];

  const [screen, roll] = layOutDrawings(
    resolveStrokes(['SCREEN', POST, screenPoint], ['ARROW_SOLID', screenPoint, KEY]),
    view,
  );

  expect(getDistance(roll.outline[0], screen.outline.at(-1))).toBeCloseTo(0);
});

it('gives an end marker only to the players who move', () => {
  const shapes = buildEndMarkerShapes(
    resolveStrokes(['AUTO', WING, KEY], ['AUTO', TOP, KEY]),
    view,
  );

  expect(shapes.filter(({ kind }) => kind === 'text')).toMatchObject([{ text: '2' }]);
});

describe('order letters', () => {
  it('are absent from a scene with one action', () => {
    expect(layOutOrderLetters(resolveStrokes(['AUTO', WING, KEY]), view)).toEqual([]);
  });

  it('skip a sketch', () => {
    const resolved = resolveStrokes(
      ['AUTO', WING, KEY],
      ['AUTO', [16, 2], [20, 2]],
      ['AUTO', TOP, KEY],
    );

    expect(layOutOrderLetters(resolved, view).map(({ text }) => text)).toEqual(['a', 'b']);
  });

  it('continue after z', () => {
    expect([25, 26, 27].map(getOrderLetter)).toEqual(['z', 'aa', 'ab']);
  });
});

describe('a name', () => {
  function layOutName(token: Partial<Token>) {
    return layOutNames(getResolvedScene(buildPlay({ tokens: [buildToken(token)] }), 0), view)[0];
  }

  it.each([
    [{ label: 'Giannis Antetokounmpo', position: 'PF' }, 'Giannis'],
    [{ label: 'Maximiliano-José' }, 'Maximiliano…'],
    [{ position: 'PF' }, 'PF'],
  ] as const)('for %o is "%s"', (token, expectedText) => {
    expect(layOutName(token).text).toBe(expectedText);
  });

  it('is above a token at the bottom edge', () => {
    expect(layOutName({ label: 'Sam', x: 13.5 }).centre[1]).toBeLessThan(0);
  });

  it('overlaps no token after a ball screen', () => {
    const named = updateTokens(buildSetFormation('pick-and-roll'), (tokens) =>
      tokens.map((token) => (token.kind === 'BALL' ? token : { ...token, label: 'Charlotte Lee' })),
    );
    const resolved = getResolvedScene(
      addScene(drawStrokes(named, 0, [['AUTO', [22.1, 10], [18.7, 7.5]]]), 0),
      1,
    );
    const positions = getViewPositions(resolved, view);

    const overlappingNames = layOutNames(resolved, view).filter((name, nameIndex) => {
      if (!name) return false;
      const [x, y] = translatePoint(positions[nameIndex], name.centre);
      const box = {
        minX: x - name.width / 2,
        maxX: x + name.width / 2,
        minY: y - name.height / 2,
        maxY: y + name.height / 2,
      };
      return positions.some(
        (position, index) =>
          getDistance(position, clampPoint(position, box)) <
          getTokenRadius(resolved.scene.tokens[index].kind, view),
      );
    });

    expect(overlappingNames).toEqual([]);
  });
});

it('draws the ball clear of a screener at the usual shoulder', () => {
  const holder = buildToken();
  const tokens = [
    buildToken({ x: 20.7, y: 8.2 }),
    holder,
    buildToken({ kind: 'BALL', holderId: holder.id }),
  ];

  const [screener, , ball] = getViewPositions(getResolvedScene(buildPlay({ tokens }), 0), view);

  expect(getDistance(screener, ball)).toBeGreaterThan(getTokenRadius('OFFENCE', view));
});

it("draws a held ball clear of a screener's end marker", () => {
  const play = drawStrokes(buildSetFormation('pick-and-roll'), 0, [['AUTO', [22.1, 10], TOP]]);
  const resolved = getResolvedScene(play, 0);

  const ball = getDrawnPositions(resolved, view)[5];

  expect(getDistance(resolved.end.positions[4], ball)).toBeGreaterThan(0.8);
});
