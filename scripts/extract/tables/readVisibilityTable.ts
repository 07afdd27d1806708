import { LIGHTINGS, type Intensity } from '../../../src/services/dataset/vocabulary';
import type { VisibilityRecord } from '../../dataset/edition/editionFormat';
import { throwInTable, type PrintedTable } from '../printedTable';
import { joinCellTexts, readBand } from './tableCells';

type VisibilityColumn = Pick<VisibilityRecord, 'lighting' | 'temperature_band_c'>;

const HEADER_PATTERN = /^Visibility (.+) Statute Miles Meters (.+)$/;
const FAHRENHEIT_BAND_PATTERN = /(?:(?:above|below) )?-?\d+ °F(?! and)|-?\d+ °F and (?:above|below)/i;
/** For example "1/2 (>3/8 to ≤5/8) 800 (>600 to ≤1000) Moderate Heavy Heavy Heavy". */
const ROW_PATTERN = /[≤≥\d][\d/¼½¾ ]* \(([^)]+)\) [≤≥]?\d+ \(([^)]+)\) ([A-Za-z ]+)/g;
const RANGE_PATTERN = /^(?:>[\d/ ]+)?(?:to )?(?:≤([\d/ ]+))?$/;

const INTENSITIES_BY_TEXT: Record<string, Intensity> = {
  'Very Light': 'veryLight',
  Light: 'light',
  Moderate: 'moderate',
  Heavy: 'heavy',
};

function readColumns(table: PrintedTable, header: string): VisibilityColumn[] {
  const [, lightingText = '', bandText = ''] =
    HEADER_PATTERN.exec(header) ?? throwInTable(table, 'unknown column', header);
  const lightingHeadings = lightingText.toLowerCase().split(' ');
  const bandHeadings = bandText.split(FAHRENHEIT_BAND_PATTERN).filter(Boolean);
  return bandHeadings.map((bandHeading, index) => {
    const lightingHeading =
      lightingHeadings[Math.floor((index * lightingHeadings.length) / bandHeadings.length)];
    return {
      lighting:
        LIGHTINGS.find((lighting) => lighting === lightingHeading) ??
        throwInTable(table, 'unknown column', lightingText),
      temperature_band_c: readBand(table, bandHeading.trim()),
    };
  });
}

/** Returns the upper limit of a range such as ">1 7/8 to ≤2 ¼", or null if it has none. */
function readUpperLimit(table: PrintedTable, range: string): number | null {
  const asciiRange = range.replaceAll('¼', ' 1/4').replaceAll('½', ' 1/2').replaceAll('¾', ' 3/4');
  const [, limit] = RANGE_PATTERN.exec(asciiRange) ?? throwInTable(table, 'unknown visibility range', range);
  if (!limit) return null;
  const terms = [...limit.matchAll(/(\d+)(?:\/(\d+))?/g)];
  return terms.reduce(
    (sum, [, numerator, denominator = 1]) => sum + Number(numerator) / Number(denominator),
    0,
  );
}

/** The PDF tags this whole table as one cell, so it is read from its text in reading order. */
export function readVisibilityTable(table: PrintedTable): VisibilityRecord[] {
  const text = joinCellTexts(table.rows.flat());
  const columns = readColumns(table, text.replace(ROW_PATTERN, '').trim());

  return [...text.matchAll(ROW_PATTERN)].flatMap(
    ([rowText, mileRange = '', meterRange = '', cellText = '']) => {
      const cells = cellText.trim().split(/(?<!Very) /);
      if (cells.length !== columns.length)
        throwInTable(table, `row without ${columns.length} intensities`, rowText.trim());
      return columns.map((column, index) => ({
        ...table.source,
        ...column,
        max_visibility_sm: readUpperLimit(table, mileRange),
        max_visibility_m: readUpperLimit(table, meterRange),
        intensity:
          INTENSITIES_BY_TEXT[cells[index] ?? ''] ?? throwInTable(table, 'unknown intensity', rowText.trim()),
      }));
    },
  );
}
