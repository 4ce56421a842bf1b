import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { use, useCallback, useEffect } from 'react';
import type { MicControl } from '@/components/MicButton';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { useForegroundListener } from '@/hooks/use-foreground-listener';
import { useStore } from '@/hooks/use-store';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { useVoiceInput, type VoiceErrorContent } from '@/hooks/use-voice-input';
import { VOICE_RESULT_STORE, type VoiceMode } from '@/persistence/voice-result-store';
import { PHASE_CAPTIONS } from '@/voice/voice-messages';
import { getOutputText, hasText, type VoiceState } from '@/voice/voice-state';

export type TranscriptActions = {
  onUrduChange: (text: string) => void;
  onEnglishChange: (text: string) => void;
  onCopyUrdu: () => void;
  onClear: () => void;
  onTranslate: () => void;
};

type VoiceViewModel = {
  state: VoiceState;
  errorContent: VoiceErrorContent | null;
  /** Replaces the transcript while that is empty. */
  fullScreenError: VoiceErrorContent | null;
  micControl: MicControl;
  transcriptActions: TranscriptActions;
  isEditing: boolean;
  showsRecorder: boolean;
  caption: string;
  hasOutput: boolean;
  handleModeSelect: (mode: VoiceMode) => void;
  handleCopy: () => void;
  handleShare: () => void;
  handleOpenHistory: () => void;
};

const HOME_ACTION = { title: 'Back to Home', onPress: () => router.dismissTo('/') };

export function useVoiceViewModel(): VoiceViewModel {
  const { controller, state, errorContent, micControl } = useVoiceInput({ canRequestPermission: true });
  const { resultId } = useLocalSearchParams<{ resultId?: string }>();
  const resultStore = useStore(VOICE_RESULT_STORE);
  const { copyText, shareText } = useTextSharing();
  const isEditing = use(KeyboardVisibilityContext) && !micControl.isListening;
  const outputText = getOutputText(state.mode, state.transcript);
  const isUnsupported = state.error === 'languageUnsupported';
  const actionableError =
    errorContent && isUnsupported ? { ...errorContent, action: HOME_ACTION } : errorContent;

  useForegroundListener(() => void controller.refreshError());

  useFocusEffect(
    useCallback(() => {
      void controller.refreshError();
      return () => controller.cancel();
    }, [controller]),
  );

  useEffect(() => {
    const result = resultId && resultStore.getResult(resultId);
    if (!result) return;
    controller.openResult(result);
    // Without this, choosing the same result again would not change the parameter.
    router.setParams({ resultId: undefined });
  }, [controller, resultId, resultStore]);

  return {
    state,
    errorContent,
    fullScreenError: hasText(state.transcript) ? null : actionableError,
    micControl,
    transcriptActions: {
      onUrduChange: (text) => controller.editUrduText(text),
      onEnglishChange: (text) => controller.editEnglishText(text),
      onCopyUrdu: () => void copyText(state.transcript.urduText),
      onClear: () => controller.clearTranscript(),
      onTranslate: () => void controller.translateSpeech(),
    },
    isEditing,
    showsRecorder: !isEditing && !isUnsupported,
    caption: state.error && state.phase === 'idle' ? 'Tap to try again' : PHASE_CAPTIONS[state.phase],
    hasOutput: state.phase === 'idle' && outputText.trim() !== '',
    handleModeSelect: (mode) => controller.selectMode(mode),
    handleCopy: () => void copyText(outputText),
    handleShare: () => void shareText(outputText),
    handleOpenHistory: () => router.navigate('/voice/history'),
  };
}
