import type { PurchaseServices } from './types';

export function createDevicePurchaseServices(): PurchaseServices {
  return {};
}
