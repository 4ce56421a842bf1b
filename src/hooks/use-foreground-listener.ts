import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/services-context';

/** Calls `listener` when the user returns to the app, but not when only the keyboard opens in another app. */
export function useForegroundListener(listener: () => void): void {
  const { system } = useServices();
  const handleForeground = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await system.isAppInForeground())) handleForeground();
    });
    return () => subscription.remove();
  }, [system]);
}
