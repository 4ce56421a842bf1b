import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

async function loadAudioPlayer(): Promise<AudioPlayer> {
  // Any other interruption mode takes audio focus, which would pause the user's music on each key.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  return createAudioPlayer(require('@assets/sounds/key-click.wav'), { keepAudioSessionActive: true });
}

/** Returns a function that plays the bundled click, and loads it on the first call. */
export function createClickPlayer(): () => Promise<void> {
  let playerPromise: Promise<AudioPlayer> | null = null;
  return async () => {
    const player = await (playerPromise ??= loadAudioPlayer());
    await player.seekTo(0);
    player.play();
  };
}
