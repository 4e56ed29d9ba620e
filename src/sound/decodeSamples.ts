import { type SoundFormat, wavHeader } from './wav';

/** The phone's decoder reads these through a bare pointer, so they must not be collected. */
const beingDecoded = new Set<Uint8Array>();

/** Has native code turn interleaved samples into a buffer at the context's own rate. */
export async function decodeSamples<Decoded>(
  context: { decodeAudioData(wav: ArrayBuffer): Promise<Decoded> },
  format: SoundFormat,
  samples: Int16Array,
): Promise<Decoded> {
  const header = wavHeader(format, samples.byteLength);
  const wav = new Uint8Array(header.length + samples.byteLength);
  wav.set(header);
  new Int16Array(wav.buffer, header.length).set(samples);
  beingDecoded.add(wav);
  try {
    return await context.decodeAudioData(wav.buffer);
  } finally {
    beingDecoded.delete(wav);
  }
}
