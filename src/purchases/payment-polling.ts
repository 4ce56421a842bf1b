import { checkPayment } from './easypaisa-payment';
import { savePurchase } from './entitlement';
import type { PaymentDependencies } from './payment-dependencies';
import { isPastDeadline, POLL_INTERVAL_MS } from './payment-timing';
import { markFailed } from './payment-transitions';

/** One lost poll never fails a payment, even at the deadline. */
const MAX_CHECKS_AFTER_DEADLINE = 2;

function markTimedOutIfPending(dependencies: PaymentDependencies, purchaseId: string): void {
  const purchase = dependencies.purchaseStore.getRecord(purchaseId);
  if (purchase?.status === 'pending') savePurchase(dependencies, markFailed(purchase, 'timeout'));
}

/** Polls an Easy Paisa purchase while it is pending. Returns a function that stops the polling. */
export function startPolling(dependencies: PaymentDependencies, purchaseId: string): () => void {
  let isRequestInFlight = false;
  let checkCountAfterDeadline = 0;

  async function pollPayment(): Promise<void> {
    const purchase = dependencies.purchaseStore.getRecord(purchaseId);
    if (isRequestInFlight || purchase?.status !== 'pending') return;

    // Read before the request: one that was suspended in the background is not the last check.
    const isAfterDeadline = isPastDeadline(purchase);
    isRequestInFlight = true;
    const result = await checkPayment(dependencies, purchase);
    isRequestInFlight = false;
    if (!isAfterDeadline) return;

    checkCountAfterDeadline += 1;
    if (result !== 'unreachable' || checkCountAfterDeadline >= MAX_CHECKS_AFTER_DEADLINE)
      markTimedOutIfPending(dependencies, purchaseId);
  }

  const intervalId = setInterval(pollPayment, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
