import type { AxiosInstance } from 'axios';
import type { IconName } from '@/components/Icon';
import type { PurchaseStore } from '@/persistence/purchase-store';
import type { SettingsStore } from '@/persistence/settings-store';
import type { ColorName } from '@/styles/colors';
import type { Unsubscribe } from '@/utils/change-emitter';
import type { StorePurchaseResult, StoreTransaction } from '../../../modules/store-billing/types';

export type { StorePurchaseResult, StoreTransaction };

export type Banner = { title: string; description: string; icon: IconName; color: ColorName; route: string };

export type AdService = {
  /** Rejects if no banner can be loaded. */
  loadBanner: () => Promise<Banner>;
};

/** The app store's billing for the one product that removes ads. */
export type BillingService = {
  /** Resolves to the localized price, or to null if this device cannot buy from the store. */
  getPrice: () => Promise<string | null>;
  buy: () => Promise<StorePurchaseResult>;
  /** Downloads the account's transactions. It can ask the user to sign in, so only Restore calls it. */
  restore: () => Promise<void>;
  /** Reads the latest transaction that the device knows, without a prompt. */
  getLatestTransaction: () => Promise<StoreTransaction | null>;
  /** Reports transactions that change outside `buy`, such as a parent's approval or a refund. */
  subscribe: (listener: (transaction: StoreTransaction) => void) => Unsubscribe;
};

export type PurchaseServices = {
  ads: AdService;
  billing: BillingService;
  isRegionPakistan: () => boolean;
};

/** What the payment flow reads and changes. It has no React dependency, so its tests run in Node. */
export type PaymentDependencies = {
  apiClient: AxiosInstance;
  billing: BillingService;
  purchaseStore: PurchaseStore;
  settingsStore: SettingsStore;
  createId: () => string;
};
