import { findPaymentByRef, type Payment } from '@/api/payments';
import type { Purchase } from '@/persistence/purchase-store';
import { checkPayment, recordPayment, type CheckResult } from './easypaisa-payment';
import { grantEntitlementIfPaid, isOutcomeUnknown } from './entitlement';
import type { PaymentDependencies } from './payment-dependencies';
import { checkStorePurchase } from './store-purchase';

export type RestoreResult = 'restored' | 'stillUnconfirmed' | 'nothingToRestore' | 'restoreFailed';
export type RedemptionResult = 'restored' | 'unknownCode' | 'notPaid' | 'refunded' | 'offline';

/** Updates every saved purchase without a prompt. Returns the result of each Easy Paisa check. */
export async function recheckPurchases(dependencies: PaymentDependencies): Promise<CheckResult[]> {
  grantEntitlementIfPaid(dependencies);
  // Failed purchases are included, because the provider can still report one as paid.
  const checks = dependencies.purchaseStore
    .getRecords()
    .filter(({ method, status }) => method === 'easypaisa' && status !== 'refunded')
    .map((purchase) => checkPayment(dependencies, purchase));
  await checkStorePurchase(dependencies);
  return Promise.all(checks);
}

export async function restorePurchases(dependencies: PaymentDependencies): Promise<RestoreResult> {
  const [storeRestore] = await Promise.allSettled([dependencies.billing.restore()]);
  const checkResults = await recheckPurchases(dependencies);
  if (dependencies.settingsStore.getSettings().adsRemoved) return 'restored';
  if (storeRestore.status === 'rejected' || checkResults.includes('unreachable')) return 'restoreFailed';
  return dependencies.purchaseStore.getRecords().some(isOutcomeUnknown)
    ? 'stillUnconfirmed'
    : 'nothingToRestore';
}

/** Restores the Easy Paisa payment `ref`, which may have been made on another installation. */
export async function redeemReceiptCode(
  dependencies: PaymentDependencies,
  ref: string,
): Promise<RedemptionResult> {
  let payment: Payment | null;
  try {
    payment = await findPaymentByRef(dependencies.apiClient, ref);
  } catch {
    return 'offline';
  }
  if (payment === null) return 'unknownCode';

  // An unpaid payment is saved too, so that a later check notices if it becomes paid.
  recordPayment(dependencies, findOrBuildPurchase(dependencies, ref), payment);
  if (payment.status === 'paid') return 'restored';
  return payment.reason === 'reversed' ? 'refunded' : 'notPaid';
}

function findOrBuildPurchase({ purchaseStore, createId }: PaymentDependencies, ref: string): Purchase {
  const savedPurchase = purchaseStore.getRecords().find(({ providerRef }) => providerRef === ref);
  if (savedPurchase) return savedPurchase;
  const createdAt = new Date().toISOString();
  return { id: createId(), method: 'easypaisa', status: 'pending', providerRef: ref, createdAt };
}
