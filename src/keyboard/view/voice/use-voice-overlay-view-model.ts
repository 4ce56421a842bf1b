import { useEffect, useEffectEvent } from 'react';
import type { MicControl } from '@/components/MicButton';
import { useVoiceInput, type VoiceErrorContent } from '@/hooks/use-voice-input';
import type { VoiceMode } from '@/persistence/voice-result-store';
import type { VoiceState } from '@/voice/voice-state';

export type VoiceOverlayOptions = {
  /** If true, no result may be stored. */
  isIncognito: boolean;
  /** Inserts into the field that the overlay opened in. Does nothing after `onClose` or a field change. */
  onInsert: (text: string) => void;
  onClose: () => void;
};

type VoiceOverlayViewModel = {
  state: VoiceState;
  errorContent: VoiceErrorContent | null;
  micControl: MicControl;
  handleModeSelect: (mode: VoiceMode) => void;
  handleTranslate: () => void;
  handleInsertUrdu: () => void;
};

export function useVoiceOverlayViewModel({
  isIncognito,
  onInsert,
  onClose,
}: VoiceOverlayOptions): VoiceOverlayViewModel {
  const { controller, ...voiceInput } = useVoiceInput({ canRequestPermission: false, isIncognito });

  const handleOutput = useEffectEvent((text: string) => {
    onInsert(text);
    // If an error ended the dictation, the overlay stays open to explain it.
    if (controller.getState().error) controller.clearTranscript();
    else onClose();
  });

  useEffect(() => {
    void controller.startListening();
    return controller.onOutput((text) => handleOutput(text));
  }, [controller]);

  return {
    ...voiceInput,
    handleModeSelect: (mode) => controller.selectMode(mode),
    handleTranslate: () => void controller.translateSpeech(),
    handleInsertUrdu() {
      onInsert(controller.getState().transcript.urduText);
      onClose();
    },
  };
}
