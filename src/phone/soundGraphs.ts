import { AudioContext, OfflineAudioContext } from 'react-native-audio-api';

import type { SoundGraphs } from '../services/soundGraphs';

export const phoneSoundGraphs: SoundGraphs = {
  // Only karaoke sounds this way, so the open microphone already holds the audio session.
  async openLive() {
    const context = new AudioContext();
    await context.resume();
    return context;
  },
  openOffline: (frameCount, sampleRate) => new OfflineAudioContext(2, frameCount, sampleRate),
};
