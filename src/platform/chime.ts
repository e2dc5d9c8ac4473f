import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

// One player for the life of the app, so that the last chime outlasts the screen that rang it.
const player = createAudioPlayer(require('../../assets/chime.mp3'));

/** Rings over the player's music, and through the silent switch as a timer does. */
export async function chime(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await player.seekTo(0);
  player.play();
}
