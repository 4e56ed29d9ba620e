import fc from 'fast-check';

import { wordsOf } from './lines';
import { readLrc, readLrcCredits } from './readLrc';
import { writeLrc } from './writeLrc';

const line = (fields) => ({ tMs: 62_340, text: 'Boo', singers: [], ...fields });

test.each([
  [[], '[01:02.34]Boo\n'],
  [[2], '[01:02.34]v2: Boo\n'],
  [[1, 3], '[01:02.34]v1,3: Boo\n'],
  [[1, 2, 3, 4, 5, 6], '[01:02.34]all: Boo\n'],
])('singers %j are written as %j', (singers, file) => {
  expect(writeLrc([line({ singers })])).toBe(file);
});

test('a time between hundredths keeps its third decimal', () => {
  expect(writeLrc([line({ tMs: 5 })])).toBe('[00:00.005]Boo\n');
});

test('words that look like a singer mark come back as words', () => {
  const lines = [line({ text: 'All: together now' })];
  expect(readLrc(writeLrc(lines))).toEqual(lines);
});

test('word times are written as tags, with an end wherever a word stops short of the next', () => {
  const words = [
    { text: 'Boo', startMs: 1000, endMs: 2000 },
    { text: 'hoo', startMs: 2000, endMs: 3000 },
  ];
  expect(writeLrc([line({ tMs: 1000, text: 'Boo hoo', words })])).toBe(
    '[00:01.00]<00:01.00>Boo <00:02.00>hoo<00:03.00>\n',
  );
});

test('the title and artist come back from the file', () => {
  const credits = { title: 'Porch ][00:01]', artist: 'Gourd & Vine' };
  expect(readLrcCredits(writeLrc([line()], credits))).toEqual(credits);
});

function withWordTimes(plain) {
  const words = wordsOf(plain.text).map((text, index) => {
    const startMs = plain.tMs + index * 300;
    return { text, startMs, endMs: startMs + Math.min(300, text.length * 100) };
  });
  return words.length > 0 ? { ...plain, words } : plain;
}

test('any lines come back the same from their file', () => {
  const syntax = fc.constantFrom(
    ...'[]<>:. 01',
    '[00:01.00]',
    '<00:01>',
    '00:01',
    '[offset:9]',
    'v2:',
    'all:',
    'F:',
    '&amp;',
    '<0,300>',
  );
  const text = fc
    .string({ unit: fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 2 })) })
    // As the reader leaves words: on one line, with single spaces.
    .map((words) => words.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  const plain = fc.record({ tMs: fc.nat(), text, singers: fc.subarray([1, 2, 3, 4, 5, 6, 7]) });
  const anyLines = fc
    .array(fc.oneof(plain, plain.map(withWordTimes)), { minLength: 1 })
    .map((lines) => lines.sort((a, b) => a.tMs - b.tMs));

  fc.assert(
    fc.property(anyLines, (lines) => {
      expect(readLrc(writeLrc(lines))).toEqual(lines);
    }),
    { seed: 31, numRuns: 1000 },
  );
});
