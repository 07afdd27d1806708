import type { AllowanceGroup, IcePelletWeather } from '../../../src/services/dataset/vocabulary';
import type { AllowanceRecord } from '../../dataset/edition/editionFormat';
import { getFootnoteLimits } from '../footnotes';
import type { PdfText } from '../pdf/pdfText';
import { throwInTable, type PrintedTable } from '../printedTable';
import { TEMPERATURE_HEADING } from './readTimeGrid';
import { findColumn, readBand } from './tableCells';

const HEADINGS = ['Precipitation Types or Combinations and Applicable METAR Codes', TEMPERATURE_HEADING];
const NO_TIME_PATTERN = /^Caution: No allowance times currently exist$/i;
const METAR_CODES_PATTERN = /( -?[A-Z]{2,},?)+$/;

const GROUPS_BY_TITLE: Record<string, AllowanceGroup> = {
  'ALLOWANCE TIMES FOR SAE TYPE III FLUIDS': 'III',
  'ALLOWANCE TIMES FOR SAE TYPE IV ETHYLENE GLYCOL (EG) FLUIDS': 'IV-EG',
  'ALLOWANCE TIMES FOR SAE TYPE IV PROPYLENE GLYCOL (PG) FLUIDS': 'IV-PG',
};

/** The app's weather labels state the intensity of each component, so a changed intensity must not match. */
const WEATHERS_BY_LABEL: Record<string, IcePelletWeather> = {
  'light ice pellets': 'icePellets',
  'light ice pellets mixed with light snow': 'icePelletsWithSnow',
  'light ice pellets mixed with light freezing drizzle': 'icePelletsWithFreezingDrizzle',
  'light ice pellets mixed with light drizzle': 'icePelletsWithDrizzle',
  'light ice pellets mixed with light freezing rain': 'icePelletsWithFreezingRain',
  'light ice pellets mixed with light rain': 'icePelletsWithRain',
  'light ice pellets mixed with light freezing rain and light snow': 'icePelletsWithFreezingRainAndSnow',
  'light ice pellets mixed with light rain and light snow': 'icePelletsWithRainAndSnow',
  'moderate ice pellets': 'icePellets',
  'moderate ice pellets mixed with moderate snow': 'icePelletsWithSnow',
  'moderate ice pellets mixed with light or moderate freezing drizzle': 'icePelletsWithFreezingDrizzle',
  'moderate ice pellets mixed with light or moderate drizzle': 'icePelletsWithDrizzle',
  'moderate ice pellets mixed with moderate rain': 'icePelletsWithRain',
};

function readPrecipitation(
  table: PrintedTable,
  { text }: PdfText,
): Pick<AllowanceRecord, 'weather' | 'intensity'> {
  const label = text.replace(METAR_CODES_PATTERN, '').toLowerCase().replace(' (or small hail)', '');
  return {
    weather: WEATHERS_BY_LABEL[label] ?? throwInTable(table, 'unknown precipitation', text),
    intensity: label.startsWith('light') ? 'light' : 'moderate',
  };
}

function readMinutes(table: PrintedTable, { text }: PdfText): number {
  return Number(/^(\d+) minutes?$/.exec(text)?.[1] ?? throwInTable(table, 'unknown time', text));
}

function readMinRotationSpeedKt(table: PrintedTable, cells: [time: PdfText, ...headings: PdfText[]]): number {
  const { restrictions, minRotationSpeedsKt } = getFootnoteLimits(table, cells);
  if (restrictions.length > 0)
    throwInTable(table, 'footnote limits that an allowance time cannot store', cells[0].text);
  if (minRotationSpeedsKt.length === 0)
    throwInTable(table, 'no footnote gives the rotation speed', cells[0].text);
  return Math.max(...minRotationSpeedsKt);
}

export function readAllowanceTable(table: PrintedTable): AllowanceRecord[] {
  const allowanceGroup =
    GROUPS_BY_TITLE[table.title.text] ?? throwInTable(table, 'unknown table', table.title.text);
  const [headings = [], bandHeadings = [], ...rows] = table.rows;
  const unknownHeading = headings.find(({ text }) => !HEADINGS.includes(text));
  if (unknownHeading) throwInTable(table, 'unknown column', unknownHeading.text);
  const columns = bandHeadings.map((heading) => ({ heading, band: readBand(table, heading.text) }));

  return rows.flatMap(([label, ...cells]) => {
    if (!label) return [];
    const precipitation = readPrecipitation(table, label);
    return cells
      .filter((cell) => !NO_TIME_PATTERN.test(cell.text))
      .map((cell) => {
        const { heading, band } = findColumn(table, columns, cell);
        return {
          ...table.source,
          ...precipitation,
          allowance_group: allowanceGroup,
          flaps: table.flaps,
          temperature_band_c: band,
          min_rotation_speed_kt: readMinRotationSpeedKt(table, [cell, label, heading, ...headings]),
          minutes: readMinutes(table, cell),
        };
      });
  });
}
