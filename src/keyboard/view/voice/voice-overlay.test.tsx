import { render, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { ServicesContext } from '@/contexts/services-context';
import { VOICE_RESULT_STORE } from '@/persistence/voice-result-store';
import {
  emitSpeech,
  emitSpeechEvent,
  finishListening,
  finishWithTranslation,
} from '@tests/support/native-speech';
import { createTestServices, pressButton } from '@tests/support/render-app';
import { SystemKeyboard } from '../../../../modules/system-keyboard';
import { KEYBOARD_THEMES } from '../../controller/scene/themes';
import { VoiceOverlay } from './VoiceOverlay';

beforeEach(() => jest.clearAllMocks());

/** Provides no router, toast or safe area, as the Android keyboard's root does not. */
async function renderOverlay({ isIncognito = false, services = createTestServices() } = {}) {
  const callbacks = { onInsert: jest.fn(), onClose: jest.fn() };
  await render(
    <ServicesContext value={services}>
      <VoiceOverlay theme={KEYBOARD_THEMES.light} isIncognito={isIncognito} {...callbacks} />
    </ServicesContext>,
  );
  return { ...callbacks, resultStore: services.stores.getStore(VOICE_RESULT_STORE) };
}

test.each([
  [false, 1],
  [true, 0],
])('with isIncognito %s, stores %i results', async (isIncognito, expectedCount) => {
  const { resultStore } = await renderOverlay({ isIncognito });
  await emitSpeech('سلام');

  await finishListening();

  expect(resultStore.getResults()).toHaveLength(expectedCount);
});

test('inserts the Urdu on request after a failed translation', async () => {
  const { onInsert } = await renderOverlay();
  await emitSpeech('سلام');
  await finishWithTranslation();
  await screen.findByText(/Translation failed/);

  await pressButton('Insert Urdu');

  expect(onInsert.mock.calls).toEqual([['سلام']]);
});

test('inserts each text once when an error interrupts the dictation', async () => {
  const { onInsert } = await renderOverlay();
  await emitSpeech('سلام');
  await emitSpeechEvent('error', { error: 'audio-capture' });

  await pressButton('Try again');
  await emitSpeech('دوست');
  await finishListening();

  expect(onInsert.mock.calls).toEqual([['سلام'], ['دوست']]);
});

test('stays open when nothing was heard', async () => {
  const { onClose } = await renderOverlay();

  await finishListening();

  expect(screen.getByText('Didn’t hear anything')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('releases the microphone without inserting when it unmounts', async () => {
  const { onInsert } = await renderOverlay();
  await emitSpeech('سلام');

  await screen.unmount();
  await emitSpeechEvent('end');

  expect(ExpoSpeechRecognitionModule.abort).toHaveBeenCalledTimes(1);
  expect(onInsert).not.toHaveBeenCalled();
});

test('keeps the display on only while it listens', async () => {
  await renderOverlay();
  await emitSpeech('سلام');

  await finishListening();

  expect(SystemKeyboard.setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});

test('asks for the microphone through the app', async () => {
  const system = { isAppInForeground: async () => false, openAppRoute: jest.fn() };
  ExpoSpeechRecognitionModule.getPermissionsAsync.mockResolvedValueOnce({ status: 'undetermined' });
  await renderOverlay({ services: createTestServices({ system }) });

  await pressButton('Allow microphone');

  expect(system.openAppRoute).toHaveBeenCalledWith('/microphone-permission?origin=otherApp');
});
