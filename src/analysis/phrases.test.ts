import { findPhrases } from './phrases';

const span = (start, end) => ({ start, end });
const solo = () => new Float32Array(300).fill(-4);

test('a gap of 350 ms ends a phrase', () => {
  expect(findPhrases([span(0, 60), span(81, 120)], solo())).toHaveLength(2);
});

test('a shorter gap does not', () => {
  expect(findPhrases([span(0, 60), span(80, 120)], solo())).toMatchObject([span(0, 120)]);
});

test('a phrase sung mostly in harmony has several voices', () => {
  expect(findPhrases([span(0, 100)], solo().fill(3, 20, 100))[0].voiceCount).toBe(2);
});

test('one harmonized word leaves a phrase a solo', () => {
  expect(findPhrases([span(0, 100)], solo().fill(3, 85, 100))[0].voiceCount).toBe(1);
});
