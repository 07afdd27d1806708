import type { Entitlement } from './BillingService';

/** An entitlement also covers an earlier `season`, because one publisher's new tables can arrive first. */
export function isSeasonUnlocked(entitlement: Entitlement | null, season: string, nowMs: number): boolean {
  return entitlement?.active === true && entitlement.season >= season && nowMs < entitlement.expiresAt;
}
