import { payWithEasypaisa, type EasypaisaOrder, type EasypaisaResult } from './easypaisa-payment';
import { canStillComplete, isOutcomeUnknown } from './entitlement';
import type { PaymentDependencies } from './payment-dependencies';
import { recheckPurchases } from './restore';
import { buyFromStore, type StoreResult } from './store-purchase';

export type Order = EasypaisaOrder | { method: 'store' };
export type CheckoutResult = EasypaisaResult | StoreResult | 'alreadyPaid' | 'earlierPaymentPending';

/** Starts a payment unless an earlier one is paid, can still complete, or is unknown and cannot be checked. */
export async function startCheckout(
  dependencies: PaymentDependencies,
  order: Order,
): Promise<CheckoutResult> {
  const { purchaseStore, settingsStore } = dependencies;
  const checkResults = await recheckPurchases(dependencies);
  if (settingsStore.getSettings().adsRemoved) return 'alreadyPaid';

  // The store sells the product once per account, so two store orders cannot both charge.
  const conflictingPurchases = purchaseStore
    .getRecords()
    .filter(({ method }) => method === 'easypaisa' || order.method === 'easypaisa');
  if (conflictingPurchases.some(isOutcomeUnknown) && checkResults.includes('unreachable')) return 'offline';
  if (conflictingPurchases.some(canStillComplete)) return 'earlierPaymentPending';

  return order.method === 'store' ? buyFromStore(dependencies) : payWithEasypaisa(dependencies, order);
}
