import fc from 'fast-check';

import { midiFile, note, words } from '../../../test/support/midiFile';
import { NotUnicodeError } from '../../lyrics/decodeText';
import { textOf } from '../prompter';
import { readMidi } from './readMidi';

const fileOf = (tracks) => midiFile([[note(0, 100)], ...tracks]);
const textsOf = ({ lines }) => lines.map(({ syllables }) => textOf(syllables));
const linesOf = async (tracks, encoding) => textsOf(await readMidi(fileOf(tracks), encoding));
const later = (ticks, events) => events.map((event) => ({ ...event, tick: event.tick + ticks }));

test.each([
  ['.kar marks', 'text', '@KMIDI KARAOKE FILE|@TBoo|\\Carve |a |pump|kin|/Say |boo/ '],
  ['carriage returns', 'lyrics', 'Carve |a |pump|kin\r|Say |boo|\n'],
  ['plain text events', 'text', 'Carve |a |pump|kin\r|Say |boo'],
  ['plain text events under a title', 'text', 'My song|Carve |a |pump|kin\r|Say |boo'],
  ['hyphens and no spaces', 'lyrics', 'Carve|a|pump-|kin\r|Say|boo'],
  ['hyphens and spaces', 'lyrics', 'Carve |a |pump- |kin\r|Say |boo'],
  ['a whole line in each event', 'lyrics', 'Carve a pumpkin|Say boo'],
  ['XF marks', 'lyrics', '<Carve^|a^|pump|kin/|>Say^|boo/'],
  ['chord marks', 'lyrics', '%Am|Carve |a |%E7|pump|kin\r|[F#m7]Say |boo'],
])('words written with %s are read', async (_, type, events) => {
  expect(await linesOf([words(type, events.split('|'))])).toEqual(['Carve a pumpkin', 'Say boo']);
});

test('whole words with neither spaces nor hyphens are kept apart', async () => {
  const sung = 'Light the candle and lift the lid';

  expect(await linesOf([words('lyrics', sung.split(' '))])).toEqual([sung]);
});

test("words in Yamaha's XF chunk are read", async () => {
  const asTrack = Buffer.from(midiFile([words('lyrics', ['<Say^', 'boo/'])]));
  const body = asTrack.subarray(asTrack.indexOf('MTrk') + 4);

  const song = await readMidi(Buffer.concat([fileOf([]), Buffer.from('XFKM'), body]));

  expect(textsOf(song)).toEqual(['Say boo']);
});

test('a whole line in one event is lit word by word', async () => {
  const { lines } = await readMidi(fileOf([words('lyrics', ['Say boo', 'to you'])]));

  expect(lines[0].syllables.map(({ startMs }) => startMs)).toEqual([0, 250]);
});

test("a duet's second track sings between the first's lines", async () => {
  const first = [words('lyrics', ['Who ', 'is ', 'it? ']), later(9000, words('lyrics', ['Eek']))];
  const second = later(4000, words('lyrics', ['A ', 'ghost']));

  expect(await linesOf([first, second])).toEqual(['Who is it?', 'A ghost', 'Eek']);
});

test.each(['text', 'lyrics'])('words that a %s track repeats are shown once', async (type) => {
  const syllables = ['\\Hal', 'lo', 'ween'];
  const tracks = [words('lyrics', syllables), later(10, words(type, syllables))];

  expect(await linesOf(tracks)).toEqual(['Halloween']);
});

test("a word's own hyphen stays", async () => {
  expect(await linesOf([words('lyrics', ['Ho', 'cus-', 'po', 'cus '])])).toEqual(['Hocus-pocus']);
});

test('a slash inside a syllable is part of the words', async () => {
  expect(await linesOf([words('lyrics', ['hit ', 'and/or ', 'run'])])).toEqual(['hit and/or run']);
});

test.each([
  ['a comment', 'Hold it|Louder'],
  ['sections', 'Intro|Verse 1|Chorus|Verse 2|Chorus|Bridge|Chorus|Ending'],
  ['chords', 'Am|F|C|G|Am|F|C/E|Gsus'],
])('text events with %s are not sung', async (_, events) => {
  expect(await linesOf([words('text', events.split('|'))])).toEqual([]);
});

test("words that aren't Unicode ask for an encoding", async () => {
  await expect(linesOf([words('lyrics', ['Fr\xe8', 're'])])).rejects.toThrow(NotUnicodeError);
});

test('a Shift-JIS character that ends in the byte of a backslash breaks no line', async () => {
  expect(await linesOf([words('lyrics', ['\x83\x5c', '\x83\x89'])], 'shift_jis')).toEqual(['ソラ']);
});

test('words with no line ends are wrapped into short lines, and none is lost or split', async () => {
  const someWords = fc.array(fc.stringMatching(/^[a-z]{2,10}$/), { minLength: 1, size: 'medium' });
  await fc.assert(
    fc.asyncProperty(someWords, async (sung) => {
      const syllables = sung.flatMap((word) => [word[0], `${word.slice(1)} `]);

      const lines = await linesOf([words('lyrics', syllables)]);

      expect(lines.join(' ')).toBe(sung.join(' '));
      expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(60);
    }),
    { seed: 1031 },
  );
});
