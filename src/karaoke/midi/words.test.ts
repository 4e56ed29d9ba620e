import fc from 'fast-check';

import { midiFile, note, words } from '../../../test/support/midiFile';
import { NotUnicodeError } from '../../lyrics/decodeText';
import { textOf } from '../prompter';
import { readMidi } from './readMidi';

function linesOf(tracks, encoding) {
  const { lines } = readMidi(midiFile([[note(0, 100)], ...tracks]), encoding);
  return lines.map(({ syllables }) => textOf(syllables));
}

test("a .kar file's headers and break marks are hidden", () => {
  const kar = words('text', ['@KMIDI KARAOKE FILE', '@TBoo', '\\Trick ', 'or', '/treat./ ']);

  expect(linesOf([kar])).toEqual(['Trick or', 'treat.']);
});

test('lyric events break lines at carriage returns and line feeds', () => {
  const lyrics = words('lyrics', ['Pump', 'kin\r', 'pie', '\n', 'night']);

  expect(linesOf([lyrics])).toEqual(['Pumpkin', 'pie', 'night']);
});

test('a slash inside a syllable is part of the words', () => {
  expect(linesOf([words('lyrics', ['trick ', 'and/or ', 'treat'])])).toEqual([
    'trick and/or treat',
  ]);
});

test('comments in text events are not sung', () => {
  expect(linesOf([words('text', ['Verse 1', 'Chorus'])])).toEqual([]);
});

test('words stored both as text and as lyrics are shown once', () => {
  const syllables = ['\\Hal', 'lo', 'ween'];

  expect(linesOf([words('text', syllables), words('lyrics', syllables)])).toEqual(['Halloween']);
});

test("words that aren't Unicode ask for an encoding", () => {
  expect(() => linesOf([words('lyrics', ['Fr\xe8', 're'])])).toThrow(NotUnicodeError);
});

test('a Shift-JIS character that ends in the byte of a backslash breaks no line', () => {
  expect(linesOf([words('lyrics', ['\x83\x5c', '\x83\x89'])], 'shift_jis')).toEqual(['ソラ']);
});

test('words with no line ends are wrapped into short lines, and none is lost or split', () => {
  const someWords = fc.array(fc.stringMatching(/^[a-z]{2,10}$/), { minLength: 1, size: 'medium' });
  fc.assert(
    fc.property(someWords, (sung) => {
      const syllables = sung.flatMap((word) => [word[0], `${word.slice(1)} `]);

      const lines = linesOf([words('lyrics', syllables)]);

      expect(lines.join(' ')).toBe(sung.join(' '));
      expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(60);
    }),
    { seed: 1031 },
  );
});
