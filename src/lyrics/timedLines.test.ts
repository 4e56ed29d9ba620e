import { timedLines } from './timedLines';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';

/** Sung from 1 to 3 s, 4 to 6 s and 7 to 9 s. */
const analysis = madeUpAnalysis(9000);

const lyricsOf = (lines, shiftMs = 0) => ({
  sourceName: 'a.lrc',
  lines: lines.map((line) => ({ singers: [], ...line })),
  shiftMs,
});
const BOO = { tMs: 1000, text: 'Boo', words: [{ text: 'Boo', startMs: 1200, endMs: 1500 }] };

test('words without times are spread over the singing, around its breaths', () => {
  const lyrics = lyricsOf([
    { tMs: 500, text: 'Boo hoo' },
    { tMs: 6500, text: '' },
  ]);
  expect(timedLines(lyrics, analysis)[0].words).toEqual([
    { text: 'Boo', startMs: 1000, endMs: 3000 },
    { text: 'hoo', startMs: 4000, endMs: 6000 },
  ]);
});

test('with no analysis, words are spread until the next line', () => {
  const lyrics = lyricsOf([
    { tMs: 1000, text: 'Boo hoo' },
    { tMs: 2000, text: 'Boo' },
  ]);
  expect(timedLines(lyrics)[0].words.map((word) => word.startMs)).toEqual([1000, 1500]);
});

test('a line ends with its last word', () => {
  expect(timedLines(lyricsOf([BOO]), analysis)).toMatchObject([{ startMs: 1000, endMs: 1500 }]);
});

test('a word that is still held ends where the next line starts', () => {
  const lyrics = lyricsOf([BOO, { tMs: 1400, text: 'Hoo' }]);
  expect(timedLines(lyrics, analysis)[0].words[0].endMs).toBe(1400);
});

test('word times move with the shift', () => {
  expect(timedLines(lyricsOf([BOO], 300), analysis)[0].words).toEqual([
    { text: 'Boo', startMs: 1500, endMs: 1800 },
  ]);
});

test('translations and blank lines are left out', () => {
  const lyrics = lyricsOf([BOO, { tMs: 1000, text: 'Bu' }, { tMs: 3000, text: '' }]);
  expect(timedLines(lyrics, analysis).map((line) => line.text)).toEqual(['Boo']);
});
