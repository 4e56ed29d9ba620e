import type { Analysis, Phrase } from './types';

/**
 * The layout, little-endian: a header, three 32-bit fields a phrase, then the
 * track's three byte arrays one after another. Loading makes views of those and copies nothing.
 */
const HEADER = {
  magic: 0,
  version: 4,
  durationMs: 8,
  frameCount: 12,
  phraseCount: 16,
  tempoBpm: 20,
  firstBeatMs: 28,
};
const HEADER_BYTES = 36;
const PHRASE = { startMs: 0, endMs: 4, voiceCount: 8 };
const PHRASE_BYTES = 12;
const BYTES_PER_FRAME = 3;

/** "SPVT" in ASCII. */
const MAGIC = 0x54565053;
const VERSION = 1;

export function encodeAnalysis({ durationMs, mouth, phrases, beat }: Analysis): Uint8Array {
  const frameCount = mouth.visemes.length;
  const framesOffset = HEADER_BYTES + phrases.length * PHRASE_BYTES;
  const bytes = new Uint8Array(framesOffset + frameCount * BYTES_PER_FRAME);
  const view = new DataView(bytes.buffer);
  const setWhole = (offset: number, value: number) =>
    view.setUint32(offset, Math.round(value), true);

  setWhole(HEADER.magic, MAGIC);
  setWhole(HEADER.version, VERSION);
  setWhole(HEADER.durationMs, durationMs);
  setWhole(HEADER.frameCount, frameCount);
  setWhole(HEADER.phraseCount, phrases.length);
  view.setFloat64(HEADER.tempoBpm, beat.tempoBpm, true);
  view.setFloat64(HEADER.firstBeatMs, beat.firstBeatMs, true);
  phrases.forEach((phrase, index) => {
    const offset = HEADER_BYTES + index * PHRASE_BYTES;
    setWhole(offset + PHRASE.startMs, phrase.startMs);
    setWhole(offset + PHRASE.endMs, phrase.endMs);
    setWhole(offset + PHRASE.voiceCount, phrase.voiceCount);
  });
  bytes.set(mouth.visemes, framesOffset);
  bytes.set(mouth.openness, framesOffset + frameCount);
  bytes.set(mouth.voiceCounts, framesOffset + 2 * frameCount);
  return bytes;
}

/** Throws if the bytes are damaged or from another version. The result shares their memory. */
export function decodeAnalysis(bytes: Uint8Array): Analysis {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const whole = (offset: number) => view.getUint32(offset, true);
  if (bytes.length < HEADER_BYTES || whole(HEADER.magic) !== MAGIC) {
    throw new Error('This is not a mouth track');
  }
  if (whole(HEADER.version) !== VERSION) {
    throw new Error(`This mouth track has format version ${whole(HEADER.version)}, not ${VERSION}`);
  }

  const frameCount = whole(HEADER.frameCount);
  const phraseCount = whole(HEADER.phraseCount);
  const framesOffset = HEADER_BYTES + phraseCount * PHRASE_BYTES;
  if (bytes.length !== framesOffset + frameCount * BYTES_PER_FRAME) {
    throw new Error('This mouth track is damaged: its length is wrong');
  }

  const phrases = Array.from({ length: phraseCount }, (_, index) => {
    const offset = HEADER_BYTES + index * PHRASE_BYTES;
    return {
      startMs: whole(offset + PHRASE.startMs),
      endMs: whole(offset + PHRASE.endMs),
      voiceCount: whole(offset + PHRASE.voiceCount),
    };
  });
  const tempoBpm = view.getFloat64(HEADER.tempoBpm, true);
  const firstBeatMs = view.getFloat64(HEADER.firstBeatMs, true);
  if (!areInOrder(phrases) || tempoBpm <= 0 || !Number.isFinite(tempoBpm + firstBeatMs)) {
    throw new Error('This mouth track is damaged: its times make no sense');
  }

  const row = (index: number) =>
    bytes.subarray(framesOffset + index * frameCount, framesOffset + (index + 1) * frameCount);
  return {
    durationMs: whole(HEADER.durationMs),
    mouth: { visemes: row(0), openness: row(1), voiceCounts: row(2) },
    phrases,
    beat: { tempoBpm, firstBeatMs },
  };
}

function areInOrder(phrases: Phrase[]): boolean {
  return phrases.every(
    ({ startMs, endMs }, index) => startMs <= endMs && startMs >= (phrases[index - 1]?.endMs ?? 0),
  );
}
