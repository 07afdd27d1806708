import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { createFrozenClock } from '../../../dev/fakes/createFakeClock';
import { createNativeAlertScheduler } from './createNativeAlertScheduler';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const NOW_MS = Date.parse('2027-01-09T05:12:00Z');
const FIRE_AT = NOW_MS + 60_000;
const CONTENT = { title: 'Last warning', body: 'Text', hasSound: true, hasVibration: true };
const PRESS_EVENT = { type: EventType.PRESS, detail: {} };

function createScheduler(platform = 'android', getUtcOffsetMinutes?) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeAlertScheduler(createFrozenClock(NOW_MS, getUtcOffsetMinutes));
}

async function subscribeListener(scheduler) {
  const listener = jest.fn();
  scheduler.subscribeToPresses(listener);
  await new Promise(setImmediate);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.createChannel.mockImplementation(async ({ id }) => id);
});

describe('schedule', () => {
  it('sets a time-sensitive notification on an alarm clock trigger', async () => {
    await createScheduler().schedule('abc', 'last', FIRE_AT, CONTENT);

    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      {
        id: `abc/last/${FIRE_AT}`,
        title: 'Last warning',
        android: {
          channelId: 'last-sound-vibration',
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: FIRE_AT, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    ]);
  });

  it.each([
    [true, true, 'last-sound-vibration', 'default'],
    [true, false, 'last-sound', 'default'],
    [false, true, 'last-vibration', undefined],
    [false, false, 'last', undefined],
  ])(
    'with sound %s and vibration %s uses the channel %s',
    async (hasSound, hasVibration, expectedId, expectedSound) => {
      await createScheduler().schedule('abc', 'last', FIRE_AT, { ...CONTENT, hasSound, hasVibration });

      const [{ id, sound, vibration }] = notifee.createChannel.mock.lastCall;
      expect([id, sound, vibration]).toEqual([expectedId, expectedSound, hasVibration]);
      expect(notifee.createTriggerNotification.mock.lastCall[0].ios.sound).toBe(expectedSound);
    },
  );

  it.each([
    [true, false, { sound: 'default', vibrationPattern: undefined }],
    [false, true, { sound: undefined, vibrationPattern: [100, 500, 200, 500] }],
  ])(
    'sets sound %s and vibration %s for Android 7, which has no channels',
    async (hasSound, hasVibration, expected) => {
      await createScheduler().schedule('abc', 'last', FIRE_AT, { ...CONTENT, hasSound, hasVibration });

      const { sound, vibrationPattern, defaults } =
        notifee.createTriggerNotification.mock.lastCall[0].android;
      expect({ sound, vibrationPattern, defaults }).toEqual({
        ...expected,
        defaults: [AndroidDefaults.LIGHTS],
      });
    },
  );

  it('lets Android expand the notification to its whole body', async () => {
    await createScheduler().schedule('abc', 'last', FIRE_AT, CONTENT);

    expect(notifee.createTriggerNotification.mock.lastCall[0].android.style).toEqual({
      type: AndroidStyle.BIGTEXT,
      text: CONTENT.body,
    });
  });

  it.each([
    ['ios', '00:59:59', 'fulfilled'],
    ['ios', '01:00:00', 'rejected'],
    ['ios', '01:59:59', 'rejected'],
    ['ios', '02:00:00', 'fulfilled'],
    ['android', '01:00:00', 'fulfilled'],
  ])(
    'on %s for %s, with daylight saving time ending at 01:00, is %s',
    async (platform, time, expectedStatus) => {
      const scheduler = createScheduler(platform, (timeMs) =>
        timeMs < Date.parse('2027-10-31T01:00Z') ? 120 : 60,
      );

      const [{ status }] = await Promise.allSettled([
        scheduler.schedule('abc', 'last', Date.parse(`2027-10-31T${time}Z`), CONTENT),
      ]);

      expect(status).toBe(expectedStatus);
    },
  );
});

describe('existing notifications', () => {
  beforeEach(() => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['abc/expiry/3000', 'other/last/2000']);
    notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'abc/initial/1000' }, { id: 'countdown' }]);
  });

  it('are listed without the countdown', async () => {
    expect(await createScheduler().listAlerts()).toEqual([
      { sessionId: 'abc', level: 'expiry', fireAt: 3000 },
      { sessionId: 'other', level: 'last', fireAt: 2000 },
      { sessionId: 'abc', level: 'initial', fireAt: 1000 },
    ]);
  });

  it('are cancelled for one session only', async () => {
    await createScheduler().cancel('abc');

    expect(notifee.cancelNotification.mock.calls).toEqual([['abc/expiry/3000'], ['abc/initial/1000']]);
  });
});

describe('permissionStatus', () => {
  const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
  const { ENABLED, DISABLED } = AndroidNotificationSetting;

  it.each([
    ['everything allowed', AUTHORIZED, ENABLED, [], 'granted'],
    ['notifications denied', DENIED, ENABLED, [], 'denied'],
    ['no answer yet', NOT_DETERMINED, ENABLED, [], 'denied'],
    ['exact alarms denied', AUTHORIZED, DISABLED, [], 'inexact'],
    ['a blocked alert channel', AUTHORIZED, ENABLED, ['expiry-sound'], 'denied'],
    ['a blocked countdown channel', AUTHORIZED, ENABLED, ['countdown'], 'granted'],
  ])('reports %s', async (_case, authorizationStatus, alarm, blockedIds, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
    notifee.getChannels.mockResolvedValue(blockedIds.map((id) => ({ id, blocked: true })));

    expect(await createScheduler().permissionStatus()).toBe(expected);
  });
});

describe('setCountdown', () => {
  const countdown = { title: 'HOT until 05:13 UTC', body: 'Type IV', endAt: FIRE_AT };

  it('shows an ongoing chronometer that removes itself at the end', async () => {
    await createScheduler().setCountdown(countdown);

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: FIRE_AT,
      timeoutAfter: 60_000,
    });
  });

  it('removes the notification for null', async () => {
    await createScheduler().setCountdown(null);

    expect(notifee.cancelNotification).toHaveBeenCalledWith('countdown');
  });

  it('shows nothing on iOS', async () => {
    await createScheduler('ios').setCountdown(countdown);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('subscribeToPresses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports only the taps of %s', async (methodName) => {
    const listener = await subscribeListener(createScheduler());
    const [handleEvent] = notifee[methodName].mock.lastCall;

    await handleEvent({ type: EventType.DELIVERED, detail: {} });
    await handleEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'countdown' } });

    expect(await subscribeListener(createScheduler())).toHaveBeenCalledTimes(1);
  });

  it('reports a tap that arrived before the subscription', async () => {
    const scheduler = createScheduler();
    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await subscribeListener(scheduler)).toHaveBeenCalledTimes(1);
  });
});
