jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const emitter = new EventEmitter();
  return {
    SpeechRecognizerErrorAndroid: { ERROR_SERVER_DISCONNECTED: 11 },
    ExpoSpeechRecognitionModule: {
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      isRecognitionAvailable: jest.fn(() => true),
      getSupportedLocales: jest.fn(async () => ({ locales: ['en-US'], installedLocales: [] })),
      getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
      requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
      emit: (eventName, event) => emitter.emit(eventName, event),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    },
  };
});
