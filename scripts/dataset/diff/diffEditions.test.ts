import { FIXTURE_EDITION_DIRECTORY } from '../../../test/createTestEdition';
import { readEditionDirectory } from '../edition/editionDirectory';
import { diffEditions, formatDifferences } from './diffEditions';

const oldRecords = readEditionDirectory(FIXTURE_EDITION_DIRECTORY);
let newRecords;
beforeEach(() => {
  newRecords = readEditionDirectory(FIXTURE_EDITION_DIRECTORY);
});

function getReport() {
  return formatDifferences(diffEditions(oldRecords, newRecords));
}

it('finds no difference in reordered rows', () => {
  newRecords.holdoverTimes.reverse();

  expect(getReport()).toBe('0 differences');
});

it('lists longer times first, with the largest increase at the top', () => {
  newRecords.holdoverTimes[0].min_minutes = 10;
  newRecords.degreeSpecificTimes[0].max_minutes = 86;
  newRecords.allowanceTimes[0].minutes = 55;

  expect(getReport()).toMatch(/^Longer times \(2\)\n.*45 → 55\n.*85 → 86\n\nShorter times \(1\)\n.*40 → 10/);
});

it('counts a time as longer when only its maximum rose', () => {
  Object.assign(newRecords.holdoverTimes[1], { min_minutes: 10, max_minutes: 41 });

  expect(getReport()).toMatch(/^Longer times \(1\)\n.*min_minutes 20 → 10, max_minutes 40 → 41/);
});

it('finds the longer time that a moved band limit causes', () => {
  newRecords.allowanceTimes[0].temperature_band_c = '0 to -7';
  newRecords.allowanceTimes[1].temperature_band_c = 'below -7 to -10';

  expect(getReport()).toMatch(/^Longer times \(1\)\n.*below -5 to -10 → 0 to -7.*minutes 25 → 45/);
});

it.each([
  ['fluids', 1, 'lout_high_speed_c', -22, '-20.5 → -22'],
  ['holdoverTimes', 7, 'restriction', null, 'notBelowMinus10 → none'],
  ['visibilities', 0, 'intensity', 'light', 'moderate → light'],
])('lists a changed limit in %s', (group, index, column, value, expectedChange) => {
  newRecords[group][index][column] = value;

  expect(getReport()).toMatch(new RegExp(`^Changed limits \\(1\\)\\n.*${column} ${expectedChange}`));
});

it('lists an added fluid', () => {
  newRecords.fluids.push({ ...newRecords.fluids[3], fluid_id: 'boreal-nova', name: 'Nova' });

  expect(getReport()).toContain('Added fluids (1)\n  Type IV Boréal Nova (boreal-nova)');
});

it('lists a removed fluid once for all its mixtures', () => {
  newRecords.fluids = newRecords.fluids.filter((fluid) => fluid.fluid_id !== 'acme-shield');

  expect(getReport()).toContain('Removed fluids (1)\n  Type IV Acme Co., Ltd Shield (acme-shield)');
});

it('lists a removed time with its values', () => {
  newRecords.holdoverTimes.pop();

  expect(getReport()).toMatch(/^Removed rows \(1\)\n {2}Table Adj-3.*min_minutes 38, max_minutes 68/);
});

it('lists a moved table once', () => {
  newRecords.visibilities.forEach((record) => Object.assign(record, { table: '6', page: '11' }));

  expect(getReport()).toBe('Other changes (1)\n  table 5, page 9 → table 6, page 11\n\n1 difference');
});

it('says that degree-specific times were not compared when one edition has none', () => {
  newRecords.degreeSpecificTimes = [];

  expect(getReport()).toBe(
    'Not compared: only one directory has degree-specific-times.csv.\n\n0 differences',
  );
});
