import { randomUUID } from 'node:crypto';
import { createApiClient } from '@/api/client';
import { PURCHASE_STORE } from '@/persistence/purchase-store';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { FakePaymentServer } from './payment-server';

export const EASYPAISA_ORDER = { method: 'easypaisa', account: '03001234567', amount: 300 };
export const STORE_TRANSACTION = {
  id: '2000000123',
  purchaseTimeMs: Date.UTC(2025, 0, 5, 12),
  isRevoked: false,
  amount: 1.99,
  currency: 'USD',
};

export function createBillingMock() {
  return {
    getPrice: jest.fn().mockResolvedValue('$1.99'),
    buy: jest.fn().mockResolvedValue({ status: 'purchased', transaction: STORE_TRANSACTION }),
    restore: jest.fn().mockResolvedValue(),
    getLatestTransaction: jest.fn().mockResolvedValue(null),
    subscribe: jest.fn(() => () => {}),
  };
}

/** `PaymentDependencies` on a fake server and memory storage, with accessors for assertions. */
export class TestPaymentApp {
  server = new FakePaymentServer();
  apiClient = createApiClient();
  billing = createBillingMock();
  createId = randomUUID;
  purchaseStorage = createMemoryStorage();
  settingsStorage = createMemoryStorage();

  constructor() {
    this.apiClient.defaults.adapter = this.server.handleRequest;
    this.reopenStores();
  }

  /** Reads the stores from storage, as a restart does. */
  reopenStores() {
    this.purchaseStore = PURCHASE_STORE.createStore(this.purchaseStorage);
    this.settingsStore = SETTINGS_STORE.createStore(this.settingsStorage);
  }

  getLatestPurchase() {
    return this.purchaseStore.getRecords().at(-1);
  }

  areAdsRemoved() {
    return this.settingsStore.getSettings().adsRemoved;
  }
}
