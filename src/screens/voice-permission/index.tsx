import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RECOVERY_ACTION_TITLES, VOICE_ERROR_MESSAGES } from '@/voice/voice-messages';
import { useVoicePermissionViewModel } from './use-voice-permission-view-model';

/** Requests the microphone for the keyboard, which has no Activity to show the system's dialog in. */
export function VoicePermissionScreen(): ReactElement {
  const { status, handleOpenSettings, handleReturn } = useVoicePermissionViewModel();

  return (
    <Screen>
      <ScreenHeader title="Voice typing" onBack={handleReturn} />
      <ScreenScrollView>
        {status === 'undetermined' && <EmptyState {...VOICE_ERROR_MESSAGES.permissionRequired} />}
        {status === 'denied' && (
          <EmptyState
            {...VOICE_ERROR_MESSAGES.permissionDenied}
            color="warning"
            action={{ title: RECOVERY_ACTION_TITLES.openAppSettings, onPress: handleOpenSettings }}
          />
        )}
        {status === 'granted' && (
          <EmptyState
            icon="checkmark"
            color="success"
            title="Microphone is on"
            description="Tap the mic on the keyboard and speak in Urdu."
            action={{ title: 'Back to typing', onPress: handleReturn }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
