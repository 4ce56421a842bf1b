import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { VOICE_RESULT_STORE } from '@/persistence/voice-result-store';
import { createEventEmitter } from '@/utils/event-emitter';
import { VoiceController } from '@/voice/voice-controller';

/** Emits only what the test tells it to. */
export function createTestRecognizer() {
  const [results, errors, ends] = [createEventEmitter(), createEventEmitter(), createEventEmitter()];
  return {
    checkSupport: jest.fn(async () => null),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    onResult: results.addListener,
    onError: errors.addListener,
    onEnd: ends.addListener,
    emitPartialResult: (text) => results.emit({ text, isFinal: false }),
    emitFinalResult: (text) => results.emit({ text, isFinal: true }),
    emitError: errors.emit,
    emitEnd: ends.emit,
  };
}

/** Needs Jest's fake timers. */
export function createTestVoiceInput(overrides = {}) {
  const options = {
    recognizer: createTestRecognizer(),
    microphonePermission: {
      getStatus: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
    },
    canRequestPermission: true,
    translate: jest.fn(async () => 'Hello.'),
    resultStore: VOICE_RESULT_STORE.createStore(createMemoryStorage()),
    createId: () => crypto.randomUUID(),
    ...overrides,
  };
  const controller = new VoiceController(options);
  const outputs = [];
  controller.onOutput((text) => outputs.push(text));

  async function startSpeaking(text) {
    await controller.startListening();
    options.recognizer.emitPartialResult(text);
  }

  async function dictateText(text) {
    await startSpeaking(text);
    controller.stopListening();
    options.recognizer.emitEnd();
    await jest.advanceTimersByTimeAsync(0);
  }

  return { ...options, controller, outputs, startSpeaking, dictateText };
}
