import { AndroidImportance, AndroidVisibility, type AndroidChannel } from 'react-native-notify-kit';

import type { AlertLevel } from '../settings/settings';
import type { AlertContent } from './AlertScheduler';

/** Each pattern alternates pause and vibration, in milliseconds. */
const LEVEL_CHANNELS: Record<AlertLevel, { name: string; vibrationPattern: number[] }> = {
  initial: { name: 'Initial warning', vibrationPattern: [100, 500] },
  last: { name: 'Last warning', vibrationPattern: [100, 500, 200, 500] },
  expiry: { name: 'Expiry', vibrationPattern: [100, 900, 200, 900, 200, 900] },
};

export const COUNTDOWN_CHANNEL: AndroidChannel = {
  id: 'countdown',
  name: 'Countdown',
  importance: AndroidImportance.LOW,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
};

/** A channel's sound and vibration cannot change after its creation, so each combination has its own channel. */
export function getAlertChannel(level: AlertLevel, { hasSound, hasVibration }: AlertContent): AndroidChannel {
  const { name, vibrationPattern } = LEVEL_CHANNELS[level];
  const signals = [hasSound && 'sound', hasVibration && 'vibration'].filter(Boolean);
  return {
    id: [level, ...signals].join('-'),
    name: `${name} (${signals.join(' and ') || 'silent'})`,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    vibration: hasVibration,
    ...(hasVibration && { vibrationPattern }),
    ...(hasSound && { sound: 'default' }),
  };
}
