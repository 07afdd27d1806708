import { isInBand, parseTemperatureBand } from './temperatureBand';

it.each([
  ['at or above -3', -3, -3.1],
  ['above 0', 0.1, 0],
  ['at or below -1', -1, -0.9],
  ['below -25', -25.1, -25],
  ['0 to -5', 0, 0.1],
  ['0 to -5', -5, -5.1],
  ['below -3 to -8', -3.1, -3],
  ['below -3 to -8', -8, -8.1],
])('has a limit of "%s" between %d and %d °C', (bandText, insideC, outsideC) => {
  expect([isInBand(bandText, insideC), isInBand(bandText, outsideC)]).toEqual([true, false]);
});

it.each(['', 'around -3', 'below -8 to -3', '-3 to -3'])('does not parse the band "%s"', (bandText) => {
  expect(parseTemperatureBand(bandText)).toBeNull();
});
