import { SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import { addSampleChange, createSampleSession } from '../../../dev/fakes/sampleSession';
import { MINUTE_MS } from '../clock/Clock';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getTimerLevel, listAlertTimes } from './timerLevel';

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
    const session = addSampleChange(createSampleSession(), 'snow', 'moderate');

    expect(getTimerLevel(session, { initialLeadMinutes: 30, lastLeadMinutes: 2 }, SAMPLE_NOW_MS)).toBe(
      'warnInitial',
    );
  });

  it('is not restored by a later start once the protection has ended', () => {
    const startAt = SAMPLE_NOW_MS + 20 * MINUTE_MS;
    const session = { ...addSampleChange(createSampleSession(), 'snow', 'heavy'), startAt };

    expect(getTimerLevel(session, DEFAULT_SETTINGS, startAt)).toBe('noHoldover');
  });
});
