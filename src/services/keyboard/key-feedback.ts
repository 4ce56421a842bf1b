import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import { createClickPlayer } from './click-sound';
import type { KeyboardServices } from './types';

/** Neither the sound nor the vibration needs an Activity. */
export function createKeyFeedbackPlayer(): KeyboardServices['playKeyFeedback'] {
  const playClick = createClickPlayer();
  return ({ hasSound, hasVibration }) => {
    if (hasVibration) void selectionAsync();
    // On Android an audio player opens a media session, which takes the headset buttons from other apps.
    if (hasSound) void (Platform.OS === 'android' ? SystemKeyboard.playKeySound() : playClick());
  };
}
