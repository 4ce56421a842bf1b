import { format } from 'date-fns';
import type { PaymentMethod, Purchase } from '@/persistence/purchase-store';
import { formatReceiptCode } from '@/purchases/payment-input';
import { formatPrice } from '@/purchases/prices';

export type ReceiptDetails = {
  purchaseId: string;
  rows: { label: string; value: string }[];
  codeLabel: string;
  code: string;
  restoreHint: string;
};

const TEXTS_BY_METHOD: Record<PaymentMethod, { methodName: string; codeLabel: string; restoreHint: string }> =
  {
    easypaisa: {
      methodName: 'Easy Paisa',
      codeLabel: 'Receipt code',
      restoreHint:
        'Keep this code somewhere safe. It restores your purchase after a reinstall or on a new phone.',
    },
    store: {
      methodName: 'Store purchase',
      codeLabel: 'Transaction ID',
      restoreHint: 'On a new phone, sign in to the same store account and tap Restore.',
    },
  };

export function buildReceipt({
  id,
  method,
  providerRef,
  amount,
  currency,
  createdAt,
}: Purchase): ReceiptDetails | null {
  if (providerRef === null) return null;
  const { methodName, codeLabel, restoreHint } = TEXTS_BY_METHOD[method];
  const rows = [{ label: 'Paid with', value: methodName }];
  // A purchase restored by its code has no amount, and its createdAt is the time of the restore.
  if (amount !== undefined && currency !== undefined) {
    rows.push({ label: 'Amount', value: formatPrice(amount, currency) });
    rows.push({ label: 'Date', value: format(createdAt, 'd MMM yyyy') });
  }
  const code = method === 'easypaisa' ? formatReceiptCode(providerRef) : providerRef;
  return { purchaseId: id, rows, codeLabel, code, restoreHint };
}
