import {
  findHighlightPosition,
  getGridRows,
  type TableGrid,
} from '../../../services/reference/tables/tableGrid';

/** At a larger text scale, the fixed column would leave no room for a cell on a 360 pt phone. */
export const MAX_GRID_FONT_SCALE = 1.5;

/** Cells narrow to the minimum only if that makes every column fit. */
const CELL_WIDTHS = { minimum: 72, scrolling: 84 };
const MIXTURE_WIDTH = 44;
const ROW_HEADER_SIZES = {
  temperature: { width: 86, height: 44 },
  weather: { width: 106, height: 44 },
  longWeather: { width: 144, height: 68 },
};

/** A longer weather label can wrap to more than two lines. */
const MAX_SHORT_LABEL_LENGTH = 30;

/** The fixed and the scrolling part are separate views, so explicit sizes keep their rows aligned. */
export interface GridLayout {
  labelWidth: number;
  /** 0 when no row has a mixture. */
  mixtureWidth: number;
  cellWidth: number;
  rowHeight: number;
  /** The number of columns that fit beside the fixed part. */
  visibleColumnCount: number;
}

function getRowHeaderSize({ rowAxis, rowGroups }: TableGrid): { width: number; height: number } {
  const hasLongLabel = rowGroups.some(({ label }) => label.length > MAX_SHORT_LABEL_LENGTH);
  return ROW_HEADER_SIZES[hasLongLabel ? 'longWeather' : rowAxis];
}

export function getGridLayout(grid: TableGrid, gridWidth: number, fontScale: number): GridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
  const rowHeaderSize = getRowHeaderSize(grid);
  const labelWidth = rowHeaderSize.width * scale;
  const mixtureWidth = getGridRows(grid).some((row) => row.mixture !== null) ? MIXTURE_WIDTH * scale : 0;
  const scrollingWidth = gridWidth - labelWidth - mixtureWidth;
  const columnCount = grid.columnLabels.length;
  const fitsAllColumns = scrollingWidth >= columnCount * CELL_WIDTHS.minimum * scale;
  const cellWidth = fitsAllColumns
    ? scrollingWidth / columnCount
    : Math.max(CELL_WIDTHS.minimum, Math.min(CELL_WIDTHS.scrolling * scale, scrollingWidth));
  return {
    labelWidth,
    mixtureWidth,
    cellWidth,
    rowHeight: Math.round(rowHeaderSize.height * scale),
    visibleColumnCount: fitsAllColumns ? columnCount : Math.max(1, Math.floor(scrollingWidth / cellWidth)),
  };
}

/** Returns the horizontal offset that puts the highlighted column in the middle of the whole visible columns. */
export function getHighlightScrollOffset(grid: TableGrid, layout: GridLayout): number {
  const columnIndex = findHighlightPosition(grid)?.columnIndex ?? 0;
  const precedingColumnCount = Math.floor(layout.visibleColumnCount / 2);
  return Math.max(0, columnIndex - precedingColumnCount) * layout.cellWidth;
}

/** Returns the height of the rows below the highlighted one, or null without a highlight. */
export function getHeightBelowHighlight(grid: TableGrid, layout: GridLayout): number | null {
  const position = findHighlightPosition(grid);
  return position && (getGridRows(grid).length - 1 - position.rowIndex) * layout.rowHeight;
}
