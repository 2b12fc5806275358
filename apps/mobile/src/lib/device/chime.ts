import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chime from '../../../assets/chime.wav';

let player: AudioPlayer | undefined;

export async function playChime(): Promise<void> {
  // A counter's phone is often on silent, and often playing the café's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  player ??= createAudioPlayer(chime);
  await player.seekTo(0);
  player.play();
}
