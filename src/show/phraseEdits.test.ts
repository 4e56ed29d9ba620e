import { directPhrases, editPhrase, joinPhrases, splitPhrase } from './phraseEdits';

const phrasesAt = (...spans) =>
  spans.map(([startMs, endMs]) => ({ startMs, endMs, voiceCount: 1 }));
const given = (startMs, endMs, pumpkin) => ({ startMs, endMs, singers: [pumpkin], muted: false });
const muted = (startMs, endMs) => ({ startMs, endMs, singers: [], muted: true });

const PHRASES = phrasesAt([1000, 3000]);
const GIVEN_TO_TWO = [given(1000, 3000, 2)];

test.each([1100, 1800, 2900])('a split at %i ms makes two phrases with the same singers', (tMs) => {
  expect(directPhrases(PHRASES, splitPhrase(PHRASES, GIVEN_TO_TWO, tMs))).toMatchObject([
    { startMs: 1000, endMs: tMs, singers: [2], splitOff: false },
    { startMs: tMs, endMs: 3000, singers: [2], splitOff: true },
  ]);
});

test.each([500, 1000, 1050, 2950, 3500])('there is nothing to split at %i ms', (tMs) => {
  expect(splitPhrase(PHRASES, [], tMs)).toBeNull();
});

test('joining takes a split back', () => {
  const halves = splitPhrase(PHRASES, GIVEN_TO_TWO, 1800);
  expect(joinPhrases(halves, ...halves)).toEqual(GIVEN_TO_TWO);
});

test.each([967, 1000, 1300])('a new edit from %i ms replaces the old one', (startMs) => {
  expect(editPhrase(GIVEN_TO_TWO, muted(startMs, 3000))).toEqual([muted(startMs, 3000)]);
});

test('an edit to one phrase of several that an old edit covers leaves the others', () => {
  expect(editPhrase(GIVEN_TO_TWO, muted(1000, 2000))).toEqual([
    muted(1000, 2000),
    given(2000, 3000, 2),
  ]);
});

describe('after a new analysis', () => {
  test('an edit where there is no singing is ignored', () => {
    expect(directPhrases(PHRASES, [muted(5000, 6000)])).toEqual(directPhrases(PHRASES, []));
  });

  test.each([700, 1300])('a phrase that now starts at %i ms keeps its singers', (startMs) => {
    expect(directPhrases(phrasesAt([startMs, 3200]), GIVEN_TO_TWO)).toMatchObject([
      given(startMs, 3200, 2),
    ]);
  });

  test('a muted phrase that is now two lines is muted in both', () => {
    const lines = phrasesAt([1000, 2000], [2000, 3000]);
    expect(directPhrases(lines, [muted(1000, 3000)])).toMatchObject([
      muted(1000, 2000),
      muted(2000, 3000),
    ]);
  });

  test('two phrases that are now one keep their own singers', () => {
    const edits = [given(1000, 3000, 2), given(3400, 5000, 3)];
    expect(directPhrases(phrasesAt([1000, 5000]), edits)).toMatchObject([
      given(1000, 3400, 2),
      given(3400, 5000, 3),
    ]);
  });

  test('a split that the analysis now makes itself leaves no sliver', () => {
    const edits = [given(1000, 1800, 2), given(1800, 3000, 3)];
    const lines = phrasesAt([1000, 1950], [1950, 3000]);
    expect(directPhrases(lines, edits)).toMatchObject([given(1000, 1950, 2), given(1950, 3000, 3)]);
  });
});
