import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { deviceRecognizer } from './device-recognizer';
import type { VoiceServices } from './types';

export function createDeviceVoiceServices(): VoiceServices {
  return {
    recognizer: deviceRecognizer,
    // On iOS these calls cover both the microphone and the speech recognition permission.
    microphonePermission: {
      getStatus: async () => (await ExpoSpeechRecognitionModule.getPermissionsAsync()).status,
      request: async () =>
        (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted ? 'granted' : 'denied',
    },
  };
}
