import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { validateDatasetFile } from '../../../src/services/dataset/validateDatasetFile';
import { createTestEdition } from '../../../test/createTestEdition';
import { importEdition } from './importEdition';

let edition;
beforeEach(() => {
  edition = createTestEdition();
});
afterEach(() => edition.remove());

function importJson() {
  importEdition(edition.directory, edition.outputDirectory);
  return readFileSync(join(edition.outputDirectory, 'faa.json'), 'utf8');
}

it('writes a file that the app accepts', () => {
  expect(validateDatasetFile(JSON.parse(importJson())).kind).toBe('valid');
});

it('writes one table row per line, from warm to cold', () => {
  expect(importJson()).toContain(
    [
      '{"band":"at or above -3","mixture":"100/0","cells":[[50,90],[30,60]]},',
      '{"band":"at or above -3","mixture":"75/25","cells":[[35,70],null]},',
      '{"band":"below -3 to -25","mixture":"100/0","cells":[[25,45],[15,30,"notBelowMinus10"]]}',
    ].join('\n'),
  );
});

it('writes the same file when the CSV rows are reversed', () => {
  const expectedJson = importJson();
  for (const fileName of readdirSync(edition.directory).filter((name) => name.endsWith('.csv'))) {
    edition.editFile(fileName, (text) => {
      const [header, ...rows] = text.trim().split('\n');
      return [header, ...rows.reverse()].join('\n');
    });
  }

  expect(importJson()).toBe(expectedJson);
});

it('reports a missing file of degree-specific times', () => {
  rmSync(join(edition.directory, 'degree-specific-times.csv'));

  expect(importEdition(edition.directory, edition.outputDirectory)).toContain(
    'has no degree-specific-times.csv',
  );
});

it('refuses a directory without a required file', () => {
  rmSync(join(edition.directory, 'allowance-times.csv'));

  expect(importJson).toThrow('allowance-times.csv: file not found');
});

const INVALID_EDITS_BY_FILE = {
  'holdover-times.csv': [
    ['overlapping bands', 'below -25', 'below 0', /csv:3 and .*csv:4: Table 2: bands .* overlap/],
    ['a minimum above the maximum', '30,60', '61,60', 'csv:6: Table 3: minimum 61 is above maximum 60'],
    ['an unknown fluid', 'shield,extended', 'other,extended', 'csv:10: Table Adj-3: unknown fluid'],
    ['a duplicate row', '75/25', '100/0', /csv:7: duplicate of the row at .*csv:5/],
    ['an empty time', '50,90', ',90', 'csv:5: min_minutes "": expected a plain number'],
    ['a time in hours and minutes', '50,90', '50,1:30', 'csv:5: max_minutes "1:30"'],
    ['a band without its minus sign', '-3 to -25', '-3 to 25', 'csv:8: temperature_band_c'],
    ['a misspelt restriction', 'Minus10', 'Minus', 'csv:9: restriction "notBelowMinus"'],
    ['a Type IV row without a mixture', '75/25', '', 'csv:7: Table 3: a Type IV row must have a mixture'],
    ['an adjusted table with retracted flaps', 'extended', 'retracted', 'csv:10: duplicate of the row'],
    ['one table on two pages', '3,7,IV', '3,8,IV', 'serve the same conditions'],
    ['a missing column', ',restriction', '', 'csv:1: missing column restriction'],
    ['a file with only its header', /\n.*/s, '', 'csv: no rows below the header'],
  ],
  'fluids.csv': [
    ['a LOUT without its decimal point', '-20.5', '-205', 'csv:3: lout_high_speed_c "-205"'],
    ['a row with a lost cell', '-30.5,,', '-30.5,', 'csv:2: expected 11 cells, found 10'],
    ['a mixture that was calculated as a fraction', '75/25', '3', 'csv:4: Fluid acme-shield: mixture "3"'],
    ['rows of one fluid that disagree', '-12,IV-PG', '-12,', /csv:3 and .*csv:4: .* share this id/],
    ['an unclosed quote', 'Boréal', '"Boréal', 'csv: Quote Not Closed'],
  ],
  'snow-visibility.csv': [
    ['a missing cell', /5,9,day,above.*\n/, '', 'day, above -1: no row for the limit 1.125 SM'],
    ['rounded mile limits', /1\.125/g, '1.1', 'csv:2: max_visibility_sm "1.1"'],
    ['two table numbers', '5,9,night', '6,9,night', 'must have one table and page'],
  ],
  'edition.json': [
    ['an unknown publisher', 'FAA', 'EASA', 'edition.json: publisher'],
    ['invalid JSON', '}', '', /edition.json: .*JSON/],
  ],
};

describe.each(Object.entries(INVALID_EDITS_BY_FILE))('%s', (fileName, invalidEdits) => {
  it.each(invalidEdits)('refuses %s and writes nothing', (_title, pattern, replacement, expectedMessage) => {
    edition.editFile(fileName, (text) => text.replace(pattern, replacement));

    expect(importJson).toThrow(expectedMessage);
    expect(importJson).toThrow(fileName);
    expect(readdirSync(edition.outputDirectory)).toEqual([]);
  });
});
