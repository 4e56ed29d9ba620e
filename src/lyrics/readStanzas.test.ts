import { readStanzas } from './readStanzas';

const read = (text) => readStanzas(text).map((lines) => lines.map((line) => line.text));

test('a blank row starts a stanza', () => {
  expect(read('One\nTwo\n\n\nThree')).toEqual([['One', 'Two'], ['Three']]);
});

test('a blank row after every line is only spacing', () => {
  expect(read('One\n\nTwo\n\n\n\nThree')).toEqual([['One', 'Two'], ['Three']]);
});

test.each([
  '[Chorus]',
  '[Verse 2: The Gourds]',
  'Verse 1:',
  'CHORUS',
  '(Bridge)',
  '**Pre-Chorus**',
  '2nd verse',
  '[Evil laughter]',
  '-----',
  'Words and music by The Gourds',
  '12Embed',
])('the row %s is not sung', (row) => {
  expect(read(`${row}\nBoo`)).toEqual([['Boo']]);
});

test.each(['Bridge over the creek', 'A chorus of frogs', '(ooh, ooh)', 'My 4x4', 'Repeat it'])(
  'the row %s is sung',
  (row) => {
    expect(read(row)).toEqual([[row]]);
  },
);

test('words on the same row as their heading are sung', () => {
  expect(read('Verse 1: Light the candle')).toEqual([['Light the candle']]);
});

test.each(['(x2)', '[2x]', 'x2', '×2', '(repeat)'])('a line marked %s is sung twice', (mark) => {
  expect(read(`Boo ${mark}`)).toEqual([['Boo', 'Boo']]);
});

test.each(['[Chorus x2]\nBoo\nHoo', 'Chorus: (x2)\nBoo\nHoo', 'Boo\nHoo\n(x2)', 'Boo\nHoo\n[x2]'])(
  'the stanza %j is sung twice',
  (text) => {
    expect(read(text)).toEqual(Array(2).fill(['Boo', 'Hoo']));
  },
);

test.each(['[Chorus]', '(Repeat chorus)'])('%s alone stands for the chorus above', (heading) => {
  expect(read(`[Chorus]\nBoo\n\nVerse 2\nHoo\n\n${heading}`)).toEqual([['Boo'], ['Hoo'], ['Boo']]);
});

test('a chorus that is written out again below its heading is not doubled', () => {
  expect(read('[Chorus]\n\nBoo\nHoo\n\n[Chorus]\n\nBoo\nHoo')).toHaveLength(2);
});

test('singers are marked as in an .lrc file', () => {
  expect(readStanzas('v2: Boo')).toEqual([[{ text: 'Boo', singers: [2] }]]);
});

test('headings alone are refused', () => {
  expect(() => read('[Chorus]')).toThrow('no words');
});

test('repeat marks cannot make more words than a song holds', () => {
  expect(() => read('Boo (x99)\n(x99)')).toThrow('more words than a song can hold');
});
