import { payWithEasypaisa, type EasypaisaOrder, type EasypaisaResult } from './easypaisa-payment';
import { isOutcomeUnknown } from './entitlement';
import type { PaymentDependencies } from './payment-dependencies';
import { recheckPurchases } from './restore';
import { buyFromStore, type StoreResult } from './store-purchase';

export type Order = EasypaisaOrder | { method: 'store' };
export type CheckoutResult =
  EasypaisaResult | StoreResult | 'alreadyPaid' | 'earlierPaymentPending' | 'needsConfirmation';

/**
 * Starts a payment unless an earlier one is paid or pending on the server.
 * While an earlier outcome is unknown, it also requires a reachable server and `isRepeatConfirmed`.
 */
export async function startCheckout(
  dependencies: PaymentDependencies,
  order: Order,
  { isRepeatConfirmed = false } = {},
): Promise<CheckoutResult> {
  const { purchaseStore, settingsStore } = dependencies;
  const checkResults = await recheckPurchases(dependencies);
  if (settingsStore.getSettings().adsRemoved) return 'alreadyPaid';
  if (checkResults.includes('pending')) return 'earlierPaymentPending';
  if (purchaseStore.getRecords().some(isOutcomeUnknown)) {
    if (checkResults.includes('unreachable')) return 'offline';
    if (!isRepeatConfirmed) return 'needsConfirmation';
  }

  return order.method === 'store' ? buyFromStore(dependencies) : payWithEasypaisa(dependencies, order);
}
