import { router } from 'expo-router';
import { usePurchases } from '@/hooks/use-purchases';
import type { Purchase } from '@/persistence/purchase-store';
import { isPendingEasypaisa } from '@/purchases/easypaisa-payment';
import {
  describeEarlierPayment,
  describeLatestPurchase,
  STATUS_MESSAGES,
  type StatusMessage,
} from './status-messages';
import { useCheckoutActions, type ActionName, type ActionResult } from './use-checkout-actions';
import { usePaymentForm, type PaymentFormState } from './use-payment-form';
import { usePrices } from './use-prices';

type CheckoutViewModel = {
  /** Null while no payment method is offered. */
  form: PaymentFormState | null;
  isLoadingPrices: boolean;
  hasPriceError: boolean;
  pendingPurchase: Purchase | undefined;
  statusMessage: StatusMessage | null;
  runningAction: ActionName | null;
  isReceiptCodeOffered: boolean;
  handlePay: () => void;
  handleRestore: () => void;
  handleEnterReceiptCode: () => void;
  handleReloadPrices: () => void;
};

const UNRESTORED_RESULTS: ActionResult[] = ['nothingToRestore', 'stillUnconfirmed', 'restoreFailed'];

function getStatusMessage(result: ActionResult | null, purchases: readonly Purchase[]): StatusMessage | null {
  switch (result) {
    case 'earlierPaymentPending':
      return describeEarlierPayment(purchases) ?? describeLatestPurchase(purchases);
    case 'nothingToRestore':
    case 'offline':
    case 'priceChanged':
    case 'rateLimited':
    case 'restoreFailed':
    case 'stillUnconfirmed':
    case 'storeFailed':
      return STATUS_MESSAGES[result];
    default:
      return describeLatestPurchase(purchases);
  }
}

export function useCheckoutViewModel(): CheckoutViewModel {
  const purchases = usePurchases();
  const pendingPurchase = purchases.find(isPendingEasypaisa);
  const { prices, reloadPrices } = usePrices();
  const { runningAction, lastResult, payOrder, startRestore } = useCheckoutActions(reloadPrices);
  // A pending payment keeps its own amount, also when it resumes offline.
  const easypaisaAmount = pendingPurchase?.amount ?? prices?.easypaisaAmount ?? null;
  const form = usePaymentForm(prices?.storePrice ?? null, easypaisaAmount);

  function handlePay(): void {
    const order = form?.validateOrder();
    if (order) payOrder(order);
  }

  return {
    form,
    isLoadingPrices: prices === null,
    hasPriceError: prices?.hasLoadError ?? false,
    pendingPurchase,
    statusMessage: runningAction || pendingPurchase ? null : getStatusMessage(lastResult, purchases),
    runningAction,
    isReceiptCodeOffered: lastResult !== null && UNRESTORED_RESULTS.includes(lastResult),
    handlePay,
    handleRestore: startRestore,
    handleEnterReceiptCode: () => router.navigate('/remove-ads/receipt-code'),
    handleReloadPrices: reloadPrices,
  };
}
