import type { Entitlement } from './BillingService';

export function isSeasonUnlocked(entitlement: Entitlement | null, season: string, nowMs: number): boolean {
  return entitlement?.active === true && entitlement.season === season && nowMs < entitlement.expiresAt;
}
