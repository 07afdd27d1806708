import { selectCalculatorDataset } from '../conditions/conditionsSelectors';
import type { RootState } from '../store/createAppStore';

/** The season that is sold and refreshed: that of the tables in use, or of a later active entitlement. */
export function selectSubscriptionSeason(state: RootState): string {
  const { season } = selectCalculatorDataset(state).edition;
  const { entitlement } = state.billing;
  return entitlement?.active && entitlement.season > season ? entitlement.season : season;
}
