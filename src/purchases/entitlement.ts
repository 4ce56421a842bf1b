import type { Purchase } from '@/persistence/purchase-store';
import type { PaymentDependencies } from './payment-dependencies';
import { getAgeMs, SETTLEMENT_PERIOD_MS } from './payment-timing';

export function isPaid({ status }: Purchase): boolean {
  return status === 'paid';
}

/** True if the user may have been charged, or may still be. */
export function isOutcomeUnknown({ status, failureReason }: Purchase): boolean {
  return status === 'pending' || failureReason === 'timeout';
}

/** True while another payment could charge the user a second time. */
export function canStillComplete(purchase: Purchase): boolean {
  return isOutcomeUnknown(purchase) && getAgeMs(purchase) < SETTLEMENT_PERIOD_MS;
}

/** Sets `adsRemoved` if a purchase is paid, which also repairs a corrupted setting. */
export function grantEntitlementIfPaid({ purchaseStore, settingsStore }: PaymentDependencies): void {
  if (!settingsStore.getSettings().adsRemoved && purchaseStore.getRecords().some(isPaid))
    settingsStore.updateSettings({ adsRemoved: true });
}

/**
 * Saves `purchase` and updates `adsRemoved`. Only the refund of the last paid purchase clears it,
 * so a missing or corrupted purchase record never brings the ads back.
 */
export function savePurchase(dependencies: PaymentDependencies, purchase: Purchase): void {
  const { purchaseStore, settingsStore } = dependencies;
  const paidPurchases = purchaseStore.getRecords().filter(isPaid);
  const isOnlyPaidPurchase = paidPurchases.length === 1 && paidPurchases[0].id === purchase.id;

  // With the writes in this order, the next launch repairs a crash between any two of them.
  if (purchase.status === 'refunded' && isOnlyPaidPurchase)
    settingsStore.updateSettings({ adsRemoved: false });
  purchaseStore.saveRecord(purchase.id, purchase);
  grantEntitlementIfPaid(dependencies);
}
