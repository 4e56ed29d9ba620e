import fc from 'fast-check';

import { LyricsError } from './LyricsError';
import { readLrc } from './readLrc';

const timesOf = (file) => readLrc(file).map((line) => line.tMs);
const textsOf = (file) => readLrc(file).map((line) => line.text);
const singersOf = (file) => readLrc(file).map((line) => line.singers);

describe('timestamps', () => {
  test.each([
    ['[01:02.34]', 62_340],
    ['[01:02.3]', 62_300],
    ['[01:02.345]', 62_345],
    ['[01:02.345678]', 62_346],
    ['[01:02]', 62_000],
    ['[1:2]', 62_000],
    ['[01:02,34]', 62_340],
    ['[01:02:34]', 62_340],
    ['[ 01:02.34 ]', 62_340],
    ['[01:02.34-1]', 62_340],
    ['[62.34]', 62_340],
    ['[00:62.34]', 62_340],
    ['[75:00.00]', 4_500_000],
    ['[01:00:02.34]', 3_602_340],
  ])('%s is %i ms', (stamp, tMs) => {
    expect(readLrc(`${stamp}Boo`)).toEqual([{ tMs, text: 'Boo', singers: [] }]);
  });

  test('a line with several stamps is sung at each of them', () => {
    expect(textsOf('[00:01][00:03] [00:04]Chorus\n[00:02]Verse')).toEqual([
      'Chorus',
      'Verse',
      'Chorus',
      'Chorus',
    ]);
  });

  test('lines at equal stamps keep the order of the file', () => {
    expect(textsOf('[00:02]Pumpkin\n[00:01]First\n[00:02]Calabaza')).toEqual([
      'First',
      'Pumpkin',
      'Calabaza',
    ]);
  });

  test('a stamp after the words ends their line', () => {
    expect(readLrc('[00:01]Boo[00:02]')).toMatchObject([{ tMs: 1000, endMs: 2000, text: 'Boo' }]);
  });

  test('a stamp that follows a tag on its row still counts', () => {
    expect(timesOf('[ti:Porch][00:01]Boo')).toEqual([1000]);
  });
});

describe('offset', () => {
  test.each([
    ['[offset:250]', 750],
    ['[offset:+250]', 750],
    ['[oFfSeT: -250 ]', 1250],
    ['[offset:5000]', 0],
    ['[offset:]', 1000],
  ])('%s moves a line at one second to %i ms', (tag, tMs) => {
    expect(timesOf(`${tag}\n[00:01.00]Boo`)).toEqual([tMs]);
  });

  test('an offset at the end of the file moves the lines above it', () => {
    expect(timesOf('[00:01.00]Boo\n[offset:100]')).toEqual([900]);
  });
});

