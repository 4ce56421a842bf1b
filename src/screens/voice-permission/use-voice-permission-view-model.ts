import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useServices } from '@/contexts/services-context';
import { useForegroundListener } from '@/hooks/use-foreground-listener';
import type { PermissionStatus } from '@/services/voice/types';
import { navigateBack } from '@/utils/navigate-back';

type VoicePermissionViewModel = {
  status: PermissionStatus;
  handleOpenSettings: () => void;
  handleReturn: () => void;
};

export function useVoicePermissionViewModel(): VoicePermissionViewModel {
  const { voice, system } = useServices();
  const { origin } = useLocalSearchParams<{ origin?: 'takhti' | 'otherApp' }>();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void voice.microphonePermission.request().then(setStatus);
  }, [voice]);

  useForegroundListener(async () => {
    if ((await voice.microphonePermission.getStatus()) === 'granted') setStatus('granted');
  });

  return {
    status,
    handleOpenSettings: () => void system.openAppSettings(),
    handleReturn() {
      navigateBack();
      // Runs Android's default Back action, which uncovers the other app and keeps the process alive.
      if (origin === 'otherApp') BackHandler.exitApp();
    },
  };
}
