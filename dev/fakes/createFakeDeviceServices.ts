import type { DeviceServices } from '../../src/services/device/deviceServices';
import { createEmitter } from './createEmitter';
import type { FakeSwitches } from './fakeSwitches';

/** Records something that the app sent to the outside, such as a shared text or a vibration. */
export type RecordOutput = (service: string, detail: string) => void;

export interface FakeDeviceServices extends DeviceServices {
  keepAwake: DeviceServices['keepAwake'] & { isActive: boolean };
  lifecycle: DeviceServices['lifecycle'] & { returnToForeground(): void; enterBackground(): void };
}

export function createFakeDeviceServices(
  switches: FakeSwitches,
  recordOutput: RecordOutput,
): FakeDeviceServices {
  const foreground = createEmitter();
  const background = createEmitter();
  let clipboardText = '';
  const keepAwake: FakeDeviceServices['keepAwake'] = {
    isActive: false,
    activate: () => {
      keepAwake.isActive = true;
    },
    deactivate: () => {
      keepAwake.isActive = false;
    },
  };

  return {
    clipboard: {
      readText: async () => clipboardText,
      writeText: (text) => {
        clipboardText = text;
      },
    },
    share: { shareText: async ({ text }) => recordOutput('share', text) },
    haptics: { vibrate: (severity) => recordOutput('haptics', severity) },
    network: { isOnline: async () => switches.network === 'online' },
    keepAwake,
    splash: { hide: async () => undefined },
    links: {
      openUrl: async (url) => recordOutput('links', url),
      openAppSettings: async () => recordOutput('links', 'app settings'),
    },
    lifecycle: {
      subscribeToForeground: foreground.subscribe,
      returnToForeground: foreground.emit,
      subscribeToBackground: background.subscribe,
      enterBackground: background.emit,
    },
  };
}