describe('words', () => {
  test('word tags are not shown', () => {
    expect(textsOf('[00:01]<00:01.00> Light <00:01.50> the <00:02.00>can<00:02.20>dle')).toEqual([
      'Light the candle',
    ]);
  });

  test('brackets that hold no time are kept', () => {
    expect(textsOf('[00:01][Chorus] I <3 you [2x]')).toEqual(['[Chorus] I <3 you [2x]']);
  });

  test('hard spaces, tabs and padding read as plain spaces', () => {
    expect(textsOf('[00:01]\tLight\u00a0the  candle\0\0')).toEqual(['Light the candle']);
  });

  test('a direction mark before the stamp hides no line', () => {
    expect(textsOf('\u200f[00:01]דלעת')).toEqual(['דלעת']);
  });

  test('HTML entities are read as their characters', () => {
    expect(textsOf('[00:01]Don&apos;t &amp; won&#39;t')).toEqual(["Don't & won't"]);
  });

  test('words on the row under their stamp are its words', () => {
    expect(textsOf('[00:01]\nOne\n[00:03]\nTwo')).toEqual(['One', 'Two']);
  });

  test('a heading or a footer under a closing stamp is not sung', () => {
    const file = '[00:01]One\n[00:02]\nChorus:\n[00:03]Two\n[00:04]\nTimed by me';
    expect(textsOf(file)).toEqual(['One', '', 'Two', '']);
  });

  test('a second listing of the lines, in braces, is skipped', () => {
    expect(textsOf('[00:01.00]Boo\n{00:01.00}Boo')).toEqual(['Boo']);
  });

  test('a timed line with no words is kept', () => {
    expect(textsOf('[00:01]Boo\n[00:02]')).toEqual(['Boo', '']);
  });

  test.each(['\n', '\r\n', '\r', '\u2028'])('%j ends a line', (lineEnd) => {
    expect(textsOf(`[00:01]One${lineEnd}[00:02]Two${lineEnd}`)).toEqual(['One', 'Two']);
  });

  test.each([
    'Porch Song',
    '[ar:The Gourds]',
    '[ti:Porch Song [Live]]',
    '[length:03:25]',
    '[al:21]',
    '[Chorus]',
    '[2x]',
    '[1. Verse]',
    '[00:-1.00]Words by nobody',
    '[bg:[00:05.000]v2: <00:05.000>(ooh)<00:05.500>]',
    '2026-10-31',
    '3:15 in the morning',
  ])('the untimed row %s is skipped', (row) => {
    expect(textsOf(`${row}\n[00:01]Boo`)).toEqual(['Boo']);
  });
});

describe('word times', () => {
  const spansOf = (file) =>
    readLrc(file)
      .at(-1)
      .words.flatMap((word) => [word.startMs, word.endMs]);

  test.each([
    ['[00:01]<00:01.2>Boo <00:02>hoo<00:03>', [1200, 2000, 2000, 3000]],
    ['[00:01]Boo<00:01.5> <00:02>hoo<00:03>', [1000, 1500, 2000, 3000]],
    ['[00:01]Boo [00:02]hoo[00:03]', [1000, 2000, 2000, 3000]],
    ['[00:01]<00:01>Can<00:02>dle<00:03>', [1000, 3000]],
    ['[00:01]<0,300>Boo <500,200>hoo', [1000, 1300, 1500, 1700]],
    ['[offset:100]\n[00:01]<00:01>Boo<00:02>', [900, 1900]],
    ['[00:01][00:11]<00:01>Boo<00:02>', [11_000, 12_000]],
  ])('%j starts and ends its last words at %j', (file, times) => {
    expect(spansOf(file)).toEqual(times);
  });
});

describe('singer marks', () => {
  test.each([
    ['v2:', [2]],
    ['V2: ', [2]],
    [' v3,1: ', [1, 3]],
    ['v1, v3:', [1, 3]],
    ['v9:', [9]],
    ['all: ', [1, 2, 3, 4, 5, 6]],
    ['M: ', [1]],
    ['F: ', [2]],
    ['D: ', [1, 2, 3, 4, 5, 6]],
    ['Both: ', [1, 2, 3, 4, 5, 6]],
    ['v1000: ', [1, 2, 3, 4, 5, 6]],
    ['男：', [1]],
    ['女：', [2]],
    ['合：', [1, 2, 3, 4, 5, 6]],
  ])('%j gives the line to %j', (mark, singers) => {
    expect(readLrc(`[00:01]${mark}Boo`)).toEqual([{ tMs: 1000, text: 'Boo', singers }]);
  });

  test('a numbered mark holds for its own line only', () => {
    expect(singersOf('[00:01]v2: One\n[00:02]Two')).toEqual([[2], []]);
  });

  test('a duet mark carries on until the next one', () => {
    expect(singersOf('[00:01]M: One\n[00:02]Two\n[00:03]F: Three')).toEqual([[1], [1], [2]]);
  });

  test('a duet mark on a row of its own applies to the lines below', () => {
    expect(singersOf('F:\n[00:01]One')).toEqual([[2]]);
  });

  test('an untimed credit that looks like a duet mark casts nobody', () => {
    expect(singersOf('M: Traditional\n[00:01]One')).toEqual([[]]);
  });
});

