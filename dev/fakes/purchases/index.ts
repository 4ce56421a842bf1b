import type { PurchaseServices } from '@/services/purchases/types';

export function createFakePurchaseServices(): PurchaseServices {
  return {};
}
