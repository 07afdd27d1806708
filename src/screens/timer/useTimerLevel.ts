import { useAppSelector } from '../../services/store/hooks';
import type { Session } from '../../services/timer/session';
import { getTimerLevel, type TimerLevel } from '../../services/timer/timerLevel';
import { useClockValue } from '../shared/useClockValue';

export function useTimerLevel(session: Session): TimerLevel {
  const initialLeadMinutes = useAppSelector((state) => state.settings.initialLeadMinutes);
  const lastLeadMinutes = useAppSelector((state) => state.settings.lastLeadMinutes);
  return useClockValue((nowMs) => getTimerLevel(session, { initialLeadMinutes, lastLeadMinutes }, nowMs));
}
