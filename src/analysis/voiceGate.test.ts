import { PHRASE_GAP_MS } from './phrases';
import { toMs } from './series';
import { findSinging } from './voiceGate';

const stretch = (odds) => (seconds) => Array(seconds * 60).fill(odds);
const line = stretch(5);
const quiet = stretch(-4);
const clear = stretch(3);
const unsure = stretch(1.5);
const echo = stretch(0);
const faint = stretch(-0.5);

function framesIn(...stretches) {
  const odds = Float32Array.from(stretches.flat());
  return findSinging(odds, odds);
}

/** Each stretch of singing, to the nearest quarter of a second. */
function singingIn(...stretches) {
  const seconds = (frame) => Math.round(frame / 15) / 4;
  return framesIn(...stretches).map(({ start, end }) => `${seconds(start)}-${seconds(end)}`);
}

test('a clear line is singing from its start to its end', () => {
  expect(singingIn(quiet(1), line(2), quiet(1))).toEqual(['1-3']);
});

test('a snatched breath does not interrupt a line', () => {
  expect(singingIn(line(1), quiet(0.25), line(1))).toEqual(['0-2.25']);
});

test('a half-second pause parts two lines', () => {
  expect(singingIn(line(1), quiet(0.5), line(1))).toEqual(['0-1', '1.5-2.5']);
});

test('an echo does not fill the pause between two lines', () => {
  expect(singingIn(line(1), echo(1), line(1))).toEqual(['0-1.25', '2-3']);
});

test("in a short pause, the next line's first sound comes before the last one's echo", () => {
  expect(framesIn(line(1), echo(0.45), line(1))).toMatchObject([{ end: 60 }, { start: 81 }]);
});

test('two lines never grow so close that they become one phrase', () => {
  const [first, second] = framesIn(line(1), echo(0.5), line(1));

  expect(toMs(second.start - first.end)).toBeGreaterThanOrEqual(PHRASE_GAP_MS);
});

test('a line takes in its faint first sound', () => {
  expect(framesIn(quiet(1), faint(0.1), line(1))).toMatchObject([{ start: 60 }]);
});

test('a faint sound that goes on after a line is left behind', () => {
  expect(singingIn(line(1), faint(3))).toEqual(['0-1.25']);
});

test('a long, loud solo that never convinces the models is not singing', () => {
  expect(singingIn(line(1), quiet(3), unsure(20))).toEqual(['0-1']);
});

test('a doubtful sound that answers a line is not singing', () => {
  expect(singingIn(line(1), quiet(0.5), unsure(2))).toEqual(['0-1']);
});

test('a line that runs into a long solo is kept, and most of the solo is not', () => {
  expect(singingIn(line(10), unsure(20))).toEqual(['0-13.25']);
});

test('a long note that fades slowly from a clear line is singing to its end', () => {
  expect(singingIn(line(1), unsure(2), faint(1), quiet(1))).toEqual(['0-4']);
});

test('a wordless note long after the last line is singing', () => {
  expect(singingIn(line(1), quiet(20), clear(2), quiet(1))).toEqual(['0-1', '21-23']);
});

test('one hopeful moment in an instrumental is not singing', () => {
  expect(singingIn(quiet(20), clear(2), quiet(20))).toEqual([]);
});

test('a song in which the models are hopeful throughout is sung', () => {
  expect(singingIn(unsure(10))).toEqual(['0-10']);
});
