import { AudioManager, type SessionOptions } from 'react-native-audio-api';

/** The library's default too. It plays through the silent switch. */
const PLAYING: SessionOptions = { iosCategory: 'playback', iosMode: 'default' };

/** Without these options iOS would play through the earpiece, and drop a wireless speaker. */
const RECORDING: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
};

/** Takes the sound from other apps. It rejects during a call. */
export async function claimSession(): Promise<void> {
  await AudioManager.setAudioSessionActivity(true);
  // On Android this is the request for audio focus, which another app may have taken for good.
  AudioManager.observeAudioInterruptions(true);
}

/** Lets the microphone be used beside the speaker, until the returned function is called. */
export async function holdSessionForRecording(): Promise<() => void> {
  const release = () => AudioManager.setAudioSessionOptions(PLAYING);
  AudioManager.setAudioSessionOptions(RECORDING);
  try {
    await claimSession();
  } catch (error) {
    release();
    throw error;
  }
  return release;
}
