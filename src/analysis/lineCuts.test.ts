import { cutIntoLines, LONGEST_LINE_MS } from './lineCuts';
import { toFrames, toMs } from './series';

/** The lines of unbroken singing, given the odds of a start and the quiet moments, by time in ms. */
function linesOf(lengthMs, oddsByMs = {}, quietMs = []) {
  const lineStarts = new Float32Array(toFrames(lengthMs)).fill(-5);
  const loudness = new Float32Array(lineStarts.length).fill(0.2);
  for (const [ms, odds] of Object.entries(oddsByMs)) lineStarts[toFrames(ms)] = odds;
  for (const ms of quietMs) loudness[toFrames(ms)] = 0.01;
  const lines = cutIntoLines({ start: 0, end: lineStarts.length }, { lineStarts, loudness });
  return lines.map(({ start, end }) => [toMs(start), toMs(end)]);
}

test('one line is left whole', () => {
  expect(linesOf(5000)).toEqual([[0, 5000]]);
});

test('a new line is cut off at the quiet moment before its first word', () => {
  expect(linesOf(6000, { 3000: 2 }, [2950]).join(' ')).toBe('0,2950 2950,6000');
});

test('a faint hint of a new line cuts long singing', () => {
  expect(linesOf(11_000, { 5500: -2.5 })).toHaveLength(2);
});

test('the same hint leaves short singing whole', () => {
  expect(linesOf(3000, { 1500: -2.5 })).toHaveLength(1);
});

test('one start that the model hears twice makes one cut', () => {
  expect(linesOf(6000, { 2750: 3, 2850: 3, 3250: 3 })).toHaveLength(2);
});

test('nobody sings longer than the longest line, even with no hint of where to cut', () => {
  const lengths = linesOf(60_000).map(([startMs, endMs]) => endMs - startMs);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(LONGEST_LINE_MS);
});

test('a single short word is a line', () => {
  expect(linesOf(200)).toEqual([[0, 200]]);
});
