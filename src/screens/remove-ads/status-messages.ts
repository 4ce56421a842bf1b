import { compareDesc } from 'date-fns';
import type { IconName } from '@/components/Icon';
import type { FailureReason, Purchase } from '@/persistence/purchase-store';
import { canStillComplete } from '@/purchases/entitlement';
import { formatReceiptCode } from '@/purchases/payment-input';
import { getAgeMs, SETTLEMENT_PERIOD_MS } from '@/purchases/payment-timing';
import type { ColorName } from '@/styles/colors';
import { formatClockTime } from '@/utils/format-time';

export type StatusMessage = {
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
  /** The code of a payment that may have charged the user without removing the ads. */
  receiptCode?: string;
};

/** How long a failure that charged nothing is displayed. */
const REFUSAL_DISPLAY_PERIOD_MS = 60 * 60 * 1000;

const ERROR_STYLE = { icon: 'alert-circle-outline', color: 'danger' } as const;
const WAITING_STYLE = { icon: 'hourglass-outline', color: 'warning' } as const;
const OFFLINE_STYLE = { icon: 'cloud-offline-outline', color: 'warning' } as const;
const INFO_STYLE = { icon: 'information-circle-outline', color: 'accentText' } as const;

const FAILURE_DESCRIPTIONS: Record<FailureReason, string> = {
  low_balance: 'Your Easy Paisa balance is too low. Add money, then try again.',
  no_account: 'That number has no Easy Paisa account. Check it, then try again.',
  declined: 'The request was declined. You weren’t charged.',
  expired: 'The request wasn’t approved in time. You weren’t charged.',
  timeout:
    'Easy Paisa didn’t confirm it in time. If it still goes through, the ads will go: Takhti checks each time you open it.',
  amount_mismatch:
    'Easy Paisa reported a different amount. If you were charged, ask Easy Paisa to reverse it.',
  unavailable: 'We couldn’t reach Easy Paisa. You weren’t charged. Try again later.',
};

export const STATUS_MESSAGES = {
  sending: {
    ...WAITING_STYLE,
    title: 'Sending your request',
    description: 'Stay connected. Easy Paisa will ask you to approve it.',
  },
  awaitingApproval: {
    ...WAITING_STYLE,
    title: 'Waiting for your approval',
    description: 'Open your Easy Paisa app and approve the request.',
  },
  stillUnconfirmed: {
    ...WAITING_STYLE,
    title: 'Not confirmed yet',
    description: 'Your last payment hasn’t gone through so far. Takhti checks each time you open it.',
  },
  storePending: {
    ...WAITING_STYLE,
    title: 'Waiting for the store',
    description: 'The ads will go as soon as your purchase is approved.',
  },
  storeFailed: {
    ...ERROR_STYLE,
    title: 'Purchase failed',
    description: 'The store couldn’t complete it. Try again, or tap Restore if you were charged.',
  },
  rateLimited: {
    ...ERROR_STYLE,
    title: 'Too many attempts',
    description: 'You weren’t charged. Try again later.',
  },
  offline: {
    ...OFFLINE_STYLE,
    title: 'Can’t connect',
    description: 'No payment was started. Check your connection and try again.',
  },
  restoreFailed: {
    ...OFFLINE_STYLE,
    title: 'Couldn’t check your purchases',
    description: 'Check your connection, then tap Restore again.',
  },
  priceChanged: {
    ...INFO_STYLE,
    title: 'The price has changed',
    description: 'You weren’t charged. Check the new price before you pay.',
  },
  nothingToRestore: {
    ...INFO_STYLE,
    title: 'No purchase found',
    description: 'Paid before a reinstall or on another phone? Use your receipt code.',
  },
  refunded: {
    ...INFO_STYLE,
    title: 'Payment refunded',
    description: 'Your money was returned, so the ads are back.',
  },
} satisfies Record<string, StatusMessage>;

function findLatestPurchase(purchases: readonly Purchase[]): Purchase | undefined {
  return [...purchases].sort((first, second) => compareDesc(first.createdAt, second.createdAt)).at(0);
}

/** Says when the user can pay again, or returns null if no earlier payment can still complete. */
export function describeEarlierPayment(purchases: readonly Purchase[]): StatusMessage | null {
  const purchase = findLatestPurchase(purchases.filter(canStillComplete));
  if (!purchase) return null;
  const retryTime = formatClockTime(Date.parse(purchase.createdAt) + SETTLEMENT_PERIOD_MS);
  return {
    ...WAITING_STYLE,
    title: 'Your last payment is still open',
    description: `Paying now could charge you twice. If it doesn’t go through, come back after ${retryTime}.`,
  };
}

/** Describes the most recent purchase, or returns null if there is nothing to say about it. */
export function describeLatestPurchase(purchases: readonly Purchase[]): StatusMessage | null {
  const purchase = findLatestPurchase(purchases);
  if (purchase?.status === 'refunded') return STATUS_MESSAGES.refunded;
  if (purchase?.status === 'pending' && purchase.method === 'store') return STATUS_MESSAGES.storePending;
  return purchase?.failureReason ? describeFailure(purchase, purchase.failureReason) : null;
}

function describeFailure(purchase: Purchase, reason: FailureReason): StatusMessage | null {
  const message = { ...ERROR_STYLE, title: 'Payment failed', description: FAILURE_DESCRIPTIONS[reason] };
  const isChargePossible = reason === 'timeout' || reason === 'amount_mismatch';
  if (!isChargePossible) return getAgeMs(purchase) < REFUSAL_DISPLAY_PERIOD_MS ? message : null;
  if (purchase.providerRef === null) return message;
  return { ...message, receiptCode: formatReceiptCode(purchase.providerRef) };
}
