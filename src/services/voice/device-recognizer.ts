import {
  ExpoSpeechRecognitionModule,
  SpeechRecognizerErrorAndroid,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionError, SpeechRecognizer } from './types';

const VOLUME_INTERVAL_MS = 100;
/** The native volume runs from -2 to 10, and is inaudible below 0. */
const MAX_NATIVE_VOLUME = 10;

const ERRORS_BY_NATIVE_CODE: Record<Exclude<ExpoSpeechRecognitionErrorCode, 'aborted'>, RecognitionError> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  busy: 'busy',
  'too-many-requests': 'busy',
  'audio-capture': 'microphoneInterrupted',
  interrupted: 'microphoneInterrupted',
  'not-allowed': 'permissionDenied',
  network: 'offline',
  'language-not-supported': 'languagePackMissing',
  // The recognition service is disabled or lacks a permission. The app's own permission is granted.
  'service-not-allowed': 'unavailable',
  'bad-grammar': 'unavailable',
  client: 'unavailable',
  unknown: 'unavailable',
};

/** No method needs an Activity. */
export const deviceRecognizer: SpeechRecognizer = {
  async checkSupport(language) {
    // Android lists no locales before version 13 and only the on-device recognizer's from then on.
    if (Platform.OS === 'ios') {
      const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
      if (!locales.includes(language)) return 'languageUnsupported';
    }
    return ExpoSpeechRecognitionModule.isRecognitionAvailable() ? null : 'unavailable';
  },
  start: (language) =>
    ExpoSpeechRecognitionModule.start({
      lang: language,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    }),
  stop: () => ExpoSpeechRecognitionModule.stop(),
  abort: () => ExpoSpeechRecognitionModule.abort(),
  onResult(listener) {
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
        listener({ text: results[0]?.transcript ?? '', isFinal }),
      ),
      // Android sends this in place of an empty final result, even after partial results.
      ExpoSpeechRecognitionModule.addListener('nomatch', () => listener({ text: '', isFinal: true })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  onError(listener) {
    const subscription = ExpoSpeechRecognitionModule.addListener('error', ({ error, code }) => {
      // Reported as `network`, but it is the phone's recognition service that disconnected. A restart rebinds it.
      if (code === SpeechRecognizerErrorAndroid.ERROR_SERVER_DISCONNECTED) listener('busy');
      else if (error !== 'aborted') listener(ERRORS_BY_NATIVE_CODE[error]);
    });
    return () => subscription.remove();
  },
  onEnd(listener) {
    const subscription = ExpoSpeechRecognitionModule.addListener('end', () => listener());
    return () => subscription.remove();
  },
  onVolume(listener) {
    const subscription = ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
      listener(Math.min(Math.max(value / MAX_NATIVE_VOLUME, 0), 1)),
    );
    return () => subscription.remove();
  },
};
