import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { formatVisibility, formatVisibilityRange } from './visibilityRange';

it.each([
  ['veryLight', 'SM', '≥ 3 SM'],
  ['light', 'SM', '1¾–2½ SM'],
  ['moderate', 'SM', '¾–1½ SM'],
  ['heavy', 'SM', '≤ ½ SM'],
  ['veryLight', 'm', '> 4400 m'],
  ['light', 'm', '2700–4400 m'],
  ['heavy', 'm', '≤ 1000 m'],
])('formats the range of %s snow at night and -3 °C in %s', (intensity, unit, expectedText) => {
  const options = { intensity, unit, lighting: 'night', temperatureC: -3 };

  expect(formatVisibilityRange(loadBundledDataset('FAA'), options)).toBe(expectedText);
});

it.each([
  [1.5, '1½'],
  [0.125, '⅛'],
  [3, '3'],
  [1.3, '1.3'],
])('formats %d statute miles as %s', (value, expectedText) => {
  expect(formatVisibility({ value, unit: 'SM' })).toBe(`${expectedText}\u00a0SM`);
});
