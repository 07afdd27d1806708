import { useState } from 'react';

import type { RootState } from '../../services/store/createAppStore';
import { useAppSelector } from '../../services/store/hooks';
import { selectIsTimerRunning } from '../../services/timer/timerSelectors';

type FirstLaunchStep = 'Disclaimer' | 'AircraftSetup';

function selectFirstLaunchStep(state: RootState): FirstLaunchStep | null {
  // An unreadable settings or aircraft record resembles a first launch, and must not hide a running timer.
  if (selectIsTimerRunning(state)) return null;
  if (!state.settings.hasAcceptedDisclaimer) return 'Disclaimer';
  return state.aircraft.fleet.length === 0 ? 'AircraftSetup' : null;
}

/**
 * Returns the route that precedes the tabs. Once null it stays null until the next launch, so that
 * deleting the last aircraft or stopping the timer does not close the tabs.
 */
export function useFirstLaunchStep(): FirstLaunchStep | null {
  const step = useAppSelector(selectFirstLaunchStep);
  const [isComplete, setIsComplete] = useState(step === null);
  if (step === null && !isComplete) setIsComplete(true);
  return isComplete ? null : step;
}
