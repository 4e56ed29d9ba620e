import { findSinging } from './voiceGate';

const stretch = (odds, level) => (seconds) => Array(Math.round(seconds * 60)).fill({ odds, level });
const line = stretch(5, 0.2);
const quiet = stretch(-4, 0.001);
const unsure = stretch(2, 0.2);

/** Each stretch of singing, to the nearest tenth of a second. */
function singingIn(...stretches) {
  const frames = stretches.flat();
  const odds = Float32Array.from(frames, (frame) => frame.odds);
  const loudness = Float32Array.from(frames, (frame) => frame.level);
  const spans = findSinging({ inMix: odds, inStem: odds, loudness });
  return spans.map(({ start, end }) => `${Math.round(start / 6) / 10}-${Math.round(end / 6) / 10}`);
}

test('a clear line is singing from its start to its end', () => {
  expect(singingIn(quiet(1), line(2), quiet(1))).toEqual(['1-3']);
});

test('a snatched breath does not interrupt a line', () => {
  expect(singingIn(line(1), quiet(0.2), line(1))).toEqual(['0-2.2']);
});

test('a half-second pause parts two lines', () => {
  expect(singingIn(line(1), quiet(0.5), line(1))).toEqual(['0-1', '1.5-2.5']);
});

test('an echo does not fill the pause between two lines', () => {
  const echo = stretch(1.5, 0.005);
  expect(singingIn(line(1), echo(0.5), line(1))).toEqual(['0-1', '1.5-2.5']);
});

test('a long, loud solo that never convinces the models is not singing', () => {
  expect(singingIn(line(1), quiet(3), unsure(20))).toEqual(['0-1']);
});

test('an unclear line straight after a clear one is singing', () => {
  expect(singingIn(line(1), quiet(0.5), unsure(2))).toEqual(['0-1', '1.5-3.5']);
});

test('digital silence is not singing', () => {
  expect(singingIn(stretch(-4, 0)(3))).toEqual([]);
});
