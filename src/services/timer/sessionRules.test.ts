import { createFrozenClock } from '../../../dev/fakes/createFakeClock';
import { SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import { createSampleSession } from '../../../dev/fakes/sampleSession';
import { MINUTE_MS } from '../clock/Clock';
import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getNextStep } from './nextStep';
import { formatReport } from './report/formatReport';
import { getSessionRange } from './sessionTimes';
import { getTimerLevel, listAlertTimes } from './timerLevel';
import { previewWeatherChange } from './weatherChange';

const LAUNCH = { fluidId: 'clariant-safewing-mp-iv-launch' };

/** Adds a change that is entered 10 minutes after the start. */
function addChange(session, weather, intensity, temperatureC = -3) {
  const intensitySource = intensity && { kind: 'chosen', intensity };
  const input = { ...session.initialLookup.input, weather, intensitySource, temperatureC };
  const { lookup } = previewWeatherChange(loadBundledDataset(session.authority), session, input);
  const change = { ...lookup, enteredAt: session.startAt + 10 * MINUTE_MS };
  return { ...session, weatherChanges: [...session.weatherChanges, change] };
}

describe('level', () => {
  it.each([
    [50, 'running', 'warnInitial'],
    [53, 'warnInitial', 'warnLast'],
    [55, 'warnLast', 'expired'],
    [110, 'expired', 'pastMaximum'],
  ])('changes at exactly %i minutes from %s to %s', (minutes, expectedBefore, expectedAfter) => {
    const thresholdMs = SAMPLE_NOW_MS + minutes * MINUTE_MS;

    expect(getTimerLevel(createSampleSession(), DEFAULT_SETTINGS, thresholdMs - 1)).toBe(expectedBefore);
    expect(getTimerLevel(createSampleSession(), DEFAULT_SETTINGS, thresholdMs)).toBe(expectedAfter);
  });

  it.each([
    [54, ['initial', 'last', 'expiry']],
    [55, ['last', 'expiry']],
  ])('with a lead of %i minutes on a 55-minute time has the alerts %j', (initialLeadMinutes, expected) => {
    const alertTimes = listAlertTimes(createSampleSession(), { initialLeadMinutes, lastLeadMinutes: 2 });

    expect(alertTimes.map(({ level }) => level)).toEqual(expected);
  });

  it('warns at once when worse weather leaves less than the lead', () => {
    const session = addChange(createSampleSession(), 'snow', 'moderate');

    expect(getTimerLevel(session, { initialLeadMinutes: 30, lastLeadMinutes: 2 }, SAMPLE_NOW_MS)).toBe(
      'warnInitial',
    );
  });

  it('is not restored by a later start once the protection has ended', () => {
    const startAt = SAMPLE_NOW_MS + 20 * MINUTE_MS;
    const session = { ...addChange(createSampleSession(), 'snow', 'heavy'), startAt };

    expect(getTimerLevel(session, DEFAULT_SETTINGS, startAt)).toBe('noHoldover');
  });
});

describe('range', () => {
  it('keeps the lowest minimum and the lowest maximum separately', () => {
    const fifteenToThirty = createSampleSession({ weather: 'freezingRain' });
    const thenTwentyToTwentyFive = addChange(fifteenToThirty, 'freezingRain', 'light', -4);

    expect(getSessionRange(thenTwentyToTwentyFive)).toEqual({ minMinutes: 15, maxMinutes: 25 });
  });
});

describe('next step', () => {
  const snow = createSampleSession(LAUNCH);
  const icePellets = createSampleSession({ ...LAUNCH, weather: 'icePellets' });

  it.each([
    ['hail', addChange(snow, 'hail', null), /^Take-off is not approved/],
    ['heavy ice pellets', addChange(snow, 'icePellets', 'heavy'), /^Take-off is not approved/],
    ['moderate freezing rain', addChange(snow, 'freezingRain', 'moderate'), /^Take-off is not approved/],
    [
      'hail that follows heavy snow',
      addChange(addChange(snow, 'snow', 'heavy'), 'hail', null),
      /^Take-off is not approved/,
    ],
    ['a temperature below the LOUT', addChange(snow, 'snow', 'light', -35), /^No holdover time exists/],
    [
      'ice pellets that turned to snow',
      addChange(icePellets, 'snow', 'light'),
      /an inspection cannot extend/,
    ],
    ['an FAA time', snow, /^Do a contamination check/],
    ['an EASA time', createSampleSession({ authority: 'EASA' }), /^Do a contamination check/],
    [
      'a TC Type I time of over 20 minutes',
      createSampleSession({
        authority: 'TC',
        fluidType: 'I',
        mixture: null,
        weather: 'activeFrost',
        intensity: null,
      }),
      /^Treat the aircraft again\.$/,
    ],
    [
      'a TC time of under 20 minutes',
      createSampleSession({ authority: 'TC', weather: 'freezingRain' }),
      /^Treat the aircraft again\.$/,
    ],
    [
      'a TC time of 20 minutes',
      createSampleSession({ authority: 'TC', weather: 'snowWithFreezingFog' }),
      /^Do one inspection/,
    ],
  ])('follows the rule for %s', (_case, session, expected) => {
    expect(getNextStep(session).instruction).toMatch(expected);
  });

  it('gives the 90-minute rule after allowance times only', () => {
    expect(getNextStep(icePellets).detail).toMatch(/90 minutes after the start/);
    expect(getNextStep(addChange(snow, 'icePellets', 'light')).detail).toBeUndefined();
  });

  it('adds the temperature condition to the 90-minute rule after freezing drizzle', () => {
    const session = addChange(icePellets, 'icePelletsWithFreezingDrizzle', 'light');

    expect(getNextStep(session).detail).toMatch(/temperature has not fallen/);
  });
});

describe('report', () => {
  it('lists each weather change with its time and result', () => {
    const session = addChange(addChange(createSampleSession(), 'snow', 'moderate'), 'hail', null);

    const { body } = formatReport(session, createFrozenClock(SAMPLE_NOW_MS));

    expect(body).toMatch(/WEATHER CHANGE 1\nEntered: 9 Jan 05:22 UTC.*Intensity: Moderate.*HOT: 0:25–0:55/s);
    expect(body).toMatch(/WEATHER CHANGE 2\n.*Weather: Hail.*HOT: None\. Take-off is not approved/s);
  });

  it('keeps the local time of the station after the device has changed time zone', () => {
    const { body } = formatReport(
      createSampleSession(),
      createFrozenClock(SAMPLE_NOW_MS, () => -300),
    );

    expect(body).toContain('Start: 9 Jan 05:12 UTC (9 Jan 06:12 local)');
  });

  it('leaves the mixture out of a Type I anti-icing code', () => {
    const session = createSampleSession({ fluidType: 'I', mixture: null });

    expect(formatReport(session, createFrozenClock(SAMPLE_NOW_MS)).body).toContain(
      'Anti-icing code: Type I / 06:12 local',
    );
  });
});
