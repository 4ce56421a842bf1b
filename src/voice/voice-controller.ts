import type { VoiceMode, VoiceResult, VoiceResultStore } from '@/persistence/voice-result-store';
import type { RecognitionError, VoiceServices } from '@/services/voice/types';
import { createChangeEmitter } from '@/utils/change-emitter';
import { createEventEmitter } from '@/utils/event-emitter';
import { Dictation, SPEECH_LANGUAGE } from './dictation';
import {
  getOutputText,
  hasText,
  INITIAL_VOICE_STATE,
  reduceVoiceState,
  type VoiceError,
  type VoiceEvent,
  type VoiceState,
} from './voice-state';

type VoiceControllerOptions = VoiceServices & {
  /** False in the keyboard, which cannot show the system's permission dialog. */
  canRequestPermission: boolean;
  translate: (speech: string, signal: AbortSignal) => Promise<string>;
  /** Null if nothing may be stored. */
  resultStore: VoiceResultStore | null;
  createId: () => string;
};

/** Runs the voice state machine for the Voice screen or the keyboard overlay. */
export class VoiceController {
  private state = INITIAL_VOICE_STATE;
  private dictation: Dictation | null = null;
  /** Aborts the permission check or translation in progress. */
  private pendingTask = new AbortController();
  /** Identifies the history entry that mirrors the transcript. */
  private historyEntry: Pick<VoiceResult, 'id' | 'createdAt'> | null = null;
  private readonly changeEmitter = createChangeEmitter();
  private readonly outputEmitter = createEventEmitter<string>();

  constructor(private readonly options: VoiceControllerOptions) {}

  readonly getState = (): VoiceState => this.state;
  readonly subscribe = this.changeEmitter.subscribe;
  /** Reports the output text whenever a dictation, with its translation if one is due, completes. */
  readonly onOutput = this.outputEmitter.addListener;

  async startListening(): Promise<void> {
    if (this.dictation || this.state.phase === 'starting') return;
    const signal = this.replacePendingTask();
    this.dispatch({ type: 'startRequested' });
    const error = await this.findStartError().catch((): VoiceError => 'unavailable');
    if (signal.aborted) return;
    if (error) return this.dispatch({ type: 'errorChanged', error });

    this.dispatch({ type: 'listeningStarted' });
    this.dictation = new Dictation(this.options.recognizer, {
      onTextChange: (text) => this.dispatch({ type: 'speechHeard', text }),
      onFinish: (recognitionError) => this.handleDictationFinish(recognitionError),
    });
    this.dictation.start();
  }

  stopListening(): void {
    if (this.state.phase !== 'listening') return;
    this.dispatch({ type: 'stopRequested' });
    this.dictation?.stop();
  }

  /** Ends listening or translating at once. The text heard so far stays, but is neither sent nor output. */
  cancel(): void {
    this.pendingTask.abort();
    this.dictation?.cancel();
    this.dictation = null;
    this.dispatch({ type: 'cancelled' });
  }

  async translateSpeech(): Promise<void> {
    const { phase, transcript } = this.state;
    if (phase !== 'idle' || transcript.untranslatedSpeech === '') return;
    const signal = this.replacePendingTask();
    this.dispatch({ type: 'translationStarted' });
    const text = await this.options.translate(transcript.untranslatedSpeech, signal).catch(() => null);
    if (signal.aborted) return;
    if (text === null) return this.dispatch({ type: 'translationFailed' });
    this.dispatch({ type: 'translationSucceeded', text });
    this.emitOutput();
  }

  selectMode(mode: VoiceMode): void {
    if (mode === 'ur' && this.state.phase === 'translating') this.cancel();
    this.dispatch({ type: 'modeSelected', mode });
  }

  editUrduText(text: string): void {
    this.dispatch({ type: 'urduEdited', text });
  }

  editEnglishText(text: string): void {
    this.dispatch({ type: 'englishEdited', text });
  }

  /** Starts a new transcript. The previous one stays in the history. */
  clearTranscript(): void {
    this.cancel();
    this.historyEntry = null;
    this.dispatch({ type: 'transcriptCleared' });
  }

  openResult(result: VoiceResult): void {
    this.cancel();
    this.historyEntry = { id: result.id, createdAt: result.createdAt };
    this.dispatch({ type: 'resultOpened', result });
  }

  /** Shows missing support before the user speaks, and clears an error that they fixed in the settings. */
  async refreshError(): Promise<void> {
    const { recognizer, microphonePermission } = this.options;
    const supportError = await recognizer.checkSupport(SPEECH_LANGUAGE);
    const permissionStatus = await microphonePermission.getStatus();
    const isStillDenied = this.state.error === 'permissionDenied' && permissionStatus !== 'granted';
    if (this.state.phase === 'idle' && !isStillDenied)
      this.dispatch({ type: 'errorChanged', error: supportError });
  }

  /** Checks support first, so that the user is never asked for a permission that would be of no use. */
  private async findStartError(): Promise<VoiceError | null> {
    const { recognizer, microphonePermission, canRequestPermission } = this.options;
    const supportError = await recognizer.checkSupport(SPEECH_LANGUAGE);
    if (supportError) return supportError;
    let status = await microphonePermission.getStatus();
    if (status !== 'granted' && canRequestPermission) status = await microphonePermission.request();
    if (status === 'granted') return null;
    return status === 'denied' ? 'permissionDenied' : 'permissionRequired';
  }

  private handleDictationFinish(error: RecognitionError | null): void {
    const hasHeardSpeech = this.state.liveText !== '';
    this.dictation = null;
    this.dispatch({ type: 'listeningFinished', error });
    if (!hasHeardSpeech) return;
    if (this.state.mode === 'ur_en') void this.translateSpeech();
    else this.emitOutput();
  }

  private emitOutput(): void {
    this.outputEmitter.emit(getOutputText(this.state.mode, this.state.transcript));
  }

  private replacePendingTask(): AbortSignal {
    this.pendingTask.abort();
    this.pendingTask = new AbortController();
    return this.pendingTask.signal;
  }

  private dispatch(event: VoiceEvent): void {
    const previousTranscript = this.state.transcript;
    this.state = reduceVoiceState(this.state, event);
    this.changeEmitter.emitChange();
    if (this.state.transcript !== previousTranscript) this.updateHistory();
  }

  /** A failed write must not keep the transcript from being translated, copied or inserted. */
  private updateHistory(): void {
    let hasFailed = false;
    try {
      this.writeHistoryEntry();
    } catch {
      hasFailed = true;
    }
    if (hasFailed !== this.state.hasHistoryWriteFailed)
      this.dispatch({ type: 'historyWriteFinished', hasFailed });
  }

  private writeHistoryEntry(): void {
    const { resultStore, createId } = this.options;
    if (!resultStore) return;
    const { urduText, englishText, untranslatedSpeech } = this.state.transcript;
    if (hasText(this.state.transcript)) {
      this.historyEntry ??= { id: createId(), createdAt: new Date().toISOString() };
      const mode = englishText ? 'ur_en' : this.state.mode;
      resultStore.saveResult({ ...this.historyEntry, mode, urduText, englishText, untranslatedSpeech });
    } else if (this.historyEntry) {
      resultStore.deleteResult(this.historyEntry.id);
      this.historyEntry = null;
    }
  }
}
