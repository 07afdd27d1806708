import { getIntensityFromSnowRate, parseSnowRate } from './snowRate';

it.each([
  [3.9, 'veryLight'],
  [4, 'light'],
  [9.9, 'light'],
  [10, 'moderate'],
  [25, 'moderate'],
  [25.1, 'heavy'],
])('classifies %d g/dm²/h as %s', (snowRate, expectedIntensity) => {
  expect(getIntensityFromSnowRate(snowRate)).toBe(expectedIntensity);
});

it.each([
  ['12', 12],
  [' 7,5 ', 7.5],
  ['.5', 0.5],
  ['', null],
  ['-4', null],
  ['1e3', null],
])('parses "%s" as %s', (text, expectedRate) => {
  expect(parseSnowRate(text)).toBe(expectedRate);
});
