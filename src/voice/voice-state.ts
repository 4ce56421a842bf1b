import type { VoiceMode, VoiceResult } from '@/persistence/voice-result-store';
import type { RecognitionError } from '@/services/voice/types';
import { appendText } from './append-text';

export type VoicePhase = 'idle' | 'starting' | 'listening' | 'stopping' | 'translating';
export type VoiceError = RecognitionError | 'permissionRequired';

export type Transcript = {
  urduText: string;
  /** Undefined until the first translation. */
  englishText?: string;
  /** Recognized speech that `englishText` does not cover. No other text is ever sent to the server. */
  untranslatedSpeech: string;
  /** When the user last edited `urduText`, relative to the latest speech. */
  lastUrduEdit: 'never' | 'beforeSpeech' | 'afterSpeech';
};

export type VoiceState = {
  mode: VoiceMode;
  phase: VoicePhase;
  transcript: Transcript;
  /** The text of the dictation in progress. It joins `transcript` when listening ends. */
  liveText: string;
  error: VoiceError | null;
  hasTranslationFailed: boolean;
  /** True while the history lacks the latest change to `transcript`. */
  hasHistoryWriteFailed: boolean;
};

export type VoiceEvent =
  | { type: 'modeSelected'; mode: VoiceMode }
  | { type: 'startRequested' }
  | { type: 'errorChanged'; error: VoiceError | null }
  | { type: 'listeningStarted' }
  | { type: 'speechHeard'; text: string }
  | { type: 'stopRequested' }
  | { type: 'listeningFinished'; error: RecognitionError | null }
  | { type: 'cancelled' }
  | { type: 'translationStarted' }
  | { type: 'translationSucceeded'; text: string }
  | { type: 'translationFailed' }
  | { type: 'urduEdited'; text: string }
  | { type: 'englishEdited'; text: string }
  | { type: 'transcriptCleared' }
  | { type: 'historyWriteFinished'; hasFailed: boolean }
  | { type: 'resultOpened'; result: VoiceResult };

export type TranslationStatus =
  'none' | 'available' | 'translating' | 'failed' | 'needsSpeech' | 'omitsEdits';

const EMPTY_TRANSCRIPT: Transcript = { urduText: '', untranslatedSpeech: '', lastUrduEdit: 'never' };

export const INITIAL_VOICE_STATE: VoiceState = {
  mode: 'ur',
  phase: 'idle',
  transcript: EMPTY_TRANSCRIPT,
  liveText: '',
  error: null,
  hasTranslationFailed: false,
  hasHistoryWriteFailed: false,
};

export function reduceVoiceState(state: VoiceState, event: VoiceEvent): VoiceState {
  switch (event.type) {
    case 'modeSelected':
      return { ...state, mode: event.mode };
    case 'startRequested':
      return { ...state, phase: 'starting' };
    case 'errorChanged':
      return { ...state, phase: 'idle', error: event.error };
    case 'listeningStarted':
      return { ...state, phase: 'listening', error: null };
    case 'speechHeard':
      return { ...state, liveText: event.text };
    case 'stopRequested':
      return { ...state, phase: 'stopping' };
    case 'listeningFinished':
      return {
        ...commitLiveText(state),
        phase: 'idle',
        error: event.error ?? (state.liveText ? null : 'noSpeech'),
      };
    case 'cancelled':
      return { ...commitLiveText(state), phase: 'idle' };
    case 'translationStarted':
      return { ...state, phase: 'translating', hasTranslationFailed: false };
    case 'translationSucceeded': {
      const englishText = appendText(state.transcript.englishText ?? '', event.text);
      return { ...updateTranscript(state, { englishText, untranslatedSpeech: '' }), phase: 'idle' };
    }
    case 'translationFailed':
      return { ...state, phase: 'idle', hasTranslationFailed: true };
    case 'urduEdited':
      return {
        ...updateTranscript(state, {
          urduText: event.text,
          untranslatedSpeech: '',
          lastUrduEdit: 'afterSpeech',
        }),
        error: null,
      };
    case 'englishEdited':
      return updateTranscript(state, { englishText: event.text });
    case 'transcriptCleared':
      return { ...state, transcript: EMPTY_TRANSCRIPT, hasTranslationFailed: false };
    case 'historyWriteFinished':
      return { ...state, hasHistoryWriteFailed: event.hasFailed };
    case 'resultOpened': {
      const { mode, urduText, englishText, untranslatedSpeech = '' } = event.result;
      return updateTranscript(
        { ...INITIAL_VOICE_STATE, mode },
        { urduText, englishText, untranslatedSpeech },
      );
    }
  }
}

function updateTranscript(state: VoiceState, changes: Partial<Transcript>): VoiceState {
  return { ...state, transcript: { ...state.transcript, ...changes } };
}

function commitLiveText(state: VoiceState): VoiceState {
  const { liveText, transcript } = state;
  if (liveText === '') return state;
  return updateTranscript(
    { ...state, liveText: '', hasTranslationFailed: false },
    {
      urduText: appendText(transcript.urduText, liveText),
      untranslatedSpeech: appendText(transcript.untranslatedSpeech, liveText),
      lastUrduEdit:
        transcript.lastUrduEdit === 'never' || transcript.urduText === '' ? 'never' : 'beforeSpeech',
    },
  );
}

export function isListening({ phase }: VoiceState): boolean {
  return phase === 'listening' || phase === 'stopping';
}

export function hasText({ urduText, englishText = '' }: Transcript): boolean {
  return /\S/.test(urduText + englishText);
}

/** Returns the Urdu transcript followed by the dictation in progress. */
export function getVisibleUrduText({ transcript, liveText }: VoiceState): string {
  return appendText(transcript.urduText, liveText);
}

/** Returns the text to copy, share or insert: the translation if `mode` shows one, otherwise the Urdu. */
export function getOutputText(mode: VoiceMode, texts: Pick<Transcript, 'urduText' | 'englishText'>): string {
  return mode === 'ur_en' && texts.englishText ? texts.englishText : texts.urduText;
}

export function getTranslationStatus(state: VoiceState): TranslationStatus {
  const { urduText, englishText, untranslatedSpeech, lastUrduEdit } = state.transcript;
  if (state.phase === 'translating') return 'translating';
  if (state.mode === 'ur' || isListening(state) || urduText === '') return 'none';
  if (untranslatedSpeech !== '') return state.hasTranslationFailed ? 'failed' : 'available';
  if (lastUrduEdit === 'afterSpeech' || englishText === undefined) return 'needsSpeech';
  return lastUrduEdit === 'beforeSpeech' ? 'omitsEdits' : 'none';
}
