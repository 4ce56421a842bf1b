import { normalizeUrdu } from '@/keyboard/engine/orthography';
import type { RecognitionError, RecognitionResult, SpeechRecognizer } from '@/services/voice/types';
import type { Unsubscribe } from '@/utils/event-emitter';
import { appendText } from './append-text';

export const SPEECH_LANGUAGE = 'ur-PK';
export const SILENCE_TIMEOUT_MS = 30_000;
export const FINAL_RESULT_TIMEOUT_MS = 3000;
/** Gives Android time to unbind the previous session's service. */
export const RESTART_DELAY_MS = 150;
export const MAX_RESTARTS_WITHOUT_SPEECH = 10;

type Timer = ReturnType<typeof setTimeout>;

type DictationListener = {
  /** Receives all the text heard so far, including the current partial result. */
  onTextChange: (text: string) => void;
  /** Called once, and never after `cancel`. */
  onFinish: (error: RecognitionError | null) => void;
};

/** In split screen, the Voice screen and the keyboard would otherwise receive each other's results. */
const recognizersInUse = new WeakSet<SpeechRecognizer>();

/** Listens from `start` to `stop`, restarting the recognizer whenever it ends a session at a pause. */
export class Dictation {
  private finalText = '';
  private partialText = '';
  private isSessionActive = false;
  private isStopping = false;
  private restartCount = 0;
  private sessionError: RecognitionError | null = null;
  private restartTimer?: Timer;
  private deadlineTimer?: Timer;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly recognizer: SpeechRecognizer,
    private readonly listener: DictationListener,
  ) {}

  start(): void {
    if (recognizersInUse.has(this.recognizer)) return this.listener.onFinish('busy');
    recognizersInUse.add(this.recognizer);
    this.subscriptions = [
      this.recognizer.onResult((result) => this.handleResult(result)),
      this.recognizer.onError((error) => this.handleError(error)),
      this.recognizer.onEnd(() => this.handleSessionEnd()),
    ];
    this.setDeadline(SILENCE_TIMEOUT_MS, () => this.stop());
    this.startSession();
  }

  /** Waits for the final result. If none arrives, the last partial result stands. */
  stop(): void {
    if (this.isStopping) return;
    this.isStopping = true;
    if (!this.isSessionActive) return this.finish(null);
    this.setDeadline(FINAL_RESULT_TIMEOUT_MS, () => this.finish(null));
    this.recognizer.stop();
  }

  cancel(): void {
    clearTimeout(this.restartTimer);
    clearTimeout(this.deadlineTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    recognizersInUse.delete(this.recognizer);
    if (this.isSessionActive) this.recognizer.abort();
  }

  private startSession(): void {
    this.isSessionActive = true;
    this.sessionError = null;
    this.recognizer.start(SPEECH_LANGUAGE);
  }

  private handleResult(result: RecognitionResult): void {
    const text = normalizeUrdu(result.text).trim();
    // A final result can be empty although partial results preceded it.
    if (text !== '' && text !== this.partialText) {
      this.partialText = text;
      this.restartCount = 0;
      if (!this.isStopping) this.setDeadline(SILENCE_TIMEOUT_MS, () => this.stop());
      this.listener.onTextChange(appendText(this.finalText, text));
    }
    if (result.isFinal) this.commitPartialText();
  }

  private handleError(error: RecognitionError): void {
    // Android reports an error when it is stopped with no speech pending. Only `offline` means lost speech.
    if (this.isStopping && error !== 'offline') this.finish(null);
    else if (error === 'noSpeech' || error === 'busy') this.sessionError = error;
    else this.finish(error);
  }

  private handleSessionEnd(): void {
    // Android can report the end of one session twice.
    if (!this.isSessionActive) return;
    this.isSessionActive = false;
    this.commitPartialText();
    if (this.isStopping || this.restartCount === MAX_RESTARTS_WITHOUT_SPEECH) {
      return this.finish(this.sessionError === 'busy' ? 'busy' : null);
    }
    this.restartCount += 1;
    this.restartTimer = setTimeout(() => this.startSession(), RESTART_DELAY_MS);
  }

  private commitPartialText(): void {
    this.finalText = appendText(this.finalText, this.partialText);
    this.partialText = '';
  }

  private setDeadline(timeoutMs: number, onTimeout: () => void): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(onTimeout, timeoutMs);
  }

  private finish(error: RecognitionError | null): void {
    this.cancel();
    this.listener.onFinish(error);
  }
}
