import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import { HOUR_MS, type Clock } from '../clock/Clock';
import { ALERT_LEVELS } from '../settings/settings';
import type {
  AlertContent,
  AlertPermission,
  AlertScheduler,
  CountdownNotification,
  ScheduledAlert,
} from './AlertScheduler';
import { COUNTDOWN_CHANNEL, getAlertChannel } from './androidChannels';

const COUNTDOWN_ID = 'countdown';

const SHARED_ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  // The library's default would add a sound on Android 7, and it refuses an empty list.
  defaults: [AndroidDefaults.LIGHTS],
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default', launchActivity: 'default' },
};

function formatNotificationId({ sessionId, level, fireAt }: ScheduledAlert): string {
  return `${sessionId}/${level}/${fireAt}`;
}

/** Returns no alert for the id of another notification, such as the countdown. */
function parseNotificationId(notificationId = ''): ScheduledAlert[] {
  const [sessionId, levelName, fireAt] = notificationId.split('/');
  const level = ALERT_LEVELS.find((candidate) => candidate === levelName);
  return sessionId && level ? [{ sessionId, level, fireAt: Number(fireAt) }] : [];
}

async function listAlerts(): Promise<ScheduledAlert[]> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const deliveredIds = (await notifee.getDisplayedNotifications()).map(({ id }) => id);
  return [...pendingIds, ...deliveredIds].flatMap((id) => parseNotificationId(id));
}

async function getPermission(): Promise<AlertPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return 'denied';
  if (Platform.OS !== 'android') return 'granted';

  const channels = await notifee.getChannels();
  if (channels.some(({ id, blocked }) => blocked && id !== COUNTDOWN_CHANNEL.id)) return 'denied';
  // Without this permission the library sets an inexact alarm, and reports no error.
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

async function scheduleAlert(alert: ScheduledAlert, content: AlertContent): Promise<void> {
  const channel = getAlertChannel(alert.level, content);
  await notifee.createTriggerNotification(
    {
      id: formatNotificationId(alert),
      title: content.title,
      body: content.body,
      android: {
        ...SHARED_ANDROID_OPTIONS,
        channelId: await notifee.createChannel(channel),
        category: AndroidCategory.ALARM,
        style: { type: AndroidStyle.BIGTEXT, text: content.body },
        // Android 7 has no channels, and reads these three from the notification.
        importance: AndroidImportance.HIGH,
        sound: channel.sound,
        vibrationPattern: channel.vibrationPattern,
      },
      ios: { interruptionLevel: 'timeSensitive', ...(content.hasSound && { sound: 'default' }) },
    },
    // In Doze only an alarm clock is exact when alarms are minutes apart.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.fireAt,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

/** True for the hour after daylight saving time ends, whose local times have already occurred once. */
function isInRepeatedHour(timeMs: number, clock: Clock): boolean {
  return clock.getUtcOffsetMinutes(timeMs - HOUR_MS) > clock.getUtcOffsetMinutes(timeMs);
}

async function showCountdown({ title, body, endAt }: CountdownNotification, nowMs: number): Promise<void> {
  await notifee.displayNotification({
    id: COUNTDOWN_ID,
    title,
    body,
    android: {
      ...SHARED_ANDROID_OPTIONS,
      channelId: await notifee.createChannel(COUNTDOWN_CHANNEL),
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: endAt,
      timeoutAfter: endAt - nowMs,
    },
  });
}

/** Registers the library's event handlers at once, and keeps a tap that arrives before the app subscribes. */
function createPressSubscription(): AlertScheduler['subscribeToPresses'] {
  const listeners = new Set<() => void>();
  let hasUnreportedPress = false;

  function handleEvent({ type }: Event): void {
    if (type !== EventType.PRESS) return;
    hasUnreportedPress = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    notifee
      .getInitialNotification()
      .catch(() => null)
      .then((initialNotification) => {
        if (!listeners.has(listener) || !(initialNotification || hasUnreportedPress)) return;
        hasUnreportedPress = false;
        listener();
      });
    return () => {
      listeners.delete(listener);
    };
  };
}

/** Must be called from the entry module, because Android delivers background events without mounting the app. */
export function createNativeAlertScheduler(clock: Clock): AlertScheduler {
  return {
    schedule: async (sessionId, level, fireAt, content) => {
      await scheduleAlert({ sessionId, level, fireAt }, content);
      // On iOS the library schedules by local time, so such an alert can fire an hour early or not at all.
      if (Platform.OS === 'ios' && isInRepeatedHour(fireAt, clock)) {
        throw new Error(`The local time of fireAt ${fireAt} is ambiguous`);
      }
    },
    cancel: async (sessionId) => {
      const alerts = (await listAlerts()).filter((alert) => alert.sessionId === sessionId);
      await Promise.all(alerts.map((alert) => notifee.cancelNotification(formatNotificationId(alert))));
    },
    listAlerts,
    permissionStatus: getPermission,
    requestPermission: async () => {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    },
    setCountdown: async (countdown) => {
      if (Platform.OS !== 'android') return;
      await (countdown
        ? showCountdown(countdown, clock.getNowMs())
        : notifee.cancelNotification(COUNTDOWN_ID));
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPresses: createPressSubscription(),
  };
}
