import moment from 'moment';
import { SPEED_CLASSES, type SpeedClass } from '../../../src/services/dataset/vocabulary';
import { normalizeMinusSigns } from '../../dataset/csv/cellSchemas';
import type { FluidRecord } from '../../dataset/edition/editionFormat';
import { createFluidId, getNameKey } from '../fluidNames';
import type { PdfText } from '../pdf/pdfText';
import { throwInTable, type PrintedTable } from '../printedTable';
import { findColumn, joinCellTexts, readFluidType } from './tableCells';

type Field = 'name' | 'glycol' | 'expiry' | 'mixture' | SpeedClass | 'unused';
type RowTexts = Partial<Record<Field, string>>;

interface FluidColumn {
  heading: PdfText;
  field: Field;
}

const CELSIUS_HEADING = '°C';
const SPEED_HEADING_PATTERN = /^(low|middle|high) speed aerodynamic test$/;
const SPANNING_HEADING_PATTERN = /^Lowest Operational Use Temperature$|Viscosity/;
const NOT_TESTED_TEXT = 'Not tested';
const NOT_LISTED_TEXT = 'Dilution Not Applicable';
const NO_EXPIRY_TEXT = 'Y-M-D';

const FIELDS_BY_HEADING: Record<string, Field> = {
  'Fluid Name': 'name',
  'Type of Glycol': 'glycol',
  'Expiry (y-m-d)': 'expiry',
  'Dilution (fluid/water)': 'mixture',
  '°F': 'unused',
  'Manufacturer Method': 'unused',
  'Alternate Method': 'unused',
};

/** A speed class heading spans a °C and a °F column. */
function findNearestSpeedClass(headings: PdfText[], { centerX }: PdfText): SpeedClass | undefined {
  const [nearestHeading] = headings
    .filter(({ text }) => SPEED_HEADING_PATTERN.test(text))
    .sort((first, second) => Math.abs(first.centerX - centerX) - Math.abs(second.centerX - centerX));
  return SPEED_CLASSES.find((speedClass) => nearestHeading?.text.startsWith(speedClass));
}

function readColumns(table: PrintedTable, headings: PdfText[]): FluidColumn[] {
  return headings
    .filter(({ text }) => !SPANNING_HEADING_PATTERN.test(text) && !SPEED_HEADING_PATTERN.test(text))
    .map((heading) => {
      const field =
        heading.text === CELSIUS_HEADING
          ? findNearestSpeedClass(headings, heading)
          : FIELDS_BY_HEADING[heading.text];
      return { heading, field: field ?? throwInTable(table, 'unknown column', heading.text) };
    });
}

/** Names are aligned left, so they start left of their heading's centre. */
function readRowTexts(table: PrintedTable, columns: FluidColumn[], row: PdfText[]): RowTexts {
  const texts: RowTexts = {};
  for (const cell of row) {
    if (cell.text === NOT_TESTED_TEXT || cell.text === NOT_LISTED_TEXT) continue;
    const isName = columns.some(({ field, heading }) => field === 'name' && cell.left < heading.centerX);
    texts[isName ? 'name' : findColumn(table, columns, cell).field] = cell.text;
  }
  return texts;
}

function readLoutC(table: PrintedTable, text: string | undefined): number | null {
  if (text === undefined) return null;
  const loutC = Number(normalizeMinusSigns(text));
  return loutC <= 0 ? loutC : throwInTable(table, 'unknown LOUT', text);
}

function readExpiryDate(table: PrintedTable, text: string): string | null {
  if (text === NO_EXPIRY_TEXT) return null;
  const date = moment.utc(text, 'YY-MM-DD', true);
  return date.isValid() ? date.format('YYYY-MM-DD') : throwInTable(table, 'unknown expiry date', text);
}

function createFluidRecord(
  table: PrintedTable,
  manufacturer: string | undefined,
  texts: RowTexts,
): FluidRecord {
  const { name, glycol, expiry, mixture } = texts;
  if (!manufacturer || !name || !glycol || !expiry || !mixture) {
    throwInTable(
      table,
      'row without a manufacturer, name, glycol, expiry or dilution',
      Object.values(texts).join(' '),
    );
  }
  return {
    location: table.source.location,
    fluid_id: createFluidId(manufacturer, name),
    fluid_type: readFluidType(table, table.title.text),
    manufacturer,
    name,
    glycol,
    test_expiry_date: readExpiryDate(table, expiry),
    mixture,
    lout_low_speed_c: readLoutC(table, texts.low),
    lout_middle_speed_c: readLoutC(table, texts.middle),
    lout_high_speed_c: readLoutC(table, texts.high),
    allowance_group: null,
  };
}

/** The lists print some manufacturers both with and without a full stop. */
function getFirstSpelling(manufacturer: string, records: FluidRecord[]): string {
  const firstRecord = records.find((record) => getNameKey(record.manufacturer) === getNameKey(manufacturer));
  return firstRecord?.manufacturer ?? manufacturer;
}

/** Reads the pages of the fluid lists in order, since a manufacturer's fluids may continue on the next page. */
export function readFluidTables(tables: PrintedTable[]): FluidRecord[] {
  const records: FluidRecord[] = [];
  let manufacturer: string | undefined;
  let fluidTexts: RowTexts = {};

  for (const table of tables) {
    const headerRowCount =
      table.rows.findIndex((row) => row.some(({ text }) => text === CELSIUS_HEADING)) + 1;
    if (headerRowCount === 0)
      throwInTable(table, `no ${CELSIUS_HEADING} column`, joinCellTexts(table.rows[0] ?? []));
    const columns = readColumns(table, table.rows.slice(0, headerRowCount).flat());

    for (const row of table.rows.slice(headerRowCount)) {
      const texts = readRowTexts(table, columns, row);
      if (texts.name && row.length === 1) {
        manufacturer = getFirstSpelling(texts.name, records);
        fluidTexts = {};
        continue;
      }
      // The cells of a fluid span the rows of its mixtures.
      if (texts.name) fluidTexts = { name: texts.name, glycol: texts.glycol, expiry: texts.expiry };
      if (row.some(({ text }) => text === NOT_LISTED_TEXT)) continue;
      records.push(createFluidRecord(table, manufacturer, { ...fluidTexts, ...texts }));
    }
  }
  return records;
}
