import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import type { KeyboardStatus } from '@/services/keyboard-status/types';

const POLL_INTERVAL_MS = 500;

/**
 * Returns null until the first answer. Polls while the screen is focused, because the system
 * sends no event and Android's input picker does not pause the Activity.
 */
export function useKeyboardStatus(): KeyboardStatus | null {
  const { keyboardStatus, system } = useServices();
  const [status, setStatus] = useState<KeyboardStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      void keyboardStatus.getStatus().then(setStatus);
      const intervalId = setInterval(async () => {
        if (await system.isAppInForeground()) setStatus(await keyboardStatus.getStatus());
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [keyboardStatus, system]),
  );

  return status;
}
