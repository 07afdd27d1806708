import fc from 'fast-check';
import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { decodeMetar, type MetarReport } from './decodeMetar';
import type { MetarAnswers } from './metarQuestions';
import { suggestConditions } from './suggestConditions';

const NOW = new Date('2027-01-09T11:35:00Z');
const faaDataset = loadBundledDataset('FAA');

function getSuggestion(groups: string, answers: MetarAnswers = {}, station = 'EFHK') {
  const report = decodeMetar(`${station} 091120Z 27012KT ${groups}`, NOW) as MetarReport;
  return suggestConditions(faaDataset, report, { lighting: 'night', ...answers });
}

describe('suggestConditions', () => {
  it.each([
    ['-SN', 'snow', 'light'],
    ['+SHSN', 'snow', 'heavy'],
    ['-SG IC', 'snow', 'light'],
    ['-TSSN BLSN HZ', 'snow', 'light'],
    ['-SN FZFG', 'snowWithFreezingFog', 'light'],
    ['-RASN', 'snowWithRain', 'light'],
    ['-SN RA', 'snowWithRain', 'moderate'],
    ['FZFG IC', 'freezingFog', null],
    ['-FZDZ BR', 'freezingDrizzle', null],
    ['FZRA', 'freezingRain', 'moderate'],
    ['-PL', 'icePellets', 'light'],
    ['-SNPL', 'icePelletsWithSnow', 'light'],
    ['PL -FZDZ', 'icePelletsWithFreezingDrizzle', 'moderate'],
    ['-DZPL', 'icePelletsWithDrizzle', 'light'],
    ['-PLFZRA', 'icePelletsWithFreezingRain', 'light'],
    ['RAPL', 'icePelletsWithRain', 'moderate'],
    ['-SNFZRAPL', 'icePelletsWithFreezingRainAndSnow', 'light'],
    ['-RAPLSN', 'icePelletsWithRainAndSnow', 'light'],
    ['-SHSNGR', 'hail', null],
    ['-FZRASN', 'otherMixture', null],
    ['-SN -FZDZ', 'otherMixture', null],
    ['-FZDZ FZFG', 'otherMixture', null],
  ])('classifies %s as %s, intensity %s', (groups, weather, intensity) => {
    expect(getSuggestion(`9999 ${groups} 01/M01`).outcome).toMatchObject({
      conditions: { weather, intensity, temperatureC: 1 },
    });
  });

  it.each(['-SN', '-PLSN'])('raises %s to the intensity of the visibility table', (group) => {
    expect(getSuggestion(`1SM ${group} M06/M08`).outcome).toMatchObject({
      conditions: { intensity: 'moderate' },
      snow: { reportedIntensity: 'light', tableIntensity: 'moderate' },
    });
  });

  it('does not apply the visibility table to weather without snow', () => {
    expect(getSuggestion('0400 -PL M06/M08').outcome).toMatchObject({ conditions: { intensity: 'light' } });
  });

  it('requires day or night for snow', () => {
    expect(getSuggestion('1SM -SN M06/M08', { lighting: undefined })).toMatchObject({
      outcome: { kind: 'lightingRequired' },
      questions: ['lighting'],
    });
  });

  it.each([
    ['KBUF', '-SHGS', '', 'snow'],
    ['PANC', 'GS', '', 'snow'],
    ['KBUF', 'GR', 'GR LESS THAN 1/4', 'icePellets'],
    ['KBUF', 'GR', 'GR 1/4', 'hail'],
    ['KBUF', 'GR', '', 'hail'],
    ['CYUL', '-SHGS', '', 'snow'],
    ['CYUL', 'TSGS', 'HAIL DIAM 04MM', 'icePellets'],
    ['CYUL', 'SHGR', 'GR LESS THAN 1/4', 'hail'],
    ['EFHK', '-SHGS', '', 'icePellets'],
  ])('at %s classifies %s with the remark "%s" as %s', (station, group, remark, weather) => {
    const { outcome } = getSuggestion(`9999 ${group} M02/M04 RMK ${remark}`, {}, station);

    expect(outcome).toMatchObject({ conditions: { weather } });
  });

  it('asks what a Canadian GS without a descriptor is', () => {
    expect(getSuggestion('5SM -GS M02/M04', {}, 'CYUL').questions).toEqual(['pelletType']);
  });

  describe.each([
    ['-RASN M01/M02', 'isRainFreezing', 'yes', 'otherMixture'],
    ['-RASN M00/M02', 'isRainFreezing', 'no', 'snowWithRain'],
    ['-PLRA M01/M02', 'isRainFreezing', 'yes', 'icePelletsWithFreezingRain'],
    ['-RA 00/M01', 'isRainFreezing', 'yes', 'freezingRain'],
    ['DZ M02/M03', 'isRainFreezing', 'yes', 'freezingDrizzle'],
    ['+DZ M02/M03', 'isRainFreezing', 'yes', 'freezingDrizzle'],
    ['-RA 01/00', 'isWingColdSoaked', 'yes', 'rainOnColdSoakedWing'],
    ['RA 01/00', 'isWingColdSoaked', 'yes', 'rainOnColdSoakedWing'],
    ['+RA 01/00', 'isWingColdSoaked', 'yes', 'otherMixture'],
    ['+DZ 01/00', 'isWingColdSoaked', 'yes', 'otherMixture'],
    ['BR 00/M01', 'fogDeposit', 'freezingFog', 'freezingFog'],
    ['-UP M02/M03', 'unknownPrecipitation', 'PL', 'icePellets'],
    ['UP M02/M03', 'unknownPrecipitation', 'unidentified', 'otherMixture'],
    ['-SN -FZUP M02/M03', 'unknownFreezingPrecipitation', 'FZDZ', 'otherMixture'],
    ['NSC M02/M03', 'isFrostForming', 'yes', 'activeFrost'],
    ['DRSN M02/M03', 'isFrostForming', 'yes', 'activeFrost'],
  ])('for %s', (groups, question, answer, weather) => {
    it(`gives the temperature and asks ${question}`, () => {
      expect(getSuggestion(`4000 ${groups}`)).toMatchObject({
        outcome: { kind: 'temperatureOnly', reason: 'unanswered' },
        questions: [question],
      });
    });

    it(`suggests ${weather} after the answer ${answer}`, () => {
      expect(getSuggestion(`4000 ${groups}`, { [question]: answer }).outcome).toMatchObject({
        conditions: { weather },
      });
    });
  });

  it('suggests no weather when the answer rules out icing', () => {
    expect(getSuggestion('CAVOK M02/M09', { isFrostForming: 'no' }).outcome).toEqual({
      kind: 'temperatureOnly',
      temperatureC: -2,
      reason: 'noIcingCondition',
    });
  });

  it.each([
    [undefined, 'snow'],
    ['yes', 'snowWithFreezingFog'],
  ] as const)('for snow in fog below 0 °C and isFogFreezing %s suggests %s', (isFogFreezing, weather) => {
    expect(getSuggestion('0900 -SN FG M02/M02', { isFogFreezing })).toMatchObject({
      outcome: { conditions: { weather } },
      questions: ['isFogFreezing', 'lighting'],
    });
  });

  it.each([
    ['2000 -SN FZXX M02/M03', 'blocked', 'unreadableGroup'],
    ['2000 -SN Q1001', 'blocked', 'noTemperature'],
    ['2000 IC M41/M45', 'blocked', 'temperatureOutOfRange'],
    ['2000 // M02/M03', 'temperatureOnly', 'weatherMissing'],
    ['1/2SM FZFG M02/M03 RMK PWINO', 'temperatureOnly', 'weatherMissing'],
    ['-SN M02/M03', 'temperatureOnly', 'noVisibility'],
  ])('for "%s" returns %s with the reason %s', (groups, kind, reason) => {
    expect(getSuggestion(groups).outcome).toMatchObject({ kind, reason });
  });

  it('never throws for any sequence of groups and text', () => {
    const groups = [
      'METAR',
      'TAF',
      'CYUL 091120Z',
      '1',
      '1/2SM',
      '0/0SM',
      '0000',
      '-SN',
      'GS',
      'UP',
      'RA',
      'M00/',
    ];
    const group = fc.oneof(
      { arbitrary: fc.constantFrom(...groups, 'M06/M08', 'RMK SFC VIS', '='), weight: 6 },
      { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    );

    fc.assert(
      fc.property(fc.constantFrom('', 'CYUL 091120Z '), fc.array(group), (header, randomGroups) => {
        expect(() => {
          const decoded = decodeMetar(header + randomGroups.join(' '), NOW);
          if (decoded.kind === 'report') suggestConditions(faaDataset, decoded, { lighting: 'day' });
        }).not.toThrow();
      }),
      { seed: 57, numRuns: 1000 },
    );
  });
});
