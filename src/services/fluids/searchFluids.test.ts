import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { searchFluids } from './searchFluids';

it.each([
  ['eco shield', 'ECO-SHIELD®'],
  ['POLAR GUARD® XTEND', 'Polar Guard® Xtend'],
  ['abcs kilfrost', 'ABC-S Plus'],
  ['aero mag', 'DeiceX PG ADF Concentrate (Multiple Location)'],
])('finds exactly one fluid for "%s"', (searchQuery, expectedName) => {
  const fluids = searchFluids(loadBundledDataset('FAA').fluids, searchQuery);

  expect(fluids.map((fluid) => fluid.name)).toEqual([expectedName]);
});
