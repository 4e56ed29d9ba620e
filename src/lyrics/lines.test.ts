import { shiftedLines, sungLines } from './lines';
import { readLrc } from './readLrc';

const lyricsOf = (file, shiftMs = 0) => ({ sourceName: 'a.lrc', lines: readLrc(file), shiftMs });
const TRANSLATED = '[00:01]v2: Pumpkin\n[00:01]Calabaza';

test('a line lasts until the next one', () => {
  expect(sungLines(lyricsOf('[00:01]One\n[00:04]Two'))).toMatchObject([
    { startMs: 1000, endMs: 4000 },
    { startMs: 4000, endMs: Infinity },
  ]);
});

test('a translation is sung with its line, by the same singers', () => {
  expect(sungLines(lyricsOf(TRANSLATED))).toMatchObject([
    { texts: ['Pumpkin', 'Calabaza'], singers: [2] },
  ]);
});

test('a blank line that ends one part adds no singer to the next', () => {
  const lines = sungLines(lyricsOf('[00:01]M: His\n[00:04]\n[00:04]F: Hers'));
  expect(lines.map((line) => line.singers)).toEqual([[1], [2]]);
});

test('a line shifted before the song starts with it', () => {
  const lines = shiftedLines(lyricsOf('[00:01]One\n[00:04]Two', -1500));
  expect(lines.map((line) => line.tMs)).toEqual([0, 2500]);
});
