import type {
  AlertContent,
  AlertPermission,
  AlertScheduler,
  CountdownNotification,
  ScheduledAlert,
} from '../../src/services/alerts/AlertScheduler';
import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from './createEmitter';
import type { RecordOutput } from './createFakeDeviceServices';
import type { FakeSwitches } from './fakeSwitches';

type FakeAlert = ScheduledAlert & AlertContent;

export interface FakeAlertScheduler extends AlertScheduler {
  pendingAlerts: FakeAlert[];
  deliveredAlerts: FakeAlert[];
  countdown: CountdownNotification | null;
  pressAlert(): void;
}

/** Delivers each alert when `clock` reaches its time, whether or not the app is mounted. */
export function createFakeAlertScheduler(
  clock: Clock,
  switches: FakeSwitches,
  recordOutput: RecordOutput,
): FakeAlertScheduler {
  const presses = createEmitter();
  let hasRequestedPermission = false;

  function getPermission(): AlertPermission {
    if (switches.alertPermission !== 'grantedOnRequest') return switches.alertPermission;
    return hasRequestedPermission ? 'granted' : 'denied';
  }

  const scheduler: FakeAlertScheduler = {
    pendingAlerts: [],
    deliveredAlerts: [],
    countdown: null,
    pressAlert: presses.emit,
    schedule: async (sessionId, level, fireAt, content) => {
      if (switches.alertScheduling === 'hangs') await new Promise(() => undefined);
      if (switches.alertScheduling === 'fails') throw new Error('Simulated scheduling failure');
      if (fireAt <= clock.getNowMs()) throw new Error(`fireAt ${fireAt} is not in the future`);

      const otherAlerts = scheduler.pendingAlerts.filter(
        (alert) => alert.sessionId !== sessionId || alert.level !== level || alert.fireAt !== fireAt,
      );
      scheduler.pendingAlerts = [...otherAlerts, { sessionId, level, fireAt, ...content }];
    },
    cancel: async (sessionId) => {
      scheduler.pendingAlerts = scheduler.pendingAlerts.filter((alert) => alert.sessionId !== sessionId);
      scheduler.deliveredAlerts = scheduler.deliveredAlerts.filter((alert) => alert.sessionId !== sessionId);
    },
    listAlerts: async () => [...scheduler.deliveredAlerts, ...scheduler.pendingAlerts],
    permissionStatus: async () => getPermission(),
    requestPermission: async () => {
      hasRequestedPermission = true;
    },
    setCountdown: async (countdown) => {
      scheduler.countdown = countdown;
    },
    openExactAlarmSettings: async () => recordOutput('links', 'exact alarm settings'),
    subscribeToPresses: presses.subscribe,
  };

  clock.subscribeToTicks(() => {
    const dueAlerts = scheduler.pendingAlerts.filter((alert) => alert.fireAt <= clock.getNowMs());
    scheduler.pendingAlerts = scheduler.pendingAlerts.filter((alert) => !dueAlerts.includes(alert));
    if (getPermission() === 'denied') return;
    scheduler.deliveredAlerts.push(...dueAlerts);
    dueAlerts.forEach(({ title, body }) => recordOutput('alert', `${title}: ${body}`));
  });
  return scheduler;
}
