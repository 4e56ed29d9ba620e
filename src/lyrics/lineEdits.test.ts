import { assignLines, moveLineStart, rewordLine } from './lineEdits';
import { readLrc } from './readLrc';

const lyricsOf = (file, shiftMs = 0) => ({ sourceName: 'a.lrc', lines: readLrc(file), shiftMs });
const TIMED = lyricsOf('[00:01]Boo <00:02>hoo<00:03>\n[00:04]Two');
const reword = (text) => rewordLine(TIMED, 1000, text).lines;

test('assigning a line assigns its translation too', () => {
  const { lines } = assignLines(lyricsOf('[00:01]v2: Pumpkin\n[00:01]Calabaza'), [1000], [3]);
  expect(lines.map((line) => line.singers)).toEqual([[3], [3]]);
});

test('a shifted line is assigned by the time at which it is now sung', () => {
  const { lines } = assignLines(lyricsOf('[00:01]One\n[00:02]Two', 1000), [2000], [3]);
  expect(lines.map((line) => line.singers)).toEqual([[3], []]);
});

test('fixing a typo keeps the word times', () => {
  expect(reword('Boo who')[0].words[1]).toEqual({ text: 'who', startMs: 2000, endMs: 3000 });
});

test('adding a word drops the word times that no longer match', () => {
  expect(reword('Boo hoo hoo')[0]).toMatchObject({ text: 'Boo hoo hoo', words: undefined });
});

test('clearing its words removes a line', () => {
  expect(reword(' ').map((line) => line.text)).toEqual(['Two']);
});

test("moving a line's start leaves the other lines where they are", () => {
  const { lines } = moveLineStart(TIMED, 1000, 100).lyrics;
  expect(lines.map((line) => line.tMs)).toEqual([1100, 4000]);
});

test.each([
  [1000, -5000, 0],
  [1000, 5000, 3900],
  [4000, -5000, 1100],
])('a line at %i ms that is moved by %i ms stops at %i ms', (startMs, byMs, stopMs) => {
  expect(moveLineStart(TIMED, startMs, byMs).startMs).toBe(stopMs);
});

test('a line that is moved into the words before it frees their times', () => {
  expect(moveLineStart(TIMED, 4000, -2500).lyrics.lines[0].words).toBeUndefined();
});
