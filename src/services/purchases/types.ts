import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/styles/colors';
import type { Unsubscribe } from '@/utils/event-emitter';
import type { StorePurchaseResult, StoreTransaction } from '../../../modules/store-billing/types';

export type { StoreTransaction };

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
