import { createQuery } from '../../../test/createQuery';
import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { getWorseCases } from './getWorseCases';
import { lookupHoldover } from './lookupHoldover';

function findWorseCase(change, overrides) {
  const dataset = loadBundledDataset('FAA');
  const query = createQuery(overrides);
  return getWorseCases(dataset, query, lookupHoldover(dataset, query)).find(
    (worseCase) => worseCase.change === change,
  );
}

it('has no time when moderate snow becomes heavy', () => {
  expect(findWorseCase('heavierSnow', { intensity: 'moderate' }).result.reason).toBe('weatherNotCovered');
});

it('has no heavier case for weather other than snow', () => {
  expect(findWorseCase('heavierSnow', { weather: 'freezingRain' })).toBeUndefined();
});

it('takes the first whole degree of the next colder band', () => {
  expect(findWorseCase('colderBand', { temperatureC: -5 }).query.temperatureC).toBe(-9);
});

it('takes 0 °C as the band below "above 0"', () => {
  const overrides = { weather: 'icePellets', fluidId: 'clariant-safewing-mp-iv-launch', temperatureC: 2 };

  expect(findWorseCase('colderBand', overrides).query.temperatureC).toBe(0);
});

it('has no colder case in the coldest band', () => {
  expect(findWorseCase('colderBand', { fluidType: 'I', mixture: null, temperatureC: -12 })).toBeUndefined();
});
