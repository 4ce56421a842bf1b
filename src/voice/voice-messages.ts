import type { IconName } from '@/components/Icon';
import type { VoiceMode } from '@/persistence/voice-result-store';
import type { VoiceError, VoicePhase } from './voice-state';

export type RecoveryAction = 'requestPermission' | 'openAppSettings' | 'openVoiceSettings';

export type VoiceErrorMessage = {
  icon: IconName;
  title: string;
  description: string;
  /** False for a state that is part of normal use. */
  isWarning: boolean;
  recoveryAction?: RecoveryAction;
};

export const VOICE_MODES: readonly { value: VoiceMode; title: string }[] = [
  { value: 'ur', title: 'Urdu' },
  { value: 'ur_en', title: 'Urdu → English' },
];

export const TRANSLATION_DISCLOSURE = 'Your spoken text goes to Takhti’s server.';

export const PHASE_CAPTIONS: Record<VoicePhase, string> = {
  idle: 'Tap and speak in Urdu',
  starting: 'Starting…',
  listening: 'Listening… tap to finish',
  stopping: 'Finishing…',
  translating: 'Translating…',
};

export const RECOVERY_ACTION_TITLES: Record<RecoveryAction, string> = {
  requestPermission: 'Allow microphone',
  openAppSettings: 'Open settings',
  openVoiceSettings: 'Voice settings',
};

const UNAVAILABLE_MESSAGE = {
  icon: 'alert-circle-outline',
  title: 'Voice input unavailable',
  isWarning: true,
  recoveryAction: 'openVoiceSettings',
} as const;

export const VOICE_ERROR_MESSAGES: Record<VoiceError, VoiceErrorMessage> = {
  permissionRequired: {
    icon: 'mic-outline',
    title: 'Type with your voice',
    description: 'Takhti needs the microphone. It listens only after you tap the mic.',
    isWarning: false,
    recoveryAction: 'requestPermission',
  },
  permissionDenied: {
    icon: 'mic-off-outline',
    title: 'Microphone is off',
    description: 'Allow the microphone so Takhti can turn your speech into text.',
    isWarning: true,
    recoveryAction: 'openAppSettings',
  },
  noSpeech: {
    icon: 'ear-outline',
    title: 'Didn’t hear anything',
    description: 'Hold the phone closer and try again.',
    isWarning: false,
  },
  busy: {
    icon: 'hourglass-outline',
    title: 'Voice input is busy',
    description: 'Another app may be using it. Try again in a moment.',
    isWarning: true,
  },
  microphoneInterrupted: {
    icon: 'mic-off-outline',
    title: 'Couldn’t use the microphone',
    description: 'End any call or recording, then try again.',
    isWarning: true,
  },
  unavailable: {
    ...UNAVAILABLE_MESSAGE,
    description: 'This phone’s speech recognition is missing or turned off.',
  },
  offline: {
    ...UNAVAILABLE_MESSAGE,
    icon: 'cloud-offline-outline',
    description: 'Connect to the internet, or look for offline Urdu in voice settings.',
  },
  languagePackMissing: {
    ...UNAVAILABLE_MESSAGE,
    icon: 'language-outline',
    description: 'Add Urdu to the languages in your phone’s voice settings.',
  },
  languageUnsupported: {
    ...UNAVAILABLE_MESSAGE,
    icon: 'language-outline',
    description: 'Apple’s speech recognition has no Urdu on this device.',
    recoveryAction: undefined,
  },
};
