import { blobAt, previewFiles } from './files';
import type { Decoder } from '../../src/services/decoder';
import { toPcm } from '../../src/sound/toPcm';
import { writeWav } from '../../src/sound/wav';

// A browser decodes only to a rate that it is given.
const SAMPLE_RATE = 44_100;

export const previewDecoder: Decoder = {
  async statedDurationMs(path) {
    const audio = new Audio(URL.createObjectURL(await blobAt(path)));
    await new Promise((done) => Object.assign(audio, { onloadedmetadata: done, onerror: done }));
    URL.revokeObjectURL(audio.src);
    return Number.isFinite(audio.duration) ? audio.duration * 1000 : null;
  },

  removeLeftovers: async () => {},

  // Not every browser encodes AAC, and all of them go by a file's contents, so this stays a WAV.
  extractSound: (sourcePath, m4aPath) => previewDecoder.decodeToWav(sourcePath, m4aPath),

  async decodeToWav(sourcePath, wavPath) {
    const source = await (await blobAt(sourcePath)).arrayBuffer();
    const sound = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(source);
    const channels = sound.numberOfChannels;
    const samples = toPcm(Array.from({ length: channels }, (_, at) => sound.getChannelData(at)));
    await writeWav(previewFiles, wavPath, { sampleRate: SAMPLE_RATE, channels }, (append) =>
      append(samples),
    );
  },
};
