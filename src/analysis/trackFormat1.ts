import { steadyBeats } from './beatTimes';
import { neutralIntensity } from './intensity';
import { type Analysis, FRAME_RATE_HZ } from './types';

/** Little-endian: this header, three 32-bit fields a phrase, then the mouth's three byte arrays. */
const HEADER = { durationMs: 8, frameCount: 12, phraseCount: 16, tempoBpm: 20, firstBeatMs: 28 };
const HEADER_BYTES = 36;
const PHRASE = { startMs: 0, endMs: 4, voiceCount: 8 };
const PHRASE_BYTES = 12;
const BYTES_PER_FRAME = 3;

/** Far above any tempo that was stored, so that a damaged one can't ask for millions of beats. */
const IMPOSSIBLE_BPM = 1000;

/** Reads a track file of format 1, whose one fixed tempo becomes beat times. */
export function decodeFormat1(bytes: Uint8Array): Analysis {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const whole = (offset: number) => view.getUint32(offset, true);

  const durationMs = whole(HEADER.durationMs);
  const frameCount = whole(HEADER.frameCount);
  const phraseCount = whole(HEADER.phraseCount);
  const framesOffset = HEADER_BYTES + phraseCount * PHRASE_BYTES;
  const isWhole = bytes.length === framesOffset + frameCount * BYTES_PER_FRAME;
  if (!isWhole || frameCount < Math.floor((durationMs * FRAME_RATE_HZ) / 1000)) {
    throw new Error('Its length is wrong');
  }

  const tempoBpm = view.getFloat64(HEADER.tempoBpm, true);
  const firstBeatMs = view.getFloat64(HEADER.firstBeatMs, true);
  const hasBeat = tempoBpm > 0 && tempoBpm < IMPOSSIBLE_BPM && firstBeatMs >= 0;
  if (!hasBeat) throw new Error('Its beat makes no sense');

  const phrases = Array.from({ length: phraseCount }, (_, index) => {
    const offset = HEADER_BYTES + index * PHRASE_BYTES;
    return {
      startMs: whole(offset + PHRASE.startMs),
      endMs: whole(offset + PHRASE.endMs),
      voiceCount: whole(offset + PHRASE.voiceCount),
    };
  });
  const row = (index: number) =>
    bytes.subarray(framesOffset + index * frameCount, framesOffset + (index + 1) * frameCount);
  return {
    modelVersion: 1,
    durationMs,
    mouth: { visemes: row(0), openness: row(1), voiceCounts: row(2) },
    phrases,
    phones: new Uint8Array(0),
    beatsMs: steadyBeats({ tempoBpm, firstBeatMs }, durationMs),
    intensity: neutralIntensity(durationMs),
    loudnessLufs: null,
  };
}
