import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSceneState } from '@/domain/actions/sceneState';
import { convertToCourt, convertToView, createCourtView } from '@/domain/court/courtView';
import { getTokenRadius, getViewPositions } from '@/domain/diagram/tokenLayout';
import { getDistance, getOffset } from '@/domain/geometry/points';
import { buildToken } from '@/tests/support/builders';

const VIEWS = [
  ['FIVE', 'LEFT', 'portrait'],
  ['FIVE', 'RIGHT', 'portrait'],
  ['FIVE', 'FULL', 'portrait'],
  ['FIVE', 'FULL', 'landscape'],
  ['THREE', 'RIGHT', 'landscape'],
] as const;

describe.each(VIEWS)('%s %s %s', (format, courtSide, orientation) => {
  const view = createCourtView({ format, courtSide }, { orientation });

  it('converts a screen point to the court and back unchanged', () => {
    const coordinate = fc.double({ min: 0, max: 700, noNaN: true });
    const property = fc.property(fc.tuple(coordinate, coordinate), (point) => {
      expect(getDistance(convertToView(convertToCourt(point, view), view), point)).toBeLessThan(
        1e-9,
      );
    });

    fc.assert(property, { seed: 1 });
  });

  it('rotates the court without mirroring it', () => {
    const origin = convertToView([0, 0], view);
    const xAxis = getOffset(origin, convertToView([1, 0], view));
    const yAxis = getOffset(origin, convertToView([0, 1], view));

    expect(xAxis[0] * yAxis[1] - xAxis[1] * yAxis[0]).toBeGreaterThan(0);
  });

  it.each([
    ['minX', 'minY'],
    ['maxX', 'maxY'],
  ] as const)('shows all of an inbounder and the ball at %s, %s', (xKey, yKey) => {
    const position = { x: view.playableBounds[xKey], y: view.playableBounds[yKey] };
    const holder = buildToken(position);
    const tokens = [holder, buildToken({ ...position, kind: 'BALL', holderId: holder.id })];
    const state = createSceneState({ format, defence: null }, tokens);

    const edgeGaps = getViewPositions({ start: state, end: state }, view).map(
      ([x, y], index) =>
        Math.min(x, y, view.width - x, view.height - y) - getTokenRadius(tokens[index].kind, view),
    );

    expect(Math.min(...edgeGaps)).toBeGreaterThanOrEqual(0);
  });
});

it.each([
  ['LEFT', 1.575],
  ['RIGHT', 26.425],
  ['FULL', 26.425],
] as const)('shows the %s portrait view with the basket at x = %d on top', (courtSide, basketX) => {
  const view = createCourtView({ format: 'FIVE', courtSide }, { orientation: 'portrait' });

  expect(convertToView([basketX, 7.5], view)[1]).toBeLessThan(view.height / 4);
});
