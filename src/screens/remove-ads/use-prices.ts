import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { usePaymentDependencies } from '@/hooks/use-purchases';
import { loadPrices, type Prices } from '@/purchases/prices';

/** `prices` is null while loading. */
export function usePrices(): { prices: Prices | null; reloadPrices: () => void } {
  const { isRegionPakistan } = useServices().purchases;
  const dependencies = usePaymentDependencies();
  const [prices, setPrices] = useState<Prices | null>(null);

  const requestPrices = useCallback(() => {
    void loadPrices(dependencies, isRegionPakistan()).then(setPrices);
  }, [dependencies, isRegionPakistan]);

  useEffect(() => requestPrices(), [requestPrices]);

  function reloadPrices(): void {
    setPrices(null);
    requestPrices();
  }

  return { prices, reloadPrices };
}
