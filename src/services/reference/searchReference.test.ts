import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { searchReference } from './searchReference';

const dataset = loadBundledDataset('FAA');

function searchTitles(searchQuery) {
  return searchReference(dataset, searchQuery).map((entry) => entry.title);
}

it.each([
  ['case', 'POLAR guard xtend', 'Polar Guard® Xtend'],
  ['a missing accent', 'aero mag', 'DeiceX PG ADF Concentrate (Multiple Location)'],
  ['an added accent', 'hóar', 'Hoar frost'],
  ['a typed ®', 'guard® advance', 'Polar Guard® Advance'],
  ['a missing hyphen', 'ecoshield', 'ECO-SHIELD®'],
  ['a space in place of a hyphen', 'abc s plus', 'ABC-S Plus'],
  ['a missing space', 'polarguardxtend', 'Polar Guard® Xtend'],
])('ignores %s', (_difference, searchQuery, expectedTitle) => {
  expect(searchTitles(searchQuery)[0]).toBe(expectedTitle);
});

it.each([
  ['LOUT', 'term', 'lout'],
  ['-FZDZ', 'weather', 'freezingDrizzle'],
  ['table 20', 'table', '20'],
  ['adj-55', 'table', 'Adj-55'],
  ['table 57', 'snowIntensity', 'snowIntensity'],
  ['table 65', 'application', '65-0-oneStep'],
  ['rcam', 'runwayMatrix', 'runwayMatrix'],
])('ranks first for "%s" the %s entry %s', (searchQuery, kind, id) => {
  expect(searchReference(dataset, searchQuery)[0]).toMatchObject({ kind, id });
});

it('finds a word that only the body contains', () => {
  expect(searchReference(dataset, 'titanium')).toMatchObject([
    { id: 'compositeSurface', group: 'Mentioned in' },
  ]);
});

it('does not match across the words of a body', () => {
  // "roll-out" contains the letters of "lout".
  expect(searchTitles('lout')).not.toContain('Anti-icing in a hangar');
});

it('requires every word of the query', () => {
  expect(searchTitles('titanium hangar')).toEqual([]);
});

it('reuses its index between searches', () => {
  expect(searchReference(dataset, 'hoar')[0]).toBe(searchReference(dataset, 'hoar frost')[0]);
});
