import fc from 'fast-check';

import { planShots } from './planShots';
import { steadyBeats } from '../../analysis/beatTimes';

const RANGE = { startMs: 0, endMs: 40_000 };
const BEATS_MS = steadyBeats({ tempoBpm: 120, firstBeatMs: 0 }, RANGE.endMs);

/** Takes lines as [start in seconds, end in seconds, ...singers]. */
function shotsOf(...lines) {
  const cues = lines.map(([start, end, ...singers]) => ({
    startMs: start * 1000,
    endMs: end * 1000,
    singers,
  }));
  return planShots({ cues, beatsMs: BEATS_MS, range: RANGE, pumpkinCount: 3 });
}

const shotAt = (shots, seconds) => shots.findLast(({ atMs }) => atMs <= seconds * 1000);

test('the camera opens wide, even if someone is singing already', () => {
  expect(shotAt(shotsOf([0, 5, 1]), 2).closeness).toBe(0);
});

test('it is on a singer by the beat before their line', () => {
  expect(shotAt(shotsOf([4.2, 8, 2]), 4)).toMatchObject({ on: [2], closeness: 1 });
});

test('it cuts from one singer to the next', () => {
  expect(shotAt(shotsOf([4, 7, 1], [8, 11, 2]), 8)).toMatchObject({ on: [2], glideMs: 0 });
});

test('it pulls back when everyone sings', () => {
  expect(shotAt(shotsOf([4, 7, 1], [8, 11, 1, 2, 3]), 8).closeness).toBe(0);
});

test('it pulls back for a break in the singing', () => {
  expect(shotAt(shotsOf([4, 7, 1], [20, 23, 2]), 10).closeness).toBe(0);
});

test('two who trade quick lines share a shot', () => {
  expect(shotAt(shotsOf([4, 4.8, 1], [5, 5.8, 2]), 4).on).toEqual([1, 2]);
});

test('it ends wide, even if someone is still singing', () => {
  expect(shotAt(shotsOf([30, 40, 1]), 38).closeness).toBe(0);
});

describe('whatever is sung', () => {
  const seconds = (max) => fc.integer({ min: 1, max: max * 10 }).map((tenths) => tenths / 10);
  const turns = fc.tuple(seconds(5), seconds(7), fc.subarray([1, 2, 3], { minLength: 1 }));
  const anyShots = fc.array(turns, { minLength: 8, maxLength: 20 }).map((all) => {
    let end = 0;
    return shotsOf(
      ...all.map(([gap, length, singers]) => [end + gap, (end += gap + length), ...singers]),
    );
  });
  const always = (holds) =>
    fc.assert(
      fc.property(anyShots, (shots) => expect(shots.filter(holds)).toEqual(shots)),
      { seed: 31 },
    );

  test('every shot lands on a beat', () => {
    always(({ atMs }) => BEATS_MS.includes(atMs));
  });

  test('no move starts before the last has ended', () => {
    always(({ atMs, glideMs }, index, shots) => atMs - glideMs > (shots[index - 1]?.atMs ?? -1));
  });
});
