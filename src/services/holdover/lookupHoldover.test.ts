import { createQuery } from '../../../test/createQuery';
import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { lookupHoldover } from './lookupHoldover';

const LAUNCH = { fluidId: 'clariant-safewing-mp-iv-launch' };
const TYPE_I = { fluidType: 'I', mixture: null };
const TYPE_III = { fluidType: 'III', fluidId: 'allclear-aeroclear-max' };
const FROST = { weather: 'activeFrost', intensity: null };

function lookupResult(overrides, authority = 'FAA') {
  return lookupHoldover(loadBundledDataset(authority), createQuery(overrides));
}

/** Returns the reason of a result without a time, and otherwise its kind. */
function lookupOutcome(overrides) {
  const result = lookupResult(overrides);
  return result.reason ?? result.kind;
}

describe('table choice', () => {
  it('returns the range with its table and page', () => {
    expect(lookupResult({})).toMatchObject({
      kind: 'holdover',
      minMinutes: 55,
      maxMinutes: 110,
      source: { table: '20', page: '33' },
      cautions: [],
    });
  });

  it.each([
    ['a brand', LAUNCH, '33'],
    ['extended flaps', { flaps: 'extended' }, 'Adj-20'],
    ['frost with a brand', { ...FROST, ...LAUNCH }, '1'],
    ['a Type I brand on aluminium', { ...TYPE_I, fluidId: 'abax-de-950' }, '2'],
    ['Type I on composite', { ...TYPE_I, wingSurface: 'composite' }, '3'],
    ['Type III at low speed', { ...TYPE_III, rotationSpeed: 'low' }, '17'],
    ['Type III at middle speed', { ...TYPE_III, rotationSpeed: 'middle' }, '18'],
    ['Type III at 100 kt', { ...TYPE_III, rotationSpeed: 'high100' }, '19'],
  ])('reads the table for %s', (_title, overrides, expectedTable) => {
    expect(lookupResult(overrides).source.table).toBe(expectedTable);
  });

  it.each([
    ['FAA', 135],
    ['EASA', 135],
    ['TC', 120],
  ])('gives %s a maximum of %i minutes in very light snow', (authority, expectedMinutes) => {
    expect(lookupResult({ intensity: 'veryLight' }, authority).maxMinutes).toBe(expectedMinutes);
  });

  it.each(['veryLight', 'light'])('reads light freezing rain for %s snow with rain', (intensity) => {
    expect(lookupResult({ weather: 'snowWithRain', intensity })).toEqual(
      lookupResult({ weather: 'freezingRain' }),
    );
  });
});

describe('temperature limits', () => {
  it.each([
    [10, 55],
    [-3, 55],
    [-3.1, 45],
    [-14, 45],
    [-14.1, 9],
    [-18, 9],
    [-18.1, 3],
  ])('reads the band of %d °C, with a minimum of %i minutes', (temperatureC, expectedMinutes) => {
    expect(lookupResult({ temperatureC }).minMinutes).toBe(expectedMinutes);
  });

  it.each([
    [-8, 'below -3 to -8'],
    [-8.1, 'below -8 to -14'],
    [-25, 'below -18 to -25'],
    [-25.1, 'below -25 to -28.5'],
  ])('assigns %d °C to the band "%s"', (temperatureC, expectedBand) => {
    expect(lookupResult({ ...LAUNCH, temperatureC }).band).toBe(expectedBand);
  });

  it.each([
    [10.1, 'temperatureOutOfRange'],
    [-40, 'holdover'],
    [-40.1, 'temperatureOutOfRange'],
    [NaN, 'temperatureOutOfRange'],
  ])('for Type I at %d °C returns %s', (temperatureC, expectedOutcome) => {
    expect(lookupOutcome({ ...TYPE_I, temperatureC })).toBe(expectedOutcome);
  });

  it.each([
    ['freezingDrizzle', null, -10, 'holdover'],
    ['freezingDrizzle', null, -10.1, 'temperatureRestriction'],
    ['snowWithRain', 'light', -10, 'holdover'],
    ['snowWithRain', 'light', -10.1, 'temperatureRestriction'],
    ['snowWithRain', 'moderate', 0.1, 'holdover'],
    ['snowWithRain', 'moderate', 0, 'temperatureRestriction'],
    ['rainOnColdSoakedWing', null, 0.1, 'holdover'],
    ['rainOnColdSoakedWing', null, 0, 'temperatureRestriction'],
  ])('for %s (%s) at %d °C returns %s', (weather, intensity, temperatureC, expectedOutcome) => {
    expect(lookupOutcome({ weather, intensity, temperatureC })).toBe(expectedOutcome);
  });
});

