import type { AxiosInstance } from 'axios';
import type { PurchaseStore } from '@/persistence/purchase-store';
import type { SettingsStore } from '@/persistence/settings-store';
import type { BillingService } from '@/services/purchases/types';

/** What the payment flow reads and changes. It has no React dependency, so its tests run in Node. */
export type PaymentDependencies = {
  apiClient: AxiosInstance;
  billing: BillingService;
  purchaseStore: PurchaseStore;
  settingsStore: SettingsStore;
  createId: () => string;
};
