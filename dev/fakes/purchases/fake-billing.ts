import { openMmkvStorage } from '@/persistence/storage/mmkv-storage';
import type { BillingService, StoreTransaction } from '@/services/purchases/types';
import { networkSwitch } from '../../dev-api-client';
import { defineDevSwitch } from '../../menu/dev-switch';

type FakeStoreAccount = { transaction: StoreTransaction | null; isAwaitingApproval: boolean };

const storeSwitch = defineDevSwitch({
  id: 'store',
  label: 'Store purchase',
  options: ['success', 'cancel', 'pending', 'failure', 'refund', 'unavailable'],
});
const storage = openMmkvStorage('fake-store');

function readAccount(): FakeStoreAccount {
  const json = storage.getString('account');
  return json ? JSON.parse(json) : { transaction: null, isAwaitingApproval: false };
}

function saveAccount(account: FakeStoreAccount): void {
  storage.set('account', JSON.stringify(account));
}

function saveTransaction(transaction: StoreTransaction): StoreTransaction {
  saveAccount({ transaction, isAwaitingApproval: false });
  return transaction;
}

function chargeAccount(): StoreTransaction {
  const purchaseTimeMs = Date.now();
  return saveTransaction({
    id: String(purchaseTimeMs),
    purchaseTimeMs,
    isRevoked: false,
    amount: 1.99,
    currency: 'USD',
  });
}

function assertOnline(): void {
  if (networkSwitch.getValue() === 'offline') throw new Error('The network switch is set to offline.');
}

/** Selecting `success` also approves a pending purchase, and selecting `refund` revokes a paid one. */
export const fakeBilling: BillingService = {
  async getPrice() {
    if (storeSwitch.getValue() === 'unavailable') return null;
    assertOnline();
    return '$1.99';
  },
  async buy() {
    assertOnline();
    const outcome = storeSwitch.getValue();
    if (outcome === 'success') return { status: 'purchased', transaction: chargeAccount() };
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome !== 'pending') throw new Error(`The store switch is set to ${outcome}.`);
    saveAccount({ ...readAccount(), isAwaitingApproval: true });
    return { status: 'pending' };
  },
  restore: async () => assertOnline(),
  getLatestTransaction: async () => readAccount().transaction,
  subscribe: (listener) =>
    storeSwitch.subscribe(() => {
      const outcome = storeSwitch.getValue();
      const { transaction, isAwaitingApproval } = readAccount();
      if (outcome === 'success' && isAwaitingApproval) listener(chargeAccount());
      if (outcome === 'refund' && transaction) listener(saveTransaction({ ...transaction, isRevoked: true }));
    }),
};
