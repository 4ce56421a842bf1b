import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '@/contexts/services-context';
import { useForegroundListener } from '@/hooks/use-foreground-listener';
import type { PermissionStatus } from '@/services/voice/types';
import { navigateBack } from '@/utils/navigate-back';

type VoicePermissionViewModel = {
  status: PermissionStatus;
  handleOpenSettings: () => void;
  handleReturn: () => void;
};

function returnToOtherApp(): void {
  navigateBack();
  // Runs Android's default Back action, which uncovers the other app and keeps the process alive.
  BackHandler.exitApp();
}

export function useVoicePermissionViewModel(): VoicePermissionViewModel {
  const { voice, system } = useServices();
  const { origin } = useLocalSearchParams<{ origin?: 'takhti' | 'otherApp' }>();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void voice.microphonePermission.request().then(setStatus);
  }, [voice]);

  // On a cold start by deep link, `useBackButton` would subscribe before the router and lose priority.
  useFocusEffect(
    useCallback(() => {
      if (origin !== 'otherApp' || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        returnToOtherApp();
        return true;
      });
      return () => subscription.remove();
    }, [origin]),
  );

  useForegroundListener(async () => {
    if ((await voice.microphonePermission.getStatus()) === 'granted') setStatus('granted');
  });

  return {
    status,
    handleOpenSettings: () => void system.openAppSettings(),
    handleReturn: origin === 'otherApp' ? returnToOtherApp : navigateBack,
  };
}
