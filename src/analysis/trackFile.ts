import { latin1toString } from '@exodus/bytes/single-byte.js';
import { z } from 'zod';

import { decodeFormat1 } from './trackFormat1';
import type { Analysis } from './types';

/**
 * A track file is this header of little-endian 32-bit fields, an index in JSON, and then the byte
 * tracks one after another. Everything is found by its name, so a later track needs no new format:
 * give it a default where it is read, for the songs that were stored without it.
 */
const HEADER = { magic: 0, format: 4, modelVersion: 8, indexBytes: 12 };
const HEADER_BYTES = 16;

/** "SPVT" in ASCII. */
const MAGIC = 0x54565053;
const FORMAT = 2;

const indexSchema = z.object({
  durationMs: z.number(),
  loudnessLufs: z.number().nullable(),
  phrases: z.array(z.object({ startMs: z.number(), endMs: z.number(), voiceCount: z.number() })),
  beatsMs: z.array(z.number()),
  byteTracks: z.array(z.object({ name: z.string(), length: z.int().nonnegative() })),
});

export function encodeAnalysis(analysis: Analysis): Uint8Array {
  const { modelVersion, durationMs, loudnessLufs, phrases, beatsMs } = analysis;
  const { mouth, phones, intensity } = analysis;
  const tracks = Object.entries({ ...mouth, phones, intensity });
  const byteTracks = tracks.map(([name, { length }]) => ({ name, length }));
  const index = new TextEncoder().encode(
    JSON.stringify({ durationMs, loudnessLufs, phrases, beatsMs, byteTracks }),
  );

  const parts = [index, ...tracks.map(([, track]) => track)];
  const bytes = new Uint8Array(parts.reduce((sum, { length }) => sum + length, HEADER_BYTES));
  const view = new DataView(bytes.buffer);
  view.setUint32(HEADER.magic, MAGIC, true);
  view.setUint32(HEADER.format, FORMAT, true);
  view.setUint32(HEADER.modelVersion, modelVersion, true);
  view.setUint32(HEADER.indexBytes, index.length, true);
  let offset = HEADER_BYTES;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Throws if the bytes are damaged or in a later format. The result shares their memory. */
export function decodeAnalysis(bytes: Uint8Array): Analysis {
  const { format } = decodeHeader(bytes);
  try {
    const analysis = format === 1 ? decodeFormat1(bytes) : decodeNamedTracks(bytes);
    if (!hasTimesInOrder(analysis)) throw new Error('Its times are out of order');
    return analysis;
  } catch (cause) {
    throw new Error('This mouth track is damaged', { cause });
  }
}

function decodeHeader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const field = (name: keyof typeof HEADER) => view.getUint32(HEADER[name], true);
  if (bytes.length < HEADER_BYTES || field('magic') !== MAGIC) {
    throw new Error('This is not a mouth track');
  }
  const format = field('format');
  if (format > FORMAT) throw new Error(`This mouth track has the later format version ${format}`);
  return { format, modelVersion: field('modelVersion'), indexBytes: field('indexBytes') };
}

function decodeNamedTracks(bytes: Uint8Array): Analysis {
  const { modelVersion, indexBytes } = decodeHeader(bytes);
  let offset = HEADER_BYTES + indexBytes;
  const index: unknown = JSON.parse(latin1toString(bytes.subarray(HEADER_BYTES, offset)));
  const { byteTracks, ...values } = indexSchema.parse(index);

  const tracks = new Map<string, Uint8Array>();
  for (const { name, length } of byteTracks) {
    tracks.set(name, bytes.subarray(offset, offset + length));
    offset += length;
  }
  if (offset !== bytes.length) throw new Error('Its length is wrong');

  const track = (name: string) => {
    const found = tracks.get(name);
    if (!found) throw new Error(`It has no ${name}`);
    return found;
  };
  return {
    ...values,
    modelVersion,
    mouth: {
      visemes: track('visemes'),
      openness: track('openness'),
      voiceCounts: track('voiceCounts'),
    },
    phones: track('phones'),
    intensity: track('intensity'),
  };
}

function hasTimesInOrder({ phrases, beatsMs }: Analysis): boolean {
  const phrasesFollow = phrases.every(
    ({ startMs, endMs }, index) => startMs <= endMs && startMs >= (phrases[index - 1]?.endMs ?? 0),
  );
  return phrasesFollow && beatsMs.every((tMs, index) => tMs > (beatsMs[index - 1] ?? -1));
}
