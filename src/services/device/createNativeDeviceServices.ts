import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';

import type { DeviceServices } from './deviceServices';

/** A warning must be felt even where the user has turned touch feedback off. */
const HAPTIC_OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === expectedState) listener();
  });
  return () => subscription.remove();
}

export function createNativeDeviceServices(): DeviceServices {
  // NetInfo polls a remote address on iOS unless `reachabilityShouldRun` returns false.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: (text) => Clipboard.setString(text),
    },
    share: {
      shareText: async ({ title, text }) => {
        await Share.open({ title, subject: title, message: text, failOnCancel: false });
      },
    },
    haptics: {
      vibrate: (severity) =>
        trigger(severity === 'error' ? 'notificationError' : 'notificationWarning', HAPTIC_OPTIONS),
    },
    network: { isOnline: async () => (await NetInfo.fetch()).isConnected !== false },
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    links: {
      openUrl: (url) => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    lifecycle: {
      subscribeToForeground: (listener) => subscribeToAppState('active', listener),
      subscribeToBackground: (listener) => subscribeToAppState('background', listener),
    },
  };
}
