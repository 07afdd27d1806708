import { MIXTURES, type Mixture } from '../../../src/services/dataset/vocabulary';
import { normalizeMinusSigns } from '../../dataset/csv/cellSchemas';
import type { HoldoverRecord } from '../../dataset/edition/editionFormat';
import { getFootnoteLimits } from '../footnotes';
import type { PdfText } from '../pdf/pdfText';
import { throwInTable, type PrintedTable } from '../printedTable';
import { findColumn, isAligned, joinCellTexts, readBand } from './tableCells';

/** A time and the cells that say what it applies to. */
interface TimeCell {
  cell: PdfText;
  heading: PdfText;
  bandCell: PdfText;
  mixtureCell?: PdfText;
}

type TimeValues = Pick<
  HoldoverRecord,
  'mixture' | 'temperature_band_c' | 'min_minutes' | 'max_minutes' | 'restriction'
>;

export const TEMPERATURE_HEADING = 'Outside Air Temperature';
const MIXTURE_HEADING_PATTERN = /^(Fluid )?Concentration Fluid\/Water By % Volume$/i;
const NO_TIME_HEADING = 'Other';
const NO_TIME_PATTERN = /^(N\/A|(CAUTION: )?No holdover time guidelines exist)$/i;
const TIME_PATTERN = /^(\d{1,2}:[0-5]\d)(?: ?- ?(\d{1,2}:[0-5]\d))?$/;

function convertToMinutes(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

function readMixture(table: PrintedTable, { text }: PdfText): Mixture {
  return MIXTURES.find((mixture) => mixture === text) ?? throwInTable(table, 'unknown mixture', text);
}

export function readTimeCell(table: PrintedTable, timeCell: TimeCell): TimeValues {
  const { cell, heading, bandCell, mixtureCell } = timeCell;
  const [, minTime, maxTime] = TIME_PATTERN.exec(normalizeMinusSigns(cell.text)) ?? [];
  if (!minTime) throwInTable(table, 'unknown time', cell.text);

  const limits = getFootnoteLimits(table, [cell, heading, bandCell, ...(mixtureCell ? [mixtureCell] : [])]);
  if (limits.restrictions.length > 1 || limits.minRotationSpeedsKt.length > 0) {
    throwInTable(table, 'footnote limits that a holdover time cannot store', cell.text);
  }
  return {
    mixture: mixtureCell ? readMixture(table, mixtureCell) : null,
    temperature_band_c: readBand(table, bandCell.text),
    min_minutes: convertToMinutes(minTime),
    max_minutes: convertToMinutes(maxTime ?? minTime),
    restriction: limits.restrictions[0] ?? null,
  };
}

/**
 * Reads a table of one heading row, a band column and an optional mixture column. `valuesByHeading` gives
 * the meaning of every other column by its lower-case heading.
 */
export function readTimeGrid<ColumnValues>(
  table: PrintedTable,
  valuesByHeading: Record<string, ColumnValues>,
): (ColumnValues & TimeValues)[] {
  const [headings = [], ...rows] = table.rows;
  const bandHeading = headings.find(({ text }) => text === TEMPERATURE_HEADING);
  const mixtureHeading = headings.find(({ text }) => MIXTURE_HEADING_PATTERN.test(text));
  const columns = headings
    .filter(
      (heading) => heading !== bandHeading && heading !== mixtureHeading && heading.text !== NO_TIME_HEADING,
    )
    .map((heading) => ({
      heading,
      values:
        valuesByHeading[heading.text.toLowerCase()] ?? throwInTable(table, 'unknown column', heading.text),
    }));

  const times: (ColumnValues & TimeValues)[] = [];
  let bandCell: PdfText | undefined;
  for (const row of rows) {
    // A band cell spans the rows of its mixtures.
    bandCell = row.find((cell) => bandHeading && isAligned(cell, bandHeading)) ?? bandCell;
    if (!bandCell) throwInTable(table, 'row without a temperature band', joinCellTexts(row));
    const mixtureCell = row.find((cell) => mixtureHeading && isAligned(cell, mixtureHeading));

    for (const cell of row) {
      if (cell === bandCell || cell === mixtureCell || NO_TIME_PATTERN.test(cell.text)) continue;
      const { heading, values } = findColumn(table, columns, cell);
      times.push({ ...values, ...readTimeCell(table, { cell, heading, bandCell, mixtureCell }) });
    }
  }
  return times;
}
