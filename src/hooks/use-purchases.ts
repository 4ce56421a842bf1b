import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/services-context';
import { PURCHASE_STORE, type Purchase } from '@/persistence/purchase-store';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import type { PaymentDependencies } from '@/purchases/payment-dependencies';
import { createId } from '@/utils/create-id';
import { useStore } from './use-store';

export function usePurchases(): readonly Purchase[] {
  const { subscribe, getRecords } = useStore(PURCHASE_STORE);
  return useSyncExternalStore(subscribe, getRecords);
}

export function usePaymentDependencies(): PaymentDependencies {
  const { apiClient, purchases } = useServices();
  const purchaseStore = useStore(PURCHASE_STORE);
  const settingsStore = useStore(SETTINGS_STORE);

  return useMemo(
    () => ({ apiClient, billing: purchases.billing, purchaseStore, settingsStore, createId }),
    [apiClient, purchases, purchaseStore, settingsStore],
  );
}
