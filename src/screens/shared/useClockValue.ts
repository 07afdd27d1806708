import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/store/hooks';
import { useScreenTicks } from '../navigation/ScreenTicksProvider';

/**
 * Derives a primitive from the wall clock, and renders again only when that value changes. A hidden
 * screen does not tick. `getValue` must not vary within one second.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  getValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(useScreenTicks(), () => getValue(clock.getNowMs()));
}
