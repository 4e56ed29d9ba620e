import { readSubtitles } from './readSubtitles';

const SRT = '1\n00:00:01,000 --> 00:00:03,000\nBoo\n\n2\n00:00:03,500 --> 00:00:05,000\nHoo\n';
const textsOf = (file) => readSubtitles(file).map((line) => line.text);

test('a SubRip subtitle is a line with a start and an end', () => {
  expect(readSubtitles(SRT)).toEqual([
    { tMs: 1000, endMs: 3000, text: 'Boo', singers: [] },
    { tMs: 3500, endMs: 5000, text: 'Hoo', singers: [] },
  ]);
});

test("WebVTT's notes, names and settings are not sung", () => {
  const file =
    'WEBVTT\n\nNOTE by me\n\nfirst\n00:01.000 --> 00:03.000 align:start\nBoo\n\nNOTE end';
  expect(textsOf(file)).toEqual(['Boo']);
});

test('a subtitle of two styled rows is one plain line', () => {
  expect(textsOf('00:01.000 --> 00:03.000\n{\\an8}♪ <i>Trick &amp;\ntreat</i> ♪')).toEqual([
    'Trick & treat',
  ]);
});

test("WebVTT's word times are used", () => {
  const [line] = readSubtitles('00:01.000 --> 00:03.000\nBoo<00:00:02.000><c> hoo</c>');
  expect(line.words[1]).toEqual({ text: 'hoo', startMs: 2000, endMs: 3000 });
});

test('a missing blank row puts no number in the words', () => {
  expect(textsOf(SRT.replace('\n\n', '\n'))).toEqual(['Boo', 'Hoo']);
});

test.each(['00:00:03,500 -> 00:00:05,000', '00:00:O3,500 --> 00:00:05,000', '00:00:03,500'])(
  'the timing %s is reported with its line number',
  (timing) => {
    const file = SRT.replace('00:00:03,500 --> 00:00:05,000', timing);
    expect(() => readSubtitles(file)).toThrow('Line 6 has a broken timestamp');
  },
);
