import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { loadBundledDatasetFile } from '../../../src/services/dataset/loadBundledDataset';
import { PUBLISHERS } from '../../../src/services/dataset/vocabulary';
import { createTestEdition, FIXTURE_EDITION_DIRECTORY } from '../../../test/createTestEdition';
import { buildDatasetFile } from './buildDatasetFile';
import { readEditionDirectory, writeEditionDirectory } from './editionDirectory';
import { flattenDatasetFile } from './flattenDatasetFile';

let edition;
beforeEach(() => {
  edition = createTestEdition();
});
afterEach(() => edition.remove());

function readDatasetFile(directory = edition.directory) {
  return buildDatasetFile(readEditionDirectory(directory));
}

function replaceDates(firstDate, secondDate) {
  return (text) => text.replace('2032-06-01', firstDate).replaceAll('2031-11-15', secondDate);
}

function saveWithDecimalCommas(text) {
  return stringify(parse(text), { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2');
}

describe('reading what a spreadsheet saved', () => {
  it.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['semicolons and decimal commas', saveWithDecimalCommas],
    ['tabs', (text) => stringify(parse(text), { delimiter: '\t' })],
    ['quotes around every cell', (text) => stringify(parse(text), { quoted: true, quoted_empty: true })],
    ['empty rows', (text) => text.replaceAll('\n', '\n\n,,,,,,,,,,\n')],
    ['a title above the header', (text) => `Fluids; checked copy\n\n${text}`],
    ['reordered columns', (text) => stringify(parse(text).map((cells) => cells.reverse()))],
    ['an extra column', (text) => text.replaceAll('\n', ',checked\n')],
    ['other letter case', (text) => text.replace('fluid_id', 'Fluid ID').replaceAll('IV-PG', 'iv-pg')],
    ['typographic minus signs', (text) => text.replaceAll(',-', ',−')],
    ['scientific notation', (text) => text.replace('-30.5', '-3.05E+01')],
    ['a NUL after a name', (text) => text.replace('Guard', 'Guard\0')],
    ['US dates', replaceDates('6/1/2032', '11/15/2031')],
    ['US dates with short years', replaceDates('06/01/32', '11/15/31')],
    ['German dates', replaceDates('01.06.2032', '15.11.2031')],
    ['month names', replaceDates('1-Jun-32', '15-Nov-31')],
    ['dates with a time', replaceDates('2032-06-01 00:00:00', '2031-11-15 00:00:00')],
  ])('gives the same dataset with %s', (_title, edit) => {
    edition.editFile('fluids.csv', edit);

    expect(readDatasetFile()).toEqual(readDatasetFile(FIXTURE_EDITION_DIRECTORY));
  });

  it('reads 1,125 SM as a decimal', () => {
    edition.editFile('snow-visibility.csv', saveWithDecimalCommas);

    expect(readDatasetFile().visibilityTable.rows[0].maxVisibilitySm).toBe(1.125);
  });

  it('reads table and page numbers that were saved with decimals', () => {
    edition.editFile('snow-visibility.csv', (text) => text.replaceAll('5,9,', '5.0,9.0,'));

    expect(readDatasetFile().visibilityTable).toMatchObject({ table: '5', page: '9' });
  });

  it('refuses 1.800 m as ambiguous', () => {
    edition.editFile('snow-visibility.csv', (text) => text.replace('1800', '1.800'));

    expect(readDatasetFile).toThrow(/csv:2: max_visibility_m "1.800": .* write the number without it/);
  });

  it('refuses dates whose column does not show the order of day and month', () => {
    edition.editFile('fluids.csv', replaceDates('6/1/2032', '11/5/2031'));

    expect(readDatasetFile).toThrow(
      'csv:2: test_expiry_date "6/1/2032": could be 2032-01-06 or 2032-06-01; write it as YYYY-MM-DD',
    );
  });

  it('counts title and empty rows in line numbers', () => {
    edition.editFile('fluids.csv', (text) => `Fluids\r\n\r\n${text.replace('-30.5', 'cold')}`);

    expect(readDatasetFile).toThrow('fluids.csv:4: lout_low_speed_c "cold"');
  });

  it('refuses a file that is not UTF-8', () => {
    edition.editFile('fluids.csv', (text) => Buffer.from(text, 'latin1'));

    expect(readDatasetFile).toThrow('fluids.csv: not UTF-8');
  });

  it('refuses a file over the size limit', () => {
    edition.editFile('fluids.csv', (text) => text.padEnd(5_000_001));

    expect(readDatasetFile).toThrow('fluids.csv: larger than 5 MB');
  });
});

describe('writing', () => {
  it.each(PUBLISHERS)('reads back the bundled %s dataset unchanged', (publisher) => {
    const bundledFile = loadBundledDatasetFile(publisher);
    writeEditionDirectory(edition.outputDirectory, flattenDatasetFile(bundledFile));

    expect(readDatasetFile(edition.outputDirectory)).toEqual(bundledFile);
  });

  describe('text that a spreadsheet would run as a formula', () => {
    beforeEach(() => {
      const records = readEditionDirectory(edition.directory);
      records.fluids[0].name = '=1+1';
      writeEditionDirectory(edition.outputDirectory, records);
    });

    it('is escaped', () => {
      expect(readFileSync(join(edition.outputDirectory, 'fluids.csv'), 'utf8')).toContain(
        ",'=1+1,EG,2032-06-01,70/30,-30.5,",
      );
    });

    it('is read back unchanged', () => {
      expect(readEditionDirectory(edition.outputDirectory).fluids[0].name).toBe('=1+1');
    });
  });

  it('keeps a file that has other content', () => {
    const records = flattenDatasetFile(loadBundledDatasetFile('FAA'));

    expect(() => writeEditionDirectory(edition.directory, records)).toThrow('exists with other content');
    expect(readDatasetFile()).toEqual(readDatasetFile(FIXTURE_EDITION_DIRECTORY));
  });

  it('refuses a directory that holds degree-specific times which the edition lacks', () => {
    const records = readEditionDirectory(edition.directory);
    writeEditionDirectory(edition.outputDirectory, records);

    expect(() =>
      writeEditionDirectory(edition.outputDirectory, { ...records, degreeSpecificTimes: [] }),
    ).toThrow('degree-specific-times.csv: exists');
  });
});
