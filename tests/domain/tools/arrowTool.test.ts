import { expect, it } from 'vitest';

import { getDrawingOutline } from '@/domain/actions/drawingOutline';
import { getNearestApproach } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';
import { drawStrokes, type ScriptedStroke } from '@/domain/tools/drawScenes';
import { BASKET, buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

const SEMICIRCLE = Array.from({ length: 61 }, (_, index): Point => {
  const angle = (Math.PI * index) / 60;
  return [18 + 3 * Math.cos(angle), 1 + 3 * Math.sin(angle)];
});

function drawLastArrow(...strokes: ScriptedStroke[]) {
  return drawStrokes(buildSetPlay(), 0, strokes).scenes[0].drawings.at(-1);
}

it('snaps the start to a player within 1 m', () => {
  expect(drawLastArrow(['ARROW_SOLID', [21.6, 13.6], [26, 12]]).points[0]).toEqual(WING);
});

it('leaves a start that is more than 1 m from a player', () => {
  expect(drawLastArrow(['ARROW_SOLID', [22.1, 13], [26, 12]]).points[0]).toEqual([22.1, 13]);
});

it("snaps the start to the end of a player's last movement", () => {
  expect(
    drawLastArrow(['ARROW_SOLID', WING, [26, 12]], ['ARROW_SOLID', [25.5, 12.4], [22, 9]])
      .points[0],
  ).toEqual([26, 12]);
});

it.each<[string, Point]>([
  ["near the cut's end", [25.6, 11.5]],
  ["on the cutter's token", WING],
])('sends a pass that ends %s to the end of the cut', (_description, end) => {
  expect(
    drawLastArrow(['ARROW_SOLID', WING, [26, 12]], ['ARROW_DASHED', TOP, end]).points[1],
  ).toEqual([26, 12]);
});

it("snaps a shot's end to the basket", () => {
  expect(drawLastArrow(['ARROW_DOTTED', TOP, [25.7, 7.9]]).points[1]).toEqual(BASKET);
});

it("snaps a cut's end to a loose ball", () => {
  expect(
    drawLastArrow(['ARROW_DOTTED', TOP, BASKET], ['ARROW_SOLID', POST, [26, 7]]).points[1],
  ).toEqual(BASKET);
});

it('drops a sketch shorter than 0.5 m', () => {
  expect(drawLastArrow(['ARROW_SOLID', [16, 2], [16.4, 2]])).toBeUndefined();
});

it('straightens a nearly straight drag', () => {
  expect(
    drawLastArrow(['ARROW_SOLID', [16, 2], [18, 2.2], [20, 1.85], [22, 2]]).points,
  ).toHaveLength(2);
});

it.each(['ARROW_DASHED', 'ARROW_DOTTED'] as const)(
  'draws %s straight from a curved drag',
  (type) => {
    expect(drawLastArrow([type, ...SEMICIRCLE]).points).toHaveLength(2);
  },
);

it('stores a curved drag in a few points', () => {
  expect(drawLastArrow(['ARROW_SOLID', ...SEMICIRCLE]).points.length).toBeLessThan(10);
});

it('follows a curved drag to within 0.1 m', () => {
  const outline = getDrawingOutline(drawLastArrow(['ARROW_SOLID', ...SEMICIRCLE]));

  expect(
    Math.max(...SEMICIRCLE.map((point) => getNearestApproach(outline, point).distance)),
  ).toBeLessThan(0.1);
});

it('keeps the legs of a V-cut straight', () => {
  const vCut: Point[] = [WING, [26, 11], [21, 10]];

  const outline = getDrawingOutline(drawLastArrow(['ARROW_SOLID', ...vCut]));

  expect(
    Math.max(...outline.map((point) => getNearestApproach(vCut, point).distance)),
  ).toBeLessThan(0.001);
});

it('ends a drag that leaves the court 0.5 m outside the line', () => {
  expect(drawLastArrow(['ARROW_SOLID', WING, [21, 19]]).points[1]).toEqual([21, 15.5]);
});
