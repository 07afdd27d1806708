import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';

import { createNativeDeviceServices } from './createNativeDeviceServices';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('turns off the reachability request of NetInfo', () => {
  createNativeDeviceServices();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to online %s', async (isConnected, expectedOnline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });

  expect(await createNativeDeviceServices().network.isOnline()).toBe(expectedOnline);
});

it('opens the share sheet so that dismissing it is no error', async () => {
  await createNativeDeviceServices().share.shareText({ title: 'Report', text: 'A & B' });

  expect(Share.open).toHaveBeenCalledWith({
    title: 'Report',
    subject: 'Report',
    message: 'A & B',
    failOnCancel: false,
  });
});

it('vibrates although touch feedback is turned off', () => {
  createNativeDeviceServices().haptics.vibrate('error');

  expect(trigger).toHaveBeenCalledWith(
    'notificationError',
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

it('reports only a change to the foreground', () => {
  const listener = jest.fn();
  createNativeDeviceServices().lifecycle.subscribeToForeground(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});
