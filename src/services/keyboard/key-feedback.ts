import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { selectionAsync } from 'expo-haptics';
import type { KeyboardServices } from './types';

async function createClickPlayer(): Promise<AudioPlayer> {
  // Any other interruption mode takes audio focus, which would pause the user's music on each key.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  return createAudioPlayer(require('@assets/sounds/key-click.wav'), { keepAudioSessionActive: true });
}

/** Creates the audio player on the first sound. Neither sound nor vibration needs an Activity. */
export function createKeyFeedbackPlayer(): KeyboardServices['playKeyFeedback'] {
  let playerPromise: Promise<AudioPlayer> | null = null;

  async function playClick(): Promise<void> {
    const player = await (playerPromise ??= createClickPlayer());
    await player.seekTo(0);
    player.play();
  }

  return ({ hasSound, hasVibration }) => {
    if (hasVibration) void selectionAsync();
    if (hasSound) void playClick();
  };
}
