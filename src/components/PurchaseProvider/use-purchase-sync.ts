import { useEffect } from 'react';
import { useForegroundListener } from '@/hooks/use-foreground-listener';
import { usePaymentDependencies, usePurchases } from '@/hooks/use-purchases';
import { isPendingEasypaisa } from '@/purchases/easypaisa-payment';
import { isOutcomeUnknown } from '@/purchases/entitlement';
import { startPolling } from '@/purchases/payment-polling';
import { recheckPurchases } from '@/purchases/restore';
import { recordTransaction } from '@/purchases/store-purchase';

export function usePurchaseSync(): void {
  const dependencies = usePaymentDependencies();
  const purchases = usePurchases();
  const pendingPurchaseId = purchases.find(isPendingEasypaisa)?.id;

  useEffect(() => {
    const unsubscribe = dependencies.billing.subscribe((transaction) =>
      recordTransaction(dependencies, transaction),
    );
    void recheckPurchases(dependencies);
    return unsubscribe;
  }, [dependencies]);

  useEffect(() => {
    if (pendingPurchaseId !== undefined) return startPolling(dependencies, pendingPurchaseId);
  }, [dependencies, pendingPurchaseId]);

  useForegroundListener(() => {
    if (purchases.some(isOutcomeUnknown)) void recheckPurchases(dependencies);
  });
}
