import fc from 'fast-check';

import { decodeAnalysis, encodeAnalysis } from './trackFile';

const analysis = {
  durationMs: 67,
  mouth: {
    visemes: Uint8Array.of(0, 1, 7, 0),
    openness: Uint8Array.of(0, 255, 40, 0),
    voiceCounts: Uint8Array.of(0, 1, 2, 0),
  },
  phrases: [{ startMs: 17, endMs: 50, voiceCount: 2 }],
  beat: { tempoBpm: 117.3, firstBeatMs: 240 },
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
  bytes[4] = 2;
  expect(() => decodeAnalysis(bytes)).toThrow('format version 2');
});

test('a track whose phrase ends before it starts is refused', () => {
  const phrases = [{ startMs: 50, endMs: 17, voiceCount: 1 }];
  expect(() => decodeAnalysis(encodeAnalysis({ ...analysis, phrases }))).toThrow('damaged');
});

test('a track without a tempo is refused', () => {
  const beat = { tempoBpm: NaN, firstBeatMs: 0 };
  expect(() => decodeAnalysis(encodeAnalysis({ ...analysis, beat }))).toThrow('damaged');
});
