import type { CourtView } from '@/domain/court/courtView';

/** `single` is one large scene, `list` has each note beside its court, and `grid` has it below. */
type PageLayout = 'single' | 'list' | 'grid';

interface Page {
  layout: PageLayout;
  /** The scene indices of each row. */
  rows: number[][];
}

/** What fits on one page with notes of the maximum length. */
const PAGE_GRIDS: Record<PageLayout, { columnCount: number; rowCount: number }> = {
  single: { columnCount: 1, rowCount: 1 },
  list: { columnCount: 1, rowCount: 3 },
  grid: { columnCount: 2, rowCount: 2 },
};

export function paginateScenes(sceneCount: number, view: CourtView): Page[] {
  const layout = selectLayout(sceneCount, view);
  const { columnCount, rowCount } = PAGE_GRIDS[layout];
  const sceneIndices = Array.from({ length: sceneCount }, (_, index) => index);
  const allRows = splitIntoChunks(sceneIndices, columnCount);
  return splitIntoChunks(allRows, rowCount).map((rows) => ({ layout, rows }));
}

function selectLayout(sceneCount: number, view: CourtView): PageLayout {
  if (sceneCount === 1) return 'single';
  return sceneCount === 2 || view.courtSide === 'FULL' ? 'list' : 'grid';
}

function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}
