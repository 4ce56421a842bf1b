import { act, fireEvent, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export async function emitSpeechEvent(eventName, event) {
  await act(async () => ExpoSpeechRecognitionModule.emit(eventName, event));
}

export async function emitSpeech(transcript) {
  await emitSpeechEvent('result', { isFinal: false, results: [{ transcript }] });
}

export async function finishListening() {
  await fireEvent.press(screen.getByRole('button', { name: 'Stop listening' }));
  await emitSpeechEvent('end');
}

export async function finishWithTranslation() {
  await fireEvent.press(screen.getByRole('radio', { name: 'Urdu → English' }));
  await finishListening();
}
