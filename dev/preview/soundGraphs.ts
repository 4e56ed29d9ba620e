import type { SoundGraphs } from '../../src/services/soundGraphs';

export const previewSoundGraphs: SoundGraphs = {
  async openLive() {
    const context = new AudioContext();
    await context.resume();
    return context;
  },
  openOffline: (frameCount, sampleRate) => new OfflineAudioContext(2, frameCount, sampleRate),
};
