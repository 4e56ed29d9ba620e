import { buildMouthTrack } from './mouthTrack';
import { FULLY_OPEN, VISEMES } from './types';

const OH = VISEMES.indexOf('oh');

/** Sings "oh" at these levels, and then is silent. */
function track(levels, silentFrames = 10) {
  const sung = { start: 0, end: levels.length };
  return buildMouthTrack({
    shapes: new Uint8Array(levels.length + silentFrames).fill(OH),
    loudness: Float32Array.from([...levels, ...Array(silentFrames).fill(0.001)]),
    singing: [sung],
    phrases: [{ ...sung, voiceCount: 2 }],
  });
}

const held = (level) => Array(50).fill(level);

test('a sung frame shows its shape and the voices of its phrase', () => {
  const { visemes, voiceCounts } = track(held(0.2));
  expect([visemes[0], voiceCounts[0]]).toEqual([OH, 2]);
});

test('outside the singing the mouth is shut, whatever leaks into the stem', () => {
  const { visemes, openness, voiceCounts } = track(held(0.01));
  expect([visemes[55], openness[55], voiceCounts[55]]).toEqual([0, 0, 0]);
});

test('half the full voice opens the mouth halfway', () => {
  expect(track([0.1, ...held(0.2)]).openness[0] / FULLY_OPEN).toBeCloseTo(0.5);
});

test('a shout opens the mouth no more than fully', () => {
  expect(track([0.9, ...held(0.2)]).openness[0]).toBe(FULLY_OPEN);
});

test('a quiet consonant inside a word is not taken for rest', () => {
  expect(track([0.0001, ...held(0.2)]).openness[0] / FULLY_OPEN).toBeGreaterThanOrEqual(0.05);
});

test('a very quiet recording opens the mouth as wide as a loud one', () => {
  expect(track(held(0.001)).openness[0]).toBe(FULLY_OPEN);
});

test('one line in a long instrumental keeps its dynamics', () => {
  expect(track([0.1, ...held(0.2)], 5000).openness[0] / FULLY_OPEN).toBeCloseTo(0.5);
});