describe('LOUT', () => {
  const slowTypeI = { ...TYPE_I, fluidId: 'abax-de-950', rotationSpeed: 'low' };
  const untestedTypeI = { ...slowTypeI, rotationSpeed: 'middle' };

  it.each([
    ['a brand', -28.5, 'holdover', LAUNCH],
    ['a brand', -28.6, 'belowLout', LAUNCH],
    ['a diluted brand in frost', -14, 'holdover', { ...LAUNCH, ...FROST, mixture: '75/25' }],
    ['a diluted brand in frost', -14.1, 'belowLout', { ...LAUNCH, ...FROST, mixture: '75/25' }],
    ['a brand at low speed', -26, 'holdover', slowTypeI],
    ['a brand at low speed', -26.1, 'belowLout', slowTypeI],
    ['a brand at an untested speed', -26, 'holdover', untestedTypeI],
    ['a brand at an untested speed', -26.1, 'belowLout', untestedTypeI],
    ['generic Type IV', -23, 'holdover', {}],
    ['generic Type IV', -23.1, 'brandRequired', {}],
    ['generic Type IV', -30, 'brandRequired', {}],
    ['generic Type IV', -31, 'belowLout', {}],
  ])('for %s at %d °C returns %s', (_title, temperatureC, expectedOutcome, overrides) => {
    expect(lookupOutcome({ ...overrides, temperatureC })).toBe(expectedOutcome);
  });
});

describe('results without a time', () => {
  it.each([
    ['hail', 'weatherNotCovered', { weather: 'hail', intensity: null }],
    ['another mixture', 'weatherNotCovered', { weather: 'otherMixture', intensity: null }],
    ['heavy snow in a single snow column', 'weatherNotCovered', { fluidType: 'II', intensity: 'heavy' }],
    ['moderate freezing rain', 'weatherNotCovered', { weather: 'freezingRain', intensity: 'moderate' }],
    ['Type III without a brand', 'brandRequired', { fluidType: 'III' }],
    ['an unlisted mixture in frost', 'mixtureNotListed', { ...TYPE_III, ...FROST, mixture: '75/25' }],
    ['an unknown brand', 'mixtureNotListed', { ...FROST, fluidId: 'withdrawn-fluid' }],
    ['a brand of another type', 'mixtureNotListed', { ...LAUNCH, fluidType: 'II' }],
    ['a mixture below its last band', 'noMatchingRow', { mixture: '50/50', temperatureC: -3.3 }],
  ])('for %s returns %s', (_title, expectedReason, overrides) => {
    expect(lookupResult(overrides)).toEqual({ kind: 'noHoldover', reason: expectedReason });
  });
});

describe('allowance times', () => {
  const icePellets = { ...LAUNCH, weather: 'icePellets' };

  it('returns the allowance time of a validated brand', () => {
    expect(lookupResult(icePellets)).toMatchObject({
      kind: 'allowance',
      allowanceMinutes: 50,
      source: { table: '56' },
    });
  });

  it.each([
    ['Type II', 'fluidNotValidated', { fluidType: 'II', fluidId: null }],
    ['a diluted fluid', 'fluidNotValidated', { mixture: '75/25' }],
    ['a brand without an allowance group', 'fluidNotValidated', { fluidId: 'inland-eco-shield' }],
    ['generic Type IV', 'brandRequired', { fluidId: null }],
    ['-22 °C', 'allowance', { temperatureC: -22 }],
    ['-22.1 °C', 'noMatchingRow', { temperatureC: -22.1 }],
    ['middle speed', 'rotationSpeedTooLow', { rotationSpeed: 'middle' }],
    ['100 kt at -10 °C', 'allowance', { rotationSpeed: 'high100', temperatureC: -10 }],
    ['100 kt at -10.1 °C', 'rotationSpeedTooLow', { rotationSpeed: 'high100', temperatureC: -10.1 }],
  ])('for %s returns %s', (_title, expectedOutcome, overrides) => {
    expect(lookupOutcome({ ...icePellets, ...overrides })).toBe(expectedOutcome);
  });
});

describe('degree-specific times', () => {
  it('replaces the standard range also where it is shorter', () => {
    expect(lookupResult({ isDegreeSpecificAllowed: true })).toMatchObject({
      minMinutes: 52,
      maxMinutes: 105,
      isDegreeSpecific: true,
    });
  });

  it('uses the lower values between whole degrees', () => {
    expect(lookupResult({ isDegreeSpecificAllowed: true, temperatureC: -4.4 })).toMatchObject({
      minMinutes: 49,
      maxMinutes: 99,
    });
  });

  it.each([
    ['one neighbouring degree is missing', { temperatureC: 0.6 }],
    ['the flaps are extended', { flaps: 'extended' }],
    ['the fluid is diluted', { mixture: '75/25' }],
    ['the brand has no such table', { fluidId: 'kilfrost-abc-s-plus' }],
    ['the weather has no such column', { weather: 'freezingRain' }],
  ])('keeps the standard range when %s', (_title, overrides) => {
    expect(lookupResult({ ...overrides, isDegreeSpecificAllowed: true })).toEqual(lookupResult(overrides));
  });
});

describe('cautions', () => {
  it.each([
    ['generic Type I above every LOUT', { ...TYPE_I, temperatureC: -10 }, []],
    ['generic Type I below some LOUTs', { ...TYPE_I, temperatureC: -30 }, ['someTypeIBelowLout']],
    ['Type IV at low speed', { ...LAUNCH, rotationSpeed: 'low' }, ['speedClassNotTested']],
    ['Type III at low speed', { ...TYPE_III, rotationSpeed: 'low' }, []],
    ['a 50/50 mixture', { mixture: '50/50' }, ['notForColdSoakedWing']],
  ])('lists the cautions of %s', (_title, overrides, expectedCautions) => {
    expect(lookupResult(overrides).cautions).toEqual(expectedCautions);
  });
});
