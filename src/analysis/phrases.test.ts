import { findPhrases } from './phrases';

const span = (start, end) => ({ start, end });
const solo = () => new Float32Array(300).fill(-4);
const echo = (gain) => new Float32Array(300).fill(gain);

test('a gap of 350 ms ends a phrase', () => {
  expect(findPhrases([span(0, 60), span(81, 120)], solo(), echo(0))).toHaveLength(2);
});

test('a shorter gap does not', () => {
  expect(findPhrases([span(0, 60), span(80, 120)], solo(), echo(0))).toMatchObject([span(0, 120)]);
});

test('a phrase sung mostly in harmony has several voices', () => {
  expect(findPhrases([span(0, 100)], solo().fill(3, 20, 100), echo(0))[0].voiceCount).toBe(2);
});

test('one harmonized word leaves a phrase a solo', () => {
  expect(findPhrases([span(0, 100)], solo().fill(3, 85, 100), echo(0))[0].voiceCount).toBe(1);
});

test('a loud echo is not a second singer', () => {
  expect(findPhrases([span(0, 100)], solo().fill(2), echo(0.5))[0].voiceCount).toBe(1);
});

test('a harmony with a soft echo still has several voices', () => {
  expect(findPhrases([span(0, 100)], solo().fill(2), echo(0.15))[0].voiceCount).toBe(2);
});
