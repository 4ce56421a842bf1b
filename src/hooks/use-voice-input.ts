import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { translateToEnglish } from '@/api/translation';
import type { MicControl } from '@/components/MicButton';
import { useServices } from '@/contexts/services-context';
import { VOICE_RESULT_STORE } from '@/persistence/voice-result-store';
import type { SystemService } from '@/services/system/types';
import { createId } from '@/utils/create-id';
import { VoiceController } from '@/voice/voice-controller';
import {
  RECOVERY_ACTION_TITLES,
  VOICE_ERROR_MESSAGES,
  type RecoveryAction,
  type VoiceErrorMessage,
} from '@/voice/voice-messages';
import { isListening, type VoiceError, type VoiceState } from '@/voice/voice-state';

/** Read on the first render only. */
type VoiceInputOptions = { canRequestPermission: boolean; isIncognito?: boolean };

export type VoiceErrorContent = VoiceErrorMessage & { action?: { title: string; onPress: () => void } };

type VoiceInput = {
  controller: VoiceController;
  state: VoiceState;
  errorContent: VoiceErrorContent | null;
  micControl: MicControl;
};

const RECOVERY_HANDLERS: Record<RecoveryAction, (system: SystemService) => Promise<void>> = {
  openAppSettings: (system) => system.openAppSettings(),
  openVoiceSettings: (system) => system.openVoiceSettings(),
  async requestPermission(system) {
    const origin = (await system.isAppInForeground()) ? 'takhti' : 'otherApp';
    await system.openAppRoute(`/microphone-permission?origin=${origin}`);
  },
};

function getErrorContent(error: VoiceError, system: SystemService): VoiceErrorContent {
  const message = VOICE_ERROR_MESSAGES[error];
  const { recoveryAction } = message;
  return {
    ...message,
    action: recoveryAction && {
      title: RECOVERY_ACTION_TITLES[recoveryAction],
      onPress: () => void RECOVERY_HANDLERS[recoveryAction](system),
    },
  };
}

/** Owns a `VoiceController`, which stops listening on unmount and in the background. Needs no Activity. */
export function useVoiceInput({ canRequestPermission, isIncognito = false }: VoiceInputOptions): VoiceInput {
  const { voice, apiClient, stores, system, keyboard } = useServices();
  const [controller] = useState(
    () =>
      new VoiceController({
        ...voice,
        canRequestPermission,
        translate: (speech, signal) => translateToEnglish(apiClient, speech, signal),
        resultStore: isIncognito ? null : stores.getStore(VOICE_RESULT_STORE),
        createId,
      }),
  );
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const isMicrophoneOpen = isListening(state);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // Android's permission dialog also reports `background`, and must not cancel the pending start.
      if (appState === 'background' && isListening(controller.getState())) controller.cancel();
    });
    return () => {
      subscription.remove();
      controller.cancel();
    };
  }, [controller]);

  // The display timeout would otherwise end a long dictation.
  useEffect(() => {
    if (!isMicrophoneOpen) return;
    keyboard.setKeepScreenOn(true);
    return () => keyboard.setKeepScreenOn(false);
  }, [keyboard, isMicrophoneOpen]);

  return {
    controller,
    state,
    errorContent: state.error && getErrorContent(state.error, system),
    micControl: {
      isListening: isMicrophoneOpen,
      onVolume: voice.recognizer.onVolume,
      onStart: () => void controller.startListening(),
      onStop: () => controller.stopListening(),
    },
  };
}
