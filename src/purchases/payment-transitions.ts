import type { Payment } from '@/api/payments';
import type { FailureReason, Purchase } from '@/persistence/purchase-store';
import { isPastDeadline } from './payment-timing';

export function markFailed(purchase: Purchase, failureReason: FailureReason | undefined): Purchase {
  return { ...purchase, status: 'failed', failureReason, account: undefined };
}

/**
 * Returns `purchase` updated with the server's answer, where null means that the server has no such
 * payment. Answers can arrive out of order, so a refund is final and only a refund overrides paid.
 */
export function applyPayment(purchase: Purchase, payment: Payment | null): Purchase {
  if (purchase.status === 'refunded') return purchase;
  if (purchase.status === 'paid' && payment?.reason !== 'reversed') return purchase;
  // Only a payment that was never acknowledged is known to have charged nothing.
  if (payment === null) return purchase.providerRef === null ? markFailed(purchase, 'unavailable') : purchase;

  const acknowledged = {
    ...purchase,
    providerRef: payment.ref,
    account: undefined,
    failureReason: undefined,
  };
  if (payment.reason === 'reversed') return { ...acknowledged, status: 'refunded' };
  if (payment.status === 'failed') return markFailed(acknowledged, payment.reason);
  // Polling has ended for a failed purchase that is past its deadline, so it does not become pending again.
  if (payment.status === 'pending' && purchase.status === 'failed' && isPastDeadline(purchase))
    return markFailed(acknowledged, 'timeout');
  return { ...acknowledged, status: payment.status };
}
