import { findPhrases } from './phrases';

const range = (start, end) => ({ start, end });
const steady = (value) => new Float32Array(400).fill(value);
const solo = () => steady(-4);

function phrasesOf(singing, clues) {
  const plain = { several: solo(), echo: steady(0), lineStarts: steady(-5), loudness: steady(0.2) };
  return findPhrases(singing, { ...plain, ...clues });
}

const voicesIn = (clues, frames = 100) =>
  phrasesOf([range(0, frames)], clues).map(({ voiceCount }) => voiceCount);

test('a gap of 350 ms ends a phrase', () => {
  expect(phrasesOf([range(0, 60), range(81, 120)])).toHaveLength(2);
});

test('a shorter gap does not', () => {
  expect(phrasesOf([range(0, 60), range(80, 120)])).toMatchObject([range(0, 120)]);
});

test('a phrase sung mostly in harmony has several voices', () => {
  expect(voicesIn({ several: solo().fill(3, 20, 100) })).toEqual([2]);
});

test('one harmonized word leaves a phrase a solo', () => {
  expect(voicesIn({ several: solo().fill(3, 85, 100) })).toEqual([1]);
});

test('a solo line that runs into a harmonized one keeps its own count of voices', () => {
  const clues = { several: solo().fill(3, 200), lineStarts: steady(-5).fill(3, 200, 201) };
  expect(voicesIn(clues, 400)).toEqual([1, 2]);
});

test('a loud echo is not a second singer', () => {
  expect(voicesIn({ several: steady(2), echo: steady(0.5) })).toEqual([1]);
});

test('a harmony with a soft echo still has several voices', () => {
  expect(voicesIn({ several: steady(2), echo: steady(0.15) })).toEqual([2]);
});
