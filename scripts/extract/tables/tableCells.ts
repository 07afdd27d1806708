import { parseTemperatureBand } from '../../../src/services/dataset/temperatureBand';
import { FLUID_TYPES, type FluidType } from '../../../src/services/dataset/vocabulary';
import { normalizeMinusSigns } from '../../dataset/csv/cellSchemas';
import type { PdfText } from '../pdf/pdfText';
import { throwInTable, type PrintedTable } from '../printedTable';

/** Values are centred below their heading, and columns are at least 38 pt apart. */
export const MAX_CENTER_OFFSET_PT = 10;

export function joinCellTexts(cells: PdfText[]): string {
  return cells.map(({ text }) => text).join(' ');
}

export function isAligned(cell: PdfText, heading: PdfText): boolean {
  return Math.abs(cell.centerX - heading.centerX) <= MAX_CENTER_OFFSET_PT;
}

export function findColumn<Column extends { heading: PdfText }>(
  table: PrintedTable,
  columns: Column[],
  cell: PdfText,
): Column {
  return (
    columns.find(({ heading }) => isAligned(cell, heading)) ??
    throwInTable(table, 'cell in no known column', cell.text)
  );
}

/** Converts a printed band, such as "-3 °C and above (27 °F and above)", to the dataset's notation. */
export function readBand(table: PrintedTable, text: string): string {
  const bandText = normalizeMinusSigns(text)
    .replace(/ ?\([^)]*°F[^)]*\)$/, '')
    .replace(/ ?°C/g, '')
    .toLowerCase()
    .replace(/^(\S+) and (above|below)$/, 'at or $2 $1');
  return parseTemperatureBand(bandText) ? bandText : throwInTable(table, 'unknown temperature band', text);
}

/** Returns the first fluid type that `text` names. */
export function readFluidType(table: PrintedTable, text: string): FluidType {
  const numeral = /\bTYPE ([IV]+)\b/i.exec(text)?.[1];
  return (
    FLUID_TYPES.find((fluidType) => fluidType === numeral) ?? throwInTable(table, 'unknown fluid type', text)
  );
}
