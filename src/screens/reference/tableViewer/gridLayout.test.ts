import { getGridLayout, getHeightBelowHighlight, getHighlightScrollOffset } from './gridLayout';

/** Nine columns and three rows, with the highlight in the first row. */
function createGrid(highlightedColumnIndex) {
  const columnLabels = [...'ABCDEFGHI'];
  const rows = ['100/0', '75/25', '50/50'].map((mixture, rowIndex) => ({
    mixture,
    cells: columnLabels.map((_label, columnIndex) => ({
      isHighlighted: rowIndex === 0 && columnIndex === highlightedColumnIndex,
    })),
  }));
  return { rowAxis: 'temperature', columnLabels, rowGroups: [{ label: 'below −25 °C', rows }] };
}

it('fits all nine columns on a tablet in portrait', () => {
  expect(getGridLayout(createGrid(0), 788, 1).visibleColumnCount).toBe(9);
});

it.each([1, 1.5, 2])(
  'scrolls the whole highlighted column into view on a small phone at font scale %d',
  (fontScale) => {
    const gridWidth = 328;
    const grid = createGrid(6);
    const layout = getGridLayout(grid, gridWidth, fontScale);

    const cellLeft = 6 * layout.cellWidth - getHighlightScrollOffset(grid, layout);

    expect(cellLeft).toBeGreaterThanOrEqual(0);
    expect(layout.labelWidth + layout.mixtureWidth + cellLeft + layout.cellWidth).toBeLessThanOrEqual(
      gridWidth,
    );
  },
);

it('measures the rows below the highlighted row', () => {
  const grid = createGrid(0);
  const layout = getGridLayout(grid, 328, 1);

  expect(getHeightBelowHighlight(grid, layout)).toBe(2 * layout.rowHeight);
});
