import { decodeText, ENCODINGS, NotUnicodeError, sampleText } from './decodeText';

const WORDS = 'Café 🎃';
const WESTERN = Buffer.from('[00:01]Un café noir\n[00:02]Deux', 'latin1');
// "ソーラン", whose second bytes include those of a backslash and a bracket.
const JAPANESE = Buffer.from('835c815b83898393', 'hex');

test.each([
  ['UTF-8', Buffer.from(WORDS)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${WORDS}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${WORDS}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${WORDS}`, 'utf16le').swap16()],
])('%s is read without asking', (_, bytes) => {
  expect(decodeText(bytes)).toBe(WORDS);
});

test("text that isn't Unicode is not guessed at", () => {
  expect(() => decodeText(WESTERN)).toThrow(NotUnicodeError);
});

test('text is read in the encoding that the user chose', () => {
  expect(decodeText(JAPANESE, 'shift_jis')).toBe('ソーラン');
});

test.each(ENCODINGS)('$label is an encoding that the decoder knows', ({ label }) => {
  expect(decodeText(WESTERN, label)).not.toBe('');
});

test('a sample runs from the first word with an accent to the end of its line', () => {
  expect(sampleText(WESTERN, 'windows-1252')).toBe('café noir');
});

test('a sample ends on a whole character', () => {
  const long = Buffer.concat([JAPANESE, Buffer.from(' '), ...Array(20).fill(JAPANESE)]);
  expect(sampleText(long, 'shift_jis')).toMatch(/^[ソーラン ]+$/);
});
