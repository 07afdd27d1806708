import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useServices } from '../../services/store/hooks';
import { useIsScreenVisible } from './useIsScreenVisible';

type SubscribeToTicks = (listener: () => void) => () => void;

const ScreenTicksContext = createContext<SubscribeToTicks | null>(null);

/** The returned function never changes, so hiding or showing a screen renders none of its subscribers. */
export function useScreenTicks(): SubscribeToTicks {
  const subscribeToTicks = useContext(ScreenTicksContext);
  if (!subscribeToTicks) throw new Error('useScreenTicks requires a ScreenTicksProvider');
  return subscribeToTicks;
}

/** Ticks when its screen becomes visible, and until it is hidden on each clock tick and return to the foreground. */
export function ScreenTicksProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, lifecycle } = useServices();
  const isVisible = useIsScreenVisible();
  const [listeners] = useState(() => new Set<() => void>());

  const subscribeToTicks = useCallback<SubscribeToTicks>(
    (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    [listeners],
  );

  // A layout effect, so that the time at which the screen was hidden is never painted.
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    const emitTick = (): void => listeners.forEach((listener) => listener());
    emitTick();
    const unsubscribeFunctions = [
      clock.subscribeToTicks(emitTick),
      lifecycle.subscribeToForeground(emitTick),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [clock, lifecycle, listeners, isVisible]);

  return <ScreenTicksContext value={subscribeToTicks}>{children}</ScreenTicksContext>;
}
