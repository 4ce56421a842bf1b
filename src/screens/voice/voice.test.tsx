import { act, fireEvent, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AccessibilityInfo, AppState } from 'react-native';
import { VOICE_RESULT_STORE } from '@/persistence/voice-result-store';
import {
  emitSpeech,
  emitSpeechEvent,
  finishListening,
  finishWithTranslation,
} from '@tests/support/native-speech';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';

beforeEach(() => jest.clearAllMocks());

async function renderSpeaking(text, services = createTestServices()) {
  await renderApp('/voice', services);
  await pressButton('Start listening');
  await emitSpeech(text);
}

function renderWithoutUrduSupport() {
  const services = createTestServices();
  services.voice.recognizer = {
    ...services.voice.recognizer,
    checkSupport: async () => 'languageUnsupported',
  };
  return renderApp('/voice', services);
}

async function moveToBackground() {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
}

test('shows partial text while listening', async () => {
  await renderSpeaking('سلام');

  expect(screen.getByText(/سلام/)).toBeOnTheScreen();
});

test('keeps the text heard before an error', async () => {
  await renderSpeaking('سلام');

  await emitSpeechEvent('error', { error: 'network' });

  expect(screen.getByText('Voice input unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Urdu transcript')).toHaveDisplayValue('سلام');
});

test('reports a transcript that the history cannot store', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.stores.getStore(VOICE_RESULT_STORE), 'saveResult')
    .mockImplementation(throwStorageError);
  await renderSpeaking('سلام', services);

  await finishListening();

  expect(screen.getByText(/Couldn’t save this to your history/)).toBeOnTheScreen();
});

test('announces an error to a screen reader', async () => {
  await renderSpeaking('');

  await finishListening();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Didn’t hear anything');
});

test.each([
  ['the app moves to the background', moveToBackground],
  ['the screen closes', () => pressButton('Back')],
  ['the history covers the screen', () => pressButton('History')],
])('releases the microphone when %s', async (_description, leaveScreen) => {
  await renderSpeaking('سلام');

  await leaveScreen();

  expect(ExpoSpeechRecognitionModule.abort).toHaveBeenCalledTimes(1);
});

test('listens although the permission dialog paused the app', async () => {
  let resolveRequest;
  await renderApp('/voice');
  ExpoSpeechRecognitionModule.getPermissionsAsync.mockResolvedValueOnce({ status: 'undetermined' });
  ExpoSpeechRecognitionModule.requestPermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (resolveRequest = resolve)),
  );
  await pressButton('Start listening');

  await moveToBackground();
  await act(async () => resolveRequest({ granted: true }));

  expect(screen.getByText('Listening… tap to finish')).toBeOnTheScreen();
});

test('replaces Retry with "Speak again to translate" when the Urdu is edited', async () => {
  await renderSpeaking('سلام');
  await finishWithTranslation();
  await screen.findByRole('button', { name: 'Retry' });

  await fireEvent.changeText(screen.getByLabelText('Urdu transcript'), 'سلام دوست');

  expect(screen.getByText(/Speak again to translate/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('shares the edited English', async () => {
  const services = createTestServices({ textSharing: { shareText: jest.fn(async () => {}) } });
  services.apiClient.defaults.adapter = async () => ({ data: { english: 'Hello.' } });
  await renderSpeaking('سلام', services);
  await finishWithTranslation();
  await fireEvent.changeText(await screen.findByDisplayValue('Hello.'), 'Hello, friend.');

  await pressButton('Share');

  expect(services.textSharing.shareText).toHaveBeenCalledWith('Hello, friend.');
});

test('says that Urdu is unsupported instead of offering the mic', async () => {
  await renderWithoutUrduSupport();

  expect(await screen.findByText(/has no Urdu/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start listening' })).toBeNull();
});

test('leads back to Home when Urdu is unsupported', async () => {
  await renderWithoutUrduSupport();

  await pressButton('Back to Home');

  expect(screen.getByRole('button', { name: 'Photo Text' })).toBeOnTheScreen();
});
