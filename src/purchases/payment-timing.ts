import type { Purchase } from '@/persistence/purchase-store';

export const POLL_INTERVAL_MS = 5_000;
export const PAYMENT_TIMEOUT_MS = 180_000;
/** A POST can start a charge, so it is sent again only while the user expects the approval prompt. */
export const RESEND_PERIOD_MS = 60_000;
/**
 * How long a payment with an unknown outcome is assumed able to complete. A store's approval request
 * expires after a day. Easy Paisa documents no limit, and the server follows even a refusal for a day.
 */
export const SETTLEMENT_PERIOD_MS = 24 * 60 * 60 * 1000;

/** The absolute value keeps a period from lasting for hours after the device's clock is set back. */
export function getAgeMs({ createdAt }: Purchase, nowMs = Date.now()): number {
  return Math.abs(nowMs - Date.parse(createdAt));
}

export function isPastDeadline(purchase: Purchase): boolean {
  return getAgeMs(purchase) >= PAYMENT_TIMEOUT_MS;
}
