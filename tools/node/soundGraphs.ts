import { OfflineAudioContext } from 'node-web-audio-api';

import type { SoundGraphs } from '../../src/services/soundGraphs';

export const offlineSoundGraphs: Pick<SoundGraphs, 'openOffline'> = {
  openOffline: (frameCount, sampleRate) => new OfflineAudioContext(2, frameCount, sampleRate),
};
