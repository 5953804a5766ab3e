import fc from 'fast-check';
import { expect, it } from 'vitest';

import { colours } from '@/constants/theme';
import { createCourtView } from '@/domain/court/courtView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { renderDiagram } from '@/domain/diagram/svgMarkup';
import { getTokenRadius, getViewPositions } from '@/domain/diagram/tokenLayout';
import { buildPreviousPositionShapes, buildTokenShapes } from '@/domain/diagram/tokenShapes';
import { getDistance } from '@/domain/geometry/points';
import type { Token } from '@/domain/schemas/play';
import { buildDrawing, buildScene, buildToken } from '@/tests/support/builders';
import { playArbitrary } from '@/tests/support/playArbitraries';

const view = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' });

function getTextShapes(token: Partial<Token>) {
  return buildTokenShapes(buildToken(token), view).filter((shape) => shape.kind === 'text');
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

it('shortens a long name with an ellipsis', () => {
  expect(getTextShapes({ label: 'Giannis Antetokounmpo', position: 'PF' })[0].text).toBe(
    'Giannis Ant… · PF',
  );
});

it('puts the name above a token at the bottom edge', () => {
  expect(getTextShapes({ label: 'Sam', x: 13.5 })[0].y).toBeLessThan(0);
});

it('draws the ball clear of a screener at the usual shoulder', () => {
  const tokens = [buildToken({ x: 20.7, y: 8.2 }), buildToken(), buildToken({ kind: 'BALL' })];

  const [screener, , ball] = getViewPositions(tokens, view);

  expect(getDistance(screener, ball)).toBeGreaterThan(getTokenRadius('OFFENCE', view));
});

it('marks the previous position of only the players who moved', () => {
  const previousTokens = [buildToken({ x: 18 }), buildToken({ x: 24 })];
  const tokens = [buildToken({ x: 18 }), buildToken({ x: 21 })];

  expect(buildPreviousPositionShapes(tokens, previousTokens, view)).toHaveLength(1);
});

it('omits a token on the other half', () => {
  const scene = buildScene({ tokens: [buildToken({ x: 12.9, label: 'Sam' })] });

  expect(renderDiagram(buildSceneDiagram(scene, view))).not.toContain('Sam');
});

it('escapes markup in a label', () => {
  const scene = buildScene({ tokens: [buildToken({ label: '<b>&' })] });

  expect(renderDiagram(buildSceneDiagram(scene, view))).toContain('&#60;b&#62;&#38;');
});

it.each(['ARROW_SOLID', 'DRIBBLE', 'SCREEN', 'FREEHAND', 'CIRCLE'] as const)(
  'draws a zero-length %s with finite coordinates',
  (type) => {
    const scene = buildScene({
      drawings: [
        buildDrawing({
          type,
          points: [
            [20, 5],
            [20, 5],
            [20, 5],
          ],
        }),
      ],
    });

    expect(renderDiagram(buildSceneDiagram(scene, view))).not.toMatch(/NaN|Infinity/);
  },
);

it('draws any play with finite coordinates', () => {
  const property = fc.property(playArbitrary, (play) => {
    const markup = play.scenes.map((scene) =>
      renderDiagram(buildSceneDiagram(scene, createCourtView(play))),
    );

    expect(markup.join('')).not.toMatch(/NaN|Infinity/);
  });

  fc.assert(property, { seed: 1 });
});
