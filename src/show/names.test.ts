import fc from 'fast-check';

import { copyName, extensionOf, fileNameOf, showName, titleOf } from './names';

const anyText = fc.string({ unit: 'binary', minLength: 10, maxLength: 80, size: 'max' });
const SEEDED = { seed: 31 };

test.each([
  ['Monster_Mash.MP3', 'Monster Mash'],
  ['Mr. Bones', 'Mr. Bones'],
  ['Spooky Vol.13', 'Spooky Vol.13'],
  ['.mp3', 'Untitled song'],
])('the file %s is titled %s', (fileName, title) => {
  expect(titleOf(fileName)).toBe(title);
});

test('any file name gives a well-formed show name of 1 to 40 characters', () => {
  const isFit = (name) => name.length >= 1 && name.length <= 40 && name.isWellFormed();

  fc.assert(
    fc.property(anyText, (fileName) => isFit(showName(titleOf(fileName)))),
    SEEDED,
  );
});

test('any file name gives an extension that is safe in a path', () => {
  const endings = fc.string({
    unit: fc.constantFrom(...'mpMP34aw/\\. é'),
    minLength: 2,
    maxLength: 4,
  });

  fc.assert(
    fc.property(endings, (ending) => /^[a-z0-9]+$/.test(extensionOf(`song.${ending}`))),
    SEEDED,
  );
});

test.each([
  ["Don't Go (Live)", "Don't Go (Live).lrc"],
  ['../AC/DC: 100%?', 'AC DC 100.lrc'],
  ['南瓜', '南瓜.lrc'],
  ['...', 'Untitled song.lrc'],
])('the song %s is shared as %s', (title, fileName) => {
  expect(fileNameOf(title, 'lrc')).toBe(fileName);
});

test('a copy of a copy takes the next number', () => {
  expect(copyName('Boo copy', ['Boo', 'Boo copy'])).toBe('Boo copy 2');
});

test('a long name makes room for the word copy', () => {
  expect(copyName('o'.repeat(40), [])).toBe(`${'o'.repeat(35)} copy`);
});
