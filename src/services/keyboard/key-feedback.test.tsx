import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { flushPromises } from '@tests/support/typing-keyboard';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import { createKeyFeedbackPlayer } from './key-feedback';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const SOUND_ONLY = { hasSound: true, hasVibration: false };

beforeEach(() => jest.clearAllMocks());

test('plays every click through one audio player on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const playKeyFeedback = createKeyFeedbackPlayer();

  playKeyFeedback(SOUND_ONLY);
  playKeyFeedback(SOUND_ONLY);
  await flushPromises();

  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(2);
});

test('mixes the click with the audio of other apps on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createKeyFeedbackPlayer()(SOUND_ONLY);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
});

test('vibrates without creating an audio player', async () => {
  createKeyFeedbackPlayer()({ hasSound: false, hasVibration: true });
  await flushPromises();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test("plays the system's key sound on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createKeyFeedbackPlayer()(SOUND_ONLY);

  expect(SystemKeyboard.playKeySound).toHaveBeenCalledTimes(1);
});
