import type { MinuteRange } from '../../holdover/formatHoldover';
import { formatTemperatureBand } from '../../holdover/temperature';

export interface GridCell extends MinuteRange {
  /** A condition of this cell alone, such as "above 0 °C". */
  restriction: string | null;
  isHighlighted: boolean;
}

export interface GridRow {
  mixture: string | null;
  /** One entry per column; null where no time is published. */
  cells: (GridCell | null)[];
}

/** Adjacent rows that share one row header, as the mixtures of a temperature band do. */
export interface GridRowGroup {
  label: string;
  rows: GridRow[];
}

export interface TableGrid {
  title: string;
  /** What the row headers name. The column headers name the other axis. */
  rowAxis: 'temperature' | 'weather';
  timeFormat: 'hoursAndMinutes' | 'minutes';
  columnLabels: string[];
  rowGroups: GridRowGroup[];
}

/** The no-break space makes every band wrap before "to". */
export function formatBandHeader(band: string): string {
  return formatTemperatureBand(band).replace(' to ', ' to\u00a0');
}

export function getGridRows(grid: TableGrid): GridRow[] {
  return grid.rowGroups.flatMap((group) => group.rows);
}

/** Returns the position of the first highlighted cell; `rowIndex` counts across row groups. */
export function findHighlightPosition(grid: TableGrid): { rowIndex: number; columnIndex: number } | null {
  for (const [rowIndex, row] of getGridRows(grid).entries()) {
    const columnIndex = row.cells.findIndex((cell) => cell?.isHighlighted);
    if (columnIndex !== -1) return { rowIndex, columnIndex };
  }
  return null;
}
