import { useEffect } from 'react';

import type { KeepAwakeService } from '../../services/device/deviceServices';
import { useAppSelector, useServices } from '../../services/store/hooks';
import { selectIsTimerRunning } from '../../services/timer/timerSelectors';
import { useIsScreenVisible } from '../navigation/useIsScreenVisible';

function setKeepAwake(keepAwake: KeepAwakeService, isActive: boolean): void {
  try {
    if (isActive) keepAwake.activate();
    else keepAwake.deactivate();
  } catch {
    // An exception in an effect would replace the countdown with the error screen.
  }
}

/** Keeps the display on while a running timer is visible. As a hook, it would render the tab when that is hidden. */
export function KeepAwake(): null {
  const { keepAwake } = useServices();
  const isVisible = useIsScreenVisible();
  const isRunning = useAppSelector(selectIsTimerRunning);
  useEffect(() => {
    if (!isVisible || !isRunning) return undefined;
    setKeepAwake(keepAwake, true);
    return () => setKeepAwake(keepAwake, false);
  }, [keepAwake, isVisible, isRunning]);
  return null;
}
