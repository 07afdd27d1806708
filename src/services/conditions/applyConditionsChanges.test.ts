import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { applyConditionsChanges } from './applyConditionsChanges';
import { EMPTY_CONDITIONS_INPUT } from './conditionsInput';
import { getEffectiveIntensity } from './resolveConditions';

const ONE_MILE = { kind: 'visibility', visibility: { value: 1, unit: 'SM' }, reportedIntensity: null };

function getDataset(input) {
  return loadBundledDataset(input.authority ?? 'FAA');
}

function getInputAfter(changes, initialInput) {
  return applyConditionsChanges(
    { ...EMPTY_CONDITIONS_INPUT, ...LIGHT_SNOW, ...initialInput },
    changes,
    getDataset,
  );
}

function getIntensityAfter(changes, initialInput = {}) {
  const input = getInputAfter(changes, initialInput);
  return getEffectiveIntensity(getDataset(input), input);
}

describe('a chosen intensity', () => {
  it.each([
    ['the lighting', { lighting: 'day' }],
    ['the temperature band', { temperatureC: 0 }],
    ['to weather with other intensities', { weather: 'freezingRain' }],
  ])('is cleared by changing %s', (_title, changes) => {
    expect(getIntensityAfter(changes)).toBeNull();
  });

  it('is cleared by an authority whose range for it differs', () => {
    expect(
      getIntensityAfter({ authority: 'TC' }, { intensitySource: { kind: 'chosen', intensity: 'moderate' } }),
    ).toBeNull();
  });

  it.each([
    ['the temperature within its band', { temperatureC: -20 }],
    ['to an authority with the same range', { authority: 'EASA' }],
    ['to another kind of snow', { weather: 'snowWithFreezingFog' }],
  ])('is kept after changing %s', (_title, changes) => {
    expect(getIntensityAfter(changes)).toBe('light');
  });

  it('is kept when the lighting is first set', () => {
    expect(getIntensityAfter({ lighting: 'day' }, { lighting: null })).toBe('light');
  });
});

describe('an intensity from visibility', () => {
  it('is recomputed when the lighting changes', () => {
    expect(getIntensityAfter({ lighting: 'night' }, { lighting: 'day', intensitySource: ONE_MILE })).toBe(
      'moderate',
    );
  });

  it('is raised by a heavier reported intensity', () => {
    expect(getIntensityAfter({ intensitySource: { ...ONE_MILE, reportedIntensity: 'heavy' } })).toBe('heavy');
  });
});

describe('reported blowing snow', () => {
  it('is kept when the weather is chosen after a METAR that gave only the temperature', () => {
    expect(getInputAfter({ weather: 'snow' }, { weather: null, hasBlowingSnow: true }).hasBlowingSnow).toBe(
      true,
    );
  });

  it('is cleared when other weather replaces the reported weather', () => {
    expect(getInputAfter({ weather: 'freezingRain' }, { hasBlowingSnow: true }).hasBlowingSnow).toBe(false);
  });
});

describe('a measured snow rate', () => {
  it('raises the intensity', () => {
    expect(getIntensityAfter({ snowRate: 12 })).toBe('moderate');
  });

  it('does not lower the intensity', () => {
    expect(getIntensityAfter({ snowRate: 1 })).toBe('light');
  });

  it('gives no intensity by itself', () => {
    expect(getIntensityAfter({ snowRate: 5 }, { intensitySource: null })).toBeNull();
  });
});
