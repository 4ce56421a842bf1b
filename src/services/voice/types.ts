import type { AddListener } from '@/utils/event-emitter';

/** A partial result replaces the previous partial one. A final result completes one utterance. */
export type RecognitionResult = { text: string; isFinal: boolean };

export type RecognitionError =
  | 'noSpeech'
  | 'busy'
  | 'microphoneInterrupted'
  | 'permissionDenied'
  | 'offline'
  | 'languagePackMissing'
  | 'languageUnsupported'
  | 'unavailable';

export interface SpeechRecognizer {
  /** Resolves to the reason why `language` cannot be recognized, or null if none is known in advance. */
  checkSupport(language: string): Promise<RecognitionError | null>;
  /** Starts a session. The recognizer may end it by itself at any pause. */
  start(language: string): void;
  /** Requests the final result and the end of the session. */
  stop(): void;
  /** Releases the microphone at once, without a final result. */
  abort(): void;
  onResult: AddListener<RecognitionResult>;
  onError: AddListener<RecognitionError>;
  onEnd: AddListener<void>;
  /** Reports the input level, from 0 to 1. */
  onVolume: AddListener<number>;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface MicrophonePermission {
  getStatus(): Promise<PermissionStatus>;
  /** Needs an Activity on Android, so the keyboard must not call it. */
  request(): Promise<PermissionStatus>;
}

export type VoiceServices = { recognizer: SpeechRecognizer; microphonePermission: MicrophonePermission };
