import { useEffect, useState } from 'react';
import type { Purchase } from '@/persistence/purchase-store';
import { getAgeMs, PAYMENT_TIMEOUT_MS } from '@/purchases/payment-timing';

/** `remainingTime` is the time until the deadline of `purchase`, for example "2:35". */
export function useCountdown(purchase: Purchase): { remainingTime: string; elapsedPercent: number } {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedMs = Math.min(getAgeMs(purchase, nowMs), PAYMENT_TIMEOUT_MS);
  const remainingSeconds = Math.round((PAYMENT_TIMEOUT_MS - elapsedMs) / 1000);
  return {
    remainingTime: `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`,
    elapsedPercent: (100 * elapsedMs) / PAYMENT_TIMEOUT_MS,
  };
}
