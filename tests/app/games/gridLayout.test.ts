import { getGridLayout } from '@/components/game/grid/gridLayout';

function getLayout(screenWidth: number, periods: number, fontScale = 1) {
  return getGridLayout({
    game: { periods, periodMinutes: 10, blockCount: 1 },
    screenWidth,
    fontScale,
  });
}

describe('getGridLayout', () => {
  it.each([
    [360, 4, false],
    [390, 8, true],
    [720, 8, false],
  ])('at %i pt with %i periods, sets isScrollable to %s', (screenWidth, periods, expected) => {
    expect(getLayout(screenWidth, periods).isScrollable).toBe(expected);
  });

  it('keeps 44 pt cells on the narrowest screen', () => {
    expect(getLayout(320, 8)).toMatchObject({ columnWidth: 44, rowHeight: 44 });
  });

  it('shows part of one more column when it scrolls', () => {
    const { viewportWidth, columnWidth } = getLayout(320, 8);

    expect(viewportWidth % columnWidth).toBe(13);
  });

  it('shows four periods without scrolling at 390 pt and 200% font size', () => {
    expect(getLayout(390, 4, 2).isScrollable).toBe(false);
  });

  it('keeps a whole column in view at 320 pt and 200% font size', () => {
    const { viewportWidth, columnWidth } = getLayout(320, 8, 2);

    expect(viewportWidth).toBeGreaterThan(columnWidth);
  });
});
