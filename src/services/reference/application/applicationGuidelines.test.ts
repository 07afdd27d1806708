import { FLUID_TYPES } from '../../dataset/vocabulary';
import { APPLICATION_FILTER_BANDS, filterApplicationGuidelines } from './applicationGuidelines';

function getSteps(method, fluidType, band) {
  return filterApplicationGuidelines({ method, fluidType, band })[0].steps;
}

it('lists every row of the three tables for both methods without a filter', () => {
  expect(filterApplicationGuidelines({ method: null, fluidType: null, band: null })).toHaveLength(20);
});

it.each(FLUID_TYPES)('has one guideline per method and filter band for Type %s', (fluidType) => {
  const methodsByBand = APPLICATION_FILTER_BANDS.map((band) =>
    filterApplicationGuidelines({ method: null, fluidType, band }).map(({ method }) => method),
  );

  expect(methodsByBand).toEqual(APPLICATION_FILTER_BANDS.map(() => ['oneStep', 'twoStep']));
});

it.each([
  ['IV', 'below 0 to -3', ['100/0', '75/25', '50/50']],
  ['IV', 'below -3 to -10', ['100/0', '75/25']],
  ['II', 'below -10 to -14', ['100/0', '75/25']],
  ['II', 'below -14', ['100/0']],
  ['III', 'below -3 to -10', ['100/0', '75/25']],
  ['III', 'below -10 to -14', ['100/0']],
])('permits for Type %s in the band "%s" the mixtures %j', (fluidType, band, expectedMixtures) => {
  expect(getSteps('twoStep', fluidType, band)[1].mixtures).toEqual(expectedMixtures);
});

it.each(FLUID_TYPES)('permits plain water before Type %s at or above 0 °C', (fluidType) => {
  expect(getSteps('twoStep', fluidType, 'at or above 0')[0].instructions.join()).toMatch(/hot water/);
});

it.each(FLUID_TYPES)('omits plain water before Type %s below 0 °C', (fluidType) => {
  expect(getSteps('twoStep', fluidType, 'below 0 to -3')[0].instructions.join()).not.toMatch(/water/);
});

it('starts the holdover time with the second of two steps', () => {
  expect(getSteps('twoStep', 'IV', null).map((step) => step.startsHoldoverTime)).toEqual([false, true]);
});

it('limits one-step Type III to a clean aircraft', () => {
  expect(getSteps('oneStep', 'III', null)[0].instructions[0]).toMatch(/must already be clean/);
});
