import { isSeasonUnlocked } from '../../services/billing/isSeasonUnlocked';
import { useAppSelector } from '../../services/store/hooks';
import { useClockValue } from './useClockValue';

/** While this is false, every holdover figure of `season` must be masked, also in accessibility labels. */
export function useIsSeasonUnlocked(season: string): boolean {
  const entitlement = useAppSelector((state) => state.billing.entitlement);
  return useClockValue((nowMs) => isSeasonUnlocked(entitlement, season, nowMs));
}
