import { scheduleOf } from './schedule';

/** Hours from the start of Halloween, so 25 is one in the morning after. */
const at = (hour) => new Date(2026, 9, 31, hour).getTime();

test.each([
  ['both times are ahead', { now: 9, start: 18, stop: 22 }, [18, 22]],
  ['the start has gone by', { now: 19, start: 18, stop: 22 }, [19, 22]],
  ['the stop is after midnight', { now: 17, start: 18, stop: 1 }, [18, 25]],
  ['the stop has just gone by', { now: 23, start: 18, stop: 22 }, [23, 22]],
  ['the stop went by before midnight', { now: 25, stop: 22 }, [25, 22]],
  ['the stop went by last night', { now: 8, stop: 22 }, [8, 22]],
  ['the next start is nearer than the last stop', { now: 7, start: 8, stop: 2 }, [8, 26]],
])('a night keeps to its hours when %s', (_, { now, start, stop }, [startsAt, stopsAt]) => {
  const times = { startMinute: start ? start * 60 : null, stopMinute: stop * 60 };

  expect(scheduleOf(times, at(now))).toEqual({ startAtMs: at(startsAt), stopAtMs: at(stopsAt) });
});

test('with no stop time, a start that has just gone by is not put off until tomorrow', () => {
  expect(scheduleOf({ startMinute: 18 * 60, stopMinute: null }, at(20)).startAtMs).toBe(at(18));
});
