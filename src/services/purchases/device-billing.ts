import { StoreBilling } from '../../../modules/store-billing';
import type { StoreBillingModule } from '../../../modules/store-billing/types';
import type { BillingService } from './types';

/** A non-consumable product in App Store Connect. */
const PRODUCT_ID = 'app.takhti.remove_ads';

/** Google Play's billing requires a billing library, which the app does not include. */
const unavailableBilling: BillingService = {
  getPrice: async () => null,
  buy: () => Promise.reject(new Error('Store billing is unavailable on this platform.')),
  restore: async () => {},
  getLatestTransaction: async () => null,
  subscribe: () => () => {},
};

function createStoreKitBilling(nativeModule: StoreBillingModule): BillingService {
  return {
    getPrice: () => nativeModule.getPrice(PRODUCT_ID),
    buy: () => nativeModule.buyProduct(PRODUCT_ID),
    restore: () => nativeModule.syncTransactions(),
    getLatestTransaction: () => nativeModule.getLatestTransaction(PRODUCT_ID),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onTransactionUpdate', ({ productId, transaction }) => {
        if (productId === PRODUCT_ID) listener(transaction);
      });
      return () => subscription.remove();
    },
  };
}

export function createDeviceBilling(): BillingService {
  return StoreBilling ? createStoreKitBilling(StoreBilling) : unavailableBilling;
}
