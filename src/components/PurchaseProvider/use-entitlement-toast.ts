import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useToast, type ToastOptions } from '@/contexts/toast-context';
import { useStore } from '@/hooks/use-store';
import { SETTINGS_STORE } from '@/persistence/settings-store';

const PAID_TOAST: ToastOptions = {
  message: 'Payment confirmed. The ads are gone.',
  action: { title: 'Receipt', onPress: () => router.navigate('/remove-ads') },
};
const REFUNDED_TOAST: ToastOptions = { message: 'Your payment was refunded, so ads are back.', tone: 'info' };

/** Explains a change of `adsRemoved`, except on the Remove ads screens, which show it themselves. */
export function useEntitlementToast(): void {
  const settingsStore = useStore(SETTINGS_STORE);
  const showToast = useToast();
  const pathname = usePathname();

  const handleChange = useEffectEvent((adsRemoved: boolean) => {
    if (!pathname.startsWith('/remove-ads')) showToast(adsRemoved ? PAID_TOAST : REFUNDED_TOAST);
  });

  useEffect(() => {
    let previousValue = settingsStore.getSettings().adsRemoved;
    return settingsStore.subscribe(() => {
      const { adsRemoved } = settingsStore.getSettings();
      if (adsRemoved !== previousValue) handleChange(adsRemoved);
      previousValue = adsRemoved;
    });
  }, [settingsStore]);
}
