import { AccessibilityInfo } from 'react-native';

import type { Services } from '../Services';
import type { AlertLevel } from '../settings/settings';
import type { AppStore } from '../store/createAppStore';
import { describeTimer } from './formatCountdown';
import { getRemainingMs } from './sessionTimes';
import { getTimerLevel, type TimerLevel } from './timerLevel';
import { selectRunningSession } from './timerSelectors';

/** The alert setting that decides whether entering a level vibrates. */
const VIBRATION_SETTINGS: Partial<Record<TimerLevel, AlertLevel>> = {
  warnInitial: 'initial',
  warnLast: 'last',
  expired: 'expiry',
  pastMaximum: 'expiry',
  noHoldover: 'expiry',
};

/** Announces each change of level to screen readers and vibrates, whichever screen is open. */
export function monitorTimerLevel(store: AppStore, { clock, haptics }: Services): () => void {
  function getCurrentLevel(): TimerLevel | null {
    const state = store.getState();
    const session = selectRunningSession(state);
    return session && getTimerLevel(session, state.settings, clock.getNowMs());
  }

  function vibrateForLevel(level: TimerLevel): void {
    const alertLevel = VIBRATION_SETTINGS[level];
    if (!alertLevel || !store.getState().settings.alertSignals[alertLevel].hasVibration) return;
    try {
      haptics.vibrate(alertLevel === 'expiry' ? 'error' : 'warning');
    } catch {
      // An exception would skip the remaining tick listeners, among them the countdown.
    }
  }

  let previousLevel = getCurrentLevel();
  function checkLevel(): void {
    const level = getCurrentLevel();
    if (level === previousLevel) return;
    previousLevel = level;

    const session = selectRunningSession(store.getState());
    if (!session || !level) return;
    vibrateForLevel(level);
    const remainingMs = getRemainingMs(session, clock.getNowMs());
    AccessibilityInfo.announceForAccessibility(describeTimer(session, level, remainingMs));
  }

  const unsubscribeFromTicks = clock.subscribeToTicks(checkLevel);
  const unsubscribeFromStore = store.subscribe(checkLevel);
  return () => {
    unsubscribeFromTicks();
    unsubscribeFromStore();
  };
}
