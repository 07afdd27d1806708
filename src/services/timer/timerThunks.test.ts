import { SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import {
  changeSessionWeather,
  createSnowServices,
  flushPromises,
  launchRunningStore,
  launchStore,
  tickEachMinute,
} from '../../../test/launchStore';
import { MINUTE_MS } from '../clock/Clock';
import { updateSettings } from '../settings/settingsSlice';
import { confirmWeatherChange, startTimer } from './timerThunks';

const MODERATE = { intensitySource: { kind: 'chosen', intensity: 'moderate' } } as const;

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
