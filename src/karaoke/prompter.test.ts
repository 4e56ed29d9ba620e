import { lyricLineOf, promptLinesOf, promptsOf } from './prompter';

/** A syllable every half second. */
const line = (startMs, ...texts) => ({
  startMs,
  endMs: startMs + 500 * texts.length,
  syllables: texts.map((text, index) => ({ startMs: startMs + 500 * index, text })),
});

const LINES = [
  line(5000, 'Pump', 'kin'),
  line(7000, 'pie'),
  line(20_000, 'for'),
  line(21_000, 'me'),
];

const promptAt = (tMs, lines = LINES) => promptsOf(lines).findLast(({ startMs }) => startMs <= tMs);

test('the first two lines wait unlit before the song', () => {
  expect(promptAt(0)).toMatchObject({ sung: '', unsung: 'Pumpkin', next: 'pie', countIn: 0 });
});

test('a syllable lights up as it is due, above the next line', () => {
  expect(promptAt(5000)).toMatchObject({ sung: 'Pump', unsung: 'kin', next: 'pie' });
});

test('in a break, the coming line waits unlit', () => {
  expect(promptAt(8000)).toMatchObject({ sung: '', unsung: 'for', next: 'me' });
});

test.each([
  ['at the start', 5000],
  ['after a break', 20_000],
])('the singer is counted in %s', (_, dueMs) => {
  const counts = [4, 3, 2, 1, 0].map((seconds) => promptAt(dueMs - seconds * 1000).countIn);

  expect(counts).toEqual([0, 3, 2, 1, 0]);
});

test('a breath gets no count-in', () => {
  expect(promptAt(6500).countIn).toBe(0);
});

test('lyrics without word times still light up word by word', () => {
  const lines = ['Boo hoo', 'You'].map((text, index) => ({ tMs: index * 1000, text, singers: [] }));

  const prompt = promptAt(0, promptLinesOf({ lines, shiftMs: 0 }));

  expect(prompt).toMatchObject({ sung: 'Boo', unsung: ' hoo', next: 'You' });
});

test("a show gets a MIDI file's syllables as timed words", () => {
  expect(lyricLineOf(line(1000, 'Pump', 'kin ', 'pie')).words).toEqual([
    { text: 'Pumpkin', startMs: 1000, endMs: 2000 },
    { text: 'pie', startMs: 2000, endMs: 2500 },
  ]);
});
