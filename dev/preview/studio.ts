import type { Studio } from '../../src/services/studio';

export const previewStudio: Studio = {
  async openLive() {
    const context = new AudioContext();
    await context.resume();
    return context;
  },
  openOffline: (frameCount, sampleRate) => new OfflineAudioContext(2, frameCount, sampleRate),
};
