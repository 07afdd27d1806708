import { AccessibilityInfo } from 'react-native';

import { SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import {
  changeSessionWeather,
  createSnowServices,
  flushPromises,
  launchRunningStore,
  launchStore,
} from '../../../test/launchStore';
import { listOutputs, listPendingAlerts } from '../../../test/serviceOutputs';
import { MINUTE_MS, SECOND_MS } from '../clock/Clock';
import { updateSettings } from '../settings/settingsSlice';
import { getRemainingMs } from './formatCountdown';
import { confirmWeatherChange, startTimer } from './timerThunks';

const MODERATE = { intensitySource: { kind: 'chosen', intensity: 'moderate' } } as const;

function getRemainingMinutes(store, { clock }) {
  return getRemainingMs(store.getState().timer.session, clock.getNowMs()) / MINUTE_MS;
}

function tickEachMinute({ clock }, minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute += 1) clock.advanceTime(MINUTE_MS);
}

describe('session', () => {
  it('does not start without an entitlement', async () => {
    const { store } = await launchStore(createSnowServices({ entitlement: null }));

    expect(store.dispatch(startTimer('first', SAMPLE_NOW_MS))).toBe('A new timer needs a subscription.');
    expect(store.getState().timer.session).toBeNull();
  });

  it('looks up a weather change with its own settings', async () => {
    const { store } = await launchRunningStore();
    store.dispatch(updateSettings({ authority: 'TC', isDegreeSpecificAllowed: true }));

    changeSessionWeather(store, MODERATE);

    expect(store.getState().timer.session.weatherChanges).toMatchObject([
      { input: { authority: 'FAA' }, result: { minMinutes: 25, isDegreeSpecific: false } },
    ]);
  });

  it('records a weather change once when it is confirmed twice', async () => {
    const { store } = await launchRunningStore();
    changeSessionWeather(store, MODERATE);

    store.dispatch(confirmWeatherChange());

    expect(store.getState().timer.session.weatherChanges).toHaveLength(1);
  });

  it('passes a weather change on to the calculator', async () => {
    const { store } = await launchRunningStore();

    changeSessionWeather(store, MODERATE);

    expect(store.getState().conditions.calculator.input).toMatchObject(MODERATE);
  });

  it.each([
    [114, 'snow'],
    [115, null],
  ])('of 55 minutes leaves the calculator’s weather after %i minutes as %s', async (minutes, expected) => {
    const { store, services } = await launchRunningStore();

    services.clock.advanceTime(minutes * MINUTE_MS);

    expect(store.getState().conditions.calculator.input.weather).toBe(expected);
  });

  it('writes nothing while it ticks through every level', async () => {
    const { services } = await launchRunningStore();
    const setItem = jest.spyOn(services.storage, 'setItem');

    tickEachMinute(services, 112);
    await flushPromises();

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('level change', () => {
  it('is announced once per level, and a tick is not', async () => {
    const { services } = await launchRunningStore();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    tickEachMinute(services, 60);

    expect(announce.mock.calls.flat()).toEqual([
      'INITIAL WARNING, 5 min to minimum',
      'LAST WARNING, 2 min to minimum',
      'HOT EXPIRED, under 1 min past minimum',
    ]);
  });

  it('vibrates for the levels whose vibration is on', async () => {
    const { store, services } = await launchRunningStore();
    const { alertSignals } = store.getState().settings;
    store.dispatch(
      updateSettings({ alertSignals: { ...alertSignals, last: { hasSound: true, hasVibration: false } } }),
    );

    tickEachMinute(services, 60);

    expect(listOutputs(services, 'haptics')).toEqual(['warning', 'error']);
  });

  it('does not interrupt the tick when the haptics throw', async () => {
    const { services } = await launchRunningStore();
    const laterListener = jest.fn();
    services.clock.subscribeToTicks(laterListener);
    services.haptics.vibrate = () => {
      throw new Error('Simulated failure');
    };

    services.clock.advanceTime(55 * MINUTE_MS);

    expect(laterListener).toHaveBeenCalled();
  });
});

describe('device clock set back', () => {
  it('moves the alerts back with it', async () => {
    const { services } = await launchRunningStore();

    services.clock.advanceTime(-30 * MINUTE_MS);
    await flushPromises();

    expect(listPendingAlerts(services)).toEqual(['initial 05:32', 'last 05:35', 'expiry 05:37']);
  });

  it('does not revive an expired session', async () => {
    const { store, services } = await launchRunningStore();
    services.clock.advanceTime(60 * MINUTE_MS);

    services.clock.advanceTime(-30 * MINUTE_MS);

    expect(getRemainingMinutes(store, services)).toBe(-5);
  });

  it('is detected when it is hidden by a longer time in the background', async () => {
    const { store, services } = await launchRunningStore();

    services.clock.getMonotonicMs = () => 15 * MINUTE_MS;
    services.clock.advanceTime(5 * MINUTE_MS);

    expect(getRemainingMinutes(store, services)).toBe(40);
  });

  it('is detected when it comes in small steps', async () => {
    const { store, services } = await launchRunningStore();

    for (let step = 0; step < 60; step += 1) services.clock.advanceTime(-SECOND_MS);

    expect(getRemainingMinutes(store, services)).toBe(55);
  });

  it('is detected at launch when it happened while the app was closed', async () => {
    const { services, stopApp } = await launchRunningStore();
    services.clock.advanceTime(40 * MINUTE_MS);
    services.lifecycle.enterBackground();
    await flushPromises();
    stopApp();
    services.clock.advanceTime(-30 * MINUTE_MS);

    const { store } = await launchStore(services);

    expect(getRemainingMinutes(store, services)).toBe(15);
  });

  it('is not reported for a correction of two seconds', async () => {
    const { store, services } = await launchRunningStore();

    services.clock.advanceTime(-2 * SECOND_MS);

    expect(store.getState().timer.session.clockSetBackMs).toBe(0);
  });
});
