import type { RecognitionError, RecognitionResult, SpeechRecognizer } from '@/services/voice/types';
import { createEventEmitter } from '@/utils/event-emitter';
import { networkSwitch } from '../../dev-api-client';
import { defineDevSwitch } from '../../menu/dev-switch';
import { SCRIPTED_SENTENCES } from './speech-script';

const WORD_INTERVAL_MS = 180;

const recognizerSwitch = defineDevSwitch({
  id: 'recognizer',
  label: 'Speech recognizer',
  options: [
    'onDevice',
    'onlineOnly',
    'silent',
    'interrupted',
    'busy',
    'unavailable',
    'languagePackMissing',
    'languageUnsupported',
  ],
});

function getScriptedError(spokenWordCount: number): RecognitionError | null {
  const outcome = recognizerSwitch.getValue();
  if (outcome === 'onDevice' || outcome === 'silent') return null;
  if (outcome === 'onlineOnly') return networkSwitch.getValue() === 'offline' ? 'offline' : null;
  if (outcome === 'interrupted') return spokenWordCount >= 3 ? 'microphoneInterrupted' : null;
  return outcome;
}

/** Emits a scripted sentence word by word, and all of it as the final result on `stop`. */
export class FakeRecognizer implements SpeechRecognizer {
  private readonly resultEmitter = createEventEmitter<RecognitionResult>();
  private readonly errorEmitter = createEventEmitter<RecognitionError>();
  private readonly endEmitter = createEventEmitter();
  private readonly volumeEmitter = createEventEmitter<number>();
  private sentenceIndex = 0;
  private spokenWordCount = 0;
  private wordTimer?: ReturnType<typeof setInterval>;

  readonly onResult = this.resultEmitter.addListener;
  readonly onError = this.errorEmitter.addListener;
  readonly onEnd = this.endEmitter.addListener;
  readonly onVolume = this.volumeEmitter.addListener;

  async checkSupport(): Promise<RecognitionError | null> {
    return recognizerSwitch.getValue() === 'languageUnsupported' ? 'languageUnsupported' : null;
  }

  start(): void {
    this.spokenWordCount = 0;
    this.wordTimer = setInterval(() => this.emitNextWord(), WORD_INTERVAL_MS);
  }

  stop(): void {
    if (recognizerSwitch.getValue() !== 'silent' && !getScriptedError(this.spokenWordCount)) {
      this.resultEmitter.emit({ text: SCRIPTED_SENTENCES[this.sentenceIndex], isFinal: true });
      this.sentenceIndex = (this.sentenceIndex + 1) % SCRIPTED_SENTENCES.length;
    }
    this.abort();
  }

  abort(): void {
    clearInterval(this.wordTimer);
    this.endEmitter.emit();
  }

  private emitNextWord(): void {
    const error = getScriptedError(this.spokenWordCount);
    if (error) {
      this.errorEmitter.emit(error);
      return this.abort();
    }
    const words = SCRIPTED_SENTENCES[this.sentenceIndex].split(' ');
    const isSpeaking = recognizerSwitch.getValue() !== 'silent' && this.spokenWordCount < words.length;
    this.volumeEmitter.emit(isSpeaking ? Math.random() : 0);
    if (!isSpeaking) return;
    this.spokenWordCount += 1;
    this.resultEmitter.emit({ text: words.slice(0, this.spokenWordCount).join(' '), isFinal: false });
  }
}
