import { assignLines } from './lineEdits';
import { readLrc } from './readLrc';
import { replaceLyrics } from './replaceLyrics';

const lyricsOf = (file, shiftMs = 0) => ({ sourceName: 'a.lrc', lines: readLrc(file), shiftMs });
const singersAfter = (old, file) =>
  replaceLyrics(old, lyricsOf(file)).lines.map((line) => line.singers);

const FILE = '[00:01]Light the candel\n[00:04]v1: Boo\n[00:07]Boo';

test('a line whose typo was fixed keeps its singers', () => {
  const old = assignLines(lyricsOf(FILE), [1000], [3]);
  expect(singersAfter(old, '[00:01.2]Light the candle')).toEqual([[3]]);
});

test('lines with the same words keep their own singers, wherever they now start', () => {
  const old = assignLines(lyricsOf(FILE), [7000], [3]);
  expect(singersAfter(old, '[00:20]Boo!\n[00:30]boo')).toEqual([[1], [3]]);
});

test('a new line follows the sharing mode', () => {
  expect(singersAfter(lyricsOf(FILE), '[00:04.5]Trick or treat')).toEqual([[]]);
});

test("the user's choice outranks a mark that the file had all along", () => {
  expect(singersAfter(assignLines(lyricsOf(FILE), [4000], [3]), FILE)[1]).toEqual([3]);
});

test("a mark that was changed in the file outranks the user's earlier choice", () => {
  const old = assignLines(lyricsOf(FILE), [4000], [3]);
  expect(singersAfter(old, FILE.replace('v1', 'v2'))[1]).toEqual([2]);
});

test('a file with the same stamps keeps the shift', () => {
  expect(replaceLyrics(lyricsOf(FILE, 500), lyricsOf(FILE)).shiftMs).toBe(500);
});

test('a file that has the shift in its stamps is not shifted twice', () => {
  expect(replaceLyrics(lyricsOf('[00:01]Boo', 500), lyricsOf('[00:01.5]Boo')).shiftMs).toBe(0);
});