describe('refusals', () => {
  test.each([
    '[00:12.00 unclosed',
    '[00:1x.00]Typo',
    '[O0:12.00]Letter for a digit',
    '[mm:ss.xx]Template',
    '[00.12.00]Dots',
    '[-00:12.00]Negative',
    '[:12.00]No minutes',
    '00:12.00]No bracket',
    '[00:10.00][00:12.0o]Second stamp',
    '3. [00:12.00]Numbered',
    '[00',
    '{00:25.65]Brace',
    '{00:25.65}Braces',
    '[00-25-65]Dashes',
    '00:25.65 Bare',
    '1:25 Bare and short',
    '(00:27.61)Parentheses',
    '［00:03.00］Full width',
    '<00:03.00>Word tag',
    'Stamp last [00:03.00]',
  ])('%s is reported with its line number', (row) => {
    expect(() => readLrc(`[00:01]Fine\r\n\r\n${row}\r\n[00:20]Fine`)).toThrow(
      'Line 3 has a broken timestamp',
    );
  });

  test.each(['', 'Only words', '[ti:Only tags]'])('the file %j has no timed lines', (file) => {
    expect(() => readLrc(file)).toThrow('no timed lines');
  });

  test('a file with more lines than any song is refused', () => {
    expect(() => readLrc('[00:01]Boo\n'.repeat(5001))).toThrow('more lyrics than a song can hold');
  });

  test('a long line repeated by many stamps is refused', () => {
    expect(() => readLrc('[00:01]'.repeat(1000) + 'o'.repeat(1000))).toThrow(
      'more lyrics than a song can hold',
    );
  });
});

const SEEDED = { seed: 31, numRuns: 500 };

test('rows in any order come out in order of time', () => {
  const check = (seconds) => {
    const file = seconds.map((second) => `[0:${second}]Boo`).join('\n');
    expect(timesOf(file)).toEqual(seconds.map((second) => second * 1000).sort((a, b) => a - b));
  };
  fc.assert(fc.property(fc.array(fc.nat(999), { minLength: 2 }), check), SEEDED);
});

test('whatever one slip of the finger does to a stamp, its row is read or reported', () => {
  const stamp = '[01:25.65]';
  const slips = [...stamp].flatMap((_, at) =>
    ['', ...'[]{}()<>:;.,- 0Oplx'].flatMap((key) => [
      stamp.slice(0, at) + key + stamp.slice(at + 1),
      stamp.slice(0, at) + key + stamp.slice(at),
    ]),
  );
  const isLost = (slip) => {
    try {
      return !textsOf(`[00:01]One\n${slip}Two\n[09:00]Three`).some((text) => text.endsWith('Two'));
    } catch (error) {
      return !error.message.startsWith('Line 2 ');
    }
  };
  expect(slips.filter(isLost)).toEqual([]);
});

test('any scraps after a stamp give whole times, or an error written for the user', () => {
  const scraps = fc.oneof(
    fc.constantFrom(...'[]<>:.,-\n 019v&', '[offset:', 'M:'),
    fc.constantFrom('Boo ', '<01:02.3>', '<00:06.5>', '<5,9>', '\n[00:08]', '\n[offset:7000.5]'),
  );
  const check = (text) => {
    try {
      return readLrc(`[00:07]${text}`)
        .flatMap(({ tMs, words = [] }) => [tMs, ...words.map((word) => word.endMs - word.startMs)])
        .every((ms) => Number.isInteger(ms) && ms >= 0);
    } catch (error) {
      return error instanceof LyricsError;
    }
  };
  fc.assert(fc.property(fc.string({ unit: scraps, minLength: 5 }), check), SEEDED);
});
