import { OfflineAudioContext } from 'node-web-audio-api';

import type { SoundGraphs } from '../../src/services/soundGraphs';

const WAV_RATE_OFFSET = 24;

/**
 * This library's decoder stretches what it resamples by a frame or two, which clicks where pieces
 * meet. A buffer that keeps its own rate is resampled exactly, as it is played.
 */
function decodeAudioData(wav: ArrayBuffer) {
  const ownRate = new DataView(wav).getUint32(WAV_RATE_OFFSET, true);
  return new OfflineAudioContext(1, 1, ownRate).decodeAudioData(wav);
}

export const offlineSoundGraphs: Pick<SoundGraphs, 'openOffline'> = {
  openOffline: (frameCount, sampleRate) =>
    Object.assign(new OfflineAudioContext(2, frameCount, sampleRate), { decodeAudioData }),
};
