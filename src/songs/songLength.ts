import type { IFormat } from 'music-metadata';

export const MAX_SONG_MINUTES = 15;

/** The extra second is for encoders, which pad a song of exactly the limit past it. */
export const MAX_SONG_MS = MAX_SONG_MINUTES * 60_000 + 1000;

/** A piece of a longer recording, in one of these, states the whole's length or its own end time. */
const MAY_OVERSTATE = /^(MPEG|FLAC|Ogg|EBML)/;

const MAX_LOSSY_BITRATE = 320_000;
const MAX_COVER_BYTES = 16_000_000;

interface Extent {
  sizeBytes: number;
  statedMs: number;
  endsEarly: boolean;
}

/** Whether a file can be refused without decoding it. A length in doubt must be borne out by its size. */
export function isSurelyTooLong(
  { sizeBytes, statedMs, endsEarly }: Extent,
  format: Partial<IFormat> = {},
): boolean {
  const maxBytes = (MAX_SONG_MS / 1000) * (highestBitrateOf(format) / 8);
  // Chapters that were joined end to end state only the first one's length.
  if (format.container === 'MPEG' && sizeBytes > maxBytes + MAX_COVER_BYTES) return true;
  const isInDoubt = endsEarly || MAY_OVERSTATE.test(format.container ?? '');
  return statedMs > MAX_SONG_MS && (!isInDoubt || sizeBytes > maxBytes);
}

function highestBitrateOf(format: Partial<IFormat>): number {
  const { sampleRate = 48_000, bitsPerSample = 16, numberOfChannels = 2 } = format;
  if (format.lossless) return sampleRate * bitsPerSample * numberOfChannels;
  return format.codecProfile === 'CBR' && format.bitrate ? format.bitrate : MAX_LOSSY_BITRATE;
}
