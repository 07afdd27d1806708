import type { WingSurface } from '../../../src/services/dataset/vocabulary';
import type { HoldoverRecord } from '../../dataset/edition/editionFormat';
import type { PdfText } from '../pdf/pdfText';
import { throwInTable, type PrintedTable } from '../printedTable';
import { readTimeCell, readTimeGrid, TEMPERATURE_HEADING } from './readTimeGrid';
import { isAligned, joinCellTexts, MAX_CENTER_OFFSET_PT } from './tableCells';

const FROST_VALUES = { weather: 'activeFrost', intensity: null, fluid_id: null, speed_class: null } as const;

const WING_SURFACES_BY_HEADING: Record<string, WingSurface> = {
  'type i aluminum': 'aluminum',
  'type i composite': 'composite',
};

const COLUMNS_BY_HEADING: Record<string, Pick<HoldoverRecord, 'fluid_type' | 'wing_surface'>> = {
  'type ii': { fluid_type: 'II', wing_surface: null },
  'type iii': { fluid_type: 'III', wing_surface: null },
  'type iv': { fluid_type: 'IV', wing_surface: null },
};

function filterCells(table: PrintedTable, predicate: (cell: PdfText) => boolean): PrintedTable {
  return { ...table, rows: table.rows.map((row) => row.filter(predicate)) };
}

function spansEveryBand(cell: PdfText, bandCells: PdfText[]): boolean {
  const positions = bandCells.map(({ centerY }) => centerY);
  return (
    Math.abs(cell.centerY - (Math.min(...positions) + Math.max(...positions)) / 2) <= MAX_CENTER_OFFSET_PT
  );
}

/** Each Type I column is one merged cell, whose time applies to every band. */
function readTypeITimes(table: PrintedTable): HoldoverRecord[] {
  const [[bandHeading, ...headings] = [], ...rows] = table.rows;
  const bandCells = rows.flat().filter((cell) => bandHeading && isAligned(cell, bandHeading));

  return headings.flatMap((heading) => {
    const wingSurface = WING_SURFACES_BY_HEADING[heading.text.toLowerCase()];
    if (!wingSurface) throwInTable(table, 'unknown column', heading.text);
    const [cell, ...otherCells] = rows.flat().filter((candidate) => isAligned(candidate, heading));
    if (!cell || otherCells.length > 0 || !spansEveryBand(cell, bandCells)) {
      throwInTable(table, 'column is not one time for all bands', heading.text);
    }
    return bandCells.map((bandCell) => ({
      ...table.source,
      ...FROST_VALUES,
      ...readTimeCell(table, { cell, heading, bandCell }),
      flaps: table.flaps,
      fluid_type: 'I',
      wing_surface: wingSurface,
    }));
  });
}

/** The frost table is two tables side by side, each with its own band column: Type I, and Types II to IV. */
export function readFrostTable(table: PrintedTable): HoldoverRecord[] {
  const [headings = []] = table.rows;
  const [, rightBandHeading] = headings.filter(({ text }) => text === TEMPERATURE_HEADING);
  if (!rightBandHeading) throwInTable(table, 'no second temperature column', joinCellTexts(headings));

  const splitX = rightBandHeading.centerX - MAX_CENTER_OFFSET_PT;
  const leftTable = filterCells(table, ({ centerX }) => centerX < splitX);
  const rightTable = filterCells(table, ({ centerX }) => centerX >= splitX);
  return [
    ...readTypeITimes(leftTable),
    ...readTimeGrid(rightTable, COLUMNS_BY_HEADING).map((time) => ({
      ...table.source,
      ...FROST_VALUES,
      ...time,
      flaps: table.flaps,
    })),
  ];
}
