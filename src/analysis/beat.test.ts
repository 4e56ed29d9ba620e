import { findBeat, ONSET_RATE_HZ } from './beat';

function clicks(bpm, firstMs, seconds) {
  const beatMs = 60_000 / bpm;
  const onsets = Float32Array.from({ length: seconds * ONSET_RATE_HZ }, (_, frame) => {
    const beats = ((frame * 1000) / ONSET_RATE_HZ - firstMs) / beatMs;
    return Math.exp(-((((beats - Math.round(beats)) * beatMs) / 20) ** 2));
  });
  const periodicity = Float32Array.from({ length: 400 }, (_, lag) =>
    onsets.subarray(0, 2000).reduce((sum, onset, frame) => sum + onset * onsets[frame + lag], 0),
  );
  return { onsets, periodicity };
}

test.each([84, 103.7, 128])('a steady %d BPM is found', (bpm) => {
  expect(findBeat(clicks(bpm, 0, 60)).tempoBpm).toBeCloseTo(bpm, 0);
});

test('a tempo too fast to sway to is halved', () => {
  expect(findBeat(clicks(190, 0, 60)).tempoBpm).toBeCloseTo(95, 0);
});

test('the first beat lands on the first click', () => {
  expect(Math.abs(findBeat(clicks(100, 230, 60)).firstBeatMs - 230)).toBeLessThan(25);
});

test('the beat is still on the clicks after five minutes', () => {
  const { tempoBpm, firstBeatMs } = findBeat(clicks(117.3, 230, 300));
  const lateMs = firstBeatMs - 230 + 580 * (60_000 / tempoBpm - 60_000 / 117.3);
  expect(Math.abs(lateMs)).toBeLessThan(40);
});

test('silence still gives a tempo to sway to', () => {
  const silence = { onsets: new Float32Array(1000), periodicity: new Float32Array(400) };
  expect(findBeat(silence).tempoBpm).toBe(90);
});
