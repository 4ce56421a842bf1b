import type { PropsWithChildren, ReactElement } from 'react';
import { useEntitlementToast } from './use-entitlement-toast';
import { usePurchaseSync } from './use-purchase-sync';

/** Keeps purchases up to date on every screen, so a payment completes after the user leaves Remove ads. */
export function PurchaseProvider({ children }: PropsWithChildren): ReactElement {
  usePurchaseSync();
  useEntitlementToast();
  return <>{children}</>;
}
