import type { AxiosInstance } from 'axios';
import { fetchPrice } from '@/api/payments';
import type { PaymentDependencies } from './payment-dependencies';

/** A price is null if its method is unavailable or could not be loaded. */
export type Prices = { storePrice: string | null; easypaisaAmount: number | null; hasLoadError: boolean };

async function fetchEasypaisaAmount(apiClient: AxiosInstance): Promise<number | null> {
  const { amount, easypaisaAvailable } = await fetchPrice(apiClient);
  return easypaisaAvailable ? amount : null;
}

export async function loadPrices(
  { apiClient, billing }: PaymentDependencies,
  isRegionPakistan: boolean,
): Promise<Prices> {
  const [store, easypaisa] = await Promise.allSettled([
    billing.getPrice(),
    isRegionPakistan ? fetchEasypaisaAmount(apiClient) : null,
  ]);
  return {
    storePrice: store.status === 'fulfilled' ? store.value : null,
    easypaisaAmount: easypaisa.status === 'fulfilled' ? easypaisa.value : null,
    hasLoadError: store.status === 'rejected' || easypaisa.status === 'rejected',
  };
}

/** For example "Rs 1,200" or "$1.99". */
export function formatPrice(amount: number, currency: string): string {
  if (currency === 'PKR') return `Rs ${amount.toLocaleString('en-US')}`;
  return amount.toLocaleString('en-US', { style: 'currency', currency });
}
