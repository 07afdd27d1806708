import type { RootState } from '../store/createAppStore';
import type { Session } from './session';

/** Returns the session unless it is stopped. An expired session still runs. */
export function selectRunningSession({ timer: { session } }: RootState): Session | null {
  return session?.stoppedAt === null ? session : null;
}

export function selectIsTimerRunning(state: RootState): boolean {
  return selectRunningSession(state) !== null;
}
