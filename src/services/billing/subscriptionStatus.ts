import { formatDate } from '../clock/formatTime';
import { formatSeason } from '../dataset/edition';
import type { Entitlement } from './BillingService';

export function formatSubscriptionStatus(entitlement: Entitlement | null, isUnlocked: boolean): string {
  if (entitlement === null) return 'Not subscribed';
  return isUnlocked ? `Active until ${formatDate(entitlement.expiresAt)}` : 'Ended';
}

/** Explains why `entitlement` does not unlock `season`. */
export function explainLapse(entitlement: Entitlement, season: string): string {
  if (entitlement.season < season) {
    return `It covered ${formatSeason(entitlement.season)}. The new tables need a new subscription.`;
  }
  if (!entitlement.active) return 'The store refunded the purchase, or no longer lists it for this account.';
  return `It ran until ${formatDate(entitlement.expiresAt)}.`;
}
