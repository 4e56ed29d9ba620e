import { beatsAt, steadyBeats, tempoOf } from './beatTimes';

test('a steady beat runs from its first beat to the end of the song', () => {
  expect(steadyBeats({ tempoBpm: 100, firstBeatMs: 130 }, 2000)).toEqual([130, 730, 1330, 1930]);
});

test('the tempo of a drifting beat is its mean', () => {
  expect(tempoOf([0, 450, 950, 1500])).toBe(120);
});

test('a slow intro does not change the tempo', () => {
  expect(tempoOf([0, 900, 1400, 1900, 2400])).toBe(120);
});

test('time between two beats counts as a share of that beat', () => {
  expect(beatsAt([100, 600, 1200, 2000], 1400)).toBe(2.25);
});

test('the count runs on past the last beat', () => {
  expect(beatsAt([100, 600, 1200], 2400)).toBe(4);
});

test('the count stands still in a sound too short for two beats', () => {
  expect(beatsAt([100], 400)).toBe(0);
});
