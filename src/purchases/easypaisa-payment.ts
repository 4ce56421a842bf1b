import { checkServerHealth } from '@/api/health';
import {
  createPayment,
  findPaymentByKey,
  findPaymentByRef,
  getErrorCode,
  type Payment,
} from '@/api/payments';
import type { Purchase } from '@/persistence/purchase-store';
import { savePurchase } from './entitlement';
import type { PaymentDependencies } from './payment-dependencies';
import { getAgeMs, RESEND_PERIOD_MS } from './payment-timing';
import { applyPayment } from './payment-transitions';

export type EasypaisaOrder = { method: 'easypaisa'; account: string; amount: number };
/** After `submitted`, the saved purchase holds the outcome. */
export type EasypaisaResult = 'submitted' | 'offline' | 'priceChanged' | 'rateLimited';
export type CheckResult = Payment['status'] | 'unreachable';

export function isPendingEasypaisa({ method, status }: Purchase): boolean {
  return method === 'easypaisa' && status === 'pending';
}

/** Applies `payment` to the stored version of `purchase`, which can change while a request is in flight. */
export function recordPayment(
  dependencies: PaymentDependencies,
  purchase: Purchase,
  payment: Payment | null,
): void {
  const storedPurchase = dependencies.purchaseStore.getRecord(purchase.id) ?? purchase;
  savePurchase(dependencies, applyPayment(storedPurchase, payment));
}

export async function payWithEasypaisa(
  dependencies: PaymentDependencies,
  order: EasypaisaOrder,
): Promise<EasypaisaResult> {
  // An unanswered POST has an unknown outcome, so a missing connection is detected before sending one.
  try {
    await checkServerHealth(dependencies.apiClient);
  } catch {
    return 'offline';
  }
  // No await separates this check from the save in submitOrder, so concurrent calls start one payment.
  if (dependencies.purchaseStore.getRecords().some(isPendingEasypaisa)) return 'submitted';
  return submitOrder(dependencies, order);
}

async function submitOrder(
  dependencies: PaymentDependencies,
  { method, account, amount }: EasypaisaOrder,
): Promise<EasypaisaResult> {
  const { apiClient, purchaseStore, createId } = dependencies;
  const request = { account, amount, currency: 'PKR' } as const;
  const createdAt = new Date().toISOString();
  const purchase: Purchase = {
    ...request,
    id: createId(),
    method,
    status: 'pending',
    providerRef: null,
    createdAt,
  };
  savePurchase(dependencies, purchase);

  try {
    recordPayment(dependencies, purchase, await createPayment(apiClient, purchase.id, request));
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'price_mismatch' || errorCode === 'rate_limited') {
      purchaseStore.deleteRecord(purchase.id);
      return errorCode === 'price_mismatch' ? 'priceChanged' : 'rateLimited';
    }
    if (errorCode === 'unavailable') recordPayment(dependencies, purchase, null);
    // After any other error the server may have the payment, so the purchase stays pending.
  }
  return 'submitted';
}

/** Updates `purchase` from the server. It keeps its status if the server cannot be reached. */
export async function checkPayment(
  dependencies: PaymentDependencies,
  purchase: Purchase,
): Promise<CheckResult> {
  const currentPurchase = eraseExpiredAccount(dependencies, purchase);
  try {
    const payment = await requestPayment(dependencies, currentPurchase);
    recordPayment(dependencies, currentPurchase, payment);
    return payment?.status ?? 'failed';
  } catch {
    return 'unreachable';
  }
}

function eraseExpiredAccount(dependencies: PaymentDependencies, purchase: Purchase): Purchase {
  if (purchase.account === undefined || getAgeMs(purchase) < RESEND_PERIOD_MS) return purchase;
  const purchaseWithoutAccount = { ...purchase, account: undefined };
  savePurchase(dependencies, purchaseWithoutAccount);
  return purchaseWithoutAccount;
}

/** Only a purchase that still has its account number repeats the POST. Every other request is read-only. */
function requestPayment(
  { apiClient }: PaymentDependencies,
  { id, providerRef, account, amount }: Purchase,
): Promise<Payment | null> {
  if (providerRef !== null) return findPaymentByRef(apiClient, providerRef);
  if (account === undefined || amount === undefined) return findPaymentByKey(apiClient, id);
  return createPayment(apiClient, id, { account, amount, currency: 'PKR' });
}
