import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useStore } from '@/hooks/use-store';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { useUndoToast } from '@/hooks/use-undo-toast';
import {
  MAX_VOICE_RESULT_COUNT,
  VOICE_RESULT_STORE,
  type VoiceResult,
} from '@/persistence/voice-result-store';
import { getOutputText } from '@/voice/voice-state';

type VoiceHistoryViewModel = {
  results: readonly VoiceResult[];
  retentionNote: string;
  handleReuse: (result: VoiceResult) => void;
  handleCopy: (result: VoiceResult) => void;
  handleDelete: (result: VoiceResult) => void;
  handleOpenRecorder: () => void;
};

export function useVoiceHistoryViewModel(): VoiceHistoryViewModel {
  const resultStore = useStore(VOICE_RESULT_STORE);
  const showUndoToast = useUndoToast();
  const { copyText } = useTextSharing();

  return {
    results: useSyncExternalStore(resultStore.subscribe, resultStore.getResults),
    retentionNote: `Your last ${MAX_VOICE_RESULT_COUNT} results stay on this phone.`,
    handleReuse: ({ id }) => router.dismissTo({ pathname: '/voice', params: { resultId: id } }),
    handleCopy: (result) => void copyText(getOutputText(result.mode, result)),
    handleDelete(result) {
      resultStore.deleteResult(result.id);
      showUndoToast('Result deleted', () => resultStore.saveResult(result));
    },
    handleOpenRecorder: () => router.dismissTo('/voice'),
  };
}
