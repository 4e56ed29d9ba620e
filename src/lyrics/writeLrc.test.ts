import fc from 'fast-check';

import { readLrc } from './readLrc';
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
  );
  const text = fc
    .string({ unit: fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 2 })) })
    // As the reader leaves words: on one line, with single spaces.
    .map((words) => words.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  const anyLines = fc
    .array(fc.record({ tMs: fc.nat(), text, singers: fc.subarray([1, 2, 3, 4, 5, 6, 7]) }), {
      minLength: 1,
    })
    .map((lines) => lines.sort((a, b) => a.tMs - b.tMs));

  fc.assert(
    fc.property(anyLines, (lines) => {
      expect(readLrc(writeLrc(lines))).toEqual(lines);
    }),
    { seed: 31, numRuns: 1000 },
  );
});
