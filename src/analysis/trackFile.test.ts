import { join } from 'node:path';

import fc from 'fast-check';

import { decodeAnalysis, encodeAnalysis } from './trackFile';
import { NEUTRAL_INTENSITY } from './types';
import { createNodeFiles } from '../../tools/node/files';

const analysis = {
  modelVersion: 7,
  durationMs: 67,
  mouth: {
    visemes: Uint8Array.of(0, 1, 7, 0),
    openness: Uint8Array.of(0, 255, 40, 0),
    voiceCounts: Uint8Array.of(0, 1, 2, 0),
  },
  phrases: [{ startMs: 17, endMs: 50, voiceCount: 2 }],
  phones: Uint8Array.of(3, 1, 4),
  beatsMs: [10, 60],
  intensity: Uint8Array.of(200),
  loudnessLufs: -11.5,
};

test('an analysis comes back as it was saved', () => {
  expect(decodeAnalysis(encodeAnalysis(analysis))).toEqual(analysis);
});

test('a track cut short anywhere is refused', () => {
  const bytes = encodeAnalysis(analysis);
  const isRefused = (length) => {
    expect(() => decodeAnalysis(bytes.slice(0, length))).toThrow(/mouth track/);
  };
  fc.assert(fc.property(fc.nat(bytes.length - 1), isRefused), { seed: 1 });
});

test('a file of another kind is refused', () => {
  expect(() => decodeAnalysis(new Uint8Array(100))).toThrow('not a mouth track');
});

test('a track in a later format is refused', () => {
  const bytes = encodeAnalysis(analysis);
  bytes[4] = 3;
  expect(() => decodeAnalysis(bytes)).toThrow('format version 3');
});

test('a track whose phrase ends before it starts is refused', () => {
  const phrases = [{ startMs: 50, endMs: 17, voiceCount: 1 }];
  expect(() => decodeAnalysis(encodeAnalysis({ ...analysis, phrases }))).toThrow('damaged');
});

test('a track whose beats are out of order is refused', () => {
  const beatsMs = [60, 10];
  expect(() => decodeAnalysis(encodeAnalysis({ ...analysis, beatsMs }))).toThrow('damaged');
});

test('a track that a later version adds is passed over', () => {
  const mouth = { tongue: Uint8Array.of(9, 9), ...analysis.mouth };
  expect(decodeAnalysis(encodeAnalysis({ ...analysis, mouth }))).toEqual(analysis);
});

describe('a file of format 1', () => {
  const files = createNodeFiles(join(__dirname, '../../test/fixtures/library-format-1/files'));
  const path = 'songs/8152863f-d893-4ea2-9968-1dba760722ae/mouths.track';
  const open = async () => decodeAnalysis(await files.read(path));

  test('was made by model 1', async () => {
    expect((await open()).modelVersion).toBe(1);
  });

  test('has beats at its fixed tempo', async () => {
    expect((await open()).beatsMs).toEqual([0, 667]);
  });

  test('has a neutral intensity throughout', async () => {
    expect(new Set((await open()).intensity)).toEqual(new Set([NEUTRAL_INTENSITY]));
  });
});
