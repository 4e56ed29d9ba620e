import { directPhrases, editPhrase, joinPhrase, splitPhrase } from './phraseEdits';

const PHRASES = [{ startMs: 1000, endMs: 3000, voiceCount: 1 }];
const GIVEN_TO_TWO = [{ startMs: 1000, singers: [2], muted: false }];

test('a split makes two phrases that keep the singers of the whole', () => {
  expect(directPhrases(PHRASES, splitPhrase(PHRASES, GIVEN_TO_TWO, 1800))).toMatchObject([
    { startMs: 1000, endMs: 1800, singers: [2], splitOff: false },
    { startMs: 1800, endMs: 3000, singers: [2], splitOff: true },
  ]);
});

test.each([500, 1000, 1050, 2950, 3500])('there is nothing to split at %i ms', (tMs) => {
  expect(splitPhrase(PHRASES, [], tMs)).toBeNull();
});

test('joining takes a split back', () => {
  expect(joinPhrase(splitPhrase(PHRASES, GIVEN_TO_TWO, 1800), 1800)).toEqual(GIVEN_TO_TWO);
});

test("a phrase's new edit replaces its old one", () => {
  const muted = { startMs: 1000, singers: [], muted: true };
  expect(editPhrase(GIVEN_TO_TWO, muted)).toEqual([muted]);
});

test('an edit where a new analysis finds no singing is ignored', () => {
  const stale = [{ startMs: 5000, singers: [2], muted: true }];
  expect(directPhrases(PHRASES, stale)).toEqual(directPhrases(PHRASES, []));
});

describe.each([967, 1033])('when a new analysis moves a phrase from 1000 to %i ms', (startMs) => {
  test('it keeps its singers', () => {
    const moved = [{ startMs, endMs: 3000, voiceCount: 1 }];
    expect(directPhrases(moved, GIVEN_TO_TWO)).toMatchObject([{ startMs, singers: [2] }]);
  });

  test('its new edit replaces the old one', () => {
    const muted = { startMs, singers: [], muted: true };
    expect(editPhrase(GIVEN_TO_TWO, muted)).toEqual([muted]);
  });
});
