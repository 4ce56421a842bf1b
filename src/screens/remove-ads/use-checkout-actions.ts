import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '@/contexts/toast-context';
import { usePaymentDependencies } from '@/hooks/use-purchases';
import { startCheckout, type CheckoutResult, type Order } from '@/purchases/checkout';
import { restorePurchases, type RestoreResult } from '@/purchases/restore';

export type ActionName = 'pay' | 'restore';
export type ActionResult = CheckoutResult | RestoreResult;

type CheckoutActions = {
  runningAction: ActionName | null;
  lastResult: ActionResult | null;
  payOrder: (order: Order) => void;
  startRestore: () => void;
};

/** Runs Pay and Restore, one at a time. */
export function useCheckoutActions(onPriceChange: () => void): CheckoutActions {
  const dependencies = usePaymentDependencies();
  const showToast = useToast();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [lastResult, setLastResult] = useState<ActionResult | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isRunningRef = useRef(false);

  async function runAction(name: ActionName, action: () => Promise<ActionResult>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(name);
    setLastResult(null);
    Keyboard.dismiss();

    const result = await action().finally(() => {
      isRunningRef.current = false;
      setRunningAction(null);
    });
    setLastResult(result);
    if (result === 'priceChanged') onPriceChange();
    if (result === 'restored') showToast({ message: 'Purchase restored' });
    if (result === 'alreadyPaid')
      showToast({ message: 'You had already paid, so you weren’t charged again.' });
  }

  return {
    runningAction,
    lastResult,
    payOrder: (order) => runAction('pay', () => startCheckout(dependencies, order)),
    startRestore: () => runAction('restore', () => restorePurchases(dependencies)),
  };
}
