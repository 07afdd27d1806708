import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../services/store/hooks';
import { useIsScreenVisible } from '../navigation/useIsScreenVisible';

/**
 * Derives a primitive from the wall clock, and renders again only when that value changes. A hidden
 * screen does not tick. `getValue` must not vary within one second.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  getValue: (nowMs: number) => Value,
): Value {
  const { clock, lifecycle } = useServices();
  const isVisible = useIsScreenVisible();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = isVisible
        ? [clock.subscribeToTicks(listener), lifecycle.subscribeToForeground(listener)]
        : [];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [clock, lifecycle, isVisible],
  );
  return useSyncExternalStore(subscribeToClock, () => getValue(clock.getNowMs()));
}
