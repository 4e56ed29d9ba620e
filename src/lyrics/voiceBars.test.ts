import { barLevels, barSpans, NO_SPAN } from './voiceBars';

test('a bar is as tall as the mean of its frames, measured against the loudest bar', () => {
  const threeFramesMs = 50;
  const openness = Uint8Array.of(0, 0, 0, 0, 50, 100, 100, 100, 100);
  expect([...barLevels(openness, threeFramesMs)]).toEqual([0, 0.5, 1]);
});

test('a song without singing has flat bars', () => {
  expect([...barLevels(new Uint8Array(120), 1000)]).toEqual([0, 0]);
});

test('a phrase shorter than a bar still marks its bar', () => {
  expect([...barSpans([{ startMs: 1200, endMs: 1300 }], 1000, 3)]).toEqual([NO_SPAN, 0, NO_SPAN]);
});
