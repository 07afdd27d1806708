import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { getSnowIntensity } from './getSnowIntensity';

const faaDataset = loadBundledDataset('FAA');

it.each([
  [1, 'SM', 'night', -6, 'moderate'],
  [1, 'SM', 'day', -6, 'light'],
  [0.75, 'SM', 'night', -1, 'moderate'],
  [0.75, 'SM', 'night', -0.6, 'heavy'],
  [0, 'm', 'day', -5, 'heavy'],
  [600, 'm', 'day', -5, 'heavy'],
  [601, 'm', 'day', -5, 'moderate'],
  [9999, 'm', 'night', 0, 'veryLight'],
])('classifies %d %s by %s at %d °C as %s', (value, unit, lighting, temperatureC, expectedIntensity) => {
  expect(getSnowIntensity(faaDataset, { visibility: { value, unit }, lighting, temperatureC })).toBe(
    expectedIntensity,
  );
});

it('throws for a visibility that is not a number', () => {
  const observation = { visibility: { value: NaN, unit: 'm' }, lighting: 'day', temperatureC: -5 };

  expect(() => getSnowIntensity(faaDataset, observation)).toThrow('visibility NaN m');
});
