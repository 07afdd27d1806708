import { convertToCelsius, formatTemperatureBand, parseTemperature, stepTemperature } from './temperature';

it.each([
  [27, -2.8],
  [26, -3.3],
  [14, -10],
  [32, 0],
  [-40, -40],
])('converts %d °F to %d °C', (degrees, expectedC) => {
  expect(convertToCelsius(degrees, 'F')).toBe(expectedC);
});

describe('stepTemperature', () => {
  it('starts from 0 °C when no temperature is set', () => {
    expect(stepTemperature(null, -1, 'C')).toBe(-1);
  });

  it('steps one degree Fahrenheit', () => {
    expect(stepTemperature(-2.8, -1, 'F')).toBe(-3.3);
  });

  it('steps from a fraction to the next whole degree', () => {
    expect(stepTemperature(-2.8, -1, 'C')).toBe(-3);
  });

  it.each([
    [-40, -1],
    [10, 1],
  ])('stays at the limit of %d °C', (limitC, direction) => {
    expect(stepTemperature(limitC, direction, 'C')).toBe(limitC);
  });
});

describe('parseTemperature', () => {
  it.each(['-3', '−3', ' – 3 ', 'M03', '-3°C', '-3,0'])('reads "%s" as -3 °C', (text) => {
    expect(parseTemperature(text, 'C')).toEqual({ kind: 'valid', temperatureC: -3 });
  });

  it.each(['', 'cold', '-3.4', '27F', '--3'])('refuses "%s" as not whole degrees Celsius', (text) => {
    expect(parseTemperature(text, 'C')).toEqual({ kind: 'invalid', message: 'Enter whole degrees in °C.' });
  });

  it.each([
    ['-41', 'C', '+10'],
    ['11', 'C', '+10'],
    ['51', 'F', '+50'],
  ])('refuses %s °%s with the range', (text, unit, expectedLimit) => {
    expect(parseTemperature(text, unit).message).toContain(`−40 to ${expectedLimit}`);
  });
});

it.each([
  ['at or above -3', '−3\u00a0°C and above'],
  ['above 0', 'above 0\u00a0°C'],
  ['at or below -1', '−1\u00a0°C and below'],
  ['below -25', 'below −25\u00a0°C'],
  ['0 to -5', '0 to −5\u00a0°C'],
  ['below -25 to -28.5', 'below −25 to −28.5\u00a0°C'],
])('formats the band "%s"', (bandText, expectedText) => {
  expect(formatTemperatureBand(bandText)).toBe(expectedText);
});
