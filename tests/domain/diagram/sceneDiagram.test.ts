import fc from 'fast-check';
import { expect, it } from 'vitest';

import { colours } from '@/constants/theme';
import { getResolvedScene, resolvePlay } from '@/domain/actions/resolvePlay';
import { convertToView, createCourtView } from '@/domain/court/courtView';
import { buildDrawingShapes } from '@/domain/diagram/drawingShapes';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { renderDiagram } from '@/domain/diagram/svgMarkup';
import { buildTokenShapes } from '@/domain/diagram/tokenShapes';
import { addText } from '@/domain/play/drawingEdits';
import { addToken } from '@/domain/play/tokenEdits';
import type { Play, Point, Token } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { DEFAULT_DRAWING_STYLE } from '@/domain/tools/tool';
import { drawSet } from '@/tests/support/basketballSets';
import { buildDrawing, buildPlay, buildToken } from '@/tests/support/builders';
import { playArbitrary } from '@/tests/support/playArbitraries';
import { buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

const view = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' });

function getTextShapes(token: Partial<Token>) {
  return buildTokenShapes(buildToken(token), view).filter((shape) => shape.kind === 'text');
}

function renderFirstScene(play: Play) {
  return renderDiagram(buildSceneDiagram(getResolvedScene(play, 0), view));
}

it('marks a defender with an x', () => {
  expect(getTextShapes({ kind: 'DEFENCE', number: 4 })).toMatchObject([{ text: 'x4' }]);
});

it.each([
  ['#14437a', colours.card],
  ['#f2b705', colours.foreground],
])('writes the number on %s in %s', (colour, expectedFill) => {
  expect(getTextShapes({ colour })).toMatchObject([{ fill: expectedFill }]);
});

it('omits a token on the other half', () => {
  expect(
    renderFirstScene(buildPlay({ tokens: [buildToken({ x: 12.9, label: 'Sam' })] })),
  ).not.toContain('Sam');
});

it.each([
  ['a name', buildPlay({ tokens: [buildToken({ label: '<b>' })] })],
  ['a text label', addText(buildPlay(), 0, TOP, { ...DEFAULT_DRAWING_STYLE, text: '<b>' })],
])('escapes markup in %s', (_description, play) => {
  expect(renderFirstScene(play)).toContain('&#60;b&#62;');
});

it('draws a blocked action in the warning colour', () => {
  const play = drawStrokes(buildSetPlay(), 0, [['ARROW_DASHED', WING, POST]]);

  expect(buildDrawingShapes(getResolvedScene(play, 0), view)[0].stroke).toBe(colours.warning);
});

it('draws a sketch lighter in a scene that has actions', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', [16, 2], [20, 2]],
    ['AUTO', TOP, WING],
  ]);

  expect(buildDrawingShapes(getResolvedScene(play, 0), view)[0].opacity).toBeLessThan(1);
});

it('draws a thumbnail with every line style and both teams in at most 11 shapes', () => {
  const play = addToken(drawSet('Spain'), 0, 'DEFENCE', [24, 9]);

  const { shapes } = buildSceneDiagram(
    getResolvedScene(play, 0),
    createCourtView({ ...play, courtSide: 'FULL' }, { isThumbnail: true }),
  );

  expect(shapes.length).toBeLessThanOrEqual(11);
});

it('bounds the size of a dribble that crosses the court 500 times', () => {
  const points = Array.from({ length: 500 }, (_, index): Point => [28 * (index % 2), index / 40]);

  expect(
    renderFirstScene(buildPlay({ drawings: [buildDrawing({ type: 'DRIBBLE', points })] })).length,
  ).toBeLessThan(10_000);
});

it.each(['ARROW_SOLID', 'DRIBBLE', 'SCREEN', 'HANDOFF', 'FREEHAND', 'CIRCLE'] as const)(
  'draws a zero-length %s with finite coordinates',
  (type) => {
    const play = buildPlay({ drawings: [buildDrawing({ type, points: [TOP, TOP, TOP] })] });

    expect(renderFirstScene(play)).not.toMatch(/NaN|Infinity/);
  },
);

it('draws any play with finite coordinates', () => {
  const property = fc.property(playArbitrary, (play) => {
    const markup = resolvePlay(play).map((scene) =>
      renderDiagram(buildSceneDiagram(scene, createCourtView(play))),
    );

    expect(markup.join('')).not.toMatch(/NaN|Infinity/);
  });

  fc.assert(property, { seed: 1 });
});

it('fits the view to every token and action of any play', () => {
  const property = fc.property(playArbitrary, fc.boolean(), (play, isCropped) => {
    const scenes = resolvePlay(play);
    const fittedView = createFittedView(play, scenes, { isCropped });

    const hiddenPoints = scenes
      .flatMap(({ start, actions }) => [...start.positions, ...actions.flatMap(({ path }) => path)])
      .map((point) => convertToView(point, fittedView))
      .filter(([x, y]) => x < 0 || y < 0 || x > fittedView.width || y > fittedView.height);

    expect(hiddenPoints).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});
