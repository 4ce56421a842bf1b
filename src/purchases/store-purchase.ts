import type { StoreTransaction } from '@/services/purchases/types';
import { savePurchase } from './entitlement';
import type { PaymentDependencies } from './payment-dependencies';
import { getAgeMs, SETTLEMENT_PERIOD_MS } from './payment-timing';

/** After `submitted`, the saved purchase holds the outcome. */
export type StoreResult = 'submitted' | 'cancelled' | 'storeFailed';

/** A store purchase has no transaction id while it awaits approval, and there is at most one. */
const PENDING_PURCHASE_ID = 'store:pending';

export function recordTransaction(dependencies: PaymentDependencies, transaction: StoreTransaction): void {
  savePurchase(dependencies, {
    id: `store:${transaction.id}`,
    method: 'store',
    status: transaction.isRevoked ? 'refunded' : 'paid',
    providerRef: transaction.id,
    amount: transaction.amount,
    currency: transaction.currency,
    createdAt: new Date(transaction.purchaseTimeMs).toISOString(),
  });
  if (!transaction.isRevoked) dependencies.purchaseStore.deleteRecord(PENDING_PURCHASE_ID);
}

export async function buyFromStore(dependencies: PaymentDependencies): Promise<StoreResult> {
  const result = await dependencies.billing.buy().catch(() => null);
  if (result === null) return 'storeFailed';

  switch (result.status) {
    case 'cancelled':
      return 'cancelled';
    case 'purchased':
      recordTransaction(dependencies, result.transaction);
      return 'submitted';
    case 'pending':
      savePurchase(dependencies, {
        id: PENDING_PURCHASE_ID,
        method: 'store',
        status: 'pending',
        providerRef: null,
        createdAt: new Date().toISOString(),
      });
      return 'submitted';
  }
}

/** A missing transaction changes nothing, because the user may be offline or signed out of the store. */
export async function checkStorePurchase(dependencies: PaymentDependencies): Promise<void> {
  const { billing, purchaseStore } = dependencies;
  const transaction = await billing.getLatestTransaction().catch(() => null);
  if (transaction) recordTransaction(dependencies, transaction);

  // The store reports nothing when an approval request is declined or expires.
  const pendingPurchase = purchaseStore.getRecord(PENDING_PURCHASE_ID);
  if (pendingPurchase && getAgeMs(pendingPurchase) >= SETTLEMENT_PERIOD_MS)
    purchaseStore.deleteRecord(PENDING_PURCHASE_ID);
}
