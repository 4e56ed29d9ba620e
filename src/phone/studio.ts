import { AudioContext, OfflineAudioContext } from 'react-native-audio-api';

import type { Studio } from '../services/studio';

export const phoneStudio: Studio = {
  // Only karaoke sounds this way, so the open microphone already holds the audio session.
  async openLive() {
    const context = new AudioContext();
    await context.resume();
    return context;
  },
  openOffline: (frameCount, sampleRate) => new OfflineAudioContext(2, frameCount, sampleRate),
};
