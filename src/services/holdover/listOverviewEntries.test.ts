import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { listOverviewEntries } from './listOverviewEntries';

const dataset = loadBundledDataset('FAA');

it('lists every brand at each of its mixtures', () => {
  const brandSelections = listOverviewEntries(dataset, [])
    .filter(({ selection }) => selection.fluidId !== null)
    .map(({ selection }) => `${selection.fluidId} ${selection.mixture}`);

  expect(new Set(brandSelections).size).toBe(dataset.fluids.flatMap((fluid) => fluid.listings).length);
});

it('orders the sections from favourites to Type I', () => {
  const sectionTitles = listOverviewEntries(dataset, ['abax-de-950']).flatMap(
    (entry) => entry.sectionTitle ?? [],
  );

  expect(sectionTitles).toEqual([
    'Favourites',
    'Generic',
    'Type IV brands',
    'Type III brands',
    'Type II brands',
    'Type I brands',
  ]);
});

it('gives each entry a unique key', () => {
  const keys = listOverviewEntries(dataset, ['allclear-aeroclear-max']).map((entry) => entry.key);

  expect(new Set(keys).size).toBe(keys.length);
});
