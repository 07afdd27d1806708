import { SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import {
  changeSessionWeather,
  createSnowServices,
  flushPromises,
  launchRunningStore,
  launchStore,
} from '../../../test/launchStore';
import { DEFAULT_ALERTS, listPendingAlerts } from '../../../test/serviceOutputs';
import { MINUTE_MS } from '../clock/Clock';
import { selectLogEntries } from './log/logSlice';
import { loadLog } from './log/logThunks';
import { selectRunningSession } from './timerSelectors';
import { resetSession, stopSession } from './timerSlice';
import { editStartTime, startTimer } from './timerThunks';

const EARLIER_MS = SAMPLE_NOW_MS - 5 * MINUTE_MS;

const NO_SESSION = { runningId: undefined, loggedIds: [], alerts: [] };
const RUNNING = {
  runningId: 'first',
  loggedIds: [],
  alerts: DEFAULT_ALERTS,
};
const MOVED = { ...RUNNING, alerts: ['initial 05:57', 'last 06:00', 'expiry 06:02'] };
const SHORTENED = { ...RUNNING, alerts: ['initial 05:42', 'last 05:45', 'expiry 05:47'] };
const REPLACED = { ...MOVED, runningId: 'second', loggedIds: ['first'] };
const ENDED = { ...NO_SESSION, loggedIds: ['first'] };

/** Lets `writeLimit` writes to the storage and the scheduler through. Later ones never complete. */
function limitWrites(services, writeLimit: number) {
  let writeCount = 0;
  const limitMethod =
    (write) =>
    (...parameters) => {
      writeCount += 1;
      return writeCount > writeLimit ? new Promise(() => undefined) : write(...parameters);
    };
  const { setItem } = services.storage;
  const { schedule, cancel } = services.alerts;
  services.storage.setItem = limitMethod(setItem);
  Object.assign(services.alerts, { schedule: limitMethod(schedule), cancel: limitMethod(cancel) });
  return {
    hasBlockedWrite: () => writeCount > writeLimit,
    restoreWrites: () => {
      services.storage.setItem = setItem;
      Object.assign(services.alerts, { schedule, cancel });
    },
  };
}

async function readStateAfterLaunch(services) {
  jest.clearAllTimers();
  const { store, stopApp } = await launchStore(services);
  await store.dispatch(loadLog());
  stopApp();
  return {
    runningId: selectRunningSession(store.getState())?.id,
    loggedIds: selectLogEntries(store.getState()).map(({ id }) => id),
    alerts: listPendingAlerts(services),
  };
}

it.each([
  ['starting', (store) => store.dispatch(startTimer('first', SAMPLE_NOW_MS)), NO_SESSION, RUNNING],
  ['replacing', (store) => store.dispatch(startTimer('second', EARLIER_MS)), RUNNING, REPLACED],
  ['editing the start', (store) => store.dispatch(editStartTime(EARLIER_MS)), RUNNING, MOVED],
  [
    'changing the weather',
    (store) => changeSessionWeather(store, { weather: 'freezingDrizzle' }),
    RUNNING,
    SHORTENED,
  ],
  ['stopping', (store) => store.dispatch(stopSession(SAMPLE_NOW_MS)), RUNNING, ENDED],
  ['resetting', (store) => store.dispatch(resetSession(SAMPLE_NOW_MS)), RUNNING, ENDED],
])(
  '%s is atomic when the process is killed between any two writes',
  async (_name, runAction, before, after) => {
    const recoveredStates = [];
    let isComplete = false;

    for (let writeLimit = 0; !isComplete; writeLimit += 1) {
      const services = createSnowServices();
      const { store, stopApp } = await (before === RUNNING ? launchRunningStore : launchStore)(services);
      const { hasBlockedWrite, restoreWrites } = limitWrites(services, writeLimit);
      runAction(store);
      await flushPromises();
      stopApp();
      restoreWrites();
      isComplete = !hasBlockedWrite();
      recoveredStates.push(await readStateAfterLaunch(services));
    }

    expect(recoveredStates[0]).toEqual(before);
    expect(recoveredStates.at(-1)).toEqual(after);
    recoveredStates.forEach((state) => expect([before, after]).toContainEqual(state));
  },
);

it('logs a session at the next launch when its log write failed', async () => {
  const { services, store, stopApp } = await launchRunningStore();
  const { setItem } = services.storage;
  services.storage.setItem = (key, text) =>
    key.startsWith('log/') ? Promise.reject(new Error('Simulated failure')) : setItem(key, text);
  store.dispatch(resetSession(SAMPLE_NOW_MS));
  await flushPromises();
  stopApp();
  services.storage.setItem = setItem;

  expect(await readStateAfterLaunch(services)).toEqual(ENDED);
});
