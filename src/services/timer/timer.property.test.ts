import fc from 'fast-check';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import {
  changeSessionWeather,
  flushPromises,
  launchRunningStore,
  launchStore,
} from '../../../test/launchStore';
import { MINUTE_MS } from '../clock/Clock';
import { changeConditions } from '../conditions/conditionsThunks';
import { updateSettings } from '../settings/settingsSlice';
import { getEndTimes, getRemainingMs } from './sessionTimes';
import { listAlertTimes } from './timerLevel';
import { selectRunningSession } from './timerSelectors';
import { resetSession, stopSession } from './timerSlice';
import { editStartTime, startTimer } from './timerThunks';

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    'start',
    'editStart',
    'changeWeather',
    'changeWeather',
    'wait',
    'setClockBack',
    'changeLeads',
    'stop',
    'reset',
    'restart',
  ),
  minutes: fc.integer({ min: 1, max: 65 }),
  weather: fc.constantFrom('snow', 'freezingFog', 'freezingDrizzle', 'activeFrost', 'icePellets'),
  intensity: fc.constantFrom('light', 'moderate', 'heavy'),
  temperatureC: fc.integer({ min: -12, max: 2 }),
  /** false: the next action follows before any write of this one has completed. */
  isAwaited: fc.boolean(),
});

async function applyAction(app, action, sessionId: string) {
  const { store, services } = app;
  const { name, minutes, weather, intensity, temperatureC } = action;
  const nowMs = services.clock.getNowMs();
  switch (name) {
    case 'start':
      store.dispatch(changeConditions('calculator', LIGHT_SNOW));
      return store.dispatch(startTimer(sessionId, nowMs - minutes * MINUTE_MS));
    case 'editStart':
      return store.dispatch(editStartTime(nowMs - minutes * MINUTE_MS));
    case 'changeWeather':
      return changeSessionWeather(store, {
        weather,
        temperatureC,
        intensitySource: { kind: 'chosen', intensity },
      });
    case 'wait':
      return services.clock.advanceTime(minutes * MINUTE_MS);
    case 'setClockBack':
      return services.clock.advanceTime(-minutes * MINUTE_MS);
    case 'changeLeads':
      return store.dispatch(updateSettings({ initialLeadMinutes: minutes + 2 }));
    case 'stop':
      return store.dispatch(stopSession(nowMs));
    case 'reset':
      return store.dispatch(resetSession(nowMs));
    case 'restart':
      await flushPromises();
      app.stopApp();
      return Object.assign(app, await launchStore(services));
  }
}

function readTimer({ store, services }) {
  return { session: selectRunningSession(store.getState()), nowMs: services.clock.getNowMs() };
}

/** Calls `checkStep` after each awaited action of 60 seeded random sequences. */
function checkRandomSequences(checkStep) {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 8, maxLength: 14 }),
    async (actions) => {
      const app = await launchRunningStore();
      const startedIds = new Set(['first']);
      for (const [index, action] of actions.entries()) {
        const before = readTimer(app);
        await applyAction(app, action, `session-${index}`);
        const after = readTimer(app);
        if (after.session) startedIds.add(after.session.id);
        if (!action.isAwaited) continue;
        await flushPromises();
        checkStep({ ...app, action, before, after, startedIds });
      }
      app.stopApp();
    },
  );
  return fc.assert(property, { seed: 20270109, numRuns: 60 });
}

it('has every started session either running or stopped in the log, never both', () =>
  checkRandomSequences(({ services, after, startedIds }) => {
    const loggedIds = Object.entries(services.storage.textsByKey)
      .filter(([key, text]) => key.startsWith('log/') && JSON.parse(text).data.stoppedAt !== null)
      .map(([key]) => key.slice('log/'.length));
    const runningIds = after.session ? [after.session.id] : [];

    expect([...loggedIds, ...runningIds].sort()).toEqual([...startedIds].sort());
  }));

it('has exactly the running session’s future alerts scheduled', () =>
  checkRandomSequences(({ services, store, after: { session, nowMs } }) => {
    const alertTimes = session ? listAlertTimes(session, store.getState().settings) : [];
    const expected = alertTimes
      .filter(({ fireAt }) => fireAt > nowMs)
      .map((alertTime) => ({ ...alertTime, sessionId: session.id }));

    expect(services.alerts.pendingAlerts).toMatchObject(expected);
  }));

it('never moves an end later for a weather change', () =>
  checkRandomSequences(({ action, before, after }) => {
    if (action.name !== 'changeWeather' || !before.session) return;

    expect(getEndTimes(after.session).minEndAt).toBeLessThanOrEqual(getEndTimes(before.session).minEndAt);
    expect(getEndTimes(after.session).maxEndAt).toBeLessThanOrEqual(getEndTimes(before.session).maxEndAt);
  }));

it('adds time only through a start or a start edit', () =>
  checkRandomSequences(({ action, before, after }) => {
    if (action.name === 'start' || action.name === 'editStart' || !after.session) return;

    expect(getRemainingMs(after.session, after.nowMs)).toBeLessThanOrEqual(
      getRemainingMs(before.session, before.nowMs),
    );
  }));
